import type { AppDriver } from '../../driver/appDriver';
import { openScope, openTab } from '../../driver/browseFlows';
import {
  chooseItemAction,
  goBack,
  importDirectory,
  openItem,
} from '../../driver/flows';
import { enableSync, switchCloudAccount } from '../../driver/syncFlows';
import type { MemorySyncApi } from '../../sync/memorySyncApi';
import type { Scene } from '../scene';
import { createBoxStl } from '../../../test/support/modelFiles';

type Layout = { isTablet: boolean };

async function openSyncedSettings(app: AppDriver, { isTablet }: Layout) {
  await (isTablet
    ? app.getButton('Settings').click()
    : openTab(app, 'Settings'));
  await enableSync(app);
}

function leaveSettings(app: AppDriver, { isTablet }: Layout) {
  return isTablet ? goBack(app) : openTab(app, 'Libraries');
}

function configureApi(
  app: AppDriver,
  settings: Partial<Pick<MemorySyncApi, 'delayMs' | 'fault'>>,
) {
  return app.page.evaluate(value => {
    Object.assign(window.device.services.syncApi, value);
  }, settings);
}

/** The next cycle uploads the whole catalog again. With isRefusing, the server rejects two records. */
function wipeServer(app: AppDriver, isRefusing: boolean) {
  return app.page.evaluate(shouldRefuse => {
    const { server } = window.device.services.syncApi as MemorySyncApi;
    const { records } = server.pull('identity:developer', null);
    for (const type of shouldRefuse ? ['library', 'item'] : []) {
      server.refusedIds.add(records.find(record => record.type === type)!.id);
    }
    server.wipeDatasets();
  }, isRefusing);
}

async function openCopySheet(app: AppDriver, layout: Layout) {
  await openSyncedSettings(app, layout);
  await leaveSettings(app, layout);
  await app.writeFiles({
    '/Models/Spacer block.stl': createBoxStl(40, 20, 12),
  });
  await importDirectory(app, '/Models', 'Parts');
  await app.waitForAnalysis();
  await openItem(app, 'Spacer block');
  await chooseItemAction(app, 'Copy to cloud folder');
}

async function openResolverWithCopy(app: AppDriver, layout: Layout) {
  await openCopySheet(app, layout);
  await app.getButton(/^Upload copy/).click();
  await app.getText('Copy uploaded').waitFor();
  await app.page.getByLabel('Close sheet').click({ position: { x: 8, y: 8 } });
  await app.deletePath('/Models');
  await app.returnToForeground();
  await app.getButton('Find file').click();
}

export const scenes: Scene[] = [
  { name: 'sync-on', catalog: 'empty', show: openSyncedSettings },
  {
    name: 'sync-progress',
    catalog: 'sample',
    isTransient: true,
    async show(app, layout) {
      await openSyncedSettings(app, layout);
      await wipeServer(app, false);
      await configureApi(app, { delayMs: 1500 });
      await app.getButton('Sync now').click();
      await app.getText(/^8 of \d+ thumbnails/).waitFor();
    },
  },
  {
    name: 'sync-failed',
    catalog: 'empty',
    async show(app, layout) {
      await openSyncedSettings(app, layout);
      await configureApi(app, { fault: 'unavailable' });
      await app.getButton('Sync now').click();
    },
  },
  {
    name: 'sync-offline-banner',
    catalog: 'sample',
    async show(app, layout) {
      await openSyncedSettings(app, layout);
      await leaveSettings(app, layout);
      await app.setOffline(true);
      await openScope(app, 'Printer parts');
    },
  },
  {
    name: 'sync-paused-banner',
    catalog: 'sample',
    async show(app, layout) {
      await openSyncedSettings(app, layout);
      await leaveSettings(app, layout);
      await switchCloudAccount(app, null);
    },
  },
  {
    name: 'sync-account-changed',
    catalog: 'empty',
    async show(app, layout) {
      await openSyncedSettings(app, layout);
      await switchCloudAccount(app, 'another');
      await app.getButton('Sign in').last().click();
    },
  },
  {
    name: 'sync-rejected',
    catalog: 'sample',
    async show(app, layout) {
      await openSyncedSettings(app, layout);
      await wipeServer(app, true);
      await app.getButton('Sync now').click();
      await app.getButton('2 changes didn’t sync').click();
    },
  },
  {
    name: 'sync-delete',
    catalog: 'empty',
    async show(app, layout) {
      await openSyncedSettings(app, layout);
      await app.getButton('Delete synced data').click();
    },
  },
  {
    name: 'sync-upload-copy',
    catalog: 'empty',
    async show(app, layout) {
      await openCopySheet(app, layout);
      await configureApi(app, { delayMs: 120_000 });
      await app.getButton(/^Upload copy/).click();
    },
  },
  {
    name: 'sync-download-copy',
    catalog: 'empty',
    show: openResolverWithCopy,
  },
  {
    name: 'sync-downloading-copy',
    catalog: 'empty',
    async show(app, layout) {
      await openResolverWithCopy(app, layout);
      await configureApi(app, { delayMs: 120_000 });
      await app.writeFiles({ '/Saved/notes.txt': '' });
      await app.answerPicker(['/Saved']);
      await app.getButton(/^Download copy/).click();
      await app.getButton('Cancel download').waitFor();
    },
  },
];
