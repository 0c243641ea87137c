import type { Mesh } from '../model';
import { BATCH_TRIANGLE_COUNT } from './surfaceMeter';
import { isMirroring } from './transform';

const batchBuffer = new Float64Array(BATCH_TRIANGLE_COUNT * 9);

/** A loop of its own, short enough that the processor overlaps the cache misses of scattered vertices. */
function gatherCorners(
  { positions, indices }: Mesh,
  firstCorner: number,
  batch: Float64Array,
): void {
  for (
    let target = 0, corner = firstCorner;
    target < batch.length;
    target += 3, corner++
  ) {
    const source = 3 * (indices ? indices[corner] : corner);
    batch[target] = positions[source];
    batch[target + 1] = positions[source + 1];
    batch[target + 2] = positions[source + 2];
  }
}

function transformCorners(matrix: Float64Array, batch: Float64Array): void {
  for (let offset = 0; offset < batch.length; offset += 3) {
    const x = batch[offset];
    const y = batch[offset + 1];
    const z = batch[offset + 2];
    batch[offset] = matrix[0] * x + matrix[4] * y + matrix[8] * z + matrix[12];
    batch[offset + 1] =
      matrix[1] * x + matrix[5] * y + matrix[9] * z + matrix[13];
    batch[offset + 2] =
      matrix[2] * x + matrix[6] * y + matrix[10] * z + matrix[14];
  }
}

function reverseWinding(batch: Float64Array): void {
  for (let triangle = 0; triangle < batch.length; triangle += 9) {
    for (let second = triangle + 3; second < triangle + 6; second++) {
      const coordinate = batch[second];
      batch[second] = batch[second + 3];
      batch[second + 3] = coordinate;
    }
  }
}

/**
 * Passes the transformed triangle corners (or points) of mesh to visitBatch, three coordinates each.
 * Mirrored triangles are rewound to keep facing outward. A batch is valid only during its visit.
 */
export function forEachWorldBatch(
  mesh: Mesh,
  transform: number[],
  visitBatch: (batch: Float64Array) => void,
): void {
  const cornerCount = mesh.indices?.length ?? mesh.positions.length / 3;
  const matrix = Float64Array.from(transform);
  const isReversed = mesh.primitive === 'triangles' && isMirroring(transform);
  for (let corner = 0; corner < cornerCount; corner += batchBuffer.length / 3) {
    const batch = batchBuffer.subarray(0, 3 * (cornerCount - corner));
    gatherCorners(mesh, corner, batch);
    transformCorners(matrix, batch);
    if (isReversed) reverseWinding(batch);
    visitBatch(batch);
  }
}
