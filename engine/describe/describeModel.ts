import type { Measurements } from '../../contracts/analysis';
import { formatInteger } from '../../contracts/formatting';
import { forEachWorldBatch } from '../geometry/worldBatches';
import { getInstancedTriangleCount, type Model } from '../model';
import { renderDepthViews, type DepthView } from './depthView';
import { capitalizePhrase } from './phrases';
import { findIslands, type Region } from './regions';
import { describeShape } from './sentences';
import { analyzeShape } from './shapeFeatures';

const CUBIC_MM_PER_CUBIC_CM = 1000;

/** Returns nine coordinates per triangle, relative to the first vertex so that float32 suffices. */
function collectTriangles(model: Model): Float32Array {
  const triangles = new Float32Array(getInstancedTriangleCount(model) * 9);
  let origin: Float64Array | undefined;
  let length = 0;
  for (const { meshIndex, transform } of model.instances) {
    if (model.meshes[meshIndex].primitive === 'points') continue;
    forEachWorldBatch(model.meshes[meshIndex], transform, batch => {
      origin ??= batch.slice(0, 3);
      for (let offset = 0; offset < batch.length; offset++)
        triangles[length++] = batch[offset] - origin[offset % 3];
    });
  }
  return triangles;
}

function selectTriangles(
  triangles: Float32Array,
  view: DepthView,
  island: Region,
): Float32Array {
  const isInIsland = new Uint8Array(view.pixels.length);
  for (const pixel of island.pixelIndices) isInIsland[pixel] = 1;
  const selected = new Float32Array(triangles.length);
  let length = 0;
  for (let offset = 0; offset < triangles.length; offset += 9) {
    if (!isInIsland[view.findPixel(triangles, offset)]) continue;
    for (let index = 0; index < 9; index++)
      selected[length++] = triangles[offset + index];
  }
  return selected.subarray(0, length);
}

/** Pieces that overlap or nearly touch form one island, so the file's partCount is used where it is higher. */
function describePieces(
  triangles: Float32Array,
  view: DepthView,
  islands: Region[],
  partCount: number,
): string {
  if (partCount > islands.length) {
    return `A set of ${formatInteger(partCount)} parts${view.axis === 2 ? ', spread out side by side' : ''}.`;
  }
  const [largest] = islands;
  const areAlike = islands.every(
    ({ pixelIndices }) =>
      pixelIndices.length > 0.9 * largest.pixelIndices.length,
  );
  const shape = analyzeShape(
    renderDepthViews(selectTriangles(triangles, view, largest)),
    null,
  );
  const { subject, sentences } = describeShape(shape, 1);

  return [
    `A set of ${formatInteger(islands.length)} separate pieces${areAlike ? ' of similar size' : ''}.`,
    `${areAlike ? 'One' : 'The largest'} is ${subject}.`,
    ...sentences,
  ].join(' ');
}

function describeWithoutTriangles({ meshes, instances }: Model): string {
  const pointCount = instances.reduce(
    (count, { meshIndex }) => count + meshes[meshIndex].positions.length / 3,
    0,
  );
  if (pointCount === 0) return 'A sliced print file without a 3D model.';
  return pointCount === 1
    ? 'A single point.'
    : `A cloud of ${formatInteger(pointCount)} points without a surface.`;
}

/** Describes what the silhouettes and depth images along X, Y and Z show. */
export function describeModel(
  model: Model,
  measurements: Measurements,
): string {
  const triangles = collectTriangles(model);
  if (triangles.length === 0) return describeWithoutTriangles(model);

  const { partCount, volumeCm3, isVolumeApproximate } = measurements;
  const views = renderDepthViews(triangles);
  const [separation] = views
    .map(view => ({ view, islands: findIslands(view) }))
    .reverse()
    .sort((a, b) => b.islands.length - a.islands.length);
  if (separation.islands.length > 1)
    return describePieces(
      triangles,
      separation.view,
      separation.islands,
      partCount,
    );

  const volumeMm3 =
    volumeCm3 === null || isVolumeApproximate
      ? null
      : volumeCm3 * CUBIC_MM_PER_CUBIC_CM;
  const { subject, sentences } = describeShape(
    analyzeShape(views, volumeMm3),
    partCount,
  );
  return [`${capitalizePhrase(subject)}.`, ...sentences].join(' ');
}
