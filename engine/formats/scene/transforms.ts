import { MathUtils, Matrix4, Vector3 } from 'three';

export function createTranslation(offset: ArrayLike<number>): Matrix4 {
  return new Matrix4().makeTranslation(offset[0], offset[1], offset[2]);
}

export function createScaling(factors: ArrayLike<number>): Matrix4 {
  return new Matrix4().makeScale(factors[0], factors[1], factors[2]);
}

export function createAxisRotation(
  axis: ArrayLike<number>,
  degrees: number,
): Matrix4 {
  const direction = new Vector3().fromArray(axis).normalize();
  if (direction.lengthSq() === 0) return new Matrix4();
  return new Matrix4().makeRotationAxis(direction, MathUtils.degToRad(degrees));
}

/** Rotates about the fixed axes in order, such as 'XYZ'. degrees holds the X, Y and Z angles. */
export function createEulerRotation(
  degrees: ArrayLike<number>,
  order: string,
): Matrix4 {
  const rotations = [...order].map(name => {
    const axis = 'XYZ'.indexOf(name);
    return createAxisRotation(
      [0, 1, 2].map(index => Number(index === axis)),
      degrees[axis],
    );
  });
  return multiplyMatrices(rotations.reverse());
}

/** The last matrix applies first. */
export function multiplyMatrices(matrices: Matrix4[]): Matrix4 {
  return matrices.reduce(
    (product, matrix) => product.multiply(matrix),
    new Matrix4(),
  );
}
