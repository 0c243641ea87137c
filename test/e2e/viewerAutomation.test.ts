import { runIntent } from '../../dev/driver/automationFlows';
import { getViewerIframe, openLivePreview } from '../../dev/driver/viewerFlows';
import { openModel } from './support/openModel';

it('unmounts the viewer when an intent opens another screen', async () => {
  const app = await openModel();
  await openLivePreview(app);

  await runIntent(app, { type: 'openItem', item: 'cube' });

  await app.getButton('Rename cube').waitFor();
  expect(await getViewerIframe(app).count()).toBe(0);
});
