import type { Mask } from './depthView';

/** A connected set of pixels. Coordinates are columns and rows. */
export interface Region {
  pixelIndices: Int32Array;
  centerX: number;
  centerY: number;
  /** The distance from the center to the farthest pixel. */
  radius: number;
  left: number;
  right: number;
  bottom: number;
  top: number;
}

/** Consecutive pixels of one row, from start up to end. */
interface Run {
  start: number;
  end: number;
}

function createRegion(runs: Run[], width: number): Region {
  const pixelIndices = new Int32Array(
    runs.reduce((count, { start, end }) => count + end - start, 0),
  );
  let [left, right, bottom, top] = [Infinity, 0, Infinity, 0];
  let [pixelCount, sumX, sumY] = [0, 0, 0];
  for (const { start, end } of runs) {
    const [row, first, last] = [
      Math.floor(start / width),
      start % width,
      (end - 1) % width,
    ];
    for (let pixel = start; pixel < end; pixel++)
      pixelIndices[pixelCount++] = pixel;
    sumX += ((end - start) * (first + last)) / 2;
    sumY += (end - start) * row;
    left = Math.min(left, first);
    right = Math.max(right, last);
    bottom = Math.min(bottom, row);
    top = Math.max(top, row);
  }
  const [centerX, centerY] = [sumX / pixelCount, sumY / pixelCount];
  const getDistance = (pixel: number) =>
    Math.hypot((pixel % width) - centerX, Math.floor(pixel / width) - centerY);
  const radius = runs.reduce(
    (maximum, { start, end }) =>
      Math.max(maximum, getDistance(start), getDistance(end - 1)),
    0,
  );
  return { pixelIndices, centerX, centerY, radius, left, right, bottom, top };
}

/** Returns the runs of each connected area that has the value. A reach of 1 also joins diagonal neighbors. */
function findComponents(
  { width, pixels }: Mask,
  value: number,
  reach: 0 | 1,
): Run[][] {
  const remaining = pixels.slice();
  function takeRun(seed: number): Run {
    const rowStart = seed - (seed % width);
    let [start, end] = [seed, seed];
    while (start > rowStart && remaining[start - 1] === value) start--;
    while (end < rowStart + width && remaining[end] === value) end++;
    remaining.fill(1 - value, start, end);
    return { start, end };
  }

  const components: Run[][] = [];
  for (
    let seed = remaining.indexOf(value);
    seed >= 0;
    seed = remaining.indexOf(value, seed)
  ) {
    const runs = [takeRun(seed)];
    for (const { start, end } of runs) {
      for (const step of [-width, width]) {
        const limit = Math.min(end + step + reach, remaining.length);
        for (
          let pixel = Math.max(start + step - reach, 0);
          pixel < limit;
          pixel++
        ) {
          if (remaining[pixel] === value) runs.push(takeRun(pixel));
        }
      }
    }
    components.push(runs);
  }
  return components;
}

function toRegions(components: Run[][], width: number): Region[] {
  return components
    .map(runs => createRegion(runs, width))
    .sort((a, b) => b.pixelIndices.length - a.pixelIndices.length);
}

/** Returns the covered areas that do not touch each other, largest first. */
export function findIslands(mask: Mask): Region[] {
  return toRegions(findComponents(mask, 1, 1), mask.width);
}

/** Returns the empty areas that covered pixels surround, largest first. */
export function findHoles(mask: Mask): Region[] {
  // The first empty area is the one that includes the border.
  return toRegions(findComponents(mask, 0, 0).slice(1), mask.width);
}

export function fillRegions(
  { width, height, pixels }: Mask,
  regions: Region[],
): Mask {
  const filled = pixels.slice();
  for (const { pixelIndices } of regions) {
    for (let index = 0; index < pixelIndices.length; index++)
      filled[pixelIndices[index]] = 1;
  }
  return { width, height, pixels: filled };
}

/** Returns the mask of the pixels whose height is at least level. */
export function selectPixels(
  { width, height }: Mask,
  heights: Float32Array,
  level: number,
): Mask {
  const pixels = new Uint8Array(heights.length);
  for (let pixel = 0; pixel < pixels.length; pixel++)
    pixels[pixel] = heights[pixel] >= level ? 1 : 0;
  return { width, height, pixels };
}

export function countPixels({ pixels }: Mask): number {
  let count = 0;
  for (let pixel = 0; pixel < pixels.length; pixel++) count += pixels[pixel];
  return count;
}
