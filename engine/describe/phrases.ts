import type { Cavity } from './relief';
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
  5: 'pentagonal',
  6: 'hexagonal',
  7: 'heptagonal',
  8: 'octagonal',
};
/** Above this, some openings are probably too small to see. */
const MAX_EXACT_COUNT = 20;

export function joinPhrases(phrases: string[]): string {
  return phrases.length < 2
    ? phrases.join('')
    : `${phrases.slice(0, -1).join(', ')} and ${phrases.at(-1)}`;
}

export function capitalizePhrase(text: string): string {
  return text[0].toUpperCase() + text.slice(1);
}

export function addArticle(phrase: string): string {
  return `${/^([aeiou]|L-)/.test(phrase) ? 'an' : 'a'} ${phrase}`;
}

/** Returns null for an outline that has no name. */
export function describeOutline(outline: Outline): string | null {
  switch (outline.kind) {
    case 'irregular':
      return null;
    case 'polygon':
      return POLYGON_NAMES[outline.sideCount];
    case 'toothed':
      return !outline.hasArms && outline.depth < 0.3 && outline.toothCount >= 8
        ? 'round'
        : null;
    default:
      return outline.kind;
  }
}

export function describeProjections(
  outline: Outline,
  isTall: boolean,
): string[] {
  if (outline.kind !== 'toothed') return [];
  const { toothCount, depth, hasArms } = outline;
  if (hasArms) return [`${toothCount} evenly spaced arms`];
  if (toothCount < 8) return [`${toothCount} lobes`];
  return [
    isTall || depth < 0.06
      ? `${toothCount} ridges around its edge`
      : `${toothCount} teeth`,
  ];
}

export function describeOpenings(openings: Openings): string[] {
  const { centerFraction, isCenterRound, isCountPartial } = openings;
  const isCenterLarge = centerFraction > 0.15;
  const totalCount = openings.roundCount + openings.otherCount;
  // Among many openings, a small one that happens to be central is not special.
  const hasCenter = isCenterLarge || (centerFraction > 0 && totalCount <= 9);
  const phrases = hasCenter
    ? [isCenterLarge ? 'a large center opening' : 'a center hole']
    : [];
  const remainingCount = totalCount - Number(hasCenter);
  const plural = hasCenter ? 'other openings' : 'openings';
  if (remainingCount > MAX_EXACT_COUNT)
    return [
      ...phrases,
      `more than ${Math.floor((remainingCount - 1) / 10) * 10} ${plural}`,
    ];
  if (isCountPartial && remainingCount > 1)
    return [...phrases, `at least ${remainingCount} ${plural}`];

  const roundCount = openings.roundCount - Number(hasCenter && isCenterRound);
  const otherCount = remainingCount - roundCount;
  if (roundCount > 0)
    phrases.push(
      roundCount === 1 ? 'a round hole' : `${roundCount} round holes`,
    );
  if (otherCount === 1)
    phrases.push(phrases.length > 0 ? 'one other opening' : 'an opening');
  if (otherCount > 1)
    phrases.push(
      `${otherCount} ${phrases.length > 0 ? 'other openings' : 'openings'}`,
    );
  return phrases;
}

export function describeRecesses(cavity: Cavity): string {
  const adjective = cavity.isDeep ? 'deep ' : '';
  const recesses =
    cavity.count === 1
      ? `a ${adjective}recess`
      : `${cavity.count} ${adjective}recesses`;
  return `${recesses} ${describeSide(cavity)}`;
}

export function describeSide({ axis, isOnHighSide }: Cavity): string {
  return SIDE_NAMES[axis][Number(isOnHighSide)];
}
