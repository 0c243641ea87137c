import {
  createFbxScene,
  createProperties,
  createVersion6Scene,
  RECORD_HEADER_SIZE,
  writeBinaryFbx,
  writeTextFbx,
  type FbxTestRecord,
} from '../fixtures/fbxFiles';
import { BOX, createPrism } from '../fixtures/polygons';
import { getErrorCode, measureScene } from '../fixtures/readScene';

it('skips comments inside a text array', async () => {
  const file = writeTextFbx(createFbxScene(BOX)).replaceAll(
    /a: .*/g,
    '; before\n$& ; after',
  );
  expect((await measureScene('fbx', file)).volumeCm3).toBe(6);
});

it('reads a text file with a quoted record name', async () => {
  const file = writeTextFbx([
    ...createFbxScene(BOX),
    ['Takes', [], [['"Zoom Settings"', [], []]]],
  ]);
  expect((await measureScene('fbx', file)).volumeCm3).toBe(6);
});

it('tells version 6 objects apart whose names are not UTF-8', async () => {
  const text = writeTextFbx(createVersion6Scene(BOX, ['\xe0', '\xe1']));
  const file = Buffer.from(text, 'latin1');
  expect((await measureScene('fbx', file)).partCount).toBe(2);
});

it('reads a binary file with the one-byte values of an audio clip', async () => {
  const file = writeBinaryFbx(
    createFbxScene(BOX, {
      objects: [
        ['Audio', [300n, 'Song', 'Clip'], [['Gain', [Int8Array.of(1)]]]],
      ],
    }),
  );
  expect((await measureScene('fbx', file)).volumeCm3).toBe(6);
});

it.each([
  [7400, createFbxScene(BOX), [10, 20, 30]],
  [6100, createVersion6Scene(BOX), [60, 30, 20]],
])(
  'reads a big-endian file of version %i',
  async (version, scene, expected) => {
    const file = writeBinaryFbx(scene, version, { isBigEndian: true });
    expect(await measureScene('fbx', file)).toMatchObject({
      dimensionsMm: expected,
      isClosed: true,
    });
  },
);

it('reads a binary record whose end offset is 0', async () => {
  const file = writeBinaryFbx(createFbxScene(BOX));
  file.writeUInt32LE(0, file.indexOf('Vertices') - RECORD_HEADER_SIZE);
  expect((await measureScene('fbx', file)).volumeCm3).toBe(6);
});

it('refuses a small file whose arrays inflate to a huge size', async () => {
  const layers: FbxTestRecord[] = [['Edges', [new Int32Array(3_000_000)]]];
  const file = writeBinaryFbx(createFbxScene(BOX, { layers }));
  expect(await getErrorCode('fbx', file)).toBe('inflatedTooLarge');
});

it('refuses indices that end no polygon', async () => {
  const file = writeTextFbx(createFbxScene(BOX)).replace(
    /(PolygonVertexIndex: .*\s+a: ).*/,
    '$10,1,2',
  );
  expect(await getErrorCode('fbx', file)).toBe('damagedFile');
});

describe.each([
  ['text', writeTextFbx],
  ['binary', writeBinaryFbx],
])('%s FBX', (_encoding, write) => {
  const writeBox = options => write(createFbxScene(BOX, options));

  it('reads UnitScaleFactor as centimeters per unit', async () => {
    const file = writeBox({ settings: { UnitScaleFactor: 2.54, UpAxis: 2 } });
    expect((await measureScene('fbx', file)).dimensionsMm).toEqual([
      254, 508, 762,
    ]);
  });

  it('reports the Y extent of a Y-up file as Z', async () => {
    const file = writeBox({ settings: { UnitScaleFactor: 0.1, UpAxis: 1 } });
    expect((await measureScene('fbx', file)).dimensionsMm).toEqual([
      10, 30, 20,
    ]);
  });

  it('applies each instance’s own geometric transform', async () => {
    const file = writeBox({
      models: [
        { GeometricScaling: [2, 1, 1] },
        { GeometricTranslation: [50, 0, 0] },
      ],
    });
    expect(await measureScene('fbx', file)).toMatchObject({
      dimensionsMm: [60, 20, 30],
      volumeCm3: 18,
      partCount: 2,
    });
  });

  it('adds the volume of a mirrored instance', async () => {
    const file = writeBox({ models: [{}, { 'Lcl Scaling': [-1, 1, 1] }] });
    expect((await measureScene('fbx', file)).volumeCm3).toBe(12);
  });

  it('does not count a camera as a part', async () => {
    const file = writeBox({
      objects: [
        ['Model', [300n, 'View', 'Camera'], [createProperties({})]],
        ['NodeAttribute', [301n, 'View', 'Camera'], [createProperties({})]],
      ],
      connections: [
        ['OO', 300n, 0n],
        ['OO', 301n, 300n],
      ],
    });
    expect((await measureScene('fbx', file)).partCount).toBe(1);
  });

  it('does not parent a mesh to the light that points at it', async () => {
    const file = writeBox({
      objects: [
        [
          'Model',
          [300n, 'Lamp', 'Light'],
          [createProperties({ 'Lcl Rotation': [0, 0, 45] })],
        ],
      ],
      connections: [
        ['OO', 300n, 0n],
        ['OP', 1n, 300n, 'LookAtProperty'],
      ],
    });
    expect((await measureScene('fbx', file)).dimensionsMm).toEqual([
      10, 20, 30,
    ]);
  });

  it('reads a scene with a brace in a string', async () => {
    const file = writeBox({
      objects: [['Script', [300n, 'Code', ''], [['Source', ['if (x) {']]]]],
    });
    expect((await measureScene('fbx', file)).volumeCm3).toBe(6);
  });

  it('keeps a mesh closed whose polygons have collinear corners', async () => {
    // prettier-ignore
    const outline = [[0, 0], [5, 0], [10, 0], [10, 0], [10, 10], [5, 10], [0, 10]];
    const file = write(createFbxScene(createPrism(outline, 10)));
    expect(await measureScene('fbx', file)).toMatchObject({
      isClosed: true,
      triangleCount: 24,
    });
  });

  it('refuses a node with two parents', async () => {
    const file = writeBox({
      models: [{}, {}, {}],
      connections: [
        ['OO', 3n, 1n],
        ['OO', 3n, 2n],
      ],
    });
    expect(await getErrorCode('fbx', file)).toBe('damagedFile');
  });

  it('tells apart ids that differ only beyond 53 bits', async () => {
    const ids = [2n ** 62n, 2n ** 62n + 1n];
    const file = writeBox({
      objects: ids.map(id => ['Model', [id, 'Copy', 'Mesh'], []]),
      connections: ids.map(id => ['OO', 100n, id]),
    });
    expect((await measureScene('fbx', file)).partCount).toBe(3);
  });

  it('refuses a repeated object id', async () => {
    const file = writeBox({
      objects: [['Model', [1n, 'Copy', 'Mesh'], [createProperties({})]]],
    });
    expect(await getErrorCode('fbx', file)).toBe('damagedFile');
  });

  it('refuses a repeated transform property', async () => {
    const [name, values, properties] = createProperties({
      'Lcl Scaling': [2, 2, 2],
    });
    const file = writeBox({
      objects: [
        [
          'Model',
          [300n, 'Group', 'Null'],
          [[name, values, [...properties!, ...properties!]]],
        ],
      ],
    });
    expect(await getErrorCode('fbx', file)).toBe('damagedFile');
  });

  it('reads version 6', async () => {
    expect(
      await measureScene('fbx', write(createVersion6Scene(BOX))),
    ).toMatchObject({
      dimensionsMm: [60, 30, 20],
      volumeCm3: 12,
    });
  });

  it('refuses version 5', async () => {
    const scene = createFbxScene(BOX, { version: 5800 });
    const file =
      write === writeTextFbx
        ? writeTextFbx(scene)
        : writeBinaryFbx(scene, 5800);
    expect(await getErrorCode('fbx', file)).toBe('unsupportedVariant');
  });
});
