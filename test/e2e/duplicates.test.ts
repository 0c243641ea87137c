import {
  getOption,
  getScopeRow,
  openScope,
} from '../../dev/driver/browseFlows';
import {
  goBack,
  importDirectory,
  logPrint,
  openItem,
} from '../../dev/driver/flows';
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
