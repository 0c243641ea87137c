import {
  chooseGridOption,
  getCard,
  getOption,
  liftCard,
  listCardNames,
  openTab,
} from '../../dev/driver/browseFlows';
import { goBack, logPrint, openItem } from '../../dev/driver/flows';
import { openWorkshop } from './support/workshop';

it('restores many deleted items with Undo', async () => {
  const app = await openWorkshop();
  await liftCard(app, 'hook');
  await app.page.mouse.up();
  await app.getButton('Select all').click();
  await app.getText('4 selected').waitFor();
  await app.getButton('Delete').click();
  await app.getText('No models yet').waitFor();

  await app.getText('Undo').click();

  await expect(getCard(app, 'hook')).toBeVisible();
  expect(await listCardNames(app)).toHaveLength(4);
});

it('moves selected search results to a new library', async () => {
  const app = await openWorkshop();
  await openTab(app, 'Search');
  await app.getField('Search models').fill('part');
  await app.getButton('Select').click();
  await getCard(app, 'part 10').click();

  await app.getButton('Move').click();
  await app.getButton('New library…').click();
  await app.getField('Library name').fill('Robot');
  await app.getButton('Create').click();

  await expect(getCard(app, 'part 10').getByText('Robot · STL')).toBeVisible();
  await expect(
    getCard(app, 'part 2').getByText('Workshop · STL'),
  ).toBeVisible();
});

it('stacks a subdirectory, and opens the stack into its parts in natural order', async () => {
  const app = await openWorkshop();
  await app.getButton('Sort by Date added').click();
  await getOption(app, /^Name/).click();
  await chooseGridOption(app, 'Stack by folder');
  await expect(getCard(app, 'part 2')).toBeHidden();

  await getCard(app, 'Arm').click();

  await expect(getCard(app, 'part 2')).toBeVisible();
  expect(await listCardNames(app)).toEqual(['part 2', 'part 10']);
});

it('combines the format and "Not yet printed" filters', async () => {
  const app = await openWorkshop();
  await openItem(app, 'bracket');
  await logPrint(app, { printer: 'P1', filament: 'PETG', quality: 4 });
  await goBack(app);
  await expect(getCard(app, 'bracket').getByText('Printed')).toBeVisible();

  await app.getButton('Filters').click();
  await getOption(app, 'STL').click();
  await getOption(app, 'Not yet printed').click();
  await app.getButton('Show 2 models').click();

  await expect(getCard(app, 'bracket')).toBeHidden();
  expect((await listCardNames(app)).sort()).toEqual(['part 10', 'part 2']);
});
