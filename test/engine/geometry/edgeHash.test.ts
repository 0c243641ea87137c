import { sumEdgeHashes } from '../../../engine/geometry/edgeHash';

it.each([
  ['√2, as after a turn by 45°', 10 * Math.SQRT2],
  ['1/π, as in a gear’s diameter', 10 / Math.PI],
])('finds a triangle open whose size is a multiple of %s', (_name, size) => {
  const corners = Float64Array.of(0, 0, 0, 0, size, 0, 0, 0, size);
  expect(sumEdgeHashes(corners)).not.toBe(0);
});
