// Transforms are column-major 4x4 affine matrices.

/** Returns the transform that applies inner, then outer. */
export function multiplyTransforms(outer: number[], inner: number[]): number[] {
  const product = new Array<number>(16).fill(0);
  for (let column = 0; column < 16; column += 4) {
    for (let row = 0; row < 4; row++) {
      for (let term = 0; term < 4; term++) {
        product[column + row] += outer[term * 4 + row] * inner[column + term];
      }
    }
  }
  return product;
}

export function createScaleTransform(scale: number): number[] {
  return [scale, 0, 0, 0, 0, scale, 0, 0, 0, 0, scale, 0, 0, 0, 0, 1];
}

/** True when the transform has a negative determinant, and so reverses the winding of triangles. */
export function isMirroring(transform: number[]): boolean {
  const [xx, xy, xz, , yx, yy, yz, , zx, zy, zz] = transform;
  return (
    xx * (yy * zz - yz * zy) -
      xy * (yx * zz - yz * zx) +
      xz * (yx * zy - yy * zx) <
    0
  );
}
