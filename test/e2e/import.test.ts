import { getCard, getOption, getScopeRow } from '../../dev/driver/browseFlows';
import {
  blockFileReads,
  finishImport,
  importDirectory,
  importFiles,
  openImportSheet,
  openItem,
  startImport,
} from '../../dev/driver/flows';
import { createBoxStl, createTruncatedStl } from '../support/modelFiles';
import { openApp } from './support/app';

function createBoxFiles(fileCount) {
  return Object.fromEntries(
    Array.from({ length: fileCount }, (_, index) => [
      `/Parts/box ${index + 1}.stl`,
      createBoxStl(index + 1),
    ]),
  );
}

async function startBlockedImport() {
  const app = await openApp();
  await app.writeFiles(createBoxFiles(3));
  await blockFileReads(app, 1);
  await startImport(app, 'Folder', ['/Parts']);
  await app.getText('1 of 3').first().waitFor();
  return app;
}

it('acceptance check 2: imports nested STL files into a new library and lists the TXT as skipped', async () => {
  const app = await openApp();
  await app.writeFiles({
    '/Downloads/Kit/base.stl': createBoxStl(10),
    '/Downloads/Kit/arms/left.STL': createBoxStl(11),
    '/Downloads/Kit/arms/spare/right.stl': createBoxStl(12),
    '/Downloads/Kit/readme.txt': 'Print at 0.2 mm',
  });

  await startImport(app, 'Folder', ['/Downloads/Kit'], 'Parts');
  await app.getButton(/^Skipped: not 3D models/).click();
  await expect(app.getText('readme.txt')).toBeVisible();
  await app.getButton('Summary').click();
  await finishImport(app);

  await expect(app.page.getByRole('heading', { name: 'Parts' })).toBeVisible();
  for (const name of ['base', 'left', 'right']) {
    await expect(getCard(app, name).getByTestId('thumbnail')).toBeVisible();
  }
  await expect(app).toShowCards(['base', 'left', 'right']);
});

it('lists a file that was picked alone as a duplicate when its directory is imported', async () => {
  const app = await openApp();
  await app.writeFiles(createBoxFiles(2));
  await importFiles(app, ['/Parts/box 1.stl']);

  await startImport(app, 'Folder', ['/Parts']);

  await expect(
    app.getButton(/^Already in your catalog box 1\.stl/),
  ).toBeVisible();
  await expect(app.getText('1 model imported').last()).toBeVisible();
});

it('shows a message and creates no library when the picker refuses', async () => {
  const app = await openApp();
  await openImportSheet(app);
  await app.getField('Library name').fill('Parts');
  await app.answerPicker('refused');

  await app.getButton('Folder').click();

  await expect(app.getText(/^Access wasn’t granted/)).toBeVisible();
  await expect(getOption(app, 'Parts')).toBeHidden();
});

it('catalogs a damaged file with the reason', async () => {
  const app = await openApp();
  await app.writeFiles({ '/Parts/broken.stl': createTruncatedStl() });
  await importDirectory(app, '/Parts');

  await openItem(app, 'broken');

  await expect(app.getText(/^This file ends too early/)).toBeVisible();
});

it('shows the progress while the user keeps browsing', async () => {
  const app = await startBlockedImport();

  await app.getButton('Keep browsing').click();

  await expect(app.getButton(/^Importing 1 of 3/)).toBeVisible();
});

it('offers to resume after Stop', async () => {
  const app = await startBlockedImport();

  await app.getButton('Stop').click();

  await expect(
    app.page.getByRole('dialog').getByRole('button', { name: 'Resume' }),
  ).toBeVisible();
});

it('finishes the analysis after a restart in the middle of an import', async () => {
  const app = await startBlockedImport();

  await app.restartApp();

  await getScopeRow(app, 'Parts').click();
  for (const name of ['box 1', 'box 2', 'box 3']) {
    await expect(getCard(app, name).getByTestId('thumbnail')).toBeVisible();
  }
});

it('leaves no library behind for a directory without models', async () => {
  const app = await openApp();
  await app.writeFiles({ '/Downloads/kit.zip': '' });

  await importDirectory(app, '/Downloads');

  await expect(app.getText('No libraries yet')).toBeVisible();
});
