import type { Matrix3 } from 'three';

/** Values that vary over a mesh, such as colors or texture coordinates. */
export interface MeshAttribute {
  scope: 'mesh' | 'face' | 'vertex' | 'corner';
  values: ArrayLike<number>;
  /** The number of values in one element. */
  stride: number;
  /** Maps each face, vertex or corner to an element; absent when they are in order. */
  indices?: ArrayLike<number>;
}

export interface Material {
  /** An sRGB color (0xRRGGBB). */
  color?: number;
  /** An encoded image, which PolygonMesh.uvs maps onto the faces. */
  imageBytes?: Uint8Array;
  uvTransform?: Matrix3;
}

/** A mesh as scene formats store it. A corner is one use of a vertex by a face. */
export interface PolygonMesh {
  /** Three coordinates per vertex. */
  positions: ArrayLike<number>;
  /** The number of corners of each face; empty for a point cloud. */
  cornerCounts: ArrayLike<number>;
  /** The vertex of each corner. */
  vertexIndices: ArrayLike<number>;
  /** The indices of faces that are openings: they have corners but no surface. */
  holeFaces?: ArrayLike<number>;
  /** True when the corners run clockwise as seen from outside. */
  isClockwise?: boolean;
  /** sRGB components from 0 to 1. */
  colors?: MeshAttribute;
  uvs?: MeshAttribute;
  materials?: Material[];
  /** The index in materials of each face; 0 where absent. */
  materialIndices?: ArrayLike<number>;
}
