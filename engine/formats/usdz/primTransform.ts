import { Matrix4, Quaternion, Vector3 } from 'three';
import { ModelFormatError } from '../../../contracts/analysis';
import {
  createEulerRotation,
  createScaling,
  createTranslation,
  multiplyMatrices,
} from '../scene/transforms';
import type { Prim } from './prim';

const INVERT_PREFIX = '!invert!';
const RESET_OPERATION = '!resetXformStack!';

/** kind is such as "translate", "scaleY" or "rotateZXY". */
function createOperationMatrix(
  kind: string,
  values: ArrayLike<number>,
): Matrix4 {
  const [, verb, axes] = /^([a-z]*)([XYZ]*)$/.exec(kind) ?? [];
  const getVector = (neutral: number) =>
    axes.length === 1
      ? [...'XYZ'].map(axis => (axis === axes ? values[0] : neutral))
      : values;
  switch (verb) {
    case 'transform':
      return new Matrix4().fromArray(values);
    case 'translate':
      return createTranslation(getVector(0));
    case 'scale':
      return createScaling(getVector(1));
    case 'rotate':
      return createEulerRotation(getVector(0), axes);
    case 'orient':
      return new Matrix4().makeRotationFromQuaternion(
        new Quaternion().fromArray(Array.from(values)).normalize(),
      );
    default:
      throw new ModelFormatError(
        'unsupportedVariant',
        `xformOp "${kind}" is unknown`,
      );
  }
}

export function computeWorldTransform(
  prim: Prim,
  parentTransform: Matrix4,
): Matrix4 {
  const order = prim.getValue('xformOpOrder');
  const operations = Array.isArray(order) ? order.map(String) : [];
  const resetIndex = operations.lastIndexOf(RESET_OPERATION);
  const matrices = operations.slice(resetIndex + 1).map(operation => {
    const name = operation.replace(INVERT_PREFIX, '');
    const values = prim.getNumbers(name);
    if (values.length === 0) return new Matrix4();
    const matrix = createOperationMatrix(name.split(':')[1], values);
    return name === operation ? matrix : matrix.invert();
  });
  return multiplyMatrices(
    resetIndex < 0 ? [parentTransform, ...matrices] : matrices,
  );
}

/** Yields each visible instance of a PointInstancer, with its transform in the instancer's space. */
export function* listPointInstances(
  instancer: Prim,
): Generator<{ prototype: Prim; transform: Matrix4 }> {
  const prototypes = instancer
    .getTargetPaths('prototypes')
    .map(path => instancer.getPrimAtPath(path));
  const prototypeIndices = instancer.getNumbers('protoIndices');
  const positions = instancer.getNumbers('positions');
  const scales = instancer.getNumbers('scales');
  const fullOrientations = instancer.getNumbers('orientationsf');
  const orientations = Array.from(
    fullOrientations.length > 0
      ? fullOrientations
      : instancer.getNumbers('orientations'),
  );
  const ids = instancer.getNumbers('ids');
  const invisibleIds = new Set([
    ...Array.from(instancer.getNumbers('invisibleIds')),
    ...instancer.listInactiveIds(),
  ]);

  if (
    invisibleIds.has(NaN) ||
    (invisibleIds.size > 0 && Number.isNaN(ids[0]))
  ) {
    throw new ModelFormatError(
      'unsupportedVariant',
      `${instancer.path} hides instances by compressed ids`,
    );
  }

  for (let index = 0; index < prototypeIndices.length; index++) {
    if (invisibleIds.has(ids[index] ?? index)) continue;
    const prototype = prototypes[prototypeIndices[index]];
    if (!prototype) {
      throw new ModelFormatError(
        'damagedFile',
        `protoIndex ${prototypeIndices[index]} of ${instancer.path} has no prototype`,
      );
    }
    const transform = new Matrix4().compose(
      new Vector3().fromArray(positions, index * 3),
      orientations.length > 0
        ? new Quaternion().fromArray(orientations, index * 4).normalize()
        : new Quaternion(),
      scales.length > 0
        ? new Vector3().fromArray(scales, index * 3)
        : new Vector3(1, 1, 1),
    );
    yield { prototype, transform };
  }
}
