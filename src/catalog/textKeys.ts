// Stored columns derive from these functions: a change here needs a migration that reindexes.

/** Letters that Unicode does not decompose, and typographic quotes that keyboards insert. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const REPLACED_CHARACTERS = new RegExp(
  `[${Object.keys(REPLACEMENTS).join('')}]`,
  'g',
);

/** Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel marks, and variation selectors. */
const IGNORED_MARKS =
  /[\u0300-\u036f]|[\u0591-\u05bd]|[\u064b-\u065f]|[\ufe00-\ufe0f]/g;
const PRINTABLE_ASCII = /^[\n -~]*$/;

/**
 * Removes case, accents and width differences. Kana voicing marks and Hangul syllables are
 * recomposed, since they distinguish words.
 */
export function foldText(text: string): string {
  if (PRINTABLE_ASCII.test(text)) {
    return text.toLowerCase();
  }
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_MARKS, '')
    .replace(REPLACED_CHARACTERS, character => REPLACEMENTS[character])
    .replaceAll('\0', ' ')
    .normalize('NFC');
}

/** Prefixes each number with its digit count, so that "part 2" sorts before "part 10". */
export function createSortKey(foldedText: string): string {
  return foldedText.replace(
    /0*(\d+)/g,
    (_match, digits: string) => String(digits.length).padStart(3, '0') + digits,
  );
}

export function compareNames(left: string, right: string): number {
  const leftKey = createSortKey(foldText(left));
  const rightKey = createSortKey(foldText(right));
  return Number(leftKey > rightKey) - Number(leftKey < rightKey);
}

/** Returns what a search looks for; surrounding whitespace is not part of it. */
export function foldSearchText(searchText: string): string {
  return foldText(searchText).trim();
}
