export type Vector = [number, number, number];

/** An axis-aligned box. It is empty while minimum exceeds maximum. */
export interface Bounds {
  minimum: Vector;
  maximum: Vector;
}

export function createEmptyBounds(): Bounds {
  return {
    minimum: [Infinity, Infinity, Infinity],
    maximum: [-Infinity, -Infinity, -Infinity],
  };
}

/** Grows bounds to contain other. */
export function mergeBounds(bounds: Bounds, other: Bounds): void {
  for (let axis = 0; axis < 3; axis++) {
    bounds.minimum[axis] = Math.min(bounds.minimum[axis], other.minimum[axis]);
    bounds.maximum[axis] = Math.max(bounds.maximum[axis], other.maximum[axis]);
  }
}

export function getDimensions({ minimum, maximum }: Bounds): Vector {
  return [
    maximum[0] - minimum[0],
    maximum[1] - minimum[1],
    maximum[2] - minimum[2],
  ];
}

/** Returns the bounds of all points, which have three coordinates each. */
export function computeBounds(points: Float32Array | Float64Array): Bounds {
  let minX = Infinity,
    minY = Infinity,
    minZ = Infinity;
  let maxX = -Infinity,
    maxY = -Infinity,
    maxZ = -Infinity;
  for (let offset = 0; offset < points.length; offset += 3) {
    const x = points[offset];
    const y = points[offset + 1];
    const z = points[offset + 2];
    if (x < minX) minX = x;
    if (x > maxX) maxX = x;
    if (y < minY) minY = y;
    if (y > maxY) maxY = y;
    if (z < minZ) minZ = z;
    if (z > maxZ) maxZ = z;
  }
  return { minimum: [minX, minY, minZ], maximum: [maxX, maxY, maxZ] };
}
