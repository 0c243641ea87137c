import {
  addArticle,
  describeOpenings,
  describeOutline,
  describeProjections,
  describeSide,
  joinPhrases,
  VIEW_NAMES,
} from './phrases';
import type { ShapeFeatures, ViewFeatures } from './shapeFeatures';

type Proportion = 'flat' | 'long, flat' | 'long' | 'tall' | 'low' | null;

const MIRROR_NAMES = ['left to right', 'front to back'];

function classifyProportion({ dimensionsMm }: ShapeFeatures): Proportion {
  const [length, width, thickness] = [...dimensionsMm].sort((a, b) => b - a);
  const [x, y, z] = dimensionsMm;
  if (thickness < 0.26 * width)
    return length > 2.5 * width ? 'long, flat' : 'flat';
  if (z > 1.4 * Math.max(x, y)) return 'tall';
  if (length > 2.2 * width) return 'long';
  return z < 0.45 * Math.min(x, y) ? 'low' : null;
}

/** Returns the view that says most: the face of a flat piece, else the most distinctive outline. */
function selectMainView(
  { views, dimensionsMm }: ShapeFeatures,
  proportion: Proportion,
): ViewFeatures {
  if (proportion?.includes('flat'))
    return views[dimensionsMm.indexOf(Math.min(...dimensionsMm))];
  const isRadial = ({ outline }: ViewFeatures) =>
    ['toothed', 'round', 'polygon'].includes(outline.kind);
  const fromAboveFirst = [...views].reverse();
  return (
    fromAboveFirst.find(isRadial) ??
    fromAboveFirst.reduce((largest, view) =>
      view.areaMm2 > 1.2 * largest.areaMm2 ? view : largest,
    )
  );
}

/** Returns a name for the whole shape where all three outlines agree on one. */
function findSolidName({ views }: ShapeFeatures): string | null {
  const kinds = views.map(({ outline }) => outline.kind);
  const countKinds = (...names: string[]) =>
    kinds.filter(kind => names.includes(kind)).length;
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

function describeMainShape(
  shape: ShapeFeatures,
  proportion: Proportion,
  mainView: ViewFeatures,
  noun: string,
): string {
  const isFlat = proportion?.includes('flat');
  const outlineName = describeOutline(mainView.outline);
  const isRadial =
    outlineName && !['square', 'rectangular', 'oval'].includes(outlineName);
  const shapeName = isFlat
    ? outlineName
    : (findSolidName(shape) ?? (isRadial ? outlineName : null));
  const isSolid =
    !isFlat &&
    shape.solidFractions?.every(fraction => fraction > 0.96 && fraction < 1.01);
  const adjectives = [proportion, isSolid && 'solid', shapeName]
    .filter(Boolean)
    .join(', ');

  const isViewImplied = isFlat || isRadial;
  const openings = describeOpenings(mainView.openings);
  const details = [
    ...describeProjections(mainView.outline, proportion === 'tall'),
    ...(!shapeName && outlineName
      ? [addArticle(`${outlineName} outline`)]
      : []),
    ...openings,
  ];
  const subject = addArticle(
    `${adjectives || (details.length > 0 ? '' : 'freeform')} ${noun}`.trim(),
  );
  if (details.length === 0) return subject;
  return `${subject} with ${joinPhrases(details)}${isViewImplied ? '' : `, seen ${VIEW_NAMES[mainView.axis]}`}`;
}

function describeInterior(
  { views, solidFractions }: ShapeFeatures,
  isFlat: boolean,
): string | null {
  const cavities = views.flatMap(view => view.cavities).reverse();
  const deepSides = cavities.filter(cavity => cavity.isDeep).map(describeSide);
  if (deepSides.length > 0 && !isFlat)
    return `It is hollow and open ${joinPhrases(deepSides)}.`;
  if (cavities.length > 2)
    return `It has recesses on ${cavities.length} sides.`;
  if (cavities.length > 0)
    return `It has a recess ${joinPhrases(cavities.map(describeSide))}.`;
  return !isFlat && solidFractions?.every(fraction => fraction < 0.5)
    ? 'Most of its inside is empty.'
    : null;
}

function describeSideOpenings(
  { views }: ShapeFeatures,
  mainView: ViewFeatures,
): string | null {
  const [phrase] = views
    .filter(
      view => view !== mainView && describeOpenings(view.openings).length > 0,
    )
    .sort((a, b) => b.areaMm2 - a.areaMm2)
    .map(
      view =>
        `Seen ${VIEW_NAMES[view.axis]}, it has ${joinPhrases(describeOpenings(view.openings))}.`,
    );
  return phrase ?? null;
}

function describeTaper({ widthProfiles }: ShapeFeatures): string | null {
  const holds = (
    isTrue: (bottom: number, middle: number, top: number) => boolean,
  ) =>
    widthProfiles.every(([bottom, middle, top]) => isTrue(bottom, middle, top));
  if (
    holds(
      (bottom, middle, top) =>
        top < 0.7 * bottom && middle < 1.1 * bottom && top < 1.05 * middle,
    )
  )
    return 'narrows toward the top';
  if (
    holds(
      (bottom, middle, top) =>
        bottom < 0.75 * top && middle < 1.1 * top && bottom < 1.05 * middle,
    )
  )
    return 'widens toward the top';
  if (holds((bottom, middle, top) => middle > 1.3 * Math.max(bottom, top)))
    return 'is wider in the middle than at the top and bottom';
  return holds((bottom, middle, top) => middle < 0.7 * Math.min(bottom, top))
    ? 'narrows in the middle'
    : null;
}

function describeSymmetry(
  { mirrorAxes }: ShapeFeatures,
  { rotationOrder, outline }: ViewFeatures,
): string | null {
  if (rotationOrder === Infinity) return 'is the same all around its axis';
  if (rotationOrder > 1 && outline.kind !== 'toothed')
    return `repeats ${rotationOrder} times around its center`;
  const names = mirrorAxes.flatMap(axis => MIRROR_NAMES[axis] ?? []);
  return names.length > 0 ? `is symmetric ${joinPhrases(names)}` : null;
}

/** Returns a noun phrase for the shape, and further sentences about it. */
export function describeShape(
  shape: ShapeFeatures,
  noun: string,
): { subject: string; sentences: string[] } {
  const proportion = classifyProportion(shape);
  const isFlat = Boolean(proportion?.includes('flat'));
  const mainView = selectMainView(shape, proportion);
  const isBasic = findSolidName(shape) !== null;
  const traits = [
    !isFlat && !isBasic && shape.baseFraction > 0.3
      ? 'stands on a flat base'
      : null,
    isFlat ? null : describeTaper(shape),
    describeSymmetry(shape, mainView),
  ].filter(trait => trait !== null);
  const sentences = [
    describeInterior(shape, isFlat),
    describeSideOpenings(shape, mainView),
    traits.length > 0 ? `It ${joinPhrases(traits)}.` : null,
  ];
  return {
    subject: describeMainShape(shape, proportion, mainView, noun),
    sentences: sentences.filter(sentence => sentence !== null),
  };
}
