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

/** Simplifying below this would erase small parts. */
const MIN_MESH_TRIANGLE_COUNT = 100;
const UNLIMITED_ERROR = 1;

/** Returns the values of the vertices that vertexIndices lists, in that order. */
function gatherVertices<Values extends Float32Array | Uint8Array>(
  values: Values,
  vertexIndices: number[],
  stride: number,
): Values {
  const gathered = values.slice(0, vertexIndices.length * stride) as Values;
  vertexIndices.forEach((vertexIndex, target) => {
    for (let component = 0; component < stride; component++) {
      gathered[target * stride + component] =
        values[vertexIndex * stride + component];
    }
  });
  return gathered;
}

/** Returns mesh with the given indices, and only the vertices that they use. */
function compactMesh(mesh: Mesh, indices: Uint32Array): Mesh {
  const newIndexByOld = new Int32Array(mesh.positions.length / 3).fill(-1);
  const usedVertices: number[] = [];
  const compactIndices = indices.map(oldIndex => {
    if (newIndexByOld[oldIndex] < 0)
      newIndexByOld[oldIndex] = usedVertices.push(oldIndex) - 1;
    return newIndexByOld[oldIndex];
  });
  const { positions, vertexColors, texture } = mesh;
  return {
    ...mesh,
    indices: compactIndices,
    positions: gatherVertices(positions, usedVertices, 3),
    vertexColors: vertexColors && gatherVertices(vertexColors, usedVertices, 3),
    texture: texture && {
      ...texture,
      uvs: gatherVertices(texture.uvs, usedVertices, 2),
    },
  };
}

function decimateMesh(mesh: Mesh, ratio: number): Mesh {
  const triangleCount = getTriangleCount(mesh);
  const targetCount = Math.max(
    Math.floor(triangleCount * ratio),
    MIN_MESH_TRIANGLE_COUNT,
  );
  if (targetCount >= triangleCount) return mesh;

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
