import type { Axis, DepthView } from './depthView';
import { findHoles, findIslands, selectPixels, type Region } from './regions';

/** The depressions with a floor on one side of the model. */
export interface Cavity {
  axis: Axis;
  /** True when they open toward the axis's positive end. */
  isOnHighSide: boolean;
  count: number;
  /** Their floor area as a fraction of the outline. */
  areaFraction: number;
  /** True when most of that floor lies far below the rim. */
  isDeep: boolean;
}

/** Heights, from 0 to 1 across the model, at which to look for a closed rim. */
const RIM_LEVELS = [0.9, 0.6, 0.35];
const MIN_DEPTH = 0.08;
const DEEP_DEPTH = 0.4;
const MIN_BASIN_FRACTION = 0.004;
const MIN_TOTAL_FRACTION = 0.08;

/** Returns the distance of each pixel's surface from the opposite side; 0 where it is empty. */
export function getHeights(
  view: DepthView,
  isOnHighSide: boolean,
): Float32Array {
  if (isOnHighSide) return view.highDepths;
  const heights = new Float32Array(view.lowDepths.length);
  for (let pixel = 0; pixel < heights.length; pixel++)
    heights[pixel] = 1 - view.lowDepths[pixel];
  return heights;
}

function countFloorPixels(
  view: DepthView,
  heights: Float32Array,
  basin: Int32Array,
  maximumHeight: number,
): number {
  let count = 0;
  for (let index = 0; index < basin.length; index++) {
    if (view.pixels[basin[index]] && heights[basin[index]] < maximumHeight)
      count++;
  }
  return count;
}

function countLowPixels(
  { pixels }: DepthView,
  heights: Float32Array,
  maximumHeight: number,
): number {
  let count = 0;
  for (let pixel = 0; pixel < pixels.length; pixel++)
    count += heights[pixel] < maximumHeight ? pixels[pixel] : 0;
  return count;
}

/** Returns at most one cavity for each of the view's two sides. */
export function findCavities(view: DepthView, outlineArea: number): Cavity[] {
  return [false, true].flatMap(isOnHighSide => {
    const heights = getHeights(view, isOnHighSide);
    for (const level of RIM_LEVELS) {
      if (
        countLowPixels(view, heights, level - MIN_DEPTH) <
        MIN_TOTAL_FRACTION * outlineArea
      )
        break;
      const basins = findHoles(selectPixels(view, heights, level));
      const measureFloors = (depth: number) =>
        basins
          .map(
            basin =>
              countFloorPixels(
                view,
                heights,
                basin.pixelIndices,
                level - depth,
              ) / outlineArea,
          )
          .filter(fraction => fraction > MIN_BASIN_FRACTION);
      const floors = measureFloors(MIN_DEPTH);
      const areaFraction = floors.reduce((a, b) => a + b, 0);
      if (areaFraction < MIN_TOTAL_FRACTION) continue;
      const isDeep =
        measureFloors(DEEP_DEPTH).reduce((a, b) => a + b, 0) > areaFraction / 2;
      // Beside a main recess, much smaller ones are details.
      const count = floors.filter(
        fraction => fraction > Math.max(...floors) / 4,
      ).length;
      return [{ axis: view.axis, isOnHighSide, count, areaFraction, isDeep }];
    }
    return [];
  });
}

/** Returns the separate parts of the model that reach the extreme of one side; none unless both levels show as many. */
export function findExtremities(
  view: DepthView,
  isOnHighSide: boolean,
  levels: [number, number],
): Region[] {
  const heights = getHeights(view, isOnHighSide);
  const [inner, outer] = levels.map(level =>
    findIslands(selectPixels(view, heights, level)),
  );
  return inner.length === outer.length ? inner : [];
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
