const CHARACTERS_BY_ENTITY: Record<string, string> = {
  '&copy;': '©',
  '&ndash;': '–',
  '&mdash;': '—',
};

/** Removes the Markdown that license files use: headings, rules, emphasis, line breaks and entities. */
function stripMarkdown(text: string): string {
  return text
    .replace(/^#+ +/gm, '')
    .replace(/^[-=]{3,} *$/gm, '')
    .replace(/\b_([^_]+)_\b/g, '$1')
    .replace(/\\$/gm, '\n')
    .replace(/&[a-z]+;/g, entity => CHARACTERS_BY_ENTITY[entity] ?? entity);
}

/** Returns a license file as plain paragraphs, without the line wrapping that suits a wider screen. */
export function formatLicenseText(fileContent: string): string {
  return stripMarkdown(fileContent)
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.trim().replace(/\s+/g, ' '))
    .join('\n\n');
}
