import { analyzeModelXml, CUBE_MEASUREMENTS } from '../fixtures/analyzeBytes';
import { createCube } from '../fixtures/meshes';
import { writeModelXml, writeObjectXml } from '../fixtures/threeMfFiles';

const cubeObject = writeObjectXml(1, createCube());
const cubeXml = writeModelXml({ resources: cubeObject });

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
  ['end tags', cubeXml.replace(/<(vertex|triangle) (.*?)\/>/g, '<$1 $2></$1>')],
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
    cubeXml.replace('</vertices>', '<vertex x="99" y="99" z="99"/></vertices>'),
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
