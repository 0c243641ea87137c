import type { Measurements } from '../contracts/analysis';
import type { ModelMetadata } from '../contracts/records';

/** An encoded image (PNG or JPEG) and its mapping onto a mesh. */
export interface MeshTexture {
  imageBytes: Uint8Array;
  /** Two values per vertex, with the origin at the image's bottom left. */
  uvs: Float32Array;
}

export interface Mesh {
  primitive: 'triangles' | 'points';
  /** Three coordinates per vertex, in the mesh's own space. */
  positions: Float32Array;
  /** Three vertex indices per triangle; null when consecutive vertices form the triangles. */
  indices: Uint32Array | null;
  /** One sRGB color (0xRRGGBB) for the whole mesh. */
  color?: number;
  /** Three sRGB bytes per vertex. */
  vertexColors?: Uint8Array;
  texture?: MeshTexture;
}

export interface MeshInstance {
  meshIndex: number;
  /** Column-major 4x4 matrix from the mesh's space to millimeters, Z up. */
  transform: number[];
  /** The slicer plate that holds this instance. */
  plateNumber?: number;
}

/** The renderer-independent result of every reader. */
export interface Model {
  meshes: Mesh[];
  instances: MeshInstance[];
  partCount: number;
  /** True when a slicer subtracts parts that the measured volume still includes. */
  hasNegativeParts: boolean;
  metadata: ModelMetadata | null;
  /** The encoded preview image of a file that has no mesh. */
  embeddedImage: Uint8Array | null;
  /** Set by a reader that measured while streaming; meshes may then hold a reduced copy. */
  measurements?: Measurements;
}

export const IDENTITY_TRANSFORM = [
  1, 0, 0, 0, 0, 1, 0, 0, 0, 0, 1, 0, 0, 0, 0, 1,
];

export function getTriangleCount({
  primitive,
  positions,
  indices,
}: Mesh): number {
  if (primitive === 'points') return 0;
  return indices ? indices.length / 3 : positions.length / 9;
}

/** Counts each mesh once per instance. */
export function getInstancedTriangleCount({
  meshes,
  instances,
}: Pick<Model, 'meshes' | 'instances'>): number {
  return instances.reduce(
    (sum, { meshIndex }) => sum + getTriangleCount(meshes[meshIndex]),
    0,
  );
}

/** Returns a model of one part, whose mesh is in millimeters, Z up. */
export function createSingleMeshModel(mesh: Mesh): Model {
  return {
    meshes: [mesh],
    instances: [{ meshIndex: 0, transform: IDENTITY_TRANSFORM }],
    partCount: 1,
    hasNegativeParts: false,
    metadata: null,
    embeddedImage: null,
  };
}
