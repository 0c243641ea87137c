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
} from '../fixtures/threeMfFiles';

const cubeObject = writeObjectXml(1, createCube());
const cubeXml = writeModelXml({ resources: cubeObject });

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
  expect((await analyzeThreeMf(bytes)).measurements).toEqual(CUBE_MEASUREMENTS);
});

it('finds the default root part without relationships', async () => {
  const bytes = zipSync({ [ROOT_PART_PATH]: Buffer.from(cubeXml) });
  expect((await analyzeThreeMf(bytes)).measurements).toEqual(CUBE_MEASUREMENTS);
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

it('reports an encrypted package as unsupported, not as damaged', async () => {
  const relationshipsXml = writeRelationshipsXml().replace(
    '</Relationships>',
    '<Relationship Target="/Secure/keystore.xml" Id="rel-2" Type="http://schemas.microsoft.com/3dmanufacturing/2019/04/keystore"/></Relationships>',
  );
  await expect(
    analyzeModelXml('%3McF', { '_rels/.rels': relationshipsXml }),
  ).rejects.toMatchObject({ code: 'unsupportedVariant' });
});
