import type { DepthView } from './depthView';

export const MAX_IMAGE_SIZE = 245;

// The leftmost and the rightmost point of the current triangle within each row.
const leftXs = new Float64Array(MAX_IMAGE_SIZE);
const leftZs = new Float64Array(MAX_IMAGE_SIZE);
const rightXs = new Float64Array(MAX_IMAGE_SIZE);
const rightZs = new Float64Array(MAX_IMAGE_SIZE);

function addPoint(row: number, x: number, z: number): void {
  if (x < leftXs[row]) {
    leftXs[row] = x;
    leftZs[row] = z;
  }
  if (x > rightXs[row]) {
    rightXs[row] = x;
    rightZs[row] = z;
  }
}

/** Adds the edge's first corner, and the points at which the edge passes from one row to the next. */
function addEdge(corners: Float64Array, from: number, to: number): void {
  const x = corners[from];
  const y = corners[from + 1];
  const z = corners[from + 2];
  const endY = corners[to + 1];
  addPoint(y | 0, x, z);
  const lastRow = (y > endY ? y : endY) | 0;
  for (let row = ((y < endY ? y : endY) | 0) + 1; row <= lastRow; row++) {
    const fraction = (row - y) / (endY - y);
    const crossingX = x + fraction * (corners[to] - x);
    const crossingZ = z + fraction * (corners[to + 2] - z);
    addPoint(row - 1, crossingX, crossingZ);
    addPoint(row, crossingX, crossingZ);
  }
}

/**
 * Draws three corners of column, row and depth. It covers every pixel that the triangle touches,
 * so a thin wall never breaks up or shows a false hole.
 */
export function drawTriangle(
  { width, pixels, lowDepths, highDepths }: DepthView,
  corners: Float64Array,
): void {
  const firstRow = Math.min(corners[1] | 0, corners[4] | 0, corners[7] | 0);
  const lastRow = Math.max(corners[1] | 0, corners[4] | 0, corners[7] | 0);
  for (let row = firstRow; row <= lastRow; row++) {
    leftXs[row] = Infinity;
    rightXs[row] = -Infinity;
  }
  addEdge(corners, 0, 3);
  addEdge(corners, 3, 6);
  addEdge(corners, 6, 0);

  for (let row = firstRow; row <= lastRow; row++) {
    const firstPixel = row * width + (leftXs[row] | 0);
    const lastPixel = row * width + (rightXs[row] | 0);
    const step = (rightZs[row] - leftZs[row]) / (lastPixel - firstPixel || 1);
    for (
      let pixel = firstPixel, z = leftZs[row];
      pixel <= lastPixel;
      pixel++, z += step
    ) {
      pixels[pixel] = 1;
      if (z < lowDepths[pixel]) lowDepths[pixel] = z;
      if (z > highDepths[pixel]) highDepths[pixel] = z;
    }
  }
}
