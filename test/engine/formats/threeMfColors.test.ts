import { UNPAINTED_COLOR } from '../../../engine/colors';
import { getDominantExtruder } from '../../../engine/formats/threeMf/paintCode';
import { analyzeModelXml, CUBE_MEASUREMENTS } from '../fixtures/analyzeBytes';
import { createCube } from '../fixtures/meshes';
import { writeModelXml, writeObjectXml } from '../fixtures/threeMfFiles';

const PROPERTY_GROUPS = `
  <basematerials id="5"><base name="a" displaycolor="#C0C0C0"/><base name="b" displaycolor="#FF8000FF"/></basematerials>
  <m:colorgroup id="6"><m:color color="#FF0000"/><m:color color="#00FF00"/><m:color color="#0000FF"/></m:colorgroup>
  <m:multiproperties id="7" pids="6 5"><m:multi pindices="2 0"/></m:multiproperties>
  <m:texture2d id="8" path="/3D/Texture/skin.png" contenttype="image/png"/>
  <m:texture2dgroup id="9" texid="8"><m:tex2coord u="0" v="0"/><m:tex2coord u="1" v="0"/><m:tex2coord u="0" v="1"/></m:texture2dgroup>`;
const TEXTURED_TRIANGLE = 'pid="9" p1="2" p2="1" p3="0"';
const TEXTURE_PART = { '3D/Texture/skin.png': Uint8Array.of(7) };

function analyzeCube({ object = '', firstTriangle = '', parts = {} }) {
  const objectXml = writeObjectXml(1, createCube(), {
    attributes: object,
    getTriangleAttributes: index => (index === 0 ? ` ${firstTriangle}` : ''),
  });
  return analyzeModelXml(
    writeModelXml({ resources: PROPERTY_GROUPS + objectXml }),
    parts,
  );
}

/** Returns the colors of the first two triangles' corners. */
function getCornerColors({ meshes: [{ indices, vertexColors }] }) {
  return [...indices.subarray(0, 6)].map(index =>
    Buffer.from(vertexColors).readUIntBE(3 * index, 3),
  );
}

describe('3MF colors', () => {
  it("reads an object's base material", async () => {
    expect(
      (await analyzeCube({ object: 'pid="5" pindex="1"' })).meshes[0].color,
    ).toBe(0xff8000);
  });

  it("ignores an exporter's default gray", async () => {
    expect(
      (await analyzeCube({ object: 'pid="5" pindex="0"' })).meshes[0].color,
    ).toBeUndefined();
  });

  it('reads the first layer of multi-properties', async () => {
    expect(
      (await analyzeCube({ object: 'pid="7" pindex="0"' })).meshes[0].color,
    ).toBe(0x0000ff);
  });

  it('reads a color per corner, without bleeding into the next triangle', async () => {
    const model = await analyzeCube({
      firstTriangle: 'pid="6" p1="0" p2="1" p3="2"',
    });
    expect(getCornerColors(model)).toEqual([
      0xff0000,
      0x00ff00,
      0x0000ff,
      ...Array(3).fill(UNPAINTED_COLOR),
    ]);
  });

  it("uses the object's group for a triangle without pid", async () => {
    const model = await analyzeCube({
      object: 'pid="6" pindex="0"',
      firstTriangle: 'p1="1"',
    });
    expect(getCornerColors(model)).toEqual([
      ...Array(3).fill(0x00ff00),
      ...Array(3).fill(0xff0000),
    ]);
  });

  it.each(['paint_color', 'slic3rpe:mmu_segmentation'])(
    'reads slicer paint from %s',
    async attribute => {
      const parts = {
        'Metadata/project_settings.config':
          '{"filament_colour": ["#FF0000", "#00FF00"]}',
      };
      const model = await analyzeCube({
        firstTriangle: `${attribute}="8"`,
        parts,
      });
      expect(getCornerColors(model)).toEqual([
        ...Array(3).fill(0x00ff00),
        ...Array(3).fill(0xff0000),
      ]);
    },
  );

  it.each([
    ['4', 1],
    ['0C', 3],
    ['2C', 5],
    ['88843', 2],
    ['00403', 0],
  ])('finds that the paint code %s is mostly extruder %i', (code, extruder) => {
    expect(getDominantExtruder(Buffer.from(code))).toBe(extruder);
  });
});

describe('3MF textures', () => {
  it('gives textured triangles their image and coordinates', async () => {
    const { meshes } = await analyzeCube({
      firstTriangle: TEXTURED_TRIANGLE,
      parts: TEXTURE_PART,
    });
    expect(meshes[0].texture).toEqual({
      imageBytes: Uint8Array.of(7),
      uvs: Float32Array.of(0, 1, 1, 0, 0, 0),
    });
  });

  it('measures a partly textured object as one closed surface', async () => {
    const { measurements } = await analyzeCube({
      firstTriangle: TEXTURED_TRIANGLE,
      parts: TEXTURE_PART,
    });
    expect(measurements).toEqual(CUBE_MEASUREMENTS);
  });

  it('reads a model whose image is absent', async () => {
    expect(
      (await analyzeCube({ firstTriangle: TEXTURED_TRIANGLE })).measurements,
    ).toEqual(CUBE_MEASUREMENTS);
  });
});
