import { Box3, Vector3 } from 'three';

/** Beyond this ratio of distance to size, as in a georeferenced scan, float32 loses the shape. */
const MAX_DISTANCE_RATIO = 500;

/** Returns the range of the finite coordinates on one axis. */
function findRange(
  positions: ArrayLike<number>,
  axis: number,
): [number, number] {
  let minimum = Infinity;
  let maximum = -Infinity;
  for (let offset = axis; offset < positions.length; offset += 3) {
    const value = positions[offset];
    if (!Number.isFinite(value)) continue;
    if (value < minimum) minimum = value;
    if (value > maximum) maximum = value;
  }
  return [minimum, maximum];
}

/** Returns the point to subtract from positions before they are stored as float32; usually zero. */
export function findLocalOrigin(positions: ArrayLike<number>): Vector3 {
  const bounds = new Box3();
  for (let axis = 0; axis < 3; axis++) {
    const [minimum, maximum] = findRange(positions, axis);
    bounds.min.setComponent(axis, minimum);
    bounds.max.setComponent(axis, maximum);
  }
  const center = bounds.getCenter(new Vector3());
  const isDistant =
    center.length() >
    MAX_DISTANCE_RATIO * bounds.getSize(new Vector3()).length();
  return isDistant ? center.round() : new Vector3();
}
