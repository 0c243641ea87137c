import { installDom } from '../fixtures/installDom';
import type { Point } from '../fixtures/meshes';
import { BOX } from '../fixtures/polygons';
import { getErrorCode, measureScene, readScene } from '../fixtures/readScene';
import { DAE_INSTANCE, writeDae } from '../fixtures/sceneFiles';

const VERTEX_INPUT = '<input semantic="VERTEX" source="#vertices" offset="0"/>';

function createPlane(points: number[][]) {
  return { vertices: points.map(([x, y]): Point => [x, y, 0]), faces: [] };
}

// prettier-ignore
const NESTED_SQUARES = createPlane([[0, 0], [4, 0], [4, 4], [0, 4], [1, 1], [2, 1], [2, 2], [1, 2]]);

function writeBoundBox(diffuse: string): string {
  return writeDae(BOX, {
    libraries: `<library_images><image id="photo"><init_from>absent.png</init_from></image></library_images>
      <library_effects><effect id="effect"><profile_COMMON><technique><phong><diffuse>${diffuse}</diffuse></phong></technique></profile_COMMON></effect></library_effects>
      <library_materials><material id="material"><instance_effect url="#effect"/></material></library_materials>`,
    nodes: `<node><instance_geometry url="#shape"><bind_material><technique_common>
      <instance_material symbol="paint" target="#material"/></technique_common></bind_material></instance_geometry></node>`,
  });
}

beforeAll(installDom);

it('reads meters and Y up by default', async () => {
  expect(
    (await measureScene('dae', writeDae(BOX, { asset: '' }))).dimensionsMm,
  ).toEqual([10_000, 30_000, 20_000]);
});

it('reads UTF-16', async () => {
  const bytes = Buffer.from(`\ufeff${writeDae(BOX)}`, 'utf16le');
  expect((await measureScene('dae', bytes)).volumeCm3).toBe(6);
});

it.each([
  ['tristrips', '<p>0 1 3 2</p>', 16],
  ['trifans', '<p>0 1 2 3</p>', 16],
  ['polygons', '<ph><p>0 1 2 3</p><h>4 5 6 7</h></ph>', 15],
])('reads <%s>', async (name, content, expectedArea) => {
  const primitives = `<${name} count="1">${VERTEX_INPUT}${content}</${name}>`;
  expect(
    (await measureScene('dae', writeDae(NESTED_SQUARES, { primitives })))
      .surfaceAreaMm2,
  ).toBe(expectedArea);
});

it('combines the transforms of an instanced node and of the node that instances it', async () => {
  const file = writeDae(BOX, {
    libraries: `<library_nodes><node id="part"><scale>2 1 1</scale>${DAE_INSTANCE}</node></library_nodes>`,
    nodes: '<node><rotate>0 0 1 90</rotate><instance_node url="#part"/></node>',
  });
  expect((await measureScene('dae', file)).dimensionsMm).toEqual([20, 20, 30]);
});

it('reads positions through an accessor with an offset and an unnamed parameter', async () => {
  const values = BOX.vertices.map(([x, y, z]) => `${x} 99 ${y} ${z}`);
  const file = writeDae(BOX).replace(
    /<float_array>.*<\/float_array>/,
    `<float_array>99 ${values.join(' ')}</float_array>
    <technique_common><accessor offset="1" stride="4">
      <param name="X"/><param/><param name="Y"/><param name="Z"/>
    </accessor></technique_common>`,
  );
  expect((await measureScene('dae', file)).dimensionsMm).toEqual([10, 20, 30]);
});

it.each([
  ['no content', ''],
  [
    'an empty source',
    `<source id="none"><float_array/><technique_common><accessor stride="0"/></technique_common></source>
    <vertices><input semantic="POSITION" source="#none"/></vertices>
    <triangles count="0">${VERTEX_INPUT}<p/></triangles>`,
  ],
])('skips a mesh with %s', async (_name, content) => {
  const file = writeDae(BOX, {
    libraries: `<library_geometries><geometry id="empty"><mesh>${content}</mesh></geometry></library_geometries>`,
    nodes: `<node><instance_geometry url="#empty"/>${DAE_INSTANCE}</node>`,
  });
  expect((await measureScene('dae', file)).partCount).toBe(1);
});

it('keeps the size of a model that lies far from the origin', async () => {
  const vertices = BOX.vertices.map(([x, y, z]): Point => [
    x / 100 + 4_500_000,
    y / 100,
    z / 100,
  ]);
  expect(
    (await measureScene('dae', writeDae({ ...BOX, vertices }))).dimensionsMm,
  ).toEqual([0.1, 0.2, 0.3]);
});

it('reads a mesh at the end of a chain of 100 nodes', async () => {
  const nodes = `${'<node>'.repeat(100)}${DAE_INSTANCE}${'</node>'.repeat(100)}`;
  expect((await measureScene('dae', writeDae(BOX, { nodes }))).volumeCm3).toBe(
    6,
  );
});

it('keeps the shear of a matrix', async () => {
  const nodes = `<node><matrix>1 1 0 0 0 1 0 0 0 0 1 0 0 0 0 1</matrix>${DAE_INSTANCE}</node>`;
  expect(
    (await measureScene('dae', writeDae(BOX, { nodes }))).dimensionsMm,
  ).toEqual([30, 20, 30]);
});

it('reads a material’s color', async () => {
  expect(
    (await readScene('dae', writeBoundBox('<color>0 0 1 1</color>'))).meshes[0]
      .color,
  ).toBe(0x0000ff);
});

it('reads a color with decimal commas', async () => {
  const file = writeBoundBox('<color>0,2 0,4 1,0 1,0</color>');
  expect((await readScene('dae', file)).meshes[0].color).toBe(0x3366ff);
});

describe('vertex colors', () => {
  const COLOR_INPUT = '<input semantic="COLOR" source="#colors" offset="1"/>';
  const writeTriangle = (name: string, content: string) =>
    writeDae(NESTED_SQUARES, {
      primitives: `<source id="colors"><float_array>1 0 0 1 0 1 0 1 0 0 1 1</float_array>
        <technique_common><accessor stride="4"/></technique_common></source>
        <${name} count="1">${VERTEX_INPUT}${content}</${name}>`,
    });

  it.each(['triangles', 'trifans'])(
    'follow the indices of <%s>',
    async name => {
      const file = writeTriangle(name, `${COLOR_INPUT}<p>0 2 1 1 2 0</p>`);
      const [{ vertexColors }] = (await readScene('dae', file)).meshes;
      expect([...vertexColors]).toEqual([0, 0, 255, 0, 255, 0, 255, 0, 0]);
    },
  );

  it('can belong to <vertices>', async () => {
    const file = writeTriangle('triangles', '<p>0 1 2</p>').replace(
      '</vertices>',
      `${COLOR_INPUT}$&`,
    );
    const [{ vertexColors }] = (await readScene('dae', file)).meshes;
    expect([...vertexColors]).toEqual([255, 0, 0, 0, 255, 0, 0, 0, 255]);
  });
});

it('shares one mesh between the nodes that instance it', async () => {
  const nodes = `<node>${DAE_INSTANCE}</node>`.repeat(3);
  const { meshes } = await readScene('dae', writeDae(BOX, { nodes }));
  expect(meshes).toHaveLength(1);
});

it('leaves the gray of an exporter’s default material to the renderer', async () => {
  expect(
    (await readScene('dae', writeBoundBox('<color>0.8 0.8 0.8 1</color>')))
      .meshes[0].color,
  ).toBeUndefined();
});

it('reads a model whose texture is absent', async () => {
  expect(
    (
      await measureScene(
        'dae',
        writeBoundBox('<texture texture="photo" texcoord="uv"/>'),
      )
    ).volumeCm3,
  ).toBe(6);
});

it('refuses a node that contains itself', async () => {
  const nodes = `<node id="loop">${DAE_INSTANCE}<instance_node url="#loop"/></node>`;
  expect(await getErrorCode('dae', writeDae(BOX, { nodes }))).toBe(
    'componentCycle',
  );
});

it('refuses a geometry that lies in another file', async () => {
  const nodes = `<node>${DAE_INSTANCE}<instance_geometry url="other.dae#shape"/></node>`;
  expect(await getErrorCode('dae', writeDae(BOX, { nodes }))).toBe(
    'damagedFile',
  );
});

it('refuses nodes that double each other 40 times', async () => {
  const levels = Array.from(
    { length: 40 },
    (_, level) =>
      `<node id="n${level}">${`<instance_node url="#n${level + 1}"/>`.repeat(2)}</node>`,
  );
  const libraries = `<library_nodes>${levels.join('')}<node id="n40">${DAE_INSTANCE}</node></library_nodes>`;
  const file = writeDae(BOX, {
    libraries,
    nodes: '<node><instance_node url="#n0"/></node>',
  });
  expect(await getErrorCode('dae', file)).toBe('tooManyTriangles');
});
