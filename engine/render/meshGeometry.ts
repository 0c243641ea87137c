import {
  BufferAttribute,
  InstancedBufferAttribute,
  InstancedBufferGeometry,
} from 'three';
import { UNPAINTED_COLOR } from '../colors';
import { computeCreasedNormals } from './creasedNormals';
import type { MeshCopies } from './layout';

/** Above this count a triangle covers about one pixel, and face normals look the same. */
const MAX_SMOOTHED_TRIANGLE_COUNT = 600_000;

/** Repeats each vertex's values once per triangle corner. */
function expandIndexed<Values extends Float32Array | Uint8Array>(
  values: Values,
  itemSize: number,
  indices: Uint32Array | null,
): Values {
  if (!indices) {
    return values;
  }
  const ValueArray = values.constructor as new (length: number) => Values;
  const expanded = new ValueArray(indices.length * itemSize);
  for (let corner = 0; corner < indices.length; corner++) {
    for (let component = 0; component < itemSize; component++) {
      expanded[corner * itemSize + component] =
        values[indices[corner] * itemSize + component];
    }
  }
  return expanded;
}

function createColorAttribute({
  mesh,
  transforms,
}: MeshCopies): BufferAttribute {
  if (mesh.vertexColors) {
    const colors = expandIndexed(mesh.vertexColors, 3, mesh.indices);
    return new BufferAttribute(colors, 3, true);
  }
  const color = mesh.color ?? UNPAINTED_COLOR;
  const channels = Uint8Array.of(color >> 16, color >> 8, color);
  return new InstancedBufferAttribute(channels, 3, true, transforms.length);
}

/**
 * Returns one geometry that draws every copy of the mesh. It is unindexed, because creased normals
 * and the wireframe shader both need a vertex per triangle corner.
 */
export function createMeshGeometry(
  copies: MeshCopies,
): InstancedBufferGeometry {
  const { mesh, transforms } = copies;
  const geometry = new InstancedBufferGeometry();
  geometry.instanceCount = transforms.length;

  const matrices = new Float32Array(transforms.length * 16);
  transforms.forEach((transform, index) =>
    transform.toArray(matrices, index * 16),
  );
  geometry.setAttribute(
    'instanceTransform',
    new InstancedBufferAttribute(matrices, 16),
  );

  const positions = expandIndexed(mesh.positions, 3, mesh.indices);
  geometry.setAttribute('position', new BufferAttribute(positions, 3));
  geometry.setAttribute('color', createColorAttribute(copies));

  const isSmoothed =
    mesh.primitive === 'triangles' &&
    positions.length / 9 <= MAX_SMOOTHED_TRIANGLE_COUNT;
  // The shader replaces a zero normal with the face's normal.
  geometry.setAttribute(
    'normal',
    isSmoothed
      ? new BufferAttribute(computeCreasedNormals(positions), 3, true)
      : new InstancedBufferAttribute(
          new Int16Array(3),
          3,
          true,
          transforms.length,
        ),
  );

  if (mesh.texture) {
    const uvs = expandIndexed(mesh.texture.uvs, 2, mesh.indices);
    geometry.setAttribute('uv', new BufferAttribute(uvs, 2));
  }
  return geometry;
}
