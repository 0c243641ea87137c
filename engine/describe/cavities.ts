import type { Axis, DepthView } from './depthView';
import { findHoles } from './regions';

export interface Cavity {
  axis: Axis;
  /** True when it opens toward the axis's positive end. */
  isOnHighSide: boolean;
  /** A deep cavity takes up much of the model's width and depth; any other is a recess. */
  isDeep: boolean;
}

/** Heights, from 0 to 1 across the model, at which to look for a closed rim. */
const RIM_LEVELS = [0.9, 0.7, 0.45];

/** Returns, for each minimum depth, the largest floor area that lies that far below a closed rim at level. */
function measureBasins(
  view: DepthView,
  heights: Float32Array,
  level: number,
  minimumDepths: number[],
): number[] {
  const rim = new Uint8Array(heights.length);
  for (let pixel = 0; pixel < rim.length; pixel++)
    rim[pixel] = heights[pixel] >= level ? 1 : 0;
  const basins = findHoles({
    width: view.width,
    height: view.height,
    pixels: rim,
  });
  return minimumDepths.map(minimumDepth =>
    Math.max(
      0,
      ...basins
        .slice(0, 4)
        .map(
          ({ pixelIndices }) =>
            pixelIndices.filter(
              pixel =>
                view.pixels[pixel] && heights[pixel] < level - minimumDepth,
            ).length,
        ),
    ),
  );
}

/** Returns the cavities with a floor that the view's two depth images show. */
export function findCavities(view: DepthView, outlineArea: number): Cavity[] {
  return [true, false].flatMap(isOnHighSide => {
    const heights = isOnHighSide
      ? view.highDepths
      : view.lowDepths.map(depth => 1 - depth);
    const areas = RIM_LEVELS.map(level =>
      measureBasins(view, heights, level, [0.4, 0.08]),
    );
    const isDeep = areas.some(([deepArea]) => deepArea > 0.25 * outlineArea);
    const isRecess = areas.some(
      ([, shallowArea]) => shallowArea > 0.08 * outlineArea,
    );
    return isDeep || isRecess
      ? [{ axis: view.axis, isOnHighSide, isDeep }]
      : [];
  });
}

/** Returns the volume in mm³ between the view's two depth images. */
export function measureEnvelope({
  pixels,
  lowDepths,
  highDepths,
  pixelSizeMm,
  depthRangeMm,
}: DepthView): number {
  let depthSum = 0;
  for (let pixel = 0; pixel < pixels.length; pixel++) {
    if (pixels[pixel]) depthSum += highDepths[pixel] - lowDepths[pixel];
  }
  return depthSum * depthRangeMm * pixelSizeMm ** 2;
}
