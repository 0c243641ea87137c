import {
  createFbxScene,
  createProperties,
  writeTextFbx,
  type FbxTestRecord,
} from '../fixtures/fbxFiles';
import { BOX } from '../fixtures/polygons';
import { measureScene } from '../fixtures/readScene';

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
