import type { Mask } from './depthView';
import type { Region } from './regions';

export type Outline =
  | { kind: 'round' | 'oval' | 'square' | 'rectangular' | 'irregular' }
  | { kind: 'polygon'; sideCount: number }
  /** depth is the height of the projections as a fraction of the outer radius. */
  | { kind: 'toothed'; toothCount: number; depth: number };

const RAY_COUNT = 720;
const RAY_STEP = 0.5;
/** The error of a radius that the pixel grid causes. */
const PIXEL_TOLERANCE = 1.6;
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

function classifyByExtent(
  { width }: Mask,
  { pixelIndices, centerX, centerY }: Region,
): Outline {
  let [left, right, bottom, top] = [Infinity, 0, Infinity, 0];
  for (const pixel of pixelIndices) {
    left = Math.min(left, pixel % width);
    right = Math.max(right, pixel % width);
    bottom = Math.min(bottom, Math.floor(pixel / width));
    top = Math.max(top, Math.floor(pixel / width));
  }
  const [extentX, extentY] = [right - left + 1, top - bottom + 1];
  if (pixelIndices.length > 0.95 * extentX * extentY) {
    return {
      kind:
        Math.abs(extentX - extentY) < 0.03 * extentX ? 'square' : 'rectangular',
    };
  }
  const isInEllipse = (pixel: number) =>
    (((pixel % width) - centerX) / extentX) ** 2 +
      ((Math.floor(pixel / width) - centerY) / extentY) ** 2 <
    0.27;
  const isOval =
    Math.abs(extentX - extentY) > 0.1 * extentX &&
    pixelIndices.length > 0.76 * extentX * extentY &&
    pixelIndices.every(isInEllipse);
  return { kind: isOval ? 'oval' : 'irregular' };
}

/** Classifies the outer contour of region, which must be the only area in mask and have no holes. */
export function classifyOutline(mask: Mask, region: Region): Outline {
  const byExtent = classifyByExtent(mask, region);
  if (byExtent.kind !== 'irregular') return byExtent;

  const radii = measureRadii(mask, region);
  const [minimum, maximum] = [Math.min(...radii), Math.max(...radii)];
  const depth = 1 - minimum / maximum;
  const peakCount =
    maximum - minimum > PIXEL_TOLERANCE
      ? countRegularPeaks(radii, minimum, maximum)
      : 0;
  if (peakCount >= 3) {
    const polygonDepth = 1 - Math.cos(Math.PI / peakCount);
    const polygonArea =
      peakCount * minimum ** 2 * Math.tan(Math.PI / peakCount);
    const areaRatio = region.pixelIndices.length / polygonArea;
    const isPolygon =
      Math.abs(areaRatio - 1) < 0.035 &&
      depth > 0.6 * polygonDepth &&
      depth < polygonDepth + 0.02;
    if (isPolygon && peakCount === 4) return { kind: 'square' };
    if (isPolygon && peakCount <= MAX_POLYGON_SIDE_COUNT)
      return { kind: 'polygon', sideCount: peakCount };
    if (depth > 1.3 * polygonDepth + 0.015)
      return { kind: 'toothed', toothCount: peakCount, depth };
  }
  const isDisk =
    depth < 0.07 && region.pixelIndices.length > 0.9 * Math.PI * maximum ** 2;
  return { kind: isDisk ? 'round' : 'irregular' };
}
