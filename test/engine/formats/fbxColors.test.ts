import {
  createFbxScene,
  createProperties,
  createVersion6Scene,
  writeBinaryFbx,
  writeTextFbx,
  type FbxTestRecord,
} from '../fixtures/fbxFiles';
import { BOX } from '../fixtures/polygons';
import { readScene } from '../fixtures/readScene';

const RED_MATERIAL: FbxTestRecord = [
  'Material',
  [200n, 'Red', ''],
  [
    ['ShadingModel', ['lambert']],
    createProperties({ DiffuseColor: [1, 0, 0] }),
  ],
];

describe.each([
  ['text', writeTextFbx],
  ['binary', writeBinaryFbx],
])('%s FBX', (_encoding, write) => {
  const writeBox = options => write(createFbxScene(BOX, options));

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
