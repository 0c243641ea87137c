import type { Vector3 } from 'three';
import { ModelFormatError } from '../../../contracts/analysis';
import { findLocalOrigin } from '../scene/localOrigin';
import { findChild, listChildren, readNumbers } from './colladaDocument';

/** Returns three coordinates per vertex. An accessor can start at an offset, and skips its unnamed <param>s. */
export function readPositions(source: Element): Float64Array {
  const values = readNumbers(findChild(source, 'float_array'));
  const accessor = findChild(source, 'technique_common', 'accessor');
  const stride = Number(accessor?.getAttribute('stride') ?? 3);
  const offset = Number(accessor?.getAttribute('offset') ?? 0);
  if (values.length === 0 || (stride === 3 && offset === 0)) return values;

  const columns = listChildren(accessor, 'param').flatMap((param, column) =>
    param.hasAttribute('name') ? [column] : [],
  );
  if (columns.length < 3 || stride < columns.length) {
    throw new ModelFormatError(
      'unsupportedVariant',
      `Positions have ${columns.length} named parameters and stride ${stride}`,
    );
  }
  const vertexCount = Math.ceil((values.length - offset - columns[2]) / stride);
  return new Float64Array(vertexCount * 3).map(
    (_, index) =>
      values[offset + Math.floor(index / 3) * stride + columns[index % 3]],
  );
}

/**
 * Rewrites the source as plain triples relative to the origin that it returns. ColladaLoader ignores
 * an accessor's offset and parameters, stops at a decimal comma, and rounds to float32.
 */
export function replacePositions(
  source: Element,
  positions: Float64Array,
): Vector3 {
  const origin = findLocalOrigin(positions);
  const localPositions = positions.map(
    (value, index) => value - origin.getComponent(index % 3),
  );
  findChild(source, 'float_array')?.replaceChildren(localPositions.join(' '));
  findChild(source, 'technique_common')?.remove();
  return origin;
}
