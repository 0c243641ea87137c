import type { Cavity } from './cavities';
import type { Openings } from './openings';
import type { Outline } from './outline';

/** By the axis of the view. */
export const VIEW_NAMES = ['from the side', 'from the front', 'from above'];
const SIDE_NAMES = [
  ['on the left', 'on the right'],
  ['at the front', 'at the back'],
  ['underneath', 'at the top'],
];
const POLYGON_NAMES: Record<number, string> = {
  3: 'triangular',
  5: 'five-sided',
  6: 'hexagonal',
  7: 'seven-sided',
  8: 'octagonal',
};
/** Above this, some openings are probably too small to see. */
const MAX_EXACT_COUNT = 20;

export function joinPhrases(phrases: string[]): string {
  return phrases.length < 2
    ? phrases.join('')
    : `${phrases.slice(0, -1).join(', ')} and ${phrases.at(-1)}`;
}

export function addArticle(phrase: string): string {
  return `${/^[aeiou]/.test(phrase) ? 'an' : 'a'} ${phrase}`;
}

function formatQuantity(count: number, noun: string): string {
  return count === 1 ? addArticle(noun) : `${count} ${noun}s`;
}

/** Returns null for an outline that has no name. */
export function describeOutline(outline: Outline): string | null {
  switch (outline.kind) {
    case 'irregular':
      return null;
    case 'polygon':
      return POLYGON_NAMES[outline.sideCount];
    case 'toothed':
      return outline.depth < 0.3 && outline.toothCount >= 8 ? 'round' : null;
    default:
      return outline.kind;
  }
}

export function describeProjections(
  outline: Outline,
  isTall: boolean,
): string[] {
  if (outline.kind !== 'toothed') return [];
  const { toothCount, depth } = outline;
  if (depth > 0.45) return [`${toothCount} evenly spaced arms`];
  if (toothCount < 8) return [`${toothCount} lobes`];
  return [
    isTall || depth < 0.06
      ? `${toothCount} ridges around its edge`
      : `${toothCount} teeth`,
  ];
}

export function describeOpenings(openings: Openings): string[] {
  const { centerFraction, isCenterRound, isCountPartial } = openings;
  const totalCount = openings.roundCount + openings.otherCount;
  if (totalCount > MAX_EXACT_COUNT)
    return [`more than ${Math.floor((totalCount - 1) / 10) * 10} openings`];
  if (isCountPartial && totalCount > 1)
    return [`at least ${totalCount} openings`];

  // Among many openings, the one that happens to be central is not special.
  const hasCenter =
    centerFraction > 0 && (totalCount <= 9 || centerFraction > 0.15);
  const roundCount = openings.roundCount - Number(hasCenter && isCenterRound);
  const otherCount = openings.otherCount - Number(hasCenter && !isCenterRound);
  const phrases: string[] = [];
  if (hasCenter)
    phrases.push(
      centerFraction > 0.15 ? 'a large center opening' : 'a center hole',
    );
  if (roundCount > 0) phrases.push(formatQuantity(roundCount, 'round hole'));
  if (otherCount > 0)
    phrases.push(
      formatQuantity(
        otherCount,
        phrases.length > 0 ? 'other opening' : 'opening',
      ).replace('an other', 'one other'),
    );
  return phrases;
}

export function describeSide({ axis, isOnHighSide }: Cavity): string {
  return SIDE_NAMES[axis][Number(isOnHighSide)];
}
