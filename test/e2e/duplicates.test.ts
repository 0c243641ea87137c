import { randomUUID } from 'node:crypto';
import {
  getOption,
  getScopeRow,
  openScope,
  openTab,
} from '../../dev/driver/browseFlows';
import {
  goBack,
  importDirectory,
  logPrint,
  openItem,
} from '../../dev/driver/flows';
import { enableSync } from '../../dev/driver/syncFlows';
import { createBoxStl } from '../support/modelFiles';
import { openApp } from './support/app';

async function importDuplicates() {
  const app = await openApp();
  await app.writeFiles({
    '/Parts/cube.stl': createBoxStl(),
    '/Parts/old/block.stl': createBoxStl(),
    '/Parts/lid.stl': createBoxStl(30),
    '/Parts/old/top.stl': createBoxStl(30),
  });
  await importDirectory(app, '/Parts');
  return app;
}

async function openDuplicates(app) {
  await goBack(app);
  await getScopeRow(app, 'Duplicates').click();
}

it('merges into the chosen copy, which gets the prints of the other', async () => {
  const app = await importDuplicates();
  await openItem(app, 'block');
  await logPrint(app, { printer: 'P1', filament: 'PLA', quality: 5 });
  await goBack(app);
  await openDuplicates(app);

  await getOption(app, /^cube\.stl/).click();
  await app.getButton('Merge cube').click();
  await goBack(app);
  await openScope(app, 'Parts');
  await openItem(app, 'cube');

  await expect(app.getButton(/^P1 · PLA/)).toBeVisible();
});

it('merges every group at once', async () => {
  const app = await importDuplicates();
  await openDuplicates(app);

  await app.getButton('Merge all').click();
  await app.getButton('Done').click();

  await expect(app.getButton('Parts, 2 models')).toBeVisible();
});

async function importAndSync(account) {
  const app = await openApp({ query: { account } });
  await app.writeFiles({ '/Cloud/cube.stl': createBoxStl() });
  await importDirectory(app, '/Cloud');
  await goBack(app);
  await openTab(app, 'Settings');
  await enableSync(app);
  await openTab(app, 'Libraries');
  return app;
}

it('leads from "Find in folder" to merging what two devices imported before syncing', async () => {
  const account = randomUUID();
  await importAndSync(account);
  const app = await importAndSync(account);
  await openScope(app, 'Missing files');
  await app.answerPicker(['/Cloud']);
  await app.getButton('Find in folder').click();

  await app.getButton('Review').click();
  await app.getButton('Merge these').click();
  await app.getText('No duplicates').waitFor();
  await goBack(app);

  await expect(app.getText('No missing files')).toBeVisible();
});
