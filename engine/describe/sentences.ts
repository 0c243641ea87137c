import { formatInteger } from '../../contracts/formatting';
import {
  addArticle,
  capitalizePhrase,
  describeOpenings,
  describeOutline,
  describeProjections,
  describeRecesses,
  describeSide,
  joinPhrases,
  VIEW_NAMES,
} from './phrases';
import type { ShapeFeatures, ViewFeatures } from './shapeFeatures';

type Proportion = 'flat' | 'long, flat' | 'long' | 'tall' | 'low' | null;

interface Taper {
  phrase: string;
  matchesProfile(widthProfile: number[]): boolean;
}

const MIN_BASE_FRACTION = 0.3;

/** The first that matches both side views applies. */
const TAPERS: Taper[] = [
  {
    phrase: 'narrows toward the top',
    matchesProfile: ([bottom, middle, top]) =>
      top < 0.7 * bottom && middle < 1.1 * bottom && top < 1.05 * middle,
  },
  {
    phrase: 'narrows toward the bottom',
    matchesProfile: ([bottom, middle, top]) =>
      bottom < 0.8 * top && bottom < middle && middle < 1.3 * top,
  },
  {
    phrase: 'bulges in the middle',
    matchesProfile: ([bottom, middle, top]) =>
      middle > 1.15 * Math.max(bottom, top),
  },
  {
    phrase: 'narrows in the middle',
    matchesProfile: ([bottom, middle, top]) =>
      middle < 0.7 * Math.min(bottom, top),
  },
];

function classifyProportion({ dimensionsMm }: ShapeFeatures): Proportion {
  const [length, width, thickness] = [...dimensionsMm].sort((a, b) => b - a);
  const [x, y, z] = dimensionsMm;
  if (thickness < 0.26 * width)
    return length > 2.5 * width ? 'long, flat' : 'flat';
  if (z > 1.4 * Math.max(x, y)) return 'tall';
  if (length > 1.2 * z && length > 1.8 * Math.min(x, y)) return 'long';
  return z < 0.45 * Math.min(x, y) ? 'low' : null;
}

function isRadial({ outline }: ViewFeatures): boolean {
  return ['toothed', 'round', 'polygon'].includes(outline.kind);
}

/** Returns the most informative view: the face of a flat piece, else a distinctive outline, else the largest. */
function selectMainView(
  { views, dimensionsMm }: ShapeFeatures,
  isFlat: boolean,
): ViewFeatures {
  if (isFlat) return views[dimensionsMm.indexOf(Math.min(...dimensionsMm))];
  const fromAboveFirst = [...views].reverse();
  return (
    fromAboveFirst.find(isRadial) ??
    fromAboveFirst.find(({ outline }) => outline.kind === 'L-shaped') ??
    fromAboveFirst.reduce((largest, view) =>
      view.areaMm2 > 1.2 * largest.areaMm2 ? view : largest,
    )
  );
}

/** Returns a name for the whole shape where all three outlines agree on one. */
function findSolidName({ views }: ShapeFeatures): string | null {
  const countKinds = (...kinds: string[]) =>
    views.filter(({ outline }) => kinds.includes(outline.kind)).length;
  if (
    countKinds('round') === 3 &&
    views.every(view => view.rotationOrder === Infinity)
  )
    return 'ball-shaped';
  if (countKinds('square') === 3) return 'cube-shaped';
  if (countKinds('square', 'rectangular') === 3) return 'box-shaped';
  return countKinds('round') === 1 && countKinds('square', 'rectangular') === 2
    ? 'cylindrical'
    : null;
}

/** Returns the adjective for the outline; null unless it holds for the piece and not only for one view. */
function findShapeName(
  shape: ShapeFeatures,
  mainView: ViewFeatures,
  isFlat: boolean,
): string | null {
  const outlineName = describeOutline(mainView.outline);
  if (isFlat) return outlineName;
  return (
    findSolidName(shape) ??
    (isRadial(mainView) || outlineName === 'L-shaped' ? outlineName : null)
  );
}

function describeTop({ peakCount, peakFraction }: ShapeFeatures): string[] {
  if (peakCount === 1) return peakFraction < 0.04 ? ['one narrow peak'] : [];
  if (peakCount > 4 && peakFraction < 0.02)
    return [`${peakCount} thin spikes on top`];
  return peakCount > 1 ? [`${peakCount} separate peaks`] : [];
}

function describeInterior(
  { views, solidFractions }: ShapeFeatures,
  isFlat: boolean,
): string | null {
  const cavities = views.flatMap(view => view.cavities).reverse();
  const isMostlyEmpty = (axes: number[]) =>
    solidFractions !== null && axes.every(axis => solidFractions[axis] < 0.5);
  const mainCavity = cavities.find(({ axis, count, isDeep, areaFraction }) => {
    const otherAxes = [0, 1, 2].filter(other => other !== axis);
    return (
      (isDeep && areaFraction > 0.5) ||
      (count === 1 && isMostlyEmpty(otherAxes))
    );
  });
  if (mainCavity && !isFlat) {
    const { count } = mainCavity;
    const compartments = count > 1 ? `, with ${count} compartments` : '';
    return `It is hollow and open ${describeSide(mainCavity)}${compartments}.`;
  }
  if (cavities.length > 2)
    return `It has recesses on ${cavities.length} sides.`;
  if (cavities.length > 0)
    return `It has ${joinPhrases(cavities.map(describeRecesses))}.`;
  return !isFlat && isMostlyEmpty([0, 1, 2])
    ? 'Most of its inside is empty.'
    : null;
}

/** Describes the two views that show the most openings. */
function describeViews(views: ViewFeatures[]): string | null {
  const countOpenings = ({ openings }: ViewFeatures) =>
    openings.roundCount + openings.otherCount;
  const [first, second] = views
    .filter(view => countOpenings(view) > 0)
    .sort((a, b) => countOpenings(b) - countOpenings(a))
    .map(view => ({
      viewName: VIEW_NAMES[view.axis],
      openings: joinPhrases(describeOpenings(view.openings)),
    }));
  if (!first) return null;
  const secondClause = second
    ? `, and ${second.viewName} through ${second.openings}`
    : '';
  return `${capitalizePhrase(first.viewName)} you can see through ${first.openings}${secondClause}.`;
}

/** Names the outline from above where the adjectives do not. */
function describeFootprint({ views, baseFraction }: ShapeFeatures): string[] {
  const outlineName = describeOutline(views[2].outline);
  return outlineName
    ? [
        addArticle(
          `${outlineName} ${baseFraction > MIN_BASE_FRACTION ? 'footprint' : 'top view'}`,
        ),
      ]
    : [];
}

function selectNoun(
  partCount: number,
  { outline, openings }: ViewFeatures,
  isFlat: boolean,
): string {
  if (partCount > 1) return `model of ${formatInteger(partCount)} parts`;
  if (!isFlat || openings.centerFraction < 0.5) return 'part';
  return outline.kind === 'square' || outline.kind === 'rectangular'
    ? 'frame'
    : 'loop';
}

function describeTaper({
  widthProfiles,
  baseFraction,
}: ShapeFeatures): string | null {
  const taper = TAPERS.find(({ matchesProfile }) =>
    widthProfiles.every(matchesProfile),
  );
  if (taper) return taper.phrase;
  const isPointed =
    baseFraction < 0.02 &&
    widthProfiles.some(([bottom, , top]) => bottom < 0.65 * top);
  return isPointed ? 'tapers to a small tip at the bottom' : null;
}

function describeSymmetry(
  { mirrorAxes }: ShapeFeatures,
  { rotationOrder, contour }: ViewFeatures,
): string | null {
  if (rotationOrder === Infinity) return 'looks the same all the way around';
  if (rotationOrder > 1) {
    const isImplied = contour.kind === 'toothed' || contour.kind === 'polygon';
    return isImplied
      ? null
      : `repeats its shape ${rotationOrder} times around its center`;
  }
  return mirrorAxes.length > 0 && contour.kind !== 'square'
    ? 'is mirror-symmetric'
    : null;
}

function describeStance({
  footCount,
  baseFraction,
}: ShapeFeatures): string | null {
  if (footCount > 1)
    return footCount <= 6 ? `stands on ${footCount} feet` : null;
  return baseFraction > MIN_BASE_FRACTION ? 'stands on a flat base' : null;
}

function formatSubject(
  adjectives: string,
  noun: string,
  details: string[],
): string {
  if (details.length === 0) {
    return addArticle(`${adjectives || 'compact'} ${noun}`);
  }
  const head = adjectives ? `${adjectives} ${noun}` : noun;
  return `${addArticle(head)} with ${joinPhrases(details)}`;
}

/** Returns a noun phrase for the shape, and further sentences about it. */
export function describeShape(
  shape: ShapeFeatures,
  partCount: number,
): { subject: string; sentences: string[] } {
  const proportion = classifyProportion(shape);
  const isFlat = proportion === 'flat' || proportion === 'long, flat';
  const isBasic = isFlat || findSolidName(shape) !== null;
  const mainView = selectMainView(shape, isFlat);
  const hasFace = isFlat || isRadial(mainView);

  const isSolid =
    !isFlat &&
    shape.solidFractions?.every(fraction => fraction > 0.96 && fraction < 1.01);
  const shapeName = findShapeName(shape, mainView, isFlat);
  const adjectives = [proportion, isSolid && 'solid', shapeName]
    .filter(Boolean)
    .join(', ');
  const noun = selectNoun(partCount, mainView, isFlat);
  const details = [
    ...(shapeName || isFlat ? [] : describeFootprint(shape)),
    ...describeProjections(mainView.contour, proportion === 'tall'),
    ...(hasFace ? describeOpenings(mainView.openings) : []),
    ...(isBasic || proportion === 'low' ? [] : describeTop(shape)),
  ];
  const traits = [
    isBasic ? null : describeStance(shape),
    isBasic ? null : describeTaper(shape),
    // A flat piece of even thickness mirrors trivially across its own plane.
    describeSymmetry(
      {
        ...shape,
        mirrorAxes: shape.mirrorAxes.filter(
          axis => !isFlat || axis !== mainView.axis,
        ),
      },
      mainView,
    ),
  ].filter(trait => trait !== null);

  return {
    subject: formatSubject(adjectives, noun, details),
    sentences: [
      describeInterior(shape, isFlat),
      describeViews(
        isFlat ? [] : shape.views.filter(view => !hasFace || view !== mainView),
      ),
      traits.length > 0 ? `It ${joinPhrases(traits)}.` : null,
    ].filter(sentence => sentence !== null),
  };
}
