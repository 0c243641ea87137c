import type { Vector } from '../geometry/bounds';
import { findCavities, measureEnvelope, type Cavity } from './cavities';
import type { Axis, DepthView } from './depthView';
import { classifyOpenings, type Openings } from './openings';
import { classifyOutline, type Outline } from './outline';
import { countPixels, fillRegions, findHoles, findIslands } from './regions';
import { findRotationOrder, isMirrorSymmetric } from './symmetry';

export interface ViewFeatures {
  axis: Axis;
  areaMm2: number;
  outline: Outline;
  openings: Openings;
  cavities: Cavity[];
  rotationOrder: number;
}

/** What the renders show of one connected piece. */
export interface ShapeFeatures {
  dimensionsMm: Vector;
  /** Along X, Y and Z. */
  views: ViewFeatures[];
  mirrorAxes: Axis[];
  /** The volume as a fraction of the space between the outer surfaces, per view; null for an open mesh. */
  solidFractions: number[] | null;
  /** The fraction of the outline from above that lies in the lowest plane. */
  baseFraction: number;
  /** The greatest width in the lowest, middle and highest fifth, as seen from the side and from the front. */
  widthProfiles: number[][];
}

const BASE_TOLERANCE = 0.005;

function analyzeView(view: DepthView): ViewFeatures {
  const holes = findHoles(view);
  const filled = fillRegions(view, holes);
  const [outline] = findIslands(filled);
  return {
    axis: view.axis,
    areaMm2: outline.pixelIndices.length * view.pixelSizeMm ** 2,
    outline: classifyOutline(filled, outline),
    openings: classifyOpenings(holes, outline),
    cavities: findCavities(view, outline.pixelIndices.length),
    rotationOrder: findRotationOrder(view, outline),
  };
}

function measureBaseFraction(topView: DepthView): number {
  const baseArea = topView.lowDepths.reduce(
    (count, depth) => count + Number(depth < BASE_TOLERANCE),
    0,
  );
  return baseArea / countPixels(topView);
}

function measureWidthProfile({ width, height, pixels }: DepthView): number[] {
  const rowWidths = Array.from({ length: height }, (_, row) => {
    const rowPixels = pixels.subarray(row * width, (row + 1) * width);
    return rowPixels.lastIndexOf(1) - rowPixels.indexOf(1);
  });
  return [0, 0.4, 0.8].map(start =>
    Math.max(
      ...rowWidths.slice(
        Math.floor(start * height),
        Math.ceil((start + 0.2) * height),
      ),
    ),
  );
}

export function analyzeShape(
  views: DepthView[],
  volumeMm3: number | null,
): ShapeFeatures {
  return {
    dimensionsMm: views.map(view => view.depthRangeMm) as Vector,
    views: views.map(analyzeView),
    mirrorAxes: views
      .map(view => view.axis)
      .filter(axis => isMirrorSymmetric(views, axis)),
    solidFractions:
      volumeMm3 === null
        ? null
        : views.map(view => volumeMm3 / measureEnvelope(view)),
    baseFraction: measureBaseFraction(views[2]),
    widthProfiles: views.slice(0, 2).map(measureWidthProfile),
  };
}
