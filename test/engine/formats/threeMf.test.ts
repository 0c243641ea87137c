import { zipSync } from 'fflate';
import {
  analyzeModelXml,
  analyzeThreeMf,
  CUBE_MEASUREMENTS,
} from '../fixtures/analyzeBytes';
import { createCube } from '../fixtures/meshes';
import { writeBinaryStl } from '../fixtures/stlFiles';
import {
  ROOT_PART_PATH,
  writeModelXml,
  writeObjectXml,
  writePackage,
  writeRelationshipsXml,
  writeThreeMf,
} from '../fixtures/threeMfFiles';

const cubeObject = writeObjectXml(1, createCube());
const cubeXml = writeModelXml({ resources: cubeObject });

function writeGroup(id, componentIds) {
  const components = componentIds.map(
    objectId => `<component objectid="${objectId}"/>`,
  );
  return `<object id="${id}"><components>${components.join('')}</components></object>`;
}

/** Each level holds copyCount copies of the level below it, and the lowest is the cube. */
function writeNestedModel(levelCount, copyCount) {
  const groups = Array.from({ length: levelCount }, (_, level) =>
    writeGroup(level + 2, Array(copyCount).fill(level + 1)),
  );
  return writeModelXml({
    resources: cubeObject + groups.join(''),
    build: `<item objectid="${levelCount + 1}"/>`,
  });
}

describe('3MF markup', () => {
  it.each([
    ['the usual layout', cubeXml],
    ['a space before />', cubeXml.replaceAll('/>', ' />')],
    ['no whitespace', cubeXml.replace(/>\s+</g, '><')],
    ['single quotes', cubeXml.replaceAll('"', "'")],
    [
      'attributes in another order',
      cubeXml.replace(/<(vertex|triangle) (\S+) (\S+) (\S+")/g, '<$1 $4 $2 $3'),
    ],
    [
      'attributes on separate lines',
      cubeXml.replace(/ (x|y|z|v\d)=/g, '\r\n\t$1 = '),
    ],
    ['spaces inside values', cubeXml.replace(/ (x|v1)="(\d+)"/g, ' $1=" $2 "')],
    ['exponents', cubeXml.replaceAll('"20"', '"+.2E+2"')],
    ['decimal commas', cubeXml.replaceAll('"20"', '"20,0"')],
    [
      'end tags',
      cubeXml.replace(/<(vertex|triangle) (.*?)\/>/g, '<$1 $2></$1>'),
    ],
    [
      'a namespace prefix',
      cubeXml
        .replace(/<(\/?)(?=[a-z])/g, '<$1core:')
        .replace('xmlns=', 'xmlns:core='),
    ],
    [
      'a vertex inside a comment',
      cubeXml.replace(
        '<vertices>',
        '<vertices><!-- a > <vertex x="99" y="0" z="0"/> -->',
      ),
    ],
    [
      'unknown attributes',
      cubeXml.replaceAll('<triangle ', '<triangle x:note="a > b" '),
    ],
    [
      'an unknown element among the triangles',
      cubeXml.replace('<triangles>', '<triangles><x:note a="1">text</x:note>'),
    ],
    ['a byte order mark', `\ufeff${cubeXml}`],
    ['a blank line before the declaration', `\n${cubeXml}`],
    [
      'an unescaped ampersand in a name',
      cubeXml.replace('type="model"', 'name="nuts & <bolts>"'),
    ],
    ['no unit', cubeXml.replace('unit="millimeter"', '')],
    [
      'an unused vertex',
      cubeXml.replace(
        '</vertices>',
        '<vertex x="99" y="99" z="99"/></vertices>',
      ),
    ],
    [
      'an object that is not built',
      writeModelXml({
        resources: cubeObject + writeObjectXml(2, createCube(99)),
      }),
    ],
  ])('measures a cube with %s', async (_, modelXml) => {
    expect((await analyzeModelXml(modelXml)).measurements).toEqual(
      CUBE_MEASUREMENTS,
    );
  });

  it.each([
    [
      'damagedFile',
      'a vertex index out of range',
      cubeXml.replace('v1="0"', 'v1="8"'),
    ],
    [
      'damagedFile',
      'a vertex index of 2³²',
      cubeXml.replace('v1="0"', 'v1="4294967296"'),
    ],
    ['damagedFile', 'a missing coordinate', cubeXml.replace('y="0"', '')],
    [
      'damagedFile',
      'a coordinate that is not a number',
      cubeXml.replace('x="20"', 'x="20mm"'),
    ],
    [
      'damagedFile',
      'no end',
      cubeXml.slice(0, cubeXml.lastIndexOf('<triangle ')),
    ],
    [
      'damagedFile',
      'an undefined object',
      cubeXml.replace('objectid="1"', 'objectid="2"'),
    ],
    [
      'damagedFile',
      'a short transform',
      cubeXml.replace('<item', '<item transform="1 0 0"'),
    ],
    [
      'unsupportedVariant',
      'an unknown unit',
      cubeXml.replace('millimeter', 'furlong'),
    ],
    [
      'noGeometry',
      'no build item',
      writeModelXml({ resources: cubeObject, build: '' }),
    ],
    [
      'unsupportedVariant',
      'a beam lattice',
      cubeXml.replace(
        '</mesh>',
        '<b:beamlattice><b:beams><b:beam v1="0" v2="7"/></b:beams></b:beamlattice></mesh>',
      ),
    ],
    ['wrongFormat', 'another root element', '<html></html>'],
  ])('reports %s for a model with %s', async (code, _, modelXml) => {
    await expect(analyzeModelXml(modelXml)).rejects.toMatchObject({ code });
  });
});

it('reports an encrypted package as unsupported, not as damaged', async () => {
  const relationshipsXml = writeRelationshipsXml().replace(
    '</Relationships>',
    '<Relationship Target="/Secure/keystore.xml" Id="rel-2" Type="http://schemas.microsoft.com/3dmanufacturing/2019/04/keystore"/></Relationships>',
  );
  await expect(
    analyzeModelXml('%3McF', { '_rels/.rels': relationshipsXml }),
  ).rejects.toMatchObject({ code: 'unsupportedVariant' });
});

describe('3MF placement', () => {
  it.each([
    ['micron', 0.02],
    ['centimeter', 200],
    ['inch', 508],
    ['foot', 6096],
    ['meter', 20_000],
  ])('converts the unit %s', async (unit, sizeMm) => {
    const { measurements } = await analyzeModelXml(
      writeModelXml({ resources: cubeObject, unit }),
    );
    expect(measurements.dimensionsMm[0]).toBeCloseTo(sizeMm);
  });

  it('counts and scales each copy of an object', async () => {
    const transforms = [0, 40].map(x => `1.5 0 0 0 1.5 0 0 0 1.5 ${x} 0 0`);
    const { measurements } = await analyzeThreeMf(
      writeThreeMf(createCube(), transforms),
    );
    expect(measurements).toMatchObject({
      dimensionsMm: [70, 30, 30],
      volumeCm3: 54,
      partCount: 2,
    });
  });

  it('adds the volume of a mirrored copy', async () => {
    const transforms = [
      '1 0 0 0 1 0 0 0 1 0 0 0',
      '-1 0 0 0 1 0 0 0 1 -10 0 0',
    ];
    const { measurements } = await analyzeThreeMf(
      writeThreeMf(createCube(), transforms),
    );
    expect(measurements.volumeCm3).toBe(16);
  });

  it("applies a component's transform before its item's", async () => {
    const group = `<object id="2"><components><component objectid="1"/><component objectid="1" transform="1 0 0 0 1 0 0 0 1 30 0 0"/></components></object>`;
    const build = '<item objectid="2" transform="0 2 0 -1 0 0 0 0 1 0 0 0"/>';
    const { measurements } = await analyzeModelXml(
      writeModelXml({ resources: cubeObject + group, build }),
    );
    expect(measurements).toMatchObject({
      dimensionsMm: [20, 100, 20],
      partCount: 1,
    });
  });

  it('resolves an object by part and id', async () => {
    const build = '<item objectid="1" p:path="/3D/Objects/other.model"/>';
    const rootXml = writeModelXml({
      resources: writeObjectXml(1, createCube(99)),
      build,
    });
    const { measurements } = await analyzeModelXml(rootXml, {
      '3D/Objects/other.model': cubeXml,
    });
    expect(measurements).toEqual(CUBE_MEASUREMENTS);
  });

  it('refuses a reference to an absent part', async () => {
    const build =
      '<item objectid="1"/><item objectid="1" p:path="/3D/absent.model"/>';
    await expect(
      analyzeModelXml(writeModelXml({ resources: cubeObject, build })),
    ).rejects.toMatchObject({ code: 'damagedFile' });
  });

  it('refuses components that contain each other', async () => {
    const resources = writeGroup(1, [2]) + writeGroup(2, [1]);
    await expect(
      analyzeModelXml(writeModelXml({ resources })),
    ).rejects.toMatchObject({ code: 'componentCycle' });
  });

  it('reads components nested 64 deep', async () => {
    expect(
      (await analyzeModelXml(writeNestedModel(64, 1))).measurements,
    ).toEqual(CUBE_MEASUREMENTS);
  });

  it('refuses components nested 65 deep', async () => {
    await expect(
      analyzeModelXml(writeNestedModel(65, 1)),
    ).rejects.toMatchObject({ code: 'nestingTooDeep' });
  });

  it('refuses a small file with 10¹² instances', async () => {
    await expect(
      analyzeModelXml(writeNestedModel(12, 10)),
    ).rejects.toMatchObject({ code: 'tooManyTriangles' });
  });
});

describe('3MF packages', () => {
  it.each([
    ['another name', '/models/main.xml', 'models/main.xml'],
    ['another letter case', '/3d/3DModel.MODEL', ROOT_PART_PATH],
    ['a relative target', ROOT_PART_PATH, ROOT_PART_PATH],
    ['an escaped target', '/3D/W%C3%BCrfel%201.model', '3D/Würfel 1.model'],
    ['an escaped entry name', '/3D/Würfel 1.model', '3D/W%C3%BCrfel%201.model'],
    ['backslashes', `/${ROOT_PART_PATH}`, '3D\\3dmodel.model'],
  ])('finds a root part with %s', async (_, target, entryName) => {
    const bytes = writePackage({
      '_rels/.rels': writeRelationshipsXml(target),
      [entryName]: cubeXml,
    });
    expect((await analyzeThreeMf(bytes)).measurements).toEqual(
      CUBE_MEASUREMENTS,
    );
  });

  it('finds the default root part without relationships', async () => {
    const bytes = zipSync({ [ROOT_PART_PATH]: Buffer.from(cubeXml) });
    expect((await analyzeThreeMf(bytes)).measurements).toEqual(
      CUBE_MEASUREMENTS,
    );
  });

  it.each([
    ['an STL', writeBinaryStl(createCube())],
    [
      'a ZIP archive of other files',
      zipSync({ 'cube.stl': writeBinaryStl(createCube()) }),
    ],
  ])('reports wrongFormat for %s', async (_, bytes) => {
    await expect(analyzeThreeMf(bytes)).rejects.toMatchObject({
      code: 'wrongFormat',
    });
  });
});

describe('3MF metadata', () => {
  async function readMetadata(values) {
    const elements = Object.entries(values).map(
      ([name, value]) => `<metadata name="${name}">${value}</metadata>`,
    );
    return (
      await analyzeModelXml(
        writeModelXml({ resources: cubeObject, metadata: elements.join('') }),
      )
    ).metadata;
  }

  it('reads the designer and the license terms', async () => {
    expect(
      await readMetadata({
        Designer: 'Zoë &amp; Co',
        LicenseTerms: '<![CDATA[CC BY > 4]]>',
      }),
    ).toEqual({ designer: 'Zoë & Co', license: 'CC BY > 4', plates: [] });
  });

  it("reads Bambu Studio's license field", async () => {
    expect((await readMetadata({ License: 'BY-NC' })).license).toBe('BY-NC');
  });

  it('is null when the fields are empty', async () => {
    expect(await readMetadata({ Designer: ' ', License: '' })).toBeNull();
  });

  it('shortens a license to what a record can hold', async () => {
    expect(
      (await readMetadata({ License: 'a'.repeat(1000) })).license,
    ).toHaveLength(255);
  });
});
