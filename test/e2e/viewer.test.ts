import { getOption, waitForSheetToClose } from '../../dev/driver/browseFlows';
import { goBack, importDirectory, openItem } from '../../dev/driver/flows';
import {
  getLiveModel,
  getViewerIframe,
  holdFileReads,
  loseViewerContext,
  openLivePreview,
} from '../../dev/driver/viewerFlows';
import {
  createBoxStl,
  createRepeatedObjectThreeMf,
  createSlicerProjectThreeMf,
  createTruncatedStl,
} from '../support/modelFiles';
import { openApp } from './support/app';
import { countPixels, isClay, isGreen } from './support/pixels';
import { captureModelArea, findModelRegions } from './support/viewerPixels';

const FILES = {
  '/Models/Cube.stl': createBoxStl(),
  '/Models/Bar.stl': createBoxStl(80, 20, 10),
  '/Models/Rod.stl': createBoxStl(40, 10, 10),
  '/Models/Moved.stl': createBoxStl(10),
  '/Models/Replaced.stl': createBoxStl(30),
  '/Models/Pair.3mf': createRepeatedObjectThreeMf(),
  '/Models/Box.3mf': createSlicerProjectThreeMf(),
  '/Models/Wedge.obj':
    'v 0 0 0\nv 9 0 0\nv 0 9 0\nv 0 0 9\nf 1 3 2\nf 1 2 4\nf 2 3 4\nf 3 1 4\n',
};

let app;

beforeAll(async () => {
  app = await openApp({ colorScheme: 'dark', isShared: true });
  await app.writeFiles(FILES);
  await importDirectory(app, '/Models');
});

afterEach(async () => {
  if (await app.getButton('Close preview').isVisible()) {
    await app.getButton('Close preview').click();
  }
  await goBack(app);
});

it('acceptance check 4: a 3MF object placed twice at 150% is two scaled parts in the detail and the viewer', async () => {
  await openItem(app, 'Pair');
  await expect(app.getText(/^3MF · .* · 2 parts$/)).toBeVisible();
  await expect(app.getText('80 × 30 × 30 mm')).toBeVisible();

  await openLivePreview(app);
  await app.getButton('Front view').click();

  await expect(app.getText('80 × 30 × 30 mm · 2 parts')).toBeVisible();
  const regions = await findModelRegions(app);
  expect(regions.map(({ width, height }) => width / height)).toEqual([
    expect.closeTo(1, 0),
    expect.closeTo(1, 0),
  ]);
});

it('acceptance check 5: in full screen, wireframe shows edges and toggling again restores shading', async () => {
  await openItem(app, 'Cube');
  await openLivePreview(app);
  await app.getButton('Full screen').click();
  const shadedPng = await captureModelArea(app);
  const surfacePixelCount = countPixels(shadedPng, isClay);

  await getOption(app, 'Wireframe').click();
  const wireframePng = await captureModelArea(app);
  expect(countPixels(wireframePng, isClay)).toBe(0);
  expect(countPixels(wireframePng, isGreen)).toBeGreaterThan(
    0.01 * surfacePixelCount,
  );
  expect(countPixels(wireframePng, isGreen)).toBeLessThan(
    0.2 * surfacePixelCount,
  );

  await getOption(app, 'Wireframe').click();
  expect((await captureModelArea(app)).equals(shadedPng)).toBe(true);
});

async function openSecondPlate() {
  await openItem(app, 'Box');
  await app.getButton(/^Plate 2 · Lid/).click();
  await getLiveModel(app).waitFor();
}

it('shows only the plate that was opened', async () => {
  await openSecondPlate();

  await expect(app.getText('60 × 40 × 2 mm · 2 parts in all')).toBeVisible();
  expect(await findModelRegions(app)).toHaveLength(1);
});

it('shows all plates on request', async () => {
  await openSecondPlate();

  await app.getButton(/^Choose plate/).click();
  await getOption(app, 'All plates').click();
  await waitForSheetToClose(app);

  await expect(app.getText('140 × 40 × 10 mm · 2 parts')).toBeVisible();
  expect(await findModelRegions(app)).toHaveLength(2);
});

it('replaces the thumbnail with the live model in the same position', async () => {
  await openItem(app, 'Cube');
  const releaseReads = await holdFileReads(app);
  await app.getButton('Open preview').click();
  await expect(app.getButton('Cancel')).toBeVisible();
  const [thumbnail] = await findModelRegions(app);

  await releaseReads();
  await expect(getLiveModel(app)).toBeVisible();
  const [live] = await findModelRegions(app);
  const offsets = ['centerX', 'centerY', 'width', 'height'].map(key =>
    Math.abs(live[key] - thumbnail[key]),
  );
  expect(Math.max(...offsets)).toBeLessThanOrEqual(2);
});

it('loads the model on request after loading was canceled', async () => {
  await openItem(app, 'Cube');
  const releaseReads = await holdFileReads(app);
  await app.getButton('Open preview').click();
  await app.getButton('Cancel').click();
  await expect(getViewerIframe(app)).toBeHidden();

  await releaseReads();
  await app.getButton('Load preview').click();
  await expect(getLiveModel(app)).toBeVisible();
});

/** Chooses from the viewer's menu, and returns the aspect ratio of the model in the new thumbnail. */
async function chooseThumbnail(label) {
  const stage = app.getButton('Open preview');
  const previousSource = await stage.locator('img').getAttribute('src');
  const newImage = app.page.locator(`img:not([src="${previousSource}"])`);
  await openLivePreview(app);
  await app.getButton('Top view').click();
  await app.getButton('Preview options').click();
  await app.getButton(label).click();
  await app.page
    .getByTestId('viewer-poster')
    .locator(newImage)
    .waitFor({ state: 'attached' });
  await app.getButton('Close preview').click();
  await stage.locator(newImage).waitFor({ state: 'attached' });
  const [model] = await findModelRegions(app, await stage.boundingBox());
  return model.width / model.height;
}

it('uses the current view as the thumbnail', async () => {
  await openItem(app, 'Bar');
  expect(await chooseThumbnail(/^Use this view/)).toBeCloseTo(4, 0);
});

it('restores the automatic thumbnail, whatever the current view', async () => {
  await openItem(app, 'Rod');
  await chooseThumbnail(/^Use this view/);
  expect(await chooseThumbnail(/^Restore automatic/)).toBeLessThan(2);
});

async function retryPreview() {
  await app.getButton('Try again').click();
  await getLiveModel(app).waitFor();
}

it('recovers from a lost WebGL context', async () => {
  await openItem(app, 'Cube');
  await openLivePreview(app);
  await loseViewerContext(app);
  await expect(app.getText('The 3D view was interrupted')).toBeVisible();

  await retryPreview();

  expect(await findModelRegions(app)).toHaveLength(1);
});

it('recovers from a terminated WebView', async () => {
  await openItem(app, 'Cube');
  await openLivePreview(app);
  await getViewerIframe(app).dispatchEvent('terminate');
  await expect(app.getText('The preview stopped')).toBeVisible();

  await retryPreview();

  expect(await findModelRegions(app)).toHaveLength(1);
});

it('leads to the resolver when the file was deleted', async () => {
  await openItem(app, 'Moved');
  await app.deletePath('/Models/Moved.stl');
  await app.getButton('Open preview').click();
  await app.getButton('Find file').click();
  await expect(app.getButton('Close preview')).toBeHidden();
  await expect(app.getButton(/^Locate/)).toBeVisible();
  await goBack(app);
});

it('names the cause when the file can no longer be read', async () => {
  await openItem(app, 'Replaced');
  await app.writeFiles({ '/Models/Replaced.stl': createTruncatedStl() });
  await app.getButton('Open preview').click();
  await expect(app.getText('This file can’t be shown')).toBeVisible();
  await expect(app.getText(/^This file ends too early/).last()).toBeVisible();
});

describe('a format without a live preview', () => {
  beforeEach(async () => {
    await openItem(app, 'Wedge');
    await app.getButton('Open preview').click();
    await app.getText('Preview not available for this format').waitFor();
  });

  it('shows the thumbnail', async () => {
    expect(await findModelRegions(app)).toHaveLength(1);
  });

  it('offers Convert', async () => {
    await expect(app.getButton('Convert')).toBeVisible();
  });
});
