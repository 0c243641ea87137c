import {
  launchWithLink,
  openLink,
  runIntent,
} from '../../dev/driver/automationFlows';
import { getCard, getOption, getScopeRow } from '../../dev/driver/browseFlows';
import { finishImport, importDirectory } from '../../dev/driver/flows';
import { createBoxStl } from '../support/modelFiles';
import { openApp } from './support/app';

async function openAppWithHook() {
  const app = await openApp();
  await app.writeFiles({ '/Parts/Wall hook.stl': createBoxStl() });
  await importDirectory(app, '/Parts', 'Parts');
  return app;
}

it('searches from a link that starts the app', async () => {
  const app = await openAppWithHook();
  await launchWithLink(app, 'meshfolio://search?query=hook');
  await expect(getCard(app, 'Wall hook')).toBeVisible();
  await expect(app.getField('Search models')).toHaveValue('hook');
});

it('opens an item from an intent', async () => {
  const app = await openAppWithHook();
  await runIntent(app, { type: 'openItem', item: 'wall hook' });
  await expect(app.getButton('Rename Wall hook')).toBeVisible();
});

it('opens Convert from a link, with its format selected', async () => {
  const app = await openAppWithHook();
  await openLink(app, 'meshfolio://convert?item=Wall+hook&format=usdz');
  await expect(
    getOption(app, /^USDZ/).and(app.page.locator('[aria-checked=true]')),
  ).toBeVisible();
});

it('logs a print from an intent', async () => {
  const app = await openAppWithHook();
  await runIntent(app, {
    type: 'logPrint',
    item: 'Wall hook',
    printer: 'P1',
    filament: 'PETG',
    quality: 4,
  });
  await expect(app.getText('P1 · PETG')).toBeVisible();
});

it('prefills the print form from a link', async () => {
  const app = await openAppWithHook();
  await openLink(
    app,
    'meshfolio://log-print?item=Wall+hook&printer=P1&filament=PETG&quality=4',
  );
  await expect(app.getField('Filament')).toHaveValue('PETG');
});

it('creates a library from a link once the user confirms', async () => {
  const app = await openApp();
  await openLink(app, 'meshfolio://create-library?name=Gifts');
  await app.getButton('Create library').click();
  await expect(getScopeRow(app, 'Gifts')).toBeVisible();
});

it('imports a directory into the library that an intent created', async () => {
  const app = await openApp();
  await app.writeFiles({ '/Toys/Rocket.stl': createBoxStl() });
  await runIntent(app, { type: 'createLibrary', name: 'Gifts' });
  await runIntent(app, { type: 'importDirectory', library: 'Gifts' });
  await app.answerPicker(['/Toys']);
  await app.getButton('Folder').click();
  await finishImport(app);
  await expect(app.page.getByRole('heading', { name: 'Gifts' })).toBeVisible();
  await expect(getCard(app, 'Rocket')).toBeVisible();
});

it('explains a link with an invalid value', async () => {
  const app = await openApp();
  await openLink(app, 'meshfolio://convert?item=Hook&format=obj');
  await expect(app.getText('The format must be STL or USDZ.')).toBeVisible();
});
