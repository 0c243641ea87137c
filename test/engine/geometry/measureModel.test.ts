import { measureModel } from '../../../engine/geometry/measureModel';
import { createSingleMeshModel } from '../../../engine/model';
import { createBox, createCube, createTorus } from '../fixtures/meshes';
import { createModel } from '../fixtures/models';

function measureMesh(mesh) {
  return measureModel(createModel(mesh)).measurements;
}

const cube = createCube();

it('approaches the analytic area and volume of a torus', () => {
  const { surfaceAreaMm2, volumeCm3 } = measureMesh(createTorus(200, 100));
  expect(surfaceAreaMm2 / (4 * Math.PI ** 2 * 40 * 10)).toBeCloseTo(1, 2);
  expect((volumeCm3 * 1000) / (2 * Math.PI ** 2 * 40 * 10 ** 2)).toBeCloseTo(
    1,
    2,
  );
});

it('keeps the volume exact far from the origin', () => {
  expect(measureMesh(createBox([20, 20, 20], [1e7, 1e7, 1e7])).volumeCm3).toBe(
    8,
  );
});

it('gives an inside-out mesh a positive volume', () => {
  const triangles = cube.triangles.map(([a, b, c]) => [a, c, b]);
  expect(measureMesh({ ...cube, triangles }).volumeCm3).toBe(8);
});

it('marks the volume of a tube with two equal openings as approximate', () => {
  expect(
    measureMesh({ ...cube, triangles: cube.triangles.slice(4) }),
  ).toMatchObject({ isClosed: false, isVolumeApproximate: true });
});

it('finds a surface open when one triangle is flipped', () => {
  const [[a, b, c], ...others] = cube.triangles;
  expect(
    measureMesh({ ...cube, triangles: [[a, c, b], ...others] }).isClosed,
  ).toBe(false);
});

it.each([1e-4, 1, 1e6])(
  'finds any missing triangle of a cube of size %d',
  size => {
    const { vertices, triangles } = createCube(size);
    const closedFlags = triangles.map(
      (_, index) =>
        measureMesh({ vertices, triangles: triangles.toSpliced(index, 1) })
          .isClosed,
    );
    expect(closedFlags).not.toContain(true);
  },
);

it.each([-0, 5e-16, -1.4e-14])('treats the coordinate %p as 0', zero => {
  const [[, b, c], ...others] = cube.triangles;
  const mesh = {
    vertices: [...cube.vertices, [zero, zero, zero]],
    triangles: [[8, b, c], ...others],
  };
  expect(measureMesh(mesh).isClosed).toBe(true);
});

it('gives a point cloud dimensions only', () => {
  const model = createSingleMeshModel({
    primitive: 'points',
    positions: Float32Array.of(0, 0, 0, 1, 2, 3),
    indices: null,
  });
  expect(measureModel(model).measurements).toMatchObject({
    dimensionsMm: [1, 2, 3],
    surfaceAreaMm2: null,
    volumeCm3: null,
  });
});

it('refuses more than 20 million triangles after instancing', () => {
  const model = createModel(createTorus(100, 100));
  const instances = Array(1001).fill(model.instances[0]);
  expect(() => measureModel({ ...model, instances })).toThrow(
    'triangleCount 20020000 exceeds 20000000',
  );
});
