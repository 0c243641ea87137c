import { createSnippet, findMatchRanges } from '@/catalog/searchMatches';

export interface MatchExplanation {
  text: string;
  ranges: { start: number; end: number }[];
}

const TAG_PREFIX = 'Tag: ';

/** Returns the tag or the part of the notes that contains `searchText`, or null if neither does. */
export function explainMatch(
  notes: string,
  tagNames: string[],
  searchText: string,
): MatchExplanation | null {
  for (const tagName of tagNames) {
    const ranges = findMatchRanges(tagName, searchText);
    if (ranges.length > 0) {
      return {
        text: TAG_PREFIX + tagName,
        ranges: ranges.map(({ start, end }) => ({
          start: start + TAG_PREFIX.length,
          end: end + TAG_PREFIX.length,
        })),
      };
    }
  }
  return createSnippet(notes, searchText);
}
