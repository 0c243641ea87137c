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

async function openSourceItem(appOptions = {}) {
  const app = await openApp(appOptions);
  await app.writeFiles({
    [SOURCE_PATH]: writeDae(CONCAVE_PRISM),
    '/Downloads/clip.stl': 'An older export',
  });
  await importFiles(app, [SOURCE_PATH], 'Parts');
  await openItem(app, 'clip');
  return app;
}

const getSheet = app => app.page.getByRole('dialog', { name: 'Convert' });

it('shares a USDZ file with the measurements of its source', async () => {
  const app = await openSourceItem();

  await startConversion(app, 'USDZ');
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    getSheet(app).getByRole('button', { name: 'Share' }).click(),
  ]);

  expect(download.suggestedFilename()).toBe('clip.usdz');
  expect(
    await measureScene('usdz', await readFile(await download.path())),
  ).toMatchObject(EXPECTED_MEASUREMENTS);
});

it('converts after a canceled attempt', async () => {
  const app = await openSourceItem();
  const releaseFileReads = await holdFileReads(app);
  await startConversion(app, 'USDZ');
  await app.getButton('Cancel').click();
  await releaseFileReads();

  await app.getButton('Convert to USDZ').click();
  await saveConvertedFile(app, '/Downloads');

  expect(
    await measureScene('usdz', await app.readFile('/Downloads/clip.usdz')),
  ).toMatchObject(EXPECTED_MEASUREMENTS);
});

it('says that the device is out of storage', async () => {
  const app = await openSourceItem();
  await fillStorage(app);

  await startConversion(app, 'STL');

  await expect(app.getText(/out of storage/)).toBeVisible();
});

describe('an STL file that is saved beside one of the same name', () => {
  let app;

  beforeAll(async () => {
    app = await openSourceItem({ isShared: true });
    await startConversion(app, 'STL');
    await saveConvertedFile(app, '/Downloads');
  });

  it('leaves the existing file unchanged', async () => {
    expect(String(await app.readFile('/Downloads/clip.stl'))).toBe(
      'An older export',
    );
  });

  it('has the measurements of its source', async () => {
    expect(
      await measureScene('stl', await app.readFile('/Downloads/clip 2.stl')),
    ).toMatchObject(EXPECTED_MEASUREMENTS);
  });

  it('can be added to the catalog', async () => {
    await app.getButton('Add to catalog').click();
    // The closing sheet has a Done button too.
    await getSheet(app).waitFor({ state: 'hidden' });
    await finishImport(app);

    await openItem(app, 'clip 2');

    await expect(app.getButton('Rename clip 2')).toBeVisible();
  });
});
