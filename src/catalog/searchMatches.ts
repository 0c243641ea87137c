import { foldSearchText, foldText } from './textKeys';

/** UTF-16 offsets into the original text; end is exclusive. */
export interface MatchRange {
  start: number;
  end: number;
}

export interface Snippet {
  text: string;
  ranges: MatchRange[];
}

const SNIPPET_LEAD_LENGTH = 20;
const SNIPPET_TRAIL_LENGTH = 80;

/** A code point with whatever combines with it: marks, voicing marks, Hangul vowels and finals. */
const CHARACTER_CLUSTER = /.[\p{M}\u1160-\u11ff\uff9e\uff9f]*/gsu;

/** Returns the folded text, and the original range of each of its code units. */
function foldWithOrigins(text: string) {
  let foldedText = '';
  const origins: MatchRange[] = [];
  let start = 0;
  for (const cluster of text.match(CHARACTER_CLUSTER) ?? []) {
    const origin = { start, end: start + cluster.length };
    foldedText += foldText(cluster);
    while (origins.length < foldedText.length) {
      origins.push(origin);
    }
    start = origin.end;
  }
  return { foldedText, origins };
}

/** Returns the ranges of text that a search for searchText matches, in order and disjoint. */
export function findMatchRanges(
  text: string,
  searchText: string,
): MatchRange[] {
  const needle = foldSearchText(searchText);
  if (needle === '' || !foldText(text).includes(needle)) {
    return [];
  }
  const { foldedText, origins } = foldWithOrigins(text);
  const ranges: MatchRange[] = [];
  let index = foldedText.indexOf(needle);
  while (index !== -1) {
    const { start } = origins[index];
    const { end } = origins[index + needle.length - 1];
    const lastRange = ranges[ranges.length - 1];
    if (lastRange && start <= lastRange.end) {
      lastRange.end = end;
    } else {
      ranges.push({ start, end });
    }
    index = foldedText.indexOf(needle, index + needle.length);
  }
  return ranges;
}

function isLowSurrogate(text: string, index: number): boolean {
  return /[\udc00-\udfff]/.test(text.charAt(index));
}

/** Returns one line of notes around the first match, or null when notes has no match. */
export function createSnippet(
  notes: string,
  searchText: string,
): Snippet | null {
  const [match] = findMatchRanges(notes, searchText);
  if (!match) {
    return null;
  }
  let start = Math.max(0, match.start - SNIPPET_LEAD_LENGTH);
  let end = Math.min(notes.length, match.end + SNIPPET_TRAIL_LENGTH);
  if (start > 0) {
    // Skips the partial word; text without spaces is cut between code points.
    start += notes.slice(start, match.start).search(/\s/) + 1;
    start += Number(isLowSurrogate(notes, start));
  }
  end += Number(isLowSurrogate(notes, end));

  const excerpt =
    (start > 0 ? '…' : '') +
    notes.slice(start, end) +
    (end < notes.length ? '…' : '');
  const text = excerpt.replace(/\s*\n\s*/g, ' ');
  return { text, ranges: findMatchRanges(text, searchText) };
}
