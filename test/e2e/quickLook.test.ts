import { readFileSync } from 'node:fs';
import { launchChromium } from '../../dev/chromium';
import { createCube, createTorus } from '../engine/fixtures/meshes';
import { writeBinaryStl } from '../engine/fixtures/stlFiles';
import { writeThreeMf } from '../engine/fixtures/threeMfFiles';
import { dragFingers } from './support/touches';
import { findModelRegions } from './support/viewerPixels';

const PAGE_URL = 'https://meshfolio.invalid/';
const PAGE_AREA = { x: 0, y: 0, width: 390, height: 700 };
const CUBE_STL = writeBinaryStl(createCube());

let browser;
let page;

beforeAll(async () => {
  browser = await launchChromium();
});
afterEach(() => page.close());
afterAll(() => browser.close());

/** Opens the built page and answers its messages as ios/QuickLook/FileFeed.swift does. */
async function previewFile(
  name,
  bytes,
  readChunk = (offset, end) => bytes.toString('base64', offset, end),
) {
  page = await browser.newPage({
    viewport: { width: PAGE_AREA.width, height: PAGE_AREA.height },
    hasTouch: true,
  });
  await page.exposeFunction('replyToMessage', ({ type, offset, byteCount }) =>
    type === 'getInfo'
      ? { name, fileSize: bytes.length }
      : readChunk(offset, offset + byteCount),
  );
  await page.addInitScript(
    'window.webkit = { messageHandlers: { file: { postMessage: message => replyToMessage(message) } } }',
  );
  const body = readFileSync('engine/generated/quickLook.html');
  await page.route(PAGE_URL, route =>
    route.fulfill({ contentType: 'text/html', body }),
  );
  await page.goto(PAGE_URL);
  await page
    .getByRole('progressbar')
    .waitFor({ state: 'hidden', timeout: 90_000 });
}

it('shows the size, volume and PLA weight of the 20 mm cube', async () => {
  await previewFile('cube.stl', CUBE_STL);
  expect(await page.locator('dd').allTextContents()).toEqual([
    '20 × 20 × 20 mm',
    '8.00 cm³',
    '9.92 g',
  ]);
});

it('draws both copies in a 3MF', async () => {
  await previewFile(
    'Pair.3MF',
    writeThreeMf(createCube(), [
      '1 0 0 0 1 0 0 0 1 0 0 0',
      '1 0 0 0 1 0 0 0 1 60 0 0',
    ]),
  );
  expect(await findModelRegions({ page }, PAGE_AREA)).toHaveLength(2);
});

it('rotates the model with one finger', async () => {
  await previewFile('ring.stl', writeBinaryStl(createTorus(24, 12)));
  const [before] = await findModelRegions({ page }, PAGE_AREA);
  await dragFingers(page, [
    [195, 300],
    [195, 230],
  ]);
  const [after] = await findModelRegions({ page }, PAGE_AREA);
  expect(after.height).toBeLessThan(0.7 * before.height);
});

it('names the cause when the file is damaged', async () => {
  await previewFile('cube.stl', CUBE_STL.subarray(0, 400));
  expect(await page.getByRole('alert').textContent()).toMatch(/ends too early/);
});

it('does not call a file damaged when reading it fails', async () => {
  await previewFile('cube.stl', CUBE_STL, () =>
    Promise.reject(new Error('I/O failure')),
  );
  expect(await page.getByRole('alert').textContent()).toMatch(
    /couldn’t be read/,
  );
});
