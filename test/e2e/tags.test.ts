import { VIEWPORTS } from '../../dev/driver/appDriver';
import {
  createTag,
  dragCardToTag,
  getOption,
  liftCard,
  movePointerTo,
  openTab,
} from '../../dev/driver/browseFlows';
import { openItem } from '../../dev/driver/flows';
import { openApp } from './support/app';
import { openWorkshop } from './support/workshop';

/** Holds the pointer at the right edge of the chip row until the row has scrolled to its end. */
async function holdAtEndOfChips(app) {
  const { y, height } = await app.getButton('Filters').boundingBox();
  await app.page.mouse.move(VIEWPORTS.phone.width - 20, y + height / 2, {
    steps: 4,
  });
  await app.getText('Create a tag').waitFor();
  await app.page.waitForFunction(
    chip => {
      let row = chip;
      while (row.scrollLeft === 0) row = row.parentElement;
      return row.scrollLeft + row.clientWidth >= row.scrollWidth - 1;
    },
    await app.getButton('New tag').elementHandle(),
  );
}

it('acceptance check 7: searching "calib" lists the item that was dragged onto "Calibration"', async () => {
  const app = await openWorkshop();
  await createTag(app, 'Calibration');
  await dragCardToTag(app, 'hook', 'Calibration');
  await openTab(app, 'Search');

  await app.getField('Search models').pressSequentially('calib');

  await expect(app.getText('Tag: Calibration')).toBeVisible();
  await expect(app).toShowCards(['hook']);
});

it('drops a card on an off-screen chip by holding it at the edge', async () => {
  const app = await openWorkshop();
  await createTag(app, 'A tag with a very long name');
  await createTag(app, 'Zinc');
  await app.getButton('Filters').scrollIntoViewIfNeeded();

  await liftCard(app, 'bracket');
  await holdAtEndOfChips(app);
  await movePointerTo(app, getOption(app, 'Zinc'));
  await app.getText('Add “Zinc”').waitFor();
  await app.page.mouse.up();

  await getOption(app, 'Zinc').click();
  await expect(app).toShowCards(['bracket']);
});

it('refuses a second tag with the same name', async () => {
  const app = await openApp();
  await app.getButton('Tags').click();
  await createTag(app, 'PETG');

  await app.getButton('New tag').click();
  await app.getField('Name').fill(' petg ');
  await app.getButton('Create tag').click();

  await expect(
    app.getText('You already have a tag with this name.'),
  ).toBeVisible();
});

it('assigns the existing tag whose name is submitted in the picker', async () => {
  const app = await openWorkshop();
  await createTag(app, 'PETG');
  await openItem(app, 'hook');
  await app.getButton('Add tag').click();

  await app.getField('Find or create a tag').fill('petg');
  await app.page.keyboard.press('Enter');

  await expect(
    app.page
      .getByRole('dialog')
      .getByRole('checkbox', { name: 'PETG', checked: true }),
  ).toBeVisible();
});
