import { computeBounds, getDimensions } from '../geometry/bounds';
import { drawTriangle, MAX_IMAGE_SIZE } from './drawTriangle';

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

const MARGIN = 2;
const RESOLUTION = MAX_IMAGE_SIZE - 2 * MARGIN - 1;
/** The axes of the columns and rows of each view. */
export const IMAGE_AXES: [Axis, Axis][] = [
  [1, 2],
  [0, 2],
  [0, 1],
];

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
