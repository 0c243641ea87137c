import { computeCreasedNormals } from '../../../engine/render/creasedNormals';
import { createCube, createTorus } from '../fixtures/meshes';

function getPositions({ vertices, triangles }) {
  return Float32Array.from(triangles.flat().flatMap(index => vertices[index]));
}

function getUnitNormal(normals, corner) {
  return [...normals.subarray(corner * 3, corner * 3 + 3)].map(
    value => value / 32767,
  );
}

it('keeps the edges of a cube hard', () => {
  const normals = computeCreasedNormals(getPositions(createCube()));
  expect(new Set([...normals].map(Math.abs))).toEqual(new Set([0, 32767]));
});

it('follows the true surface of a coarse torus', () => {
  const positions = getPositions(createTorus(24, 16));
  const normals = computeCreasedNormals(positions);
  const cosines = Array.from({ length: positions.length / 3 }, (_, corner) => {
    const [x, y, z] = positions.subarray(corner * 3, corner * 3 + 3);
    const radialShare = 1 - 40 / Math.hypot(x, y);
    const [normalX, normalY, normalZ] = getUnitNormal(normals, corner);
    return ((normalX * x + normalY * y) * radialShare + normalZ * z) / 10;
  });
  expect(Math.min(...cosines)).toBeGreaterThan(0.999);
});

it('smooths across corners that differ only in the sign of zero', () => {
  const roof = Float32Array.of(
    0,
    0,
    1,
    9,
    0,
    0,
    0,
    9,
    1,
    -0,
    0,
    1,
    -0,
    9,
    1,
    -9,
    0,
    0,
  );
  expect(getUnitNormal(computeCreasedNormals(roof), 0)[0]).toBeCloseTo(0);
});

it('gives a degenerate triangle zero normals', () => {
  const line = Float32Array.of(0, 0, 0, 1, 0, 0, 2, 0, 0);
  expect([...computeCreasedNormals(line)]).toEqual(Array(9).fill(0));
});
