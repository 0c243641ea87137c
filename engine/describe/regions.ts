import type { Mask } from './depthView';

/** A connected set of pixels. Coordinates are those of pixel indices. */
export interface Region {
  pixelIndices: Int32Array;
  centerX: number;
  centerY: number;
  /** The distance from the center to the farthest pixel. */
  radius: number;
}

function createRegion(pixelIndices: Int32Array, width: number): Region {
  let sumX = 0;
  let sumY = 0;
  for (const pixel of pixelIndices) {
    sumX += pixel % width;
    sumY += Math.floor(pixel / width);
  }
  const centerX = sumX / pixelIndices.length;
  const centerY = sumY / pixelIndices.length;
  let squaredRadius = 0;
  for (const pixel of pixelIndices) {
    squaredRadius = Math.max(
      squaredRadius,
      ((pixel % width) - centerX) ** 2 +
        (Math.floor(pixel / width) - centerY) ** 2,
    );
  }
  return { pixelIndices, centerX, centerY, radius: Math.sqrt(squaredRadius) };
}

/** Returns the pixel indices of each connected area that has the value, in the order of their first pixels. */
function findComponents(
  { pixels }: Mask,
  value: number,
  steps: number[],
): Int32Array[] {
  const remaining = pixels.slice();
  const queue = new Int32Array(pixels.length);
  const components: Int32Array[] = [];
  let queueEnd = 0;
  for (
    let seed = remaining.indexOf(value);
    seed >= 0;
    seed = remaining.indexOf(value, seed)
  ) {
    const start = queueEnd;
    remaining[seed] = 1 - value;
    queue[queueEnd++] = seed;
    for (let index = start; index < queueEnd; index++) {
      for (const step of steps) {
        // The border is empty, so a step across a row's end joins only border pixels.
        const neighbor = queue[index] + step;
        if (
          neighbor < 0 ||
          neighbor >= pixels.length ||
          remaining[neighbor] !== value
        )
          continue;
        remaining[neighbor] = 1 - value;
        queue[queueEnd++] = neighbor;
      }
    }
    components.push(queue.subarray(start, queueEnd));
  }
  return components;
}

function toRegions(components: Int32Array[], width: number): Region[] {
  return components
    .sort((a, b) => b.length - a.length)
    .map(component => createRegion(component, width));
}

/** Returns the covered areas that do not touch each other, largest first. */
export function findIslands(mask: Mask): Region[] {
  const { width } = mask;
  const steps = [1, width - 1, width, width + 1].flatMap(step => [step, -step]);
  return toRegions(findComponents(mask, 1, steps), width);
}

/** Returns the empty areas that covered pixels surround, largest first. */
export function findHoles(mask: Mask): Region[] {
  const { width } = mask;
  return toRegions(
    findComponents(mask, 0, [1, -1, width, -width]).slice(1),
    width,
  );
}

export function fillRegions(mask: Mask, regions: Region[]): Mask {
  const pixels = mask.pixels.slice();
  for (const region of regions)
    for (const pixel of region.pixelIndices) pixels[pixel] = 1;
  return { width: mask.width, height: mask.height, pixels };
}

export function countPixels({ pixels }: Mask): number {
  let count = 0;
  for (let pixel = 0; pixel < pixels.length; pixel++) count += pixels[pixel];
  return count;
}
