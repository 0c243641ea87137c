import { randomUUID } from 'node:crypto';
import { getCard, openScope, openTab } from '../../dev/driver/browseFlows';
import { importDirectory, openItem } from '../../dev/driver/flows';
import {
  chooseBackupDirectory,
  exportCatalog,
  openSettings,
  pickBackupFile,
  restoreBackup,
} from '../../dev/driver/settingsFlows';
import { enableSync, syncNow } from '../../dev/driver/syncFlows';
import { createBoxStl } from '../support/modelFiles';
import { openApp } from './support/app';
import { deleteOpenItem } from './support/deleteOpenItem';

const DAY_MS = 86_400_000;

async function openSettingsWithItems(names, query = {}) {
  const app = await openApp({ query });
  await app.writeFiles(
    Object.fromEntries(
      names.map((name, index) => [
        `/Models/${name}.stl`,
        createBoxStl(10 + index),
      ]),
    ),
  );
  await importDirectory(app, '/Models');
  await openSettings(app);
  return app;
}

/** Starts and ends on Settings. */
async function deleteItems(app, names) {
  await openTab(app, 'Libraries');
  for (const name of names) {
    await openItem(app, name);
    await deleteOpenItem(app, name);
  }
  await openSettings(app);
}

it('acceptance check 10: a restored export brings back deleted items without duplicates', async () => {
  const names = ['a', 'b', 'c', 'd', 'e'];
  const app = await openSettingsWithItems(names);
  const path = await exportCatalog(app, 'JSON');
  await deleteItems(app, ['a', 'b']);

  await restoreBackup(app, path);

  await openTab(app, 'Libraries');
  await expect(app).toShowCards(names);
});

it('restores deleted items on both devices when sync is on', async () => {
  const names = ['a', 'b', 'c', 'd', 'e'];
  const query = { account: randomUUID() };
  const first = await openSettingsWithItems(names, query);
  await enableSync(first);
  const path = await exportCatalog(first, 'JSON');
  await deleteItems(first, ['a', 'b']);
  await syncNow(first);
  const second = await openApp({ query });
  await openSettings(second);
  await enableSync(second);

  await restoreBackup(first, path);

  for (const app of [first, second]) {
    await syncNow(app);
    await openTab(app, 'Libraries');
  }
  await openScope(second, 'All items');
  for (const app of [first, second]) {
    await expect(app).toShowCards(names);
  }
});

it('draws the thumbnail of an item that is restored into an empty catalog', async () => {
  const source = await openSettingsWithItems(['cube']);
  const backup = await source.readFile(await exportCatalog(source, 'JSON'));
  const app = await openApp();
  await app.writeFiles({
    '/backup.json': backup,
    '/Models/cube.stl': createBoxStl(10),
  });
  await app.page.evaluate(() =>
    window.device.fileSystem.grantAccess('/Models'),
  );

  await openSettings(app);
  await restoreBackup(app, '/backup.json');

  await openTab(app, 'Libraries');
  await openScope(app, 'All items');
  await expect(getCard(app, 'cube').locator('img')).toBeVisible();
});

it('names the cause when a backup is cut off', async () => {
  const app = await openApp();
  await app.writeFiles({ '/backup.json': '{"version":1,"libra' });

  await openSettings(app);
  await pickBackupFile(app, '/backup.json');

  await expect(app.getText(/^This file is cut off/)).toBeVisible();
});

it('backs up at the first foreground after 24 hours', async () => {
  const app = await openSettingsWithItems(['cube']);
  await chooseBackupDirectory(app, '/Backups');
  await expect(app.getText('Backup saved')).toBeVisible();

  await app.advanceClock(DAY_MS);
  await app.returnToForeground();

  await app.page.waitForFunction(
    () => window.device.fileSystem.listPaths('/Backups').length > 1,
  );
  expect(await app.listPaths('/Backups')).toHaveLength(2);
});

it('warns when the daily backup cannot reach its directory', async () => {
  const app = await openSettingsWithItems(['cube']);
  await chooseBackupDirectory(app, '/Backups');
  await expect(app.getText('Backup saved')).toBeVisible();
  await app.page.evaluate(() =>
    window.device.fileSystem.revokeAccess('/Backups'),
  );

  await app.advanceClock(DAY_MS);
  await app.returnToForeground();

  await expect(app.getText(/^Today’s backup wasn’t saved/)).toBeVisible();
});
