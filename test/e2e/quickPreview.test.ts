import { openFileWithApp } from '../../dev/driver/automationFlows';
import { getCard } from '../../dev/driver/browseFlows';
import {
  finishImport,
  importFiles,
  openImportSheet,
} from '../../dev/driver/flows';
import { createBoxStl } from '../support/modelFiles';
import { openApp } from './support/app';

const CUBE_PATH = '/Mail/Cube.stl';

async function openAppWithCube() {
  const app = await openApp();
  await app.writeFiles({ [CUBE_PATH]: createBoxStl() });
  return app;
}

async function confirmImport(app) {
  await app.page
    .getByRole('dialog', { name: 'Import' })
    .getByRole('button', { name: 'Add to catalog' })
    .click();
  await finishImport(app);
}

async function chooseLastingAccess(app, optionName, pickedPath) {
  await app.getButton('Add to catalog').click();
  await app.answerPicker([pickedPath]);
  await app.getButton(new RegExp(`^${optionName}`)).click();
  await confirmImport(app);
}

it('shows the figures of a shared file without importing it', async () => {
  const app = await openAppWithCube();
  await openFileWithApp(app, CUBE_PATH);
  for (const figure of ['20 × 20 × 20 mm', '8.00 cm³', '9.92 g']) {
    await expect(app.getText(figure)).toBeVisible();
  }
  await app.getButton('Close preview').click();
  await expect(app.getText('No libraries yet')).toBeVisible();
});

it('adds a file with lasting access without a picker', async () => {
  const app = await openAppWithCube();
  await openFileWithApp(app, CUBE_PATH, { isPersistable: true });
  await app.getButton('Add to catalog').click();
  await confirmImport(app);
  await expect(getCard(app, 'Cube')).toBeVisible();
});

it('adds a file with temporary access once the user picks it', async () => {
  const app = await openAppWithCube();
  await openFileWithApp(app, CUBE_PATH);
  await chooseLastingAccess(app, 'Choose the file', CUBE_PATH);
  await expect(getCard(app, 'Cube')).toBeVisible();
});

it('saves a copy beside a file of the same name and catalogs the copy', async () => {
  const app = await openAppWithCube();
  await app.writeFiles({ '/Prints/Cube.stl': createBoxStl(5) });
  await openFileWithApp(app, CUBE_PATH);
  await chooseLastingAccess(app, 'Save a copy', '/Prints');
  await expect(getCard(app, 'Cube 2')).toBeVisible();
  expect(await app.readFile('/Prints/Cube 2.stl')).toEqual(
    await app.readFile(CUBE_PATH),
  );
});

it('leads to the item of a file that is already cataloged', async () => {
  const app = await openAppWithCube();
  await importFiles(app, [CUBE_PATH]);
  await openFileWithApp(app, CUBE_PATH);
  await app.getButton('Show in catalog').click();
  await expect(app.getButton('Rename Cube')).toBeVisible();
});

it('closes a sheet that would cover the preview', async () => {
  const app = await openAppWithCube();
  await openImportSheet(app);
  await openFileWithApp(app, CUBE_PATH);
  await expect(app.page.getByRole('dialog')).toBeHidden();
});
