import { PNG } from 'pngjs';
import { createEngineClient } from '@/engineClient/engineClient';
import enginePage from '@/engineClient/generated/enginePage.json';
import { launchChromium } from '../../dev/chromium';
import { mountHeadlessEngine } from '../../dev/headlessEngine';
import { createCube } from '../engine/fixtures/meshes';
import { writeBinaryStl } from '../engine/fixtures/stlFiles';
import {
  ROOT_PART_PATH,
  writeModelXml,
  writeObjectXml,
  writePackage,
  writeThreeMf,
} from '../engine/fixtures/threeMfFiles';
import { createSlicerProjectThreeMf } from '../support/modelFiles';
import { findRegions, isClay, isGreen } from './support/pixels';

const CUBE = createCube();

let browser;
let client;

beforeAll(async () => {
  browser = await launchChromium();
  // A reference's bookmark holds the file's bytes.
  client = createEngineClient({
    readChunk: async ({ bookmark }, offset, byteCount) =>
      bookmark.toString('base64', offset, offset + byteCount),
  });
  await mountHeadlessEngine(browser, enginePage.html, client.engineConnection);
});
afterAll(() => browser.close());

async function renderPng(format, content) {
  const bytes = Buffer.from(content);
  const { modelId } = await client.geometryAnalyzer.loadModel({
    reference: { bookmark: bytes },
    format,
    fileSize: bytes.length,
  });
  const { pngBase64 } = await client.thumbnailRenderer.renderThumbnail(modelId);
  return Buffer.from(pngBase64, 'base64');
}

function getMeanDifference(firstPng, secondPng) {
  const [first, second] = [firstPng, secondPng].map(
    png => PNG.sync.read(png).data,
  );
  return (
    first.reduce(
      (sum, value, index) => sum + Math.abs(value - second[index]),
      0,
    ) / first.length
  );
}

it('draws a clay model that fills 80% of a 512 px tile', async () => {
  const [region] = findRegions(
    await renderPng('stl', writeBinaryStl(CUBE)),
    isClay,
  );
  expect(Math.max(region.width, region.height) / 512).toBeCloseTo(0.8, 1);
});

it('ends the shadow inside the transparent tile', async () => {
  const { width, height, data } = PNG.sync.read(
    await renderPng('stl', writeBinaryStl(CUBE)),
  );
  const lastRow = data.subarray((height - 1) * width * 4);
  expect(Math.max(...lastRow)).toBe(0);
});

it.each([
  [
    'an inverted mesh',
    'stl',
    writeBinaryStl({
      ...CUBE,
      triangles: CUBE.triangles.map(corners => corners.toReversed()),
    }),
  ],
  ['a mirrored copy', '3mf', writeThreeMf(CUBE, ['-1 0 0 0 1 0 0 0 1 0 0 0'])],
])('lights %s like the plain one', async (_, format, bytes) => {
  const plainPng = await renderPng('stl', writeBinaryStl(CUBE));
  expect(
    getMeanDifference(await renderPng(format, bytes), plainPng),
  ).toBeLessThan(0.1);
});

it("uses the file's own color", async () => {
  const materials =
    '<basematerials id="2"><base name="Green" displaycolor="#20B040"/></basematerials>';
  const resources =
    materials + writeObjectXml(1, CUBE, { attributes: 'pid="2" pindex="0"' });
  const png = await renderPng(
    '3mf',
    writePackage({ [ROOT_PART_PATH]: writeModelXml({ resources }) }),
  );
  expect(findRegions(png, isGreen)[0].height).toBeGreaterThan(400);
});

it('shows only the first plate of a project', async () => {
  expect(
    findRegions(await renderPng('3mf', createSlicerProjectThreeMf()), isClay),
  ).toHaveLength(1);
});

it('draws each point of a point cloud', async () => {
  const header =
    'ply\nformat ascii 1.0\nelement vertex 3\nproperty float x\nproperty float y\nproperty float z\nend_header\n';
  expect(
    findRegions(
      await renderPng('ply', `${header}0 0 0\n10 0 0\n0 0 10\n`),
      isClay,
    ),
  ).toHaveLength(3);
});

it('fits the embedded image of a sliced file into the tile', async () => {
  const picture = new PNG({ width: 64, height: 32 });
  picture.data.fill(Buffer.of(32, 176, 64, 255));
  const slicedFile = writePackage({
    [ROOT_PART_PATH]: writeModelXml({ resources: '', build: '' }),
    'Metadata/plate_1.png': PNG.sync.write(picture),
    'Metadata/plate_1.gcode': 'G28\n',
  });
  expect(
    findRegions(await renderPng('3mf', slicedFile), isGreen),
  ).toMatchObject([{ width: 512, height: 256 }]);
});
