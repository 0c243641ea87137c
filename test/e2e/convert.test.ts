import { readFile } from 'node:fs/promises';
import {
  fillStorage,
  saveConvertedFile,
  startConversion,
} from '../../dev/driver/convertFlows';
import { finishImport, importFiles, openItem } from '../../dev/driver/flows';
import { holdFileReads } from '../../dev/driver/viewerFlows';
import { CONCAVE_PRISM } from '../engine/fixtures/polygons';
import { measureScene } from '../engine/fixtures/readScene';
import { writeDae } from '../engine/fixtures/sceneFiles';
import { openApp } from './support/app';

const SOURCE_PATH = '/Downloads/clip.dae';
const EXPECTED_MEASUREMENTS = {
  dimensionsMm: [30, 30, 10],
  surfaceAreaMm2: 3000,
  volumeCm3: 7,
  isClosed: true,
};

async function openSourceItem() {
  const app = await openApp();
  await app.writeFiles({
    [SOURCE_PATH]: writeDae(CONCAVE_PRISM),
    '/Downloads/clip.stl': 'An older export',
  });
  await importFiles(app, [SOURCE_PATH], 'Parts');
  await openItem(app, 'clip');
  return app;
}

it('saves an STL file beside one of the same name, and adds it to the catalog', async () => {
  const app = await openSourceItem();

  await startConversion(app, 'STL');
  await saveConvertedFile(app, '/Downloads');
  await app.getButton('Add to catalog').click();
  await finishImport(app);

  expect(String(await app.readFile('/Downloads/clip.stl'))).toBe(
    'An older export',
  );
  expect(
    await measureScene('stl', await app.readFile('/Downloads/clip 2.stl')),
  ).toMatchObject(EXPECTED_MEASUREMENTS);
  await openItem(app, 'clip 2');
});

it('shares a USDZ file after a canceled attempt', async () => {
  const app = await openSourceItem();
  const releaseFileReads = await holdFileReads(app);
  await startConversion(app, 'USDZ');
  await app.getButton('Cancel').click();
  await releaseFileReads();

  await app.getButton('Convert to USDZ').click();
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.page.getByRole('dialog').getByRole('button', { name: 'Share' }).click(),
  ]);

  expect(download.suggestedFilename()).toBe('clip.usdz');
  expect(
    await measureScene('usdz', await readFile(await download.path())),
  ).toMatchObject(EXPECTED_MEASUREMENTS);
});

it('says that the device is out of storage', async () => {
  const app = await openSourceItem();
  await fillStorage(app);

  await startConversion(app, 'STL');

  await expect(app.getText(/out of storage/)).toBeVisible();
});
