import { getOption } from '../../dev/driver/browseFlows';
import { openChapter, openSettings } from '../../dev/driver/settingsFlows';
import { openApp } from './support/app';

let app;

beforeEach(async () => {
  app = await openApp();
  await openSettings(app);
});

it('acceptance check 11: a handbook chapter displays in airplane mode', async () => {
  await app.setOffline(true);

  await openChapter(app, 'Getting started');

  await expect(
    app.getText(/^Meshfolio is a catalog of your 3D models/),
  ).toBeVisible();
});

it('opens the next chapter', async () => {
  await openChapter(app, 'Getting started');

  await app.getButton(/^Next/).click();

  await expect(app.getText(/^Chapter 2 of/)).toBeVisible();
});

it('keeps the chosen theme after a restart', async () => {
  await getOption(app, 'Dark').click();

  await app.restartApp();

  await openSettings(app);
  expect(await getOption(app, 'Dark').isChecked()).toBe(true);
});
