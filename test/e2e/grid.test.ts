import {
  chooseGridOption,
  getCard,
  getOption,
  liftCard,
  openTab,
  waitForSheetToClose,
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

  await expect(app).toShowCards(['bracket', 'hook', 'part 2', 'part 10']);
});

it('moves selected search results to a new library', async () => {
  const app = await openWorkshop();
  await openTab(app, 'Search');
  await app.getField('Search models').fill('part');
  await app.getText('2 results').waitFor();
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

describe('stacking by directory', () => {
  let app;

  beforeAll(async () => {
    app = await openWorkshop({ isShared: true });
    await app.getButton('Sort by Date added').click();
    await getOption(app, /^Name/).click();
    await waitForSheetToClose(app);
    await chooseGridOption(app, 'Stack by folder');
  });

  it('shows each directory as one card', async () => {
    await expect(app).toShowCards(['Arm', 'Models']);
  });

  it('opens a stack into its parts, in natural order', async () => {
    await getCard(app, 'Arm').click();

    await expect(app).toShowCards(['part 2', 'part 10']);
  });
});

describe('an item with a logged print', () => {
  let app;

  beforeAll(async () => {
    app = await openWorkshop({ isShared: true });
    await openItem(app, 'bracket');
    await logPrint(app, { printer: 'P1', filament: 'PETG', quality: 4 });
    await goBack(app);
  });

  it('has a Printed badge', async () => {
    await expect(getCard(app, 'bracket').getByText('Printed')).toBeVisible();
  });

  it('is left out by "Not yet printed" combined with its format', async () => {
    await app.getButton('Filters').click();
    await getOption(app, 'STL').click();
    await getOption(app, 'Not yet printed').click();
    await app.getButton('Show 2 models').click();

    await expect(app).toShowCards(['part 2', 'part 10']);
  });
});
