import fc from 'fast-check';
import {
  BoxGeometry,
  CylinderGeometry,
  ExtrudeGeometry,
  LatheGeometry,
  Path,
  Shape,
  TorusGeometry,
  Vector2,
  type BufferGeometry,
} from 'three';
import { describeModel } from '../../../engine/describe/describeModel';
import { measureModel } from '../../../engine/geometry/measureModel';
import { createSingleMeshModel } from '../../../engine/model';

function describeGeometries(...geometries: BufferGeometry[]): string {
  const positions = geometries.flatMap(geometry => [
    ...(geometry.index ? geometry.toNonIndexed() : geometry).attributes.position
      .array,
  ]);
  // Rounding closes the seams of three's round geometries.
  const rounded = Float32Array.from(
    positions,
    value => Math.round(value * 1e4) / 1e4,
  );
  const model = createSingleMeshModel({
    primitive: 'triangles',
    positions: rounded,
    indices: null,
  });
  return describeModel(model, measureModel(model).measurements);
}

function createRing(
  count: number,
  getRadius: (index: number) => number,
  centerX = 0,
  centerY = 0,
): Vector2[] {
  return Array.from({ length: count }, (_, index) => {
    const angle = (2 * Math.PI * index) / count;
    return new Vector2(
      centerX + getRadius(index) * Math.cos(angle),
      centerY + getRadius(index) * Math.sin(angle),
    );
  });
}

function extrudeOutline(
  outline: Vector2[],
  depth: number,
  holes: Vector2[][] = [],
): BufferGeometry {
  const shape = new Shape(outline);
  shape.holes = holes.map(hole => new Path(hole));
  return new ExtrudeGeometry(shape, { depth, bevelEnabled: false });
}

function toPoints(coordinates: number[][]): Vector2[] {
  return coordinates.map(([x, y]) => new Vector2(x, y));
}

function createGear(toothCount: number): BufferGeometry {
  return extrudeOutline(
    createRing(toothCount * 4, index => (index % 4 < 2 ? 30 : 26)),
    5,
    [createRing(32, () => 4)],
  );
}

function revolveProfile(profile: number[][]): BufferGeometry {
  return new LatheGeometry(toPoints(profile), 64).rotateX(Math.PI / 2);
}

it('describes a gear', () => {
  expect(describeGeometries(createGear(24))).toMatch(
    /^A flat, round part with 24 teeth and a center hole\./,
  );
});

it('counts the teeth of any gear at any angle', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 8, max: 60 }),
      fc.nat(359),
      (toothCount, degrees) => {
        const gear = createGear(toothCount).rotateZ((degrees * Math.PI) / 180);
        expect(describeGeometries(gear)).toContain(` ${toothCount} teeth`);
      },
    ),
    { seed: 6, numRuns: 6 },
  );
});

it('does not count the corners of a hexagon as teeth', () => {
  expect(
    describeGeometries(
      extrudeOutline(
        createRing(6, () => 20),
        4,
      ),
    ),
  ).toBe('A flat, hexagonal part.');
});

it('describes a solid cube', () => {
  expect(describeGeometries(new BoxGeometry(20, 20, 20))).toBe(
    'A solid, cube-shaped part.',
  );
});

it('does not call a cube with a sealed cavity solid', () => {
  const cavity = new BoxGeometry(18, 18, 18).scale(-1, 1, 1);
  expect(describeGeometries(new BoxGeometry(20, 20, 20), cavity)).toBe(
    'A cube-shaped part. Most of its inside is empty.',
  );
});

it('finds the opening of a cup', () => {
  // prettier-ignore
  const cup = revolveProfile([[0, 0], [20, 0], [20, 40], [18, 40], [18, 2], [0, 2]]);
  expect(describeGeometries(cup)).toContain(
    'It is hollow and open at the top.',
  );
});

it('finds the taper of a cone', () => {
  const cone = new CylinderGeometry(2, 20, 30, 64).rotateX(Math.PI / 2);
  expect(describeGeometries(cone)).toContain('narrows toward the top');
});

it('tells round holes from other openings', () => {
  // prettier-ignore
  const [plate, slot] = [[[0, 0], [80, 0], [80, 50], [0, 50]], [[10, 38], [70, 38], [70, 42], [10, 42]]].map(toPoints);
  const holes = [
    createRing(32, () => 4, 15, 15),
    createRing(32, () => 4, 65, 15),
    slot,
  ];
  expect(describeGeometries(extrudeOutline(plate, 3, holes))).toMatch(
    /^A flat, rectangular part with 2 round holes and one other opening\./,
  );
});

it('claims no symmetry for a bracket with unequal legs', () => {
  // prettier-ignore
  const outline = toPoints([[0, 0], [60, 0], [60, 8], [8, 8], [8, 40], [0, 40]]);
  expect(describeGeometries(extrudeOutline(outline, 4))).toBe(
    'A flat, L-shaped part.',
  );
});

it('counts separate pieces and describes the largest', () => {
  const description = describeGeometries(
    new BoxGeometry(20, 20, 20),
    new BoxGeometry(5, 5, 5).translate(30, 0, 0),
  );
  expect(description).toBe(
    'A set of 2 separate pieces. The largest is a cube-shaped part.',
  );
});

it('does not split a piece at a rod that is thinner than a pixel', () => {
  const rod = new BoxGeometry(200, 0.05, 0.05);
  const ends = [-100, 100].map(x =>
    new BoxGeometry(20, 20, 20).translate(x, 0, 0),
  );
  expect(describeGeometries(rod, ...ends)).not.toContain('separate pieces');
});

it('describes a point cloud by its size', () => {
  const model = createSingleMeshModel({
    primitive: 'points',
    positions: new Float32Array(3600),
    indices: null,
  });
  expect(describeModel(model, measureModel(model).measurements)).toBe(
    'A cloud of 1,200 points without a surface.',
  );
});

it.each([
  [100, 50],
  [400, 100],
])(
  'states no repeat count for a smooth ring of %d by %d segments',
  (ringCount, tubeCount) => {
    expect(
      describeGeometries(new TorusGeometry(40, 10, tubeCount, ringCount)),
    ).not.toMatch(/repeats/);
  },
);

it('does not call a part long that is as tall as it is wide', () => {
  expect(describeGeometries(new BoxGeometry(100, 30, 98))).not.toMatch(/long/);
});

it('writes a well-formed sentence for any triangles, also degenerate ones', () => {
  const triangle = fc.array(fc.integer({ min: 0, max: 2 }), {
    minLength: 9,
    maxLength: 9,
  });
  fc.assert(
    fc.property(
      fc.array(triangle, { minLength: 1, maxLength: 3 }),
      triangles => {
        const model = createSingleMeshModel({
          primitive: 'triangles',
          positions: Float32Array.from(triangles.flat()),
          indices: null,
        });
        expect(describeModel(model, measureModel(model).measurements)).toMatch(
          /^An? (?!.*(NaN|undefined|Infinity)).+\.$/,
        );
      },
    ),
    {
      seed: 7,
      numRuns: 8,
      examples: [[[Array(9).fill(1)]], [[[0, 0, 0, 1, 0, 0, 2, 0, 0]]]],
    },
  );
});
