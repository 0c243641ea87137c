import type { Vector } from '../geometry/bounds';
import {
  findCavities,
  findExtremities,
  getHeights,
  measureEnvelope,
  type Cavity,
} from './relief';
import type { Axis, DepthView } from './depthView';
import { classifyOpenings, type Openings } from './openings';
import { classifyOutline, type Outline } from './outline';
import {
  countPixels,
  fillRegions,
  findHoles,
  findIslands,
  selectPixels,
  type Region,
} from './regions';
import { findRotationOrder, isMirrorSymmetric } from './symmetry';

export interface ViewFeatures {
  axis: Axis;
  areaMm2: number;
  outline: Outline;
  /** The contour that shows teeth or arms best. */
  contour: Outline;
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
  /** The number of separate parts that reach the top and the bottom; 0 where that is unclear. */
  peakCount: number;
  footCount: number;
  /** The cross section of the peaks as a fraction of the outline from above. */
  peakFraction: number;
  /** The greatest width in the lowest, middle and highest fifth, as seen from the side and from the front. */
  widthProfiles: number[][];
}

const BASE_LEVEL = 0.995;

/** Slanted teeth blend into a round silhouette, but show on the face that the model stands on. */
function findBaseTeeth(view: DepthView, silhouette: Region): Outline | null {
  const base = selectPixels(view, getHeights(view, false), BASE_LEVEL);
  const filled = fillRegions(base, findHoles(base));
  const islands = findIslands(filled);
  if (islands.length !== 1 || islands[0].radius < 0.9 * silhouette.radius)
    return null;
  const outline = classifyOutline(filled, islands[0]);
  return outline.kind === 'toothed' && outline.toothCount >= 8 ? outline : null;
}

function analyzeView(view: DepthView): ViewFeatures {
  const holes = findHoles(view);
  const filled = fillRegions(view, holes);
  const [silhouette] = findIslands(filled);
  const outline = classifyOutline(filled, silhouette);
  return {
    axis: view.axis,
    areaMm2: silhouette.pixelIndices.length * view.pixelSizeMm ** 2,
    outline,
    contour:
      (outline.kind === 'round' && findBaseTeeth(view, silhouette)) || outline,
    openings: classifyOpenings(holes, silhouette),
    cavities: findCavities(view, silhouette.pixelIndices.length),
    rotationOrder:
      outline.kind === 'square' || outline.kind === 'rectangular'
        ? 1
        : findRotationOrder(view, silhouette),
  };
}

/** Feet are alike and end in flat soles. */
function countFeet(topView: DepthView, baseArea: number): number {
  const areas = findExtremities(topView, false, [0.95, BASE_LEVEL]).map(
    foot => foot.pixelIndices.length,
  );
  const areFeet = areas.every(
    area => area > 0.7 * areas[0] && baseArea > 0.3 * area * areas.length,
  );
  return areFeet ? areas.length : 0;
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
  const topView = views[2];
  const topArea = countPixels(topView);
  const baseArea = countPixels(
    selectPixels(topView, getHeights(topView, false), BASE_LEVEL),
  );
  const peaks = findExtremities(topView, true, [0.88, 0.94]);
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
    baseFraction: baseArea / topArea,
    peakCount: peaks.length,
    footCount: countFeet(topView, baseArea),
    peakFraction:
      peaks.reduce((area, peak) => area + peak.pixelIndices.length, 0) /
      topArea,
    widthProfiles: views.slice(0, 2).map(measureWidthProfile),
  };
}
