import {
  BufferGeometry,
  ExtrudeGeometry,
  Path,
  Shape,
  SplineCurve,
  Vector2,
  Vector3,
} from 'three';
import { mergeGeometries } from 'three/examples/jsm/utils/BufferGeometryUtils.js';
import { createCircle, createRange, type Outline } from './outlines';

/** Closed, outward-facing, unindexed triangles in millimeters, Z up. */
export type Solid = BufferGeometry;

/** A [radius, height] pair of a turned profile. */
export type ProfilePoint = [number, number];

const HOLE_OFFSET_MM = 0.002;

interface ExtrusionOptions {
  height: number;
  holes?: Outline[];
  chamfer?: number;
}

export function extrudeOutline(
  outline: Outline,
  { height, holes = [], chamfer = 0.4 }: ExtrusionOptions,
): Solid {
  const shape = new Shape(outline);
  // The triangulation leaves T-junctions between holes with collinear edges, so each moves slightly.
  holes.forEach((hole, index) => {
    const offset = new Vector2(
      Math.sin(index ** 2),
      Math.cos(index ** 2),
    ).multiplyScalar(HOLE_OFFSET_MM);
    shape.holes.push(new Path(hole.map(point => point.clone().add(offset))));
  });
  return new ExtrudeGeometry(shape, {
    depth: height - 2 * chamfer,
    bevelEnabled: chamfer > 0,
    bevelSegments: 1,
    bevelSize: chamfer,
    bevelThickness: chamfer,
    bevelOffset: -chamfer,
  })
    .deleteAttribute('normal')
    .deleteAttribute('uv')
    .translate(0, 0, chamfer);
}

/** Extrudes an outline that is drawn in the XZ plane, centered along Y. */
export function extrudeUpright(
  outline: Outline,
  options: ExtrusionOptions,
): Solid {
  return extrudeOutline(outline, options)
    .translate(0, 0, -options.height / 2)
    .rotateX(Math.PI / 2);
}

export function placeOutline(outline: Outline, height: number): Vector3[] {
  return outline.map(({ x, y }) => new Vector3(x, y, height));
}

function connectRings(rings: Vector3[][]): Vector3[] {
  return rings.slice(1).flatMap((upper, ringIndex) => {
    const lower = rings[ringIndex];
    return upper.flatMap((_, index) => {
      const next = (index + 1) % upper.length;
      return [
        lower[index],
        lower[next],
        upper[next],
        lower[index],
        upper[next],
        upper[index],
      ];
    });
  });
}

function capRing(ring: Vector3[]): Vector3[] {
  const center = ring
    .reduce((sum, point) => sum.add(point), new Vector3())
    .divideScalar(ring.length);
  return ring.flatMap((point, index) => [
    center,
    point,
    ring[(index + 1) % ring.length],
  ]);
}

/** Joins counterclockwise rings of equal length from the bottom up, and caps the first and last. */
export function loftSolid(rings: Vector3[][]): Solid {
  const corners = [
    ...capRing(rings[0]).reverse(),
    ...connectRings(rings),
    ...capRing(rings.at(-1)!),
  ];
  return new BufferGeometry().setFromPoints(corners);
}

/** Joins the rings, and the last to the first, into a solid with a through hole. */
export function loftTube(rings: Vector3[][]): Solid {
  return new BufferGeometry().setFromPoints(connectRings([...rings, rings[0]]));
}

export function revolveProfile(
  profile: ProfilePoint[],
  segmentCount = 48,
): Vector3[][] {
  return profile.map(([radius, height]) =>
    placeOutline(createCircle(radius, new Vector2(), segmentCount), height),
  );
}

export function smoothProfile(
  controlPoints: ProfilePoint[],
  segmentCount = 16,
): ProfilePoint[] {
  const curve = new SplineCurve(
    controlPoints.map(([radius, height]) => new Vector2(radius, height)),
  );
  return curve.getPoints(segmentCount).map(point => point.toArray());
}

/** Returns a circular arc of a profile; 0 degrees points away from the axis and 90 up. */
export function createArcProfile(
  radius: number,
  [centerRadius, centerHeight]: ProfilePoint,
  [startDegrees, endDegrees]: [number, number],
): ProfilePoint[] {
  return createRange(15, index => {
    const angle =
      ((startDegrees + ((endDegrees - startDegrees) * index) / 14) * Math.PI) /
      180;
    return [
      centerRadius + radius * Math.cos(angle),
      centerHeight + radius * Math.sin(angle),
    ];
  });
}

export function mergeSolids(...solids: Solid[]): Solid {
  return mergeGeometries(solids);
}

export function repeatSolidAroundZ(solid: Solid, copyCount: number): Solid {
  return mergeSolids(
    ...createRange(copyCount, index =>
      solid.clone().rotateZ((2 * Math.PI * index) / copyCount),
    ),
  );
}
