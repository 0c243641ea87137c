import { forEachVertex, type Layout } from './layout';

/** The shadow image's side in texels, and half its side in scene units. */
export const CONTACT_SHADOW_SIZE = 160;
export const CONTACT_SHADOW_EXTENT = 1.5;

/** A tight, dark shadow under what touches the ground, and a wide, faint one under the rest. */
const SHADOW_LAYERS = [
  { fadeHeight: 0.035, blurRadius: 1, opacity: 0.5 },
  { fadeHeight: 0.7, blurRadius: 5, opacity: 0.42 },
];
/** Three box blurs approximate a Gaussian blur. */
const BLUR_PASS_COUNT = 3;

const SIZE = CONTACT_SHADOW_SIZE;

function toTexel(coordinate: number): number {
  return (coordinate / CONTACT_SHADOW_EXTENT + 1) * (SIZE / 2);
}

/** Lowers heights to the triangle whose corners are (x, y, height) triples in texel space. */
function rasterizeTriangle(heights: Float32Array, corners: Float64Array): void {
  const ax = corners[0];
  const ay = corners[1];
  const ux = corners[3] - ax;
  const uy = corners[4] - ay;
  const vx = corners[6] - ax;
  const vy = corners[7] - ay;
  const determinant = ux * vy - uy * vx;
  const lastRow = ay + Math.max(0, uy, vy);
  const firstColumn = Math.ceil(ax + Math.min(0, ux, vx));
  const lastColumn = ax + Math.max(0, ux, vx);

  for (let row = Math.ceil(ay + Math.min(0, uy, vy)); row <= lastRow; row++) {
    for (let column = firstColumn; column <= lastColumn; column++) {
      const u = ((column - ax) * vy - (row - ay) * vx) / determinant;
      const v = ((row - ay) * ux - (column - ax) * uy) / determinant;
      if (u >= 0 && v >= 0 && u + v <= 1) {
        const height =
          corners[2] * (1 - u - v) + corners[5] * u + corners[8] * v;
        const index = row * SIZE + column;
        heights[index] = Math.min(heights[index], height);
      }
    }
  }
}

/** Returns, per texel, the height of the lowest surface above the ground. */
function computeHeights(layout: Layout): Float32Array {
  const heights = new Float32Array(SIZE * SIZE).fill(Infinity);
  const corners = new Float64Array(9);
  let offset = 0;
  for (const copies of layout.meshCopies) {
    if (copies.mesh.primitive === 'points') {
      continue;
    }
    forEachVertex(copies, (x, y, z) => {
      corners[offset++] = toTexel(x) - 0.5;
      corners[offset++] = toTexel(y) - 0.5;
      corners[offset++] = z + layout.halfSize[2];
      if (offset === corners.length) {
        rasterizeTriangle(heights, corners);
        offset = 0;
      }
    });
  }
  return heights;
}

/** Blurs along rows and transposes, so that two calls blur both axes. */
function blurRows(source: Float32Array, radius: number): Float32Array {
  const result = new Float32Array(source.length);
  for (let row = 0; row < SIZE; row++) {
    let sum = 0;
    for (let column = -radius; column < SIZE; column++) {
      if (column + radius < SIZE) {
        sum += source[row * SIZE + column + radius];
      }
      if (column > radius) {
        sum -= source[row * SIZE + column - radius - 1];
      }
      if (column >= 0) {
        result[column * SIZE + row] = sum / (2 * radius + 1);
      }
    }
  }
  return result;
}

/** Returns the opacity (0 to 255) of the soft shadow on the ground, row by row from -Y. */
export function computeContactShadow(layout: Layout): Uint8Array {
  const heights = computeHeights(layout);
  const opacities = new Uint8Array(heights.length);
  for (const { fadeHeight, blurRadius, opacity } of SHADOW_LAYERS) {
    let layer: Float32Array = heights.map(height =>
      Math.exp(-height / fadeHeight),
    );
    for (let pass = 0; pass < BLUR_PASS_COUNT * 2; pass++) {
      layer = blurRows(layer, blurRadius);
    }
    for (let index = 0; index < opacities.length; index++) {
      opacities[index] += (255 - opacities[index]) * opacity * layer[index];
    }
  }
  return opacities;
}
