import { readFile } from 'node:fs/promises';
import { getCard } from '../../dev/driver/browseFlows';
import { chooseItemAction, goBack, openItem } from '../../dev/driver/flows';
import {
  createBoxStl,
  createSlicerProjectThreeMf,
} from '../support/modelFiles';
import { deleteOpenItem } from './support/deleteOpenItem';
import { openModel } from './support/openModel';

it('acceptance check 3: shows the dimensions, volume and PLA weight of a 20 mm cube', async () => {
  const app = await openModel();

  for (const text of [
    '20 × 20 × 20 mm',
    '8.00 cm³',
    '2,400 mm²',
    '9.92 g',
    'PLA · 1.24 g/cm³',
  ]) {
    await expect(app.getText(text)).toBeVisible();
  }
});

it('acceptance check 12: deletes the record and leaves the file', async () => {
  const app = await openModel();

  await chooseItemAction(app, 'Delete from catalog');

  await expect(app.getButton('Grid options')).toBeVisible();
  await expect(getCard(app, 'cube')).toBeHidden();
  expect(await app.readFile('/Parts/cube.stl')).toEqual(createBoxStl());
});

it('brings a deleted item back on Undo', async () => {
  const app = await openModel();
  await deleteOpenItem(app, 'cube');

  await app.getText('Undo').click();

  await expect(getCard(app, 'cube')).toBeVisible();
});

it('recomputes the weight for another material', async () => {
  const app = await openModel();

  await app.getButton(/^Material:/).click();
  await app.getButton(/^PETG/).click();

  await expect(app.getText('10.16 g')).toBeVisible();
});

it('shows the designer, license and plates of a slicer project', async () => {
  const app = await openModel('case.3mf', createSlicerProjectThreeMf());

  await expect(app.getText('Example Workshop')).toBeVisible();
  await expect(app.getText('CC BY 4.0')).toBeVisible();
  await expect(
    app.getButton('Plate 1 · Base 60 × 40 × 10 mm 1 h 30 min · 14.50 g sliced'),
  ).toBeVisible();
});

it('keeps a name that is still being typed when the user leaves', async () => {
  const app = await openModel();
  await app.getButton('Rename cube').click();
  await app.getField('Name').fill('Calibration cube');

  await goBack(app);

  await expect(getCard(app, 'Calibration cube')).toBeVisible();
});

it('keeps notes that are still being typed when the user leaves', async () => {
  const app = await openModel();
  await app.getField('Notes').fill('No supports');

  await goBack(app);
  await openItem(app, 'cube');

  await expect(app.getField('Notes')).toHaveValue('No supports');
});

it('replaces an edited description only after a confirmation', async () => {
  const app = await openModel();
  await app.getText('Made on your device').waitFor();
  const generatedText = await app.getField('Description').inputValue();
  await app.getField('Description').fill('My own words');

  await app.getButton('Regenerate').click();
  await app.getButton('Replace').click();

  await expect(app.getField('Description')).toHaveValue(generatedText);
  await expect(app.getText('Made on your device')).toBeVisible();
});

it('shares the source file under its own name', async () => {
  const app = await openModel();

  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.getButton('Share file').click(),
  ]);

  expect(download.suggestedFilename()).toBe('cube.stl');
  expect(await readFile(await download.path())).toEqual(createBoxStl());
});

it('copies to a cloud directory beside a file of the same name', async () => {
  const app = await openModel();
  await app.writeFiles({ '/Cloud/cube.stl': 'another file' });

  await chooseItemAction(app, 'Copy to cloud folder');
  await app.answerPicker(['/Cloud']);
  await app.getButton('Choose folder').click();

  await expect(app.getText('Cloud › cube 2.stl')).toBeVisible();
  await expect(app.getText('Parts › cube.stl')).toBeVisible();
  expect(await app.readFile('/Cloud/cube 2.stl')).toEqual(createBoxStl());
});
