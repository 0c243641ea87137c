import { createAlembicMesh, writeAbc } from '../fixtures/abcFiles';
import { BOX } from '../fixtures/polygons';
import { getErrorCode, measureScene } from '../fixtures/readScene';

const [SCALE, TRANSLATE, ROTATE_Z] = [0x00, 0x10, 0x60];

function createXform(
  name: string,
  operations: number[],
  values: number[],
  children,
) {
  return {
    name,
    properties: {
      '.xform': {
        '.ops': Uint8Array.from(operations),
        '.vals': Float64Array.from(values),
      },
    },
    children,
  };
}

function createInstance(sourcePath: string) {
  return { name: 'copy', properties: { '.instanceSource': sourcePath } };
}

it('applies the last transform operation first', async () => {
  const file = writeAbc([
    createXform(
      'node',
      [ROTATE_Z, SCALE],
      [90, 3, 1, 1],
      [createAlembicMesh(BOX)],
    ),
  ]);
  expect((await measureScene('abc', file)).dimensionsMm).toEqual([20, 30, 30]);
});

it('places an instance under its own parent', async () => {
  const file = writeAbc([
    createAlembicMesh(BOX),
    createXform('node', [TRANSLATE], [40, 0, 0], [createInstance('/shape')]),
  ]);
  expect(await measureScene('abc', file)).toMatchObject({
    dimensionsMm: [50, 20, 30],
    partCount: 2,
  });
});

it('leaves out a hidden object', async () => {
  const hidden = {
    name: 'hidden',
    properties: { visible: Int8Array.of(0) },
    children: [createAlembicMesh(BOX)],
  };
  expect(
    (await measureScene('abc', writeAbc([createAlembicMesh(BOX), hidden])))
      .partCount,
  ).toBe(1);
});

it('leaves out the hole faces of a SubD', async () => {
  const subdivisionSurface = createAlembicMesh(BOX);
  subdivisionSurface.schema = 'AbcGeom_SubD_v1';
  subdivisionSurface.properties['.geom']['.holes'] = Int32Array.of(0, 3);
  expect(
    await measureScene('abc', writeAbc([subdivisionSurface])),
  ).toMatchObject({ triangleCount: 10, isClosed: false });
});

it('refuses an instance of its own ancestor', async () => {
  const file = writeAbc([
    createXform('node', [], [], [createInstance('/node')]),
  ]);
  expect(await getErrorCode('abc', file)).toBe('componentCycle');
});

it('refuses an HDF5 archive as an unsupported variant', async () => {
  expect(
    await getErrorCode('abc', Buffer.from('\x89HDF\r\n\x1a\n', 'latin1')),
  ).toBe('unsupportedVariant');
});
