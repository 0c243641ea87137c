import {
  createOpenBoxStl,
  createSlicerProjectThreeMf,
  createTruncatedStl,
} from '../../../test/support/modelFiles';
import type { AppDriver } from '../../driver/appDriver';
import { openScope } from '../../driver/browseFlows';
import {
  chooseItemAction,
  importDirectory,
  openItem,
} from '../../driver/flows';
import type { Scene } from '../scene';

const IMPELLER_DIRECTORY = '/Cloud Drive/3D models/Printer parts';

async function openImpeller(app: AppDriver): Promise<void> {
  await openScope(app, 'Favorites');
  await openItem(app, 'Impeller');
}

async function openResolver(app: AppDriver): Promise<void> {
  await app.movePath(IMPELLER_DIRECTORY, '/Archive');
  await app.returnToForeground();
  await openImpeller(app);
  await app.getButton('Find file').click();
}

/** Creates a scene that starts on the detail of a sample item. */
function createItemScene(
  name: string,
  show: (app: AppDriver) => Promise<unknown>,
): Scene {
  return {
    name,
    catalog: 'sample',
    async show(app) {
      await openImpeller(app);
      await show(app);
    },
  };
}

/** Creates a scene of the detail of one imported file, scrolled to visibleText. */
function createFileScene(
  name: string,
  fileName: string,
  content: Uint8Array,
  visibleText: string | RegExp,
): Scene {
  return {
    name,
    catalog: 'empty',
    async show(app) {
      await app.writeFiles({ [`/Downloads/${fileName}`]: content });
      await importDirectory(app, '/Downloads');
      await openItem(app, fileName.slice(0, -4));
      await app.getText(visibleText).scrollIntoViewIfNeeded();
    },
  };
}

export const scenes: Scene[] = [
  { name: 'detail', catalog: 'sample', show: openImpeller },
  createItemScene('detail-lower', app =>
    app.getText('Location').evaluate(element => element.scrollIntoView()),
  ),
  createItemScene('detail-menu', app => app.getButton('Model actions').click()),
  createItemScene('detail-rename', app =>
    app.getButton('Rename Impeller').click(),
  ),
  createItemScene('detail-density', async app => {
    await app.getButton(/^Material:/).click();
    await app.getButton(/^Resin/).scrollIntoViewIfNeeded();
  }),
  createItemScene('detail-cloud-copy', app =>
    chooseItemAction(app, 'Copy to cloud folder'),
  ),
  createItemScene('detail-missing', async app => {
    await app.deletePath(IMPELLER_DIRECTORY);
    await app.returnToForeground();
    await app.getText('File missing').waitFor();
  }),
  createFileScene(
    'detail-unreadable',
    'Interrupted download.stl',
    createTruncatedStl(),
    'Can’t read this file',
  ),
  createFileScene(
    'detail-approximate',
    'scan_2024-03-01_left_bracket_open_mesh_final_v12_repaired.stl',
    createOpenBoxStl(),
    /^Volume and weight are approximate/,
  ),
  createFileScene(
    'detail-plates',
    'Project box.3mf',
    createSlicerProjectThreeMf(),
    'License',
  ),
  createItemScene('print-new', app => app.getButton('Log print').click()),
  createItemScene('print-edit', app => app.getButton(/^Mini · PLA/).click()),
  createItemScene('print-errors', async app => {
    await app.getButton('Log print').click();
    await app.getField('Printer').fill('');
    await app.getButton('Save').click();
  }),
  { name: 'resolver', catalog: 'sample', show: openResolver },
  {
    name: 'resolver-found',
    catalog: 'sample',
    async show(app) {
      await openResolver(app);
      const paths = await app.listPaths('/Archive');
      await app.answerPicker(paths.filter(path => path.includes('Impeller')));
      await app.getButton('Locate').click();
      await app.getText('File found').waitFor();
    },
  },
  {
    name: 'relink-result',
    catalog: 'sample',
    async show(app) {
      await app.movePath(IMPELLER_DIRECTORY, '/Archive');
      await app.deletePath('/Cloud Drive/3D models/Home');
      await app.returnToForeground();
      await openScope(app, 'Missing files');
      await app.answerPicker(['/Archive']);
      await app.getButton('Find in folder').click();
      await app.getButton('Done').waitFor();
    },
  },
];
