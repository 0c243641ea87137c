import { createBoxStl } from '../../../test/support/modelFiles';
import type { AppDriver } from '../../driver/appDriver';
import {
  chooseGridOption,
  createLibrary,
  getCard,
  getCards,
  getOption,
  getScopeRow,
  liftCard,
  movePointerTo,
  openScope,
} from '../../driver/browseFlows';
import {
  finishImport,
  importDirectory,
  openImportSheet,
} from '../../driver/flows';
import type { Scene } from '../scene';

async function selectTwoCards(app: AppDriver): Promise<void> {
  await openScope(app, 'Printer parts');
  await chooseGridOption(app, 'Select');
  await getCards(app).nth(0).click();
  await getCards(app).nth(1).click();
}

/** Makes every later SQL statement hang or fail. */
async function breakDatabase(
  app: AppDriver,
  failure: 'hang' | 'reject',
): Promise<void> {
  await getScopeRow(app, 'Workshop').waitFor();
  await app.page.evaluate(mode => {
    window.device.services.sqlDriver.executeSql = () =>
      mode === 'hang'
        ? new Promise(() => undefined)
        : Promise.reject(new Error('disk I/O error'));
  }, failure);
}

export const scenes: Scene[] = [
  {
    name: 'grid',
    catalog: 'sample',
    show: app => openScope(app, 'Printer parts'),
  },
  {
    name: 'grid-with-detail',
    catalog: 'sample',
    async show(app) {
      await openScope(app, 'Printer parts');
      await getCard(app, 'Impeller').click();
    },
  },
  {
    name: 'grid-empty',
    catalog: 'empty',
    async show(app) {
      await app.getButton('New library').click();
      await app
        .getField('Name')
        .fill('Replacement parts for the workshop printer and its enclosure');
      await app.getButton('Create library').click();
      await openScope(
        app,
        'Replacement parts for the workshop printer and its enclosure',
      );
    },
  },
  {
    name: 'grid-empty-favorites',
    catalog: 'empty',
    async show(app) {
      await createLibrary(app, 'Parts');
      await openScope(app, 'Favorites');
    },
  },
  {
    name: 'grid-empty-missing',
    catalog: 'sample',
    show: app => openScope(app, 'Missing files'),
  },
  {
    name: 'grid-empty-unfiled',
    catalog: 'empty',
    isTransient: true,
    async show(app) {
      await createLibrary(app, 'Parts');
      await app.writeFiles({ '/Models/Spacer.stl': createBoxStl() });
      await openImportSheet(app);
      await getOption(app, 'Unfiled').click();
      await app.answerPicker(['/Models/Spacer.stl']);
      await app.getButton('Files').click();
      await finishImport(app);
      await chooseGridOption(app, 'Select');
      await getCard(app, 'Spacer').click();
      await app.getButton('Delete').click();
      await app.getText('Nothing is unfiled').waitFor();
    },
  },
  {
    name: 'grid-long-names',
    catalog: 'empty',
    async show(app) {
      await app.writeFiles({
        '/Models/x_carriage_rear_with_belt_clamp_MGN12H_v2.4_fixed_(1).stl':
          createBoxStl(60, 40, 12),
        '/Models/Self-watering planter with a reservoir and a level indicator.stl':
          createBoxStl(30, 30, 50),
        '/Models/Kabelbinderhalterungsbefestigungsplatte.stl': createBoxStl(
          40,
          20,
          4,
        ),
        '/Models/M3.stl': createBoxStl(),
      });
      await importDirectory(
        app,
        '/Models',
        'Replacement parts for the workshop printer',
      );
    },
  },
  {
    name: 'grid-loading',
    catalog: 'sample',
    async show(app) {
      await breakDatabase(app, 'hang');
      await openScope(app, 'Workshop');
    },
  },
  {
    name: 'grid-failure',
    catalog: 'sample',
    async show(app) {
      await breakDatabase(app, 'reject');
      await openScope(app, 'Workshop');
      await app.getButton('Try again').waitFor();
    },
  },
  {
    name: 'grid-missing',
    catalog: 'sample',
    async show(app) {
      const paths = await app.listPaths('');
      await app.deletePath(paths.find(path => path.endsWith('Wall hook.stl'))!);
      await app.returnToForeground();
      await openScope(app, 'Missing files');
      await getCard(app, 'Wall hook').waitFor();
    },
  },
  {
    name: 'grid-options',
    catalog: 'sample',
    async show(app) {
      await openScope(app, 'Workshop');
      await app.getButton('Grid options').click();
    },
  },
  {
    name: 'grid-filters',
    catalog: 'sample',
    async show(app) {
      await openScope(app, 'All items');
      await app.getButton('Filters').click();
      await getOption(app, '3MF').click();
    },
  },
  {
    name: 'grid-stacks',
    catalog: 'sample',
    async show(app) {
      await openScope(app, 'All items');
      await chooseGridOption(app, 'Stack by folder');
    },
  },
  { name: 'grid-selection', catalog: 'sample', show: selectTwoCards },
  {
    name: 'grid-selection-tags',
    catalog: 'sample',
    async show(app) {
      await selectTwoCards(app);
      await app.getButton('Tag').click();
      await app.getField('Find or create a tag').fill('PET');
    },
  },
  {
    name: 'grid-selection-move',
    catalog: 'sample',
    async show(app) {
      await selectTwoCards(app);
      await app.getButton('Move').click();
    },
  },
  {
    name: 'grid-undo',
    catalog: 'sample',
    isTransient: true,
    async show(app) {
      await selectTwoCards(app);
      await app.getButton('Delete').click();
      await getCard(app, 'Fan grill').waitFor({ state: 'hidden' });
    },
  },
  {
    name: 'grid-drag',
    catalog: 'sample',
    isTransient: true,
    async show(app) {
      await openScope(app, 'Printer parts');
      await liftCard(app, 'Calibration cube');
      await movePointerTo(app, app.page.getByRole('checkbox').first());
    },
  },
];
