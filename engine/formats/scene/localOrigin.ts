import { Box3, Vector3 } from 'three';

/** Beyond this ratio of distance to size, as in a georeferenced scan, float32 loses the shape. */
const MAX_DISTANCE_RATIO = 500;

/** Returns the point to subtract from positions before they are stored as float32; usually zero. */
export function findLocalOrigin(positions: ArrayLike<number>): Vector3 {
  const bounds = new Box3();
  const point = new Vector3();
  for (let offset = 0; offset + 3 <= positions.length; offset += 3) {
    if (Number.isFinite(point.fromArray(positions, offset).lengthSq()))
      bounds.expandByPoint(point);
  }
  const center = bounds.getCenter(new Vector3());
  const isDistant =
    center.length() > MAX_DISTANCE_RATIO * bounds.getSize(point).length();
  return isDistant ? center.round() : new Vector3();
}
