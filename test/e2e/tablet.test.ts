import { VIEWPORTS } from '../../dev/driver/appDriver';
import {
  getCard,
  getOption,
  getScopeRow,
  listCardNames,
  waitForSheetToClose,
} from '../../dev/driver/browseFlows';
import { goBack, importDirectory, openItem } from '../../dev/driver/flows';
import { openApp } from './support/app';
import { openWorkshop } from './support/workshop';

it('shows libraries, toolbar search results and the detail side by side', async () => {
  const app = await openWorkshop({ viewport: 'tablet' });

  await app.getField('Search models').fill('hook');
  await app.getText('1 result').waitFor();
  await openItem(app, 'hook');

  await expect(getScopeRow(app, 'Workshop')).toBeVisible();
  expect(await listCardNames(app)).toEqual(['hook']);
});

it('keeps the open item and its library through rotation and split view', async () => {
  const app = await openWorkshop({ viewport: 'tablet' });
  await openItem(app, 'hook');

  await app.page.setViewportSize(VIEWPORTS.narrowTablet);
  await expect(getScopeRow(app, 'Workshop')).toBeHidden();
  await app.page.setViewportSize(VIEWPORTS.phone);
  await expect(app.getButton('Back')).toBeVisible();
  await expect(app.getButton('Rename hook')).toBeVisible();
  await app.page.setViewportSize(VIEWPORTS.tablet);

  await expect(
    app.page.getByRole('heading', { name: 'Workshop' }),
  ).toBeVisible();
  await expect(app.getButton('Rename hook')).toBeVisible();
});

it('keeps the scroll position when the columns become tabs', async () => {
  const app = await openApp({ viewport: 'tablet' });
  await app.writeFiles(
    Object.fromEntries(
      Array.from({ length: 40 }, (_, index) => [
        `/Models/part ${index}.stl`,
        '',
      ]),
    ),
  );
  await importDirectory(app, '/Models', 'Parts');
  await app.getButton('Sort by Date added').click();
  await getOption(app, /^Name/).click();
  await waitForSheetToClose(app);
  await getCard(app, 'part 0').hover();
  await app.page.mouse.wheel(0, 2000);
  await openItem(app, 'part 25');

  await app.page.setViewportSize(VIEWPORTS.phone);
  await goBack(app);

  await expect(getCard(app, 'part 25')).toBeVisible();
  await expect(getCard(app, 'part 0')).toBeHidden();
});
