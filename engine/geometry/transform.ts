// Transforms are column-major 4x4 affine matrices.
import { Matrix4 } from 'three';

/** Returns the transform that applies inner, then outer. */
export function multiplyTransforms(outer: number[], inner: number[]): number[] {
  return new Matrix4().fromArray(outer).multiply(new Matrix4().fromArray(inner))
    .elements;
}

export function createScaleTransform(scale: number): number[] {
  return new Matrix4().makeScale(scale, scale, scale).elements;
}

/** True when the transform reverses the winding of triangles. */
export function isMirroring(transform: number[]): boolean {
  return new Matrix4().fromArray(transform).determinant() < 0;
}
