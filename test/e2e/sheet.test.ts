import { openLink } from '../../dev/driver/automationFlows';
import { openApp } from './support/app';

const SEARCH_LINK = 'meshfolio://search?query=hook';
const LIBRARY_LINK = 'meshfolio://create-library?name=Parts';
/** More frames than a sheet takes to mount, lay out and start its animation. */
const OPENING_FRAME_COUNT = 8;

function openLinksFramesApart(app, urls, frameCount) {
  return app.page.evaluate(
    async options => {
      for (const url of options.urls) {
        window.device.services.incomingRequests.sendRequest({
          kind: 'link',
          url,
        });
        for (let index = 0; index < options.frameCount; index++) {
          await new Promise(requestAnimationFrame);
        }
      }
    },
    { urls, frameCount },
  );
}

it('closes a sheet for a link that arrives in any frame of its opening', async () => {
  const app = await openApp();
  for (let frameCount = 0; frameCount < OPENING_FRAME_COUNT; frameCount++) {
    await openLinksFramesApart(
      app,
      ['meshfolio://import', `meshfolio://search?query=${frameCount}`],
      frameCount,
    );
    await expect(app.getText(new RegExp(`“${frameCount}”`))).toBeVisible();
    await expect(app.page.getByRole('dialog')).toBeHidden();
  }
});

it('asks before a link closes a sheet with typed text', async () => {
  const app = await openApp();
  await openLink(app, LIBRARY_LINK);
  await app.getField('Name').fill('Spare parts');
  await openLink(app, SEARCH_LINK);
  await app.getButton('Keep editing').click();
  expect(await app.getField('Name').inputValue()).toBe('Spare parts');
});
