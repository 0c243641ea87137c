import {
  hashTriangleEdges,
  hashVertex,
} from '../../../engine/geometry/edgeHash';

it.each([
  ['√2, as after a turn by 45°', 10 * Math.SQRT2],
  ['1/π, as in a gear’s diameter', 10 / Math.PI],
])('finds a triangle open whose size is a multiple of %s', (_name, size) => {
  expect(
    hashTriangleEdges(
      hashVertex(0, 0, 0),
      hashVertex(0, size, 0),
      hashVertex(0, 0, size),
    ),
  ).not.toBe(0);
});
