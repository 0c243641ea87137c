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

export function getDimensions({ minimum, maximum }: Bounds): Vector {
  return [
    maximum[0] - minimum[0],
    maximum[1] - minimum[1],
    maximum[2] - minimum[2],
  ];
}

/** Grows bounds to contain points, which have three coordinates each. NaN is ignored. */
export function growBounds(
  { minimum, maximum }: Bounds,
  points: Float32Array | Float64Array,
): void {
  for (let offset = 0; offset < points.length; offset += 3) {
    const x = points[offset];
    const y = points[offset + 1];
    const z = points[offset + 2];
    // Nearly every point is inside, and one branch past the updates halves the loop's time.
    if (
      x >= minimum[0] &&
      x <= maximum[0] &&
      y >= minimum[1] &&
      y <= maximum[1] &&
      z >= minimum[2] &&
      z <= maximum[2]
    )
      continue;
    if (x < minimum[0]) minimum[0] = x;
    if (x > maximum[0]) maximum[0] = x;
    if (y < minimum[1]) minimum[1] = y;
    if (y > maximum[1]) maximum[1] = y;
    if (z < minimum[2]) minimum[2] = z;
    if (z > maximum[2]) maximum[2] = z;
  }
}

export function computeBounds(points: Float32Array): Bounds {
  const bounds = createEmptyBounds();
  growBounds(bounds, points);
  return bounds;
}
