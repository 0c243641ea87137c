import type { Mask } from './depthView';
import type { Region } from './regions';

export type Outline =
  | {
      kind:
        'round' | 'oval' | 'square' | 'rectangular' | 'L-shaped' | 'irregular';
    }
  | { kind: 'polygon'; sideCount: number }
  /** depth is the height of the projections as a fraction of the outer radius. */
  | { kind: 'toothed'; toothCount: number; depth: number; hasArms: boolean };

const RAY_COUNT = 720;
const RAY_STEP = 0.5;
/** The error of a radius that the pixel grid causes. */
const PIXEL_TOLERANCE = 1.6;
const LEG_FRACTION = 0.33;
const MAX_POLYGON_SIDE_COUNT = 8;

/** Returns the distance from the center to the last covered pixel in each direction. */
function measureRadii(
  { width, height, pixels }: Mask,
  { centerX, centerY, radius }: Region,
): number[] {
  return Array.from({ length: RAY_COUNT }, (_, ray) => {
    const angle = (2 * Math.PI * ray) / RAY_COUNT;
    const [stepX, stepY] = [Math.cos(angle), Math.sin(angle)];
    for (let distance = radius + 1; distance > 0; distance -= RAY_STEP) {
      const column = Math.round(centerX + distance * stepX);
      const row = Math.round(centerY + distance * stepY);
      if (
        column >= 0 &&
        column < width &&
        row >= 0 &&
        row < height &&
        pixels[row * width + column]
      )
        return distance;
    }
    return 0;
  });
}

/** Returns the number of peaks if they are evenly spaced and all reach the same height, else 0. */
function countRegularPeaks(
  radii: number[],
  minimum: number,
  maximum: number,
): number {
  const range = maximum - minimum;
  const firstRay = radii.indexOf(minimum);
  const risingRays: number[] = [];
  let isOnPeak = false;
  for (let step = 0; step < RAY_COUNT; step++) {
    const level = (radii[(firstRay + step) % RAY_COUNT] - minimum) / range;
    if (!isOnPeak && level > 0.62) risingRays.push(step);
    isOnPeak = isOnPeak ? level > 0.38 : level > 0.62;
  }
  const spacing = RAY_COUNT / risingRays.length;
  const isEven = risingRays.every((ray, index) => {
    const nextRay = risingRays[index + 1] ?? risingRays[0] + RAY_COUNT;
    return Math.abs(nextRay - ray - spacing) <= Math.max(0.15 * spacing, 2);
  });
  return isEven ? risingRays.length : 0;
}

/** True when turning the contour by one period leaves it nearly unchanged. */
function isPeriodic(
  radii: number[],
  periodCount: number,
  range: number,
): boolean {
  const shift = Math.round(RAY_COUNT / periodCount);
  const differenceSum = radii.reduce(
    (sum, radius, ray) =>
      sum + Math.abs(radius - radii[(ray + shift) % RAY_COUNT]),
    0,
  );
  return differenceSum / RAY_COUNT < 0.08 * range + PIXEL_TOLERANCE / 2;
}

/** True when two thin legs follow adjacent sides of the bounding box. */
function isLShaped(
  { width }: Mask,
  { pixelIndices, left, right, bottom, top }: Region,
): boolean {
  return [left, right].some(cornerX =>
    [bottom, top].some(cornerY =>
      pixelIndices.every(
        pixel =>
          Math.abs((pixel % width) - cornerX) < LEG_FRACTION * (right - left) ||
          Math.abs(Math.floor(pixel / width) - cornerY) <
            LEG_FRACTION * (top - bottom),
      ),
    ),
  );
}

function classifyByExtent(mask: Mask, region: Region): Outline {
  const { width } = mask;
  const { pixelIndices, centerX, centerY } = region;
  const [extentX, extentY] = [
    region.right - region.left + 1,
    region.top - region.bottom + 1,
  ];
  const fillFraction = pixelIndices.length / (extentX * extentY);
  const extentDifference = Math.abs(extentX - extentY) / extentX;
  if (fillFraction > 0.95)
    return { kind: extentDifference < 0.03 ? 'square' : 'rectangular' };
  if (
    Math.max(extentX, extentY) < 3 * Math.min(extentX, extentY) &&
    isLShaped(mask, region)
  )
    return { kind: 'L-shaped' };

  const isInEllipse = (pixel: number) =>
    (((pixel % width) - centerX) / extentX) ** 2 +
      ((Math.floor(pixel / width) - centerY) / extentY) ** 2 <
    0.27;
  const isOval =
    extentDifference > 0.1 &&
    fillFraction > 0.76 &&
    pixelIndices.every(isInEllipse);
  return { kind: isOval ? 'oval' : 'irregular' };
}

function classifyPeriodicContour(
  radii: number[],
  peakCount: number,
  area: number,
): Outline | null {
  const [minimum, maximum] = [Math.min(...radii), Math.max(...radii)];
  const depth = 1 - minimum / maximum;
  const halfAngle = Math.PI / peakCount;
  const polygonDepth = 1 - Math.cos(halfAngle);
  const inscribedPolygonArea = peakCount * minimum ** 2 * Math.tan(halfAngle);
  if (
    Math.abs(area / inscribedPolygonArea - 1) < 0.035 &&
    depth > 0.6 * polygonDepth &&
    depth < polygonDepth + 0.02
  ) {
    if (peakCount === 4) return { kind: 'square' };
    return peakCount <= MAX_POLYGON_SIDE_COUNT
      ? { kind: 'polygon', sideCount: peakCount }
      : null;
  }
  const peakFraction =
    radii.filter(radius => radius > (minimum + maximum) / 2).length / RAY_COUNT;
  const hasArms = depth > 0.3 && peakFraction < 0.2;
  const isConcave = hasArms || depth > 1.3 * polygonDepth + 0.015;
  return isConcave
    ? { kind: 'toothed', toothCount: peakCount, depth, hasArms }
    : null;
}

/** Classifies the outer contour of region, which must be the only area in mask and have no holes. */
export function classifyOutline(mask: Mask, region: Region): Outline {
  const byExtent = classifyByExtent(mask, region);
  if (byExtent.kind !== 'irregular') return byExtent;

  const area = region.pixelIndices.length;
  const radii = measureRadii(mask, region);
  const [minimum, maximum] = [Math.min(...radii), Math.max(...radii)];
  const range = maximum - minimum;
  const peakCount =
    range > PIXEL_TOLERANCE ? countRegularPeaks(radii, minimum, maximum) : 0;
  const periodicOutline =
    peakCount >= 3 && isPeriodic(radii, peakCount, range)
      ? classifyPeriodicContour(radii, peakCount, area)
      : null;
  const isDisk = range < 0.07 * maximum && area > 0.9 * Math.PI * maximum ** 2;
  return periodicOutline ?? { kind: isDisk ? 'round' : 'irregular' };
}
