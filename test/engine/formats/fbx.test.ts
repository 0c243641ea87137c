import {
  createFbxScene,
  createProperties,
  writeBinaryFbx,
  writeTextFbx,
  type FbxTestRecord,
} from '../fixtures/fbxFiles';
import { BOX, createPrism } from '../fixtures/polygons';
import { getErrorCode, measureScene, readScene } from '../fixtures/readScene';

const RED_MATERIAL: FbxTestRecord = [
  'Material',
  [200n, 'Red', ''],
  [
    ['ShadingModel', ['lambert']],
    createProperties({ DiffuseColor: [1, 0, 0] }),
  ],
];

it('reads a text file whatever its first comment says', async () => {
  const file = `; ${'a'.repeat(200)}\n${writeTextFbx(createFbxScene(BOX))}`;
  expect((await measureScene('fbx', file)).volumeCm3).toBe(6);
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

  it('reads a scene with a camera, which needs no window', async () => {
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

  it('reads vertex colors', async () => {
    const colors: FbxTestRecord[] = [
      ['MappingInformationType', ['ByVertice']],
      ['ReferenceInformationType', ['IndexToDirect']],
      ['Colors', [Float64Array.of(1, 0, 0, 1, 0, 0, 1, 1)]],
      ['ColorIndex', [new Int32Array(8).fill(1)]],
    ];
    const file = writeBox({ layers: [['LayerElementColor', [0], colors]] });
    const [{ vertexColors }] = (await readScene('fbx', file)).meshes;
    expect([...vertexColors.slice(0, 3)]).toEqual([0, 0, 255]);
  });

  it('reads a material’s color', async () => {
    const file = writeBox({
      objects: [RED_MATERIAL],
      connections: [['OO', 200n, 1n]],
    });
    expect((await readScene('fbx', file)).meshes[0].color).toBe(0xff0000);
  });

  it('reads an embedded texture', async () => {
    const uvs: FbxTestRecord[] = [
      ['MappingInformationType', ['ByVertice']],
      ['ReferenceInformationType', ['Direct']],
      ['UV', [new Float64Array(16)]],
    ];
    const file = writeBox({
      layers: [['LayerElementUV', [0], uvs]],
      objects: [
        RED_MATERIAL,
        ['Texture', [201n, 'Wood', ''], [['FileName', ['wood.png']]]],
        [
          'Video',
          [202n, 'Wood', 'Clip'],
          [
            ['RelativeFilename', ['wood.png']],
            ['Content', [Buffer.of(1, 2, 3)]],
          ],
        ],
      ],
      connections: [
        ['OO', 200n, 1n],
        ['OP', 201n, 200n, 'DiffuseColor'],
        ['OO', 202n, 201n],
      ],
    });
    expect([
      ...(await readScene('fbx', file)).meshes[0].texture.imageBytes,
    ]).toEqual([1, 2, 3]);
  });

  it('refuses version 6', async () => {
    const scene = createFbxScene(BOX, { version: 6100 });
    const file =
      write === writeTextFbx
        ? writeTextFbx(scene)
        : writeBinaryFbx(scene, 6100);
    expect(await getErrorCode('fbx', file)).toBe('unsupportedVariant');
  });
});
