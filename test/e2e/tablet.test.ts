import { VIEWPORTS } from '../../dev/driver/appDriver';
import { getCard, getScopeRow } from '../../dev/driver/browseFlows';
import { goBack, importDirectory, openItem } from '../../dev/driver/flows';
import { openApp } from './support/app';
import { openWorkshop } from './support/workshop';

it('shows libraries, toolbar search results and the detail side by side', async () => {
  const app = await openWorkshop({ viewport: 'tablet' });

  await app.getField('Search models').fill('hook');
  await app.getText('1 result').waitFor();
  await openItem(app, 'hook');

  await expect(getScopeRow(app, 'Workshop')).toBeVisible();
  await expect(app).toShowCards(['hook']);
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
  await getCard(app, 'part 0').hover();
  await app.page.mouse.wheel(0, 2000);
  await openItem(app, 'part 25');

  await app.page.setViewportSize(VIEWPORTS.phone);
  await goBack(app);

  await expect(getCard(app, 'part 25')).toBeVisible();
  await expect(getCard(app, 'part 0')).toBeHidden();
});

describe('resizing the window with an item open', () => {
  let app;

  async function resizeToPhone() {
    await app.page.setViewportSize(VIEWPORTS.phone);
    await app.getButton('Back').waitFor();
  }

  async function resizeToTablet() {
    await app.page.setViewportSize(VIEWPORTS.tablet);
    await getScopeRow(app, 'Workshop').waitFor();
  }

  beforeAll(async () => {
    app = await openWorkshop({ viewport: 'tablet', isShared: true });
    await openItem(app, 'hook');
  });

  beforeEach(resizeToTablet);

  it('hides the sidebar when only two columns fit', async () => {
    await app.page.setViewportSize(VIEWPORTS.narrowTablet);

    await expect(getScopeRow(app, 'Workshop')).toBeHidden();
  });

  it('keeps the item open when the columns become tabs', async () => {
    await resizeToPhone();

    await expect(app.getButton('Rename hook')).toBeVisible();
  });

  it('keeps the item and its library open when the tabs become columns', async () => {
    await resizeToPhone();

    await resizeToTablet();

    await expect(
      app.page.getByRole('heading', { name: 'Workshop' }),
    ).toBeVisible();
    await expect(app.getButton('Rename hook')).toBeVisible();
  });
});
