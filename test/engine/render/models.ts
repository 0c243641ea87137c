import { Matrix4 } from 'three';
import { createSingleMeshModel } from '../../../engine/model';

/** Returns a model with one instance of testMesh per copy: { offset, scale, plateNumber }. */
export function createModel({ vertices, triangles }, copies = [{}]) {
  const mesh = {
    primitive: 'triangles',
    positions: Float32Array.from(vertices.flat()),
    indices: Uint32Array.from(triangles.flat()),
  };
  const instances = copies.map(
    ({ offset = [0, 0, 0], scale = 1, plateNumber }) => ({
      meshIndex: 0,
      transform: new Matrix4()
        .makeScale(scale, scale, scale)
        .setPosition(...offset)
        .toArray(),
      plateNumber,
    }),
  );
  return { ...createSingleMeshModel(mesh), instances };
}
