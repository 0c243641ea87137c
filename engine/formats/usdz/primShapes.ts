import {
  BoxGeometry,
  CapsuleGeometry,
  CylinderGeometry,
  PlaneGeometry,
  SphereGeometry,
  type BufferGeometry,
} from 'three';
import type { PolygonMesh } from '../scene/polygonMesh';
import type { Prim } from './prim';

/** Keeps the area and volume of a round shape within 0.1% of the exact values. */
const SEGMENT_COUNT = 160;
/** Coordinates below this are rounding errors of sine and cosine, which would open the seam. */
const ZERO_RATIO = 1e-9;

type SizeReader = (name: string, fallback: number) => number;

/** three's shapes run along Y. The fallbacks are those of the UsdGeom schemas. */
const SHAPES = new Map<string, (getSize: SizeReader) => BufferGeometry>([
  [
    'Cube',
    getSize =>
      new BoxGeometry(
        getSize('size', 2),
        getSize('size', 2),
        getSize('size', 2),
      ),
  ],
  [
    'Sphere',
    getSize =>
      new SphereGeometry(
        getSize('radius', 1),
        SEGMENT_COUNT,
        SEGMENT_COUNT / 2,
      ),
  ],
  [
    'Cylinder',
    getSize =>
      createCylinder(getSize('radius', 1), getSize('radius', 1), getSize),
  ],
  [
    'Cylinder_1',
    getSize =>
      createCylinder(
        getSize('radiusTop', 1),
        getSize('radiusBottom', 1),
        getSize,
      ),
  ],
  ['Cone', getSize => createCylinder(0, getSize('radius', 1), getSize)],
  [
    'Capsule',
    getSize =>
      new CapsuleGeometry(
        getSize('radius', 0.5),
        getSize('height', 1),
        SEGMENT_COUNT / 4,
        SEGMENT_COUNT,
      ),
  ],
  [
    'Plane',
    getSize =>
      new PlaneGeometry(getSize('width', 2), getSize('length', 2)).rotateX(
        -Math.PI / 2,
      ),
  ],
]);

export const SHAPE_SIZE_NAMES = [
  'size',
  'radius',
  'radiusTop',
  'radiusBottom',
  'height',
  'width',
  'length',
  'axis',
];

function createCylinder(
  topRadius: number,
  bottomRadius: number,
  getSize: SizeReader,
): BufferGeometry {
  return new CylinderGeometry(
    topRadius,
    bottomRadius,
    getSize('height', 2),
    SEGMENT_COUNT,
  );
}

export function isShape(prim: Prim): boolean {
  return SHAPES.has(prim.typeName);
}

/** Tessellates a prim for which isShape holds. */
export function tessellateShape(prim: Prim): PolygonMesh {
  const geometry = SHAPES.get(prim.typeName)!(
    (name, fallback) => prim.getNumbers(name)[0] ?? fallback,
  );
  const axis = prim.getValue('axis') ?? 'Z';
  if (axis === 'X') geometry.rotateZ(-Math.PI / 2);
  if (axis === 'Z') geometry.rotateX(Math.PI / 2);
  geometry.computeBoundingSphere();
  const tolerance = geometry.boundingSphere!.radius * ZERO_RATIO;
  const vertexIndices = geometry.index!.array;
  return {
    positions: geometry.attributes.position.array.map(value =>
      Math.abs(value) < tolerance ? 0 : value,
    ),
    cornerCounts: new Uint8Array(vertexIndices.length / 3).fill(3),
    vertexIndices,
  };
}
