import { computeBounds, getDimensions } from '../geometry/bounds';

export type Axis = 0 | 1 | 2;

/** A grid of pixels in rows. Its border is always empty. */
export interface Mask {
  width: number;
  height: number;
  /** 1 where covered. */
  pixels: Uint8Array;
}

/** An orthographic render along one axis: the silhouette and both depth images. */
export interface DepthView extends Mask {
  axis: Axis;
  /** The extreme coordinates along the axis at each covered pixel, from 0 to 1 across the model. */
  lowDepths: Float32Array;
  highDepths: Float32Array;
  pixelSizeMm: number;
  depthRangeMm: number;
  /** Returns the index of the pixel that shows the point at offset. */
  findPixel(points: Float32Array, offset: number): number;
}

const RESOLUTION = 256;
const MARGIN = 2;
/** The axes of the columns and rows of each view. */
export const IMAGE_AXES: [Axis, Axis][] = [
  [1, 2],
  [0, 2],
  [0, 1],
];

/** The horizontal extent of the current triangle in each row. */
const rowStarts = new Float32Array(RESOLUTION + 2 * MARGIN + 2);
const rowEnds = new Float32Array(rowStarts.length);

function extendRows(x0: number, y0: number, x1: number, y1: number): void {
  if (y0 > y1) return extendRows(x1, y1, x0, y0);
  const slope = (x1 - x0) / (y1 - y0);
  let entryX = x0;
  for (let row = Math.floor(y0); row <= y1; row++) {
    const exitX = row + 1 >= y1 ? x1 : x0 + slope * (row + 1 - y0);
    rowStarts[row] = Math.min(rowStarts[row], entryX, exitX);
    rowEnds[row] = Math.max(rowEnds[row], entryX, exitX);
    entryX = exitX;
  }
}

/** Covers every pixel that the triangle touches, so a thin wall never breaks up or shows a false hole. */
function drawTriangle(
  { width, pixels, lowDepths, highDepths }: DepthView,
  corners: Float64Array,
): void {
  const ax = corners[0],
    ay = corners[1],
    az = corners[2];
  const bx = corners[3],
    by = corners[4],
    bz = corners[5];
  const cx = corners[6],
    cy = corners[7],
    cz = corners[8];
  const firstRow = Math.floor(Math.min(ay, by, cy));
  const lastRow = Math.floor(Math.max(ay, by, cy));
  if (firstRow === lastRow) {
    rowStarts[firstRow] = Math.min(ax, bx, cx);
    rowEnds[firstRow] = Math.max(ax, bx, cx);
  } else {
    for (let row = firstRow; row <= lastRow; row++) {
      rowStarts[row] = Infinity;
      rowEnds[row] = -Infinity;
    }
    extendRows(ax, ay, bx, by);
    extendRows(bx, by, cx, cy);
    extendRows(cx, cy, ax, ay);
  }

  const minimumZ = Math.min(az, bz, cz);
  const maximumZ = Math.max(az, bz, cz);
  const doubleArea = (bx - ax) * (cy - ay) - (cx - ax) * (by - ay);
  const isEdgeOn = Math.abs(doubleArea) < 1e-6;
  const slopeX = isEdgeOn
    ? 0
    : ((bz - az) * (cy - ay) - (cz - az) * (by - ay)) / doubleArea;
  const slopeY = isEdgeOn
    ? 0
    : ((cz - az) * (bx - ax) - (bz - az) * (cx - ax)) / doubleArea;
  for (let row = firstRow; row <= lastRow; row++) {
    for (
      let column = Math.floor(rowStarts[row]);
      column <= rowEnds[row];
      column++
    ) {
      const planeZ =
        az + slopeX * (column + 0.5 - ax) + slopeY * (row + 0.5 - ay);
      const z = Math.min(Math.max(planeZ, minimumZ), maximumZ);
      const pixel = row * width + column;
      pixels[pixel] = 1;
      if (z < lowDepths[pixel]) lowDepths[pixel] = z;
      if (z > highDepths[pixel]) highDepths[pixel] = z;
    }
  }
}

/** Renders triangles (nine coordinates each) along X, Y and Z. The model is centered in each view. */
export function renderDepthViews(triangles: Float32Array): DepthView[] {
  const bounds = computeBounds(triangles);
  const dimensions = getDimensions(bounds);
  const corners = new Float64Array(9);

  return IMAGE_AXES.map(([columnAxis, rowAxis], axis) => {
    const pixelSizeMm =
      Math.max(dimensions[columnAxis], dimensions[rowAxis]) / RESOLUTION || 1;
    // An odd size keeps the model's outer faces and center planes off the pixel boundaries.
    const getSize = (imageAxis: Axis) =>
      (Math.ceil(dimensions[imageAxis] / pixelSizeMm - 0.001) + 2 * MARGIN) | 1;
    const getOrigin = (imageAxis: Axis) =>
      bounds.minimum[imageAxis] +
      (dimensions[imageAxis] - getSize(imageAxis) * pixelSizeMm) / 2;
    const [width, height] = [getSize(columnAxis), getSize(rowAxis)];
    const [originX, originY, originZ] = [
      getOrigin(columnAxis),
      getOrigin(rowAxis),
      bounds.minimum[axis],
    ];
    const [pixelScale, depthScale] = [
      1 / pixelSizeMm,
      1 / (dimensions[axis] || 1),
    ];
    const view: DepthView = {
      axis: axis as Axis,
      width,
      height,
      pixels: new Uint8Array(width * height),
      lowDepths: new Float32Array(width * height).fill(1),
      highDepths: new Float32Array(width * height),
      pixelSizeMm,
      depthRangeMm: dimensions[axis],
      findPixel: (points, offset) =>
        Math.floor((points[offset + rowAxis] - originY) * pixelScale) * width +
        Math.floor((points[offset + columnAxis] - originX) * pixelScale),
    };
    for (let triangle = 0; triangle < triangles.length; triangle += 9) {
      for (let corner = 0; corner < 9; corner += 3) {
        corners[corner] =
          (triangles[triangle + corner + columnAxis] - originX) * pixelScale;
        corners[corner + 1] =
          (triangles[triangle + corner + rowAxis] - originY) * pixelScale;
        corners[corner + 2] =
          (triangles[triangle + corner + axis] - originZ) * depthScale;
      }
      drawTriangle(view, corners);
    }
    return view;
  });
}
