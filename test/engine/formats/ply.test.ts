import { BOX } from '../fixtures/polygons';
import { getErrorCode, measureScene, readScene } from '../fixtures/readScene';
import { writePly } from '../fixtures/sceneFiles';

const POSITION_PROPERTIES =
  'property float x\nproperty float y\nproperty float z';
const COLOR_PROPERTIES =
  'property uchar red\nproperty uchar green\nproperty uchar blue';
const SQUARE_ROWS = '0 0 0\n2 0 0\n0 2 0\n2 2 0';

function writeTextPly(declarations: string, rows: string): string {
  return `ply\nformat ascii 1.0\n${declarations}\nend_header\n${rows}\n`;
}

it('reads binary data after a header with CRLF line breaks', async () => {
  const measurements = await measureScene(
    'ply',
    writePly(BOX, 'binary_little_endian', '\r\n'),
  );
  expect(measurements.dimensionsMm).toEqual([10, 20, 30]);
});

it('measures a point cloud without the points that a scanner left undefined', async () => {
  const text = writeTextPly(
    `element vertex 3\n${POSITION_PROPERTIES}`,
    '0 0 0\nnan nan nan\n1 2 3',
  );
  expect(await measureScene('ply', text)).toMatchObject({
    dimensionsMm: [1, 2, 3],
    surfaceAreaMm2: null,
  });
});

it('reads the colors of points', async () => {
  const text = writeTextPly(
    `element vertex 1\n${POSITION_PROPERTIES}\n${COLOR_PROPERTIES}`,
    '0 0 0 255 128 0',
  );
  expect([...(await readScene('ply', text)).meshes[0].vertexColors]).toEqual([
    255, 128, 0,
  ]);
});

it('gives a face’s color to each of its corners', async () => {
  const text = writeTextPly(
    `element vertex 4\n${POSITION_PROPERTIES}\nelement face 1\nproperty list uchar int vertex_index\n${COLOR_PROPERTIES}`,
    `${SQUARE_ROWS}\n3 0 1 2 10 20 30`,
  );
  expect([...(await readScene('ply', text)).meshes[0].vertexColors]).toEqual([
    10, 20, 30, 10, 20, 30, 10, 20, 30,
  ]);
});

it('reads triangle strips', async () => {
  const text = writeTextPly(
    `element vertex 4\n${POSITION_PROPERTIES}\nelement tristrips 1\nproperty list int int vertex_indices`,
    `${SQUARE_ROWS}\n5 0 1 2 3 -1`,
  );
  expect((await measureScene('ply', text)).surfaceAreaMm2).toBe(4);
});

it('ignores values that a row has beyond the header’s properties', async () => {
  const text = writeTextPly(
    `element vertex 2\n${POSITION_PROPERTIES}`,
    '0 0 0 255\n1 2 3 255',
  );
  expect((await measureScene('ply', text)).dimensionsMm).toEqual([1, 2, 3]);
});

it('reads single-digit values up to the last byte', async () => {
  const text = writeTextPly(
    `element vertex 4\n${POSITION_PROPERTIES}`,
    SQUARE_ROWS,
  );
  expect((await measureScene('ply', text.trimEnd())).dimensionsMm).toEqual([
    2, 2, 0,
  ]);
});

it('refuses a header that promises more rows than the file holds', async () => {
  const text = writeTextPly(
    `element vertex 4000000000\n${POSITION_PROPERTIES}`,
    SQUARE_ROWS,
  );
  expect(await getErrorCode('ply', text)).toBe('truncatedFile');
});
