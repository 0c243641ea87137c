import type { Point } from '../fixtures/meshes';
import { BOX, createPrism } from '../fixtures/polygons';
import { getErrorCode, measureScene, readScene } from '../fixtures/readScene';
import { writeObj } from '../fixtures/sceneFiles';

const TRIANGLE_VERTICES = 'v 0 0 0\nv 4.5 0 0\nv 0 2 0\n';

it.each([
  [
    'CRLF line breaks',
    `${TRIANGLE_VERTICES}f 1 2 3\n`.replaceAll('\n', '\r\n'),
  ],
  ['CR line breaks', `${TRIANGLE_VERTICES}f 1 2 3\n`.replaceAll('\n', '\r')],
  ['a byte order mark', `\ufeff${TRIANGLE_VERTICES}f 1 2 3`],
  ['decimal commas', `${TRIANGLE_VERTICES.replace('.', ',')}f 1 2 3`],
  [
    'texture and normal indices',
    `${TRIANGLE_VERTICES}vt 0 0\nvn 0 0 1\nf 1/1/1 2//1 3/1`,
  ],
  ['a line continuation', `${TRIANGLE_VERTICES}f 1 2 \\\n 3`],
  ['a trailing comment', `${TRIANGLE_VERTICES}f 1 2 3 # front`],
  ['negative indices', `${TRIANGLE_VERTICES}f -3 -2 -1\nv 9 9 9`],
  ['lines beside the faces', `${TRIANGLE_VERTICES}v 9 9 9\nf 1 2 3\nl 1 4`],
  [
    'an unused vertex that is not a number',
    `${TRIANGLE_VERTICES}v nan -nan(ind) NaN\nf 1 2 3`,
  ],
  [
    'an absent material library',
    `mtllib absent.mtl\nusemtl red\n${TRIANGLE_VERTICES}f 1 2 3`,
  ],
])('reads a file with %s', async (_variant, text) => {
  expect(await measureScene('obj', text)).toMatchObject({
    dimensionsMm: [4.5, 2, 0],
    surfaceAreaMm2: 4.5,
  });
});

it('counts the objects that have faces as parts', async () => {
  const text = `${TRIANGLE_VERTICES}o first\nf 1 2 3\no empty\no second\nf 3 2 1`;
  expect((await measureScene('obj', text)).partCount).toBe(2);
});

it('reads vertex colors', async () => {
  const { meshes } = await readScene(
    'obj',
    'v 0 0 0 1 0 0\nv 1 0 0 0 1 0\nv 0 1 0 0 0 1\nf 1 2 3',
  );
  expect([...meshes[0].vertexColors]).toEqual([
    255, 0, 0, 0, 255, 0, 0, 0, 255,
  ]);
});

it('measures a mesh with a vertex color that is not a number', async () => {
  const file = 'v 0 0 0 1 0 0\nv 4 0 0 nan -nan NaN\nv 0 2 0 0 0 1\nf 1 2 3';
  expect((await measureScene('obj', file)).surfaceAreaMm2).toBe(4);
});

it('reads vertices without faces as a point cloud', async () => {
  expect(await measureScene('obj', TRIANGLE_VERTICES)).toMatchObject({
    dimensionsMm: [4.5, 2, 0],
    volumeCm3: null,
  });
});

it('keeps the size of a scan that lies far from the origin', async () => {
  const vertices = BOX.vertices.map(([x, y, z]): Point => [
    x / 100 + 4_500_000,
    y / 100 + 600_000,
    z / 100,
  ]);
  expect(
    (await measureScene('obj', writeObj({ ...BOX, vertices }))).dimensionsMm,
  ).toEqual([0.1, 0.2, 0.3]);
});

it('keeps a mesh closed when a polygon has collinear and repeated corners', async () => {
  // prettier-ignore
  const prism = createPrism([[0, 0], [5, 0], [10, 0], [10, 0], [10, 5], [10, 10], [5, 10], [0, 10], [0, 0]], 10);
  expect(await measureScene('obj', writeObj(prism))).toMatchObject({
    isClosed: true,
    surfaceAreaMm2: 600,
  });
});

it('names the line of a coordinate that is not a number', async () => {
  await expect(readScene('obj', 'v 0 0 0\nv 1 one 0\n')).rejects.toThrow(
    'line 2',
  );
});

it('refuses a file that ends inside a face', async () => {
  expect(await getErrorCode('obj', `${TRIANGLE_VERTICES}f 1 2 3\nf 1 2`)).toBe(
    'truncatedFile',
  );
});

it('refuses a face whose vertex is not a number', async () => {
  expect(
    await getErrorCode('obj', `${TRIANGLE_VERTICES}v nan 0 0\nf 1 2 4`),
  ).toBe('damagedFile');
});

it('refuses free-form surfaces', async () => {
  expect(
    await getErrorCode('obj', `${TRIANGLE_VERTICES}surf 0 1 0 1 1 2 3`),
  ).toBe('unsupportedVariant');
});
