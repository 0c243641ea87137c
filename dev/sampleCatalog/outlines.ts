import { Shape, Vector2 } from 'three';

/** A closed polygon in millimeters. */
export type Outline = Vector2[];

export const FULL_TURN = 2 * Math.PI;

export function createRange<Value>(
  count: number,
  getValue: (index: number) => Value,
): Value[] {
  return Array.from({ length: count }, (_, index) => getValue(index));
}

export function getPolarPoint(radius: number, angle: number): Vector2 {
  return new Vector2(radius * Math.cos(angle), radius * Math.sin(angle));
}

export function createPolarOutline(
  pointCount: number,
  getRadius: (angle: number) => number,
): Outline {
  return createRange(pointCount, index => {
    const angle = (FULL_TURN * index) / pointCount;
    return getPolarPoint(getRadius(angle), angle);
  });
}

export function createCircle(
  radius: number,
  center = new Vector2(),
  pointCount = 40,
): Outline {
  return createPolarOutline(pointCount, () => radius).map(point =>
    point.add(center),
  );
}

export function rotateOutline(outline: Outline, angle: number): Outline {
  return outline.map(point => point.clone().rotateAround(new Vector2(), angle));
}

export function repeatAroundOrigin(
  outline: Outline,
  copyCount: number,
): Outline[] {
  return createRange(copyCount, index =>
    rotateOutline(outline, (FULL_TURN * index) / copyCount),
  );
}

/** Returns the polygon through corners, each of them rounded over cornerSize along its sides. */
export function createRoundedPolygon(
  corners: [number, number][],
  cornerSize: number,
): Outline {
  const points = corners.map(([x, y]) => new Vector2(x, y));
  return points.flatMap((corner, index) => {
    const [start, end] = [
      points.at(index - 1)!,
      points[(index + 1) % points.length],
    ].map(neighbor =>
      neighbor
        .clone()
        .sub(corner)
        .clampLength(
          0,
          Math.min(cornerSize, 0.45 * neighbor.distanceTo(corner)),
        )
        .add(corner),
    );
    return new Shape([start])
      .quadraticCurveTo(corner.x, corner.y, end.x, end.y)
      .getPoints(6);
  });
}

export function createRoundedRectangle(
  width: number,
  depth: number,
  cornerSize: number,
  center = new Vector2(),
): Outline {
  const [x, y] = [width / 2, depth / 2];
  return createRoundedPolygon(
    [
      [x, -y],
      [x, y],
      [-x, y],
      [-x, -y],
    ],
    cornerSize,
  ).map(point => point.add(center));
}

/** Returns a gear whose pitch diameter is toothCount × gearModule, with a tooth centered on +X. */
export function createGearOutline(
  toothCount: number,
  gearModule: number,
): Outline {
  const pitchRadius = (toothCount * gearModule) / 2;
  // Half a tooth from root to tip: [height above the pitch circle in modules, share of the pitch].
  const flank = [
    [-1.2, 0.34],
    [-0.5, 0.3],
    [0.2, 0.225],
    [1, 0.105],
  ];
  const halfTooth = flank.map(([height, share]) =>
    getPolarPoint(
      pitchRadius + height * gearModule,
      (-share * FULL_TURN) / toothCount,
    ),
  );
  const mirroredHalf = halfTooth
    .map(({ x, y }) => new Vector2(x, -y))
    .reverse();
  return repeatAroundOrigin([...halfTooth, ...mirroredHalf], toothCount).flat();
}

/** Returns the part of a ring between two radii and two angles. */
export function createRingSector(
  innerRadius: number,
  outerRadius: number,
  sweepAngle: number,
): Outline {
  const createArc = (radius: number) =>
    createRange(11, index =>
      getPolarPoint(radius, sweepAngle * (index / 10 - 0.5)),
    );
  return [...createArc(outerRadius), ...createArc(innerRadius).reverse()];
}

/** Returns the hexagonal cells, pitch apart, whose centers are within radius of the origin. */
export function createHoneycomb(
  radius: number,
  pitch: number,
  wallThickness: number,
): Outline[] {
  const stepCount = Math.ceil((2 * radius) / pitch);
  const steps = createRange(2 * stepCount + 1, index => index - stepCount);
  const cells = steps
    .flatMap(row =>
      steps.map(column =>
        new Vector2((row * Math.sqrt(3)) / 2, column + row / 2).multiplyScalar(
          pitch,
        ),
      ),
    )
    .filter(center => center.length() <= radius);
  return cells.map(center =>
    createCircle((pitch - wallThickness) / Math.sqrt(3), center, 6),
  );
}
