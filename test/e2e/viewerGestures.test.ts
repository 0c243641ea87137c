import { importFiles, openItem } from '../../dev/driver/flows';
import { getViewerFrame, openLivePreview } from '../../dev/driver/viewerFlows';
import { createBoxStl } from '../support/modelFiles';
import { openApp } from './support/app';
import { doubleTap, dragFingers } from './support/touches';
import { findModelRegions, MODEL_AREA } from './support/viewerPixels';

let app;
let home;

async function findModel() {
  return (await findModelRegions(app))[0];
}

beforeAll(async () => {
  app = await openApp({ colorScheme: 'dark', isShared: true });
  await app.writeFiles({ '/Downloads/Bar.stl': createBoxStl(80, 20, 10) });
  await importFiles(app, ['/Downloads/Bar.stl']);
  await openItem(app, 'Bar');
  await openLivePreview(app);
  await app.getButton('Full screen').click();
  home = await findModel();
});

beforeEach(() => app.getButton('Reset view').click());

it('rotates with one finger', async () => {
  await dragFingers(app.page, [
    [250, 420],
    [150, 420],
  ]);
  expect((await findModel()).width).toBeLessThan(0.6 * home.width);
});

it('pans with two fingers', async () => {
  await dragFingers(
    app.page,
    [
      [140, 400],
      [140, 480],
    ],
    [
      [250, 400],
      [250, 480],
    ],
  );
  const model = await findModel();
  expect(model.centerY - home.centerY).toBeGreaterThan(60);
  expect(model.width / home.width).toBeCloseTo(1, 1);
});

it('zooms about the fingers with a pinch', async () => {
  const focus = { x: 195, y: 300 };
  await dragFingers(
    app.page,
    [
      [45, focus.y],
      [135, focus.y],
    ],
    [
      [345, focus.y],
      [255, focus.y],
    ],
  );
  const model = await findModel();
  const scale = model.width / home.width;
  const getOffsetFromFocus = ({ centerY }) => MODEL_AREA.y + centerY - focus.y;

  expect(scale).toBeLessThan(0.7);
  expect(getOffsetFromFocus(model) / getOffsetFromFocus(home)).toBeCloseTo(
    scale,
    1,
  );
});

it('resets the view with a double tap', async () => {
  await dragFingers(app.page, [
    [250, 420],
    [150, 420],
  ]);
  await findModel();
  await doubleTap(app.page, [195, 420]);
  expect(await findModel()).toEqual(home);
});

it('draws nothing while nothing changes', async () => {
  await findModel();
  const frame = await getViewerFrame(app);
  await frame.evaluate(`{
    const context = document.querySelector('canvas').getContext('webgl2');
    const clear = context.clear.bind(context);
    window.clearCount = 0;
    context.clear = mask => { clearCount++; clear(mask); };
  }`);
  await findModel();
  expect(await frame.evaluate('clearCount')).toBe(0);
});

it('leaves no page or worker behind when it closes', async () => {
  const countResources = () => [
    app.page.frames().length,
    app.page.workers().length,
  ];
  const [frameCount, workerCount] = countResources();
  const worker = app.page.workers().at(-1);
  await Promise.all([
    worker.waitForEvent('close'),
    app.page.waitForEvent('framedetached'),
    app.getButton('Close preview').click(),
  ]);
  expect(countResources()).toEqual([frameCount - 1, workerCount - 1]);
});
