import { MeshoptSimplifier } from 'meshoptimizer/simplifier';
import {
  DECIMATED_TRIANGLE_COUNT,
  MAX_PREVIEW_TRIANGLE_COUNT,
} from '../limits';
import {
  getInstancedTriangleCount,
  getTriangleCount,
  type Mesh,
  type Model,
} from '../model';
import { gatherValues, reindexVertices } from './reindexVertices';
import { BATCH_TRIANGLE_COUNT } from './surfaceMeter';
import { TriangleCollector } from './triangleCollector';

/** Simplifying below this would erase small parts. */
const MIN_MESH_TRIANGLE_COUNT = 100;
const UNLIMITED_ERROR = 1;

function compactMesh(mesh: Mesh, keptIndices: Uint32Array): Mesh {
  const { positions, vertexColors, texture } = mesh;
  const { indices, sourceVertices } = reindexVertices(
    keptIndices,
    positions.length / 3,
  );
  return {
    ...mesh,
    indices,
    positions: gatherValues(positions, sourceVertices, 3),
    vertexColors: vertexColors && gatherValues(vertexColors, sourceVertices, 3),
    texture: texture && {
      ...texture,
      uvs: gatherValues(texture.uvs, sourceVertices, 2),
    },
  };
}

/** Decimates unindexed triangles without the several copies of their vertices that meshoptimizer would make. */
function clusterTriangles(
  positions: Float32Array,
  targetCount: number,
): Float32Array {
  const triangleCount = positions.length / 9;
  const maxKeptCount =
    4 * Math.min(targetCount, Math.ceil(triangleCount / 4) - 1);
  const collector = new TriangleCollector(triangleCount, maxKeptCount);
  const { batch } = collector;
  for (let offset = 0; offset < positions.length; offset += batch.length) {
    const corners = positions.subarray(offset, offset + batch.length);
    batch.set(corners);
    collector.flushBatch(corners.length);
  }
  return collector.finish().positions;
}

function decimateMesh(mesh: Mesh, ratio: number): Mesh {
  const triangleCount = getTriangleCount(mesh);
  const targetCount = Math.max(
    Math.floor(triangleCount * ratio),
    MIN_MESH_TRIANGLE_COUNT,
  );
  if (targetCount >= triangleCount) return mesh;

  const hasOnlyPositions = !mesh.indices && !mesh.vertexColors && !mesh.texture;
  if (
    hasOnlyPositions &&
    triangleCount > 2 * targetCount &&
    targetCount > 2 * BATCH_TRIANGLE_COUNT
  ) {
    return {
      ...mesh,
      positions: clusterTriangles(mesh.positions, targetCount),
    };
  }

  const indices =
    mesh.indices ?? new Uint32Array(triangleCount * 3).map((_, index) => index);
  const [keptIndices] = MeshoptSimplifier.simplifySloppy(
    indices,
    mesh.positions,
    3,
    null,
    targetCount * 3,
    UNLIMITED_ERROR,
  );
  return compactMesh(mesh, keptIndices);
}

/** Returns model itself up to maxTriangleCount triangles, and a decimated copy beyond. */
export async function decimateModel(
  model: Model,
  maxTriangleCount = MAX_PREVIEW_TRIANGLE_COUNT,
): Promise<Model> {
  const triangleCount = getInstancedTriangleCount(model);
  if (triangleCount <= maxTriangleCount) return model;

  await MeshoptSimplifier.ready;
  const ratio =
    Math.min(maxTriangleCount, DECIMATED_TRIANGLE_COUNT) / triangleCount;
  return {
    ...model,
    meshes: model.meshes.map(mesh => decimateMesh(mesh, ratio)),
  };
}
