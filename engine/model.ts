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
}
