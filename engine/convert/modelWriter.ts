import { createEmptyBounds, growBounds, type Bounds } from '../geometry/bounds';
import { forEachWorldBatch } from '../geometry/worldBatches';
import { getTriangleCount, type Model } from '../model';

export interface WriteStep {
  /** The completed fraction, from 0 to 1. */
  fraction: number;
  /** The next part of the file; absent while the writer is still preparing it. */
  bytes?: Uint8Array;
}

/** Produces a file in short steps, between which the job can be canceled. */
export type ModelWriter = (
  model: Model,
) => Iterable<WriteStep> | AsyncIterable<WriteStep>;

export const OUTPUT_CHUNK_SIZE = 1_000_000;

export function listTriangleInstances({
  meshes,
  instances,
}: Model): Model['instances'] {
  return instances.filter(
    ({ meshIndex }) => getTriangleCount(meshes[meshIndex]) > 0,
  );
}

export function computeWorldBounds(model: Model): Bounds {
  const bounds = createEmptyBounds();
  for (const { meshIndex, transform } of listTriangleInstances(model)) {
    forEachWorldBatch(model.meshes[meshIndex], transform, batch =>
      growBounds(bounds, batch),
    );
  }
  return bounds;
}
