import type { AppDriver } from '../../driver/appDriver';
import { openScope } from '../../driver/browseFlows';
import {
  fillStorage,
  saveConvertedFile,
  startConversion,
} from '../../driver/convertFlows';
import { chooseItemAction, openItem } from '../../driver/flows';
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

export const scenes: Scene[] = Object.entries(STEPS_BY_NAME).map(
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
