import { SceneBuilder } from '../../../engine/formats/scene/sceneBuilder';

it('refuses more than 60 million vertices, even if faces use few of them', () => {
  const mesh = {
    positions: { length: 3 * 60_000_001 },
    cornerCounts: [3],
    vertexIndices: [0, 1, 2],
  };
  expect(() => new SceneBuilder().addGeometry(mesh)).toThrow(
    'vertexCount 60000001 exceeds',
  );
});

it('refuses a polygon of more than 100,000 corners', () => {
  const mesh = {
    positions: [0, 0, 0],
    cornerCounts: [100_001],
    vertexIndices: new Uint32Array(100_001),
  };
  expect(() => new SceneBuilder().addGeometry(mesh)).toThrow(
    'cornerCount 100001 exceeds',
  );
});
