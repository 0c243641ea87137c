import { getCard, openScope } from '../../dev/driver/browseFlows';
import { goBack, importDirectory, openItem } from '../../dev/driver/flows';
import { createBoxStl } from '../support/modelFiles';
import { openApp } from './support/app';

/** Imports a cube and a plate, moves their directory to /Archive and opens "Missing files". */
async function openMovedDirectory() {
  const app = await openApp();
  await app.writeFiles({
    '/Parts/cube.stl': createBoxStl(),
    '/Parts/flat/plate.stl': createBoxStl(40, 40, 2),
  });
  await importDirectory(app, '/Parts');
  await goBack(app);
  await app.movePath('/Parts', '/Archive');
  await app.returnToForeground();
  await openScope(app, 'Missing files');
  return app;
}

async function openResolver(app) {
  await openItem(app, 'cube');
  await app.getButton('Find file').click();
}

async function locateFile(app, path) {
  await app.answerPicker([path]);
  await app.getButton('Locate').click();
}

it('acceptance check 6: marks a deleted file as missing, and Locate relinks it', async () => {
  const app = await openApp();
  await app.writeFiles({
    '/Parts/cube.stl': createBoxStl(),
    '/Backup/cube.stl': createBoxStl(),
  });
  await importDirectory(app, '/Parts');

  await app.deletePath('/Parts/cube.stl');
  await app.returnToForeground();
  await expect(getCard(app, 'cube').getByText('Missing')).toBeVisible();
  await goBack(app);
  await openScope(app, 'Missing files');
  await openResolver(app);
  await expect(app.getText('Parts › cube.stl')).toBeVisible();
  await locateFile(app, '/Backup/cube.stl');
  await app.getButton('Done').click();

  await expect(app.getButton('Open preview')).toBeVisible();
  await expect(app.getText('Backup › cube.stl')).toBeVisible();
});

it('relinks a moved directory with one pick', async () => {
  const app = await openMovedDirectory();

  await app.answerPicker(['/Archive']);
  await app.getButton('Find in folder').click();

  await expect(app.getText('2 models relinked')).toBeVisible();
  await expect(getCard(app, 'plate')).toBeHidden();
});

it('offers to find the other missing files after Locate', async () => {
  const app = await openMovedDirectory();
  await openResolver(app);

  await locateFile(app, '/Archive/cube.stl');

  await expect(app.getText(/^1 other file is still missing/)).toBeVisible();
});

it('measures the item again after the user accepts a different file', async () => {
  const app = await openMovedDirectory();
  await openResolver(app);

  await locateFile(app, '/Archive/flat/plate.stl');
  await app.getButton('Use this file').click();
  await app.getButton('Done').click();

  await expect(app.getText('40 × 40 × 2 mm')).toBeVisible();
});

it('removes the catalog entry of a missing file', async () => {
  const app = await openMovedDirectory();
  await openResolver(app);

  await app.getButton(/^Remove/).click();

  await expect(getCard(app, 'plate')).toBeVisible();
  await expect(getCard(app, 'cube')).toBeHidden();
});
