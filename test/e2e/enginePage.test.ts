import { xxhash128 } from 'hash-wasm';
import { AbortError } from '@contracts/rpc';
import { createEngineClient } from '@/engineClient/engineClient';
import enginePage from '@/engineClient/generated/enginePage.json';
import { FileAccessError } from '@/platform/fileAccess';
import { launchChromium } from '../../dev/chromium';
import { mountHeadlessEngine } from '../../dev/headlessEngine';
import { createTorus } from '../engine/fixtures/meshes';
import { writeBinaryStl } from '../engine/fixtures/stlFiles';
import { writeThreeMf } from '../engine/fixtures/threeMfFiles';

const files = new Map();
const torus = createTorus(300, 100);
const stlBytes = writeBinaryStl(torus);

const { engineConnection, geometryAnalyzer, thumbnailRenderer } =
  createEngineClient({
    async readChunk({ bookmark }, offset, byteCount) {
      if (!files.has(bookmark))
        throw new FileAccessError(
          'notFound',
          `No file for bookmark ${bookmark}`,
        );
      return files.get(bookmark).toString('base64', offset, offset + byteCount);
    },
  });

function addFile(format, bytes) {
  const bookmark = String(files.size);
  files.set(bookmark, bytes);
  return {
    reference: { bookmark, relativePath: null },
    format,
    fileSize: bytes.length,
  };
}

let browser;
let page;

beforeAll(async () => {
  browser = await launchChromium();
  page = await mountHeadlessEngine(browser, enginePage.html, engineConnection);
});

afterAll(() => browser.close());

it.each([
  ['stl', stlBytes],
  ['3mf', writeThreeMf(torus)],
])('measures and hashes a large %s file', async (format, bytes) => {
  expect(
    await geometryAnalyzer.loadModel(addFile(format, bytes)),
  ).toMatchObject({
    contentHash: await xxhash128(bytes),
    measurements: {
      dimensionsMm: [100, 100, 20],
      isClosed: true,
      triangleCount: 60_000,
    },
  });
});

it('hashes a file that is not a model', async () => {
  const bytes = Buffer.from('not a model');
  expect(await geometryAnalyzer.hashFile(addFile('stl', bytes))).toBe(
    await xxhash128(bytes),
  );
});

it('reports progress once for each chunk', async () => {
  const fractions = [];
  await geometryAnalyzer.loadModel(addFile('stl', stlBytes), {
    onProgress: fraction => fractions.push(fraction),
  });
  expect(fractions).toEqual([1 / 3, 2 / 3, 1]);
});

it('rejects with AbortError when aborted during the transfer', async () => {
  const controller = new AbortController();
  const options = {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  };
  await expect(
    geometryAnalyzer.loadModel(addFile('stl', stlBytes), options),
  ).rejects.toBeInstanceOf(AbortError);
});

it('rejects with the error of a failed read', async () => {
  const source = {
    reference: { bookmark: 'deleted', relativePath: null },
    format: 'stl',
    fileSize: 684,
  };
  await expect(geometryAnalyzer.loadModel(source)).rejects.toBeInstanceOf(
    FileAccessError,
  );
});

it.each([
  ['stl', 2 ** 30 + 1],
  ['obj', 2 ** 28 + 1],
])(
  'refuses an oversized %s file without reading it',
  async (format, fileSize) => {
    const source = {
      reference: { bookmark: 'unread', relativePath: null },
      format,
      fileSize,
    };
    await expect(geometryAnalyzer.loadModel(source)).rejects.toMatchObject({
      code: 'fileTooLarge',
    });
  },
);

it('unloads a released model', async () => {
  const { modelId } = await geometryAnalyzer.loadModel(
    addFile('stl', stlBytes),
  );
  await geometryAnalyzer.releaseModel(modelId);
  await expect(thumbnailRenderer.renderThumbnail(modelId)).rejects.toThrow(
    `modelId ${modelId} is not loaded`,
  );
});

it('measures again in a new page after a termination', async () => {
  const interruptedJob = geometryAnalyzer.loadModel(addFile('stl', stlBytes));
  engineConnection.reportTermination();
  await expect(interruptedJob).rejects.toMatchObject({ code: 'engineCrashed' });
  await page.close();
  page = await mountHeadlessEngine(browser, enginePage.html, engineConnection);
  const { measurements } = await geometryAnalyzer.loadModel(
    addFile('stl', stlBytes),
  );
  expect(measurements.triangleCount).toBe(60_000);
});
