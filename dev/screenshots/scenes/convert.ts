import { createTruncatedStl } from '../../../test/support/modelFiles';
import type { AppDriver } from '../../driver/appDriver';
import { openLink } from '../../driver/automationFlows';
import { openScope } from '../../driver/browseFlows';
import {
  fillStorage,
  saveConvertedFile,
  startConversion,
} from '../../driver/convertFlows';
import {
  chooseItemAction,
  importDirectory,
  openItem,
} from '../../driver/flows';
import { holdFileReads } from '../../driver/viewerFlows';
import type { Scene } from '../scene';

const STEPS_BY_NAME: Record<string, (app: AppDriver) => Promise<void>> = {
  convert: app => chooseItemAction(app, 'Convert'),
  async 'convert-progress'(app) {
    await holdFileReads(app);
    await startConversion(app, 'STL');
  },
  async 'convert-done'(app) {
    await startConversion(app, 'USDZ');
    await app.getButton('Save to folder').waitFor();
  },
  async 'convert-saved'(app) {
    await app.writeFiles({ '/Exports/notes.txt': '' });
    await startConversion(app, 'STL');
    await saveConvertedFile(app, '/Exports');
  },
  async 'convert-failed'(app) {
    await fillStorage(app);
    await startConversion(app, 'STL');
    await app.getText('Couldn’t convert this model').waitFor();
  },
};

const stepScenes: Scene[] = Object.entries(STEPS_BY_NAME).map(
  ([name, runSteps]) => ({
    name,
    catalog: 'sample',
    async show(app) {
      await openScope(app, 'Workshop');
      await openItem(app, 'Funnel');
      await runSteps(app);
    },
  }),
);

// The menu disables Convert for these files, so only a link or a shortcut opens the sheet.
const obstacleScenes: Scene[] = [
  {
    name: 'convert-missing',
    catalog: 'sample',
    async show(app) {
      await app.deletePath('/Cloud Drive/3D models/Workshop');
      await app.returnToForeground();
      await app.getButton(/^Missing files, [1-9]/).waitFor();
      await openLink(app, 'meshfolio://convert?item=Funnel');
      await app.page.getByRole('dialog').waitFor();
    },
  },
  {
    name: 'convert-unreadable',
    catalog: 'empty',
    async show(app) {
      await app.writeFiles({ '/Downloads/Valve.stl': createTruncatedStl() });
      await importDirectory(app, '/Downloads');
      await openLink(app, 'meshfolio://convert?item=Valve');
      await app.page.getByRole('dialog').waitFor();
    },
  },
];

export const scenes = [...stepScenes, ...obstacleScenes];
