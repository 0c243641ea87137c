import { analyzeModelXml } from '../fixtures/analyzeBytes';
import { createCube } from '../fixtures/meshes';
import { writeModelXml, writeObjectXml } from '../fixtures/threeMfFiles';

const cubeObject = writeObjectXml(1, createCube());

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
