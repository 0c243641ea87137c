import { ShapeUtils, Vector2, Vector3 } from 'three';
import { checkPolygonSize } from '../../limits';

/** Returns the position of a corner in target. */
export type CornerReader = (corner: number, target: Vector3) => Vector3;

const [a, b, c, d] = Array.from({ length: 4 }, () => new Vector3());

/** Returns 0 or 1: the offset of the corner whose diagonal lies inside the quadrilateral. */
export function findQuadDiagonal(
  firstCorner: number,
  readCorner: CornerReader,
): number {
  readCorner(firstCorner, a);
  readCorner(firstCorner + 1, b).sub(a);
  readCorner(firstCorner + 2, c).sub(a);
  readCorner(firstCorner + 3, d).sub(a);
  return b.cross(c).dot(c.cross(d)) < 0 ? 1 : 0;
}

/** Returns a projection onto the outline's plane, in which the outline runs counterclockwise. */
function createProjection(
  outline: number[],
  readCorner: CornerReader,
): (corner: number) => Vector2 {
  const origin = readCorner(outline[0], new Vector3());
  const normal = new Vector3();
  for (let index = 2; index < outline.length; index++) {
    readCorner(outline[index - 1], a).sub(origin);
    normal.add(a.cross(readCorner(outline[index], b).sub(origin)));
  }
  const isNearXAxis = Math.abs(normal.normalize().x) > 0.5;
  const tangent = new Vector3(
    isNearXAxis ? 0 : 1,
    isNearXAxis ? 1 : 0,
    0,
  ).cross(normal);
  const bitangent = normal.cross(tangent);
  return corner => {
    readCorner(corner, a).sub(origin);
    return new Vector2(a.dot(tangent), a.dot(bitangent));
  };
}

/**
 * Ear clipping omits collinear and repeated corners, which would open a closed mesh. The edges
 * that no triangle covers form loops without area; returns a fan over each loop.
 */
function fillOmittedLoops(
  rings: number[][],
  triangles: number[][],
): number[][] {
  const targetsBySource = new Map<number, Set<number>>(
    rings.flat().map(corner => [corner, new Set()]),
  );
  const getTargets = (corner: number) => targetsBySource.get(corner)!;
  const addRing = (ring: number[]) =>
    ring.forEach((source, index) => {
      const target = ring[(index + 1) % ring.length];
      if (!getTargets(target).delete(source)) getTargets(source).add(target);
    });
  rings.forEach(addRing);
  triangles.forEach(triangle => addRing([...triangle].reverse()));

  const fans: number[][] = [];
  for (const root of targetsBySource.keys()) {
    for (let source = root; getTargets(source).size > 0;) {
      const [target] = getTargets(source);
      getTargets(source).delete(target);
      if (source !== root && target !== root) fans.push([root, source, target]);
      source = target;
    }
  }
  return fans;
}

/** Returns three corners per triangle of a possibly concave polygon, in the outline's winding. */
export function triangulatePolygon(
  outline: number[],
  holes: number[][],
  readCorner: CornerReader,
): number[] {
  checkPolygonSize(
    holes.reduce((sum, hole) => sum + hole.length, outline.length),
  );
  const projectCorner = createProjection(outline, readCorner);
  const rings = [
    outline,
    ...holes.map(hole =>
      ShapeUtils.isClockWise(hole.map(projectCorner))
        ? hole
        : [...hole].reverse(),
    ),
  ];
  const contours = rings.map(ring => ring.map(projectCorner));
  const ringTriangles = ShapeUtils.triangulateShape(
    contours[0],
    contours.slice(1),
  );
  // triangulateShape removes a last point that repeats the first, and numbers the others.
  const corners = rings.flatMap((ring, index) =>
    ring.slice(0, contours[index].length),
  );
  const triangles = ringTriangles.map(triangle =>
    triangle.map(index => corners[index]),
  );
  const isComplete =
    holes.length === 0 && triangles.length === outline.length - 2;
  return [
    ...triangles,
    ...(isComplete ? [] : fillOmittedLoops(rings, triangles)),
  ].flat();
}

/** Returns the triangle list of a strip, as three entries of strip per triangle. */
export function unrollStrip(strip: ArrayLike<number>): number[] {
  const triangles: number[] = [];
  for (let index = 2; index < strip.length; index++) {
    const parity = index % 2;
    triangles.push(
      strip[index - 2 + parity],
      strip[index - 1 - parity],
      strip[index],
    );
  }
  return triangles;
}
