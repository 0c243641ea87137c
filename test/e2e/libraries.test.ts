import {
  createLibrary,
  getCard,
  getScopeRow,
  movePointerTo,
  openScope,
  swipeLeft,
} from '../../dev/driver/browseFlows';
import { goBack, importDirectory } from '../../dev/driver/flows';
import { createBoxStl } from '../support/modelFiles';
import { openApp } from './support/app';

it('acceptance check 1: an empty app says "No libraries yet" and offers Import', async () => {
  const app = await openApp();

  await expect(app.getText('No libraries yet')).toBeVisible();
  await expect(app.getButton('Import')).toBeVisible();
});

it('keeps the items of a swiped library in Unfiled when asked to', async () => {
  const app = await openApp();
  await app.writeFiles({ '/Models/hook.stl': createBoxStl() });
  await importDirectory(app, '/Models', 'Parts');
  await goBack(app);

  await swipeLeft(app, getScopeRow(app, 'Parts'));
  await app.getButton('Keep models in Unfiled').click();

  await expect(getScopeRow(app, 'Parts')).toBeHidden();
  await openScope(app, 'Unfiled');
  await expect(getCard(app, 'hook')).toBeVisible();
});

it('reorders libraries by dragging a handle', async () => {
  const app = await openApp();
  await createLibrary(app, 'Gifts');
  await createLibrary(app, 'Tools');
  await app.getButton('Edit libraries').click();

  await app.page.getByTestId('Drag handle of Tools').hover();
  await app.page.mouse.down();
  await movePointerTo(app, app.page.getByTestId('Drag handle of Gifts'));
  await app.page.mouse.up();
  await goBack(app);

  await expect(
    app
      .getButton(/, Empty$/)
      .first()
      .and(getScopeRow(app, 'Tools')),
  ).toBeVisible();
});

it('asks before discarding a typed library name', async () => {
  const app = await openApp();
  await app.getButton('New library').click();
  await app.getField('Name').fill('Minis');

  await app.getButton('Close sheet').click({ position: { x: 20, y: 20 } });
  await app.getButton('Keep editing').click();

  await expect(app.page.getByRole('alertdialog')).toBeHidden();
  await expect(app.getField('Name')).toHaveValue('Minis');
});
