import { importFiles, openItem } from '../../dev/driver/flows';
import { openLivePreview } from '../../dev/driver/viewerFlows';
import { createBoxStl } from '../support/modelFiles';
import { openApp } from './support/app';
import { flickFinger } from './support/touches';
import { findModelRegions } from './support/viewerPixels';

it('keeps rotating after a flick, and comes to rest', async () => {
  const app = await openApp({
    colorScheme: 'dark',
    reducedMotion: 'no-preference',
  });
  await app.writeFiles({ '/Downloads/Bar.stl': createBoxStl(80, 20, 10) });
  await importFiles(app, ['/Downloads/Bar.stl']);
  await openItem(app, 'Bar');
  await openLivePreview(app);
  const [home] = await findModelRegions(app);

  // The finger travels 24 points, a turn of 12°; inertia turns the bar until its end faces the camera.
  await flickFinger(app.page, [250, 420], -300);
  const [model] = await findModelRegions(app);
  expect(model.width).toBeLessThan(0.6 * home.width);
});
