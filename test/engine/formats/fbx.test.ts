import {
  createFbxScene,
  createProperties,
  createVersion6Scene,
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

it('reads a texture that version 6 assigns to faces', async () => {
  const scene = createVersion6Scene(BOX, ['Box']);
  const [, [, , objects], [, , connections]] = scene;
  const [[, , meshRecords]] = objects;
  meshRecords.push(
    [
      'LayerElementUV',
      [0],
      [
        ['MappingInformationType', ['ByVertice']],
        ['UV', Array(16).fill(0)],
      ],
    ],
    ['LayerElementTexture', [0], [['TextureId', [0, -1, -1, -1, -1, -1]]]],
  );
  objects.push(
    ['Material', ['Material::Plain', ''], []],
    ['Texture', ['Texture::Wood', ''], []],
    ['Video', ['Video::Wood', 'Clip'], [['Content', [Buffer.of(1, 2, 3)]]]],
  );
  connections.push(
    ['Connect', ['OO', 'Material::Plain', 'Model::Box']],
    ['Connect', ['OO', 'Texture::Wood', 'Model::Box']],
    ['Connect', ['OO', 'Video::Wood', 'Texture::Wood']],
  );
  const { meshes } = await readScene('fbx', writeBinaryFbx(scene, 6100));
  expect(meshes.map(({ texture }) => texture?.imageBytes)).toEqual([
    Uint8Array.of(1, 2, 3),
    undefined,
  ]);
});

describe('node transforms', () => {
  const measureBoxes = async (options: Parameters<typeof createFbxScene>[1]) =>
    measureScene('fbx', writeTextFbx(createFbxScene(BOX, options)));

  it.each([
    ['along its own axes', 0, [50, 30, 30]],
    ['along the parent’s axes', 1, [90, 20, 30]],
  ])('scales a rotated child %s', async (_name, inheritType, expected) => {
    const { dimensionsMm } = await measureBoxes({
      models: [
        { 'Lcl Scaling': [3, 1, 1] },
        { 'Lcl Rotation': [0, 0, 90], InheritType: inheritType },
      ],
      parentIds: [0n, 1n],
    });
    expect(dimensionsMm).toEqual(expected);
  });

  it('skips the parent’s scale at each joint of a chain', async () => {
    const joint = { 'Lcl Scaling': [2, 2, 2], InheritType: 2 };
    const { volumeCm3 } = await measureBoxes({
      models: [joint, joint, joint],
      parentIds: [0n, 1n, 2n],
    });
    expect(volumeCm3).toBe(3 * 48);
  });

  it('scales and rotates about the pivots', async () => {
    const { dimensionsMm } = await measureBoxes({
      models: [
        {},
        {
          'Lcl Scaling': [2, 1, 1],
          ScalingPivot: [-10, 0, 0],
          'Lcl Rotation': [0, 0, 180],
          RotationPivot: [50, 0, 0],
        },
      ],
    });
    expect(dimensionsMm).toEqual([90, 40, 30]);
  });

  it.each([
    ['applies', 1, [20, 10, 30]],
    ['ignores', 0, [10, 20, 30]],
  ])(
    '%s PreRotation when RotationActive is %i',
    async (_verb, isActive, expected) => {
      const { dimensionsMm } = await measureBoxes({
        models: [{ PreRotation: [0, 0, 90], RotationActive: isActive }],
      });
      expect(dimensionsMm).toEqual(expected);
    },
  );

  it('rotates in the node’s RotationOrder', async () => {
    const { dimensionsMm } = await measureBoxes({
      models: [{ 'Lcl Rotation': [90, 0, 90], RotationOrder: 5 }],
    });
    expect(dimensionsMm).toEqual([20, 30, 10]);
  });

  it('takes an absent property from the file’s template', async () => {
    const template: FbxTestRecord = [
      'PropertyTemplate',
      ['FbxNode'],
      [createProperties({ 'Lcl Scaling': [2, 1, 1] })],
    ];
    const file = writeTextFbx([
      ...createFbxScene(BOX),
      ['Definitions', [], [['ObjectType', ['Model'], [template]]]],
    ]);
    expect((await measureScene('fbx', file)).volumeCm3).toBe(12);
  });

  it('refuses nodes that contain each other', async () => {
    await expect(
      measureBoxes({ models: [{}, {}], parentIds: [2n, 1n] }),
    ).rejects.toMatchObject({ code: 'componentCycle' });
  });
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
