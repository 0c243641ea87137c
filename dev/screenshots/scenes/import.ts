import { createTruncatedStl } from '../../../test/support/modelFiles';
import type { AppDriver } from '../../driver/appDriver';
import { openLink } from '../../driver/automationFlows';
import { getScopeRow, openScope } from '../../driver/browseFlows';
import {
  blockFileReads,
  finishImport,
  goBack,
  openImportSheet,
  startImport,
  startRescan,
} from '../../driver/flows';
import type { Scene } from '../scene';

const SAMPLE_DIRECTORY = '/Cloud Drive/3D models';
const IMPORT_DIRECTORY = '/Downloads/Pump kit';

async function copySampleFiles(
  app: AppDriver,
  fileCount: number,
  directoryPath: string,
): Promise<void> {
  const paths = await app.listPaths(`${SAMPLE_DIRECTORY}/Printer parts`);
  for (const path of paths.slice(0, fileCount)) {
    await app.writeFiles({
      [`${directoryPath}/${path.split('/').pop()}`]: await app.readFile(path),
    });
  }
}

async function importKit(app: AppDriver, modelCount: number): Promise<void> {
  await copySampleFiles(app, modelCount, IMPORT_DIRECTORY);
  await app.writeFiles({
    [`${IMPORT_DIRECTORY}/README.txt`]: 'Print at 0.2 mm',
    [`${IMPORT_DIRECTORY}/images/assembly.jpg`]: '',
    [`${IMPORT_DIRECTORY}/Valve.stl`]: createTruncatedStl(),
  });
  await startImport(app, 'Folder', [IMPORT_DIRECTORY], 'Pump kit');
}

async function showProgress(app: AppDriver): Promise<void> {
  await blockFileReads(app, 3);
  await importKit(app, 6);
  await app.getText(/^3 of/).last().waitFor();
}

async function showResult(app: AppDriver): Promise<void> {
  await importKit(app, 3);
  await app.getButton('Done').waitFor();
}

export const scenes: Scene[] = [
  { name: 'import-first', catalog: 'empty', show: openImportSheet },
  { name: 'import-setup', catalog: 'sample', show: openImportSheet },
  { name: 'import-progress', catalog: 'sample', show: showProgress },
  {
    name: 'import-background',
    catalog: 'sample',
    async show(app) {
      await showProgress(app);
      await app.getButton('Keep browsing').click();
    },
  },
  {
    name: 'import-background-toast',
    catalog: 'sample',
    isTransient: true,
    async show(app) {
      await showProgress(app);
      await app.getButton('Keep browsing').click();
      await openLink(app, 'meshfolio://unknown');
    },
  },
  {
    name: 'import-stopped',
    catalog: 'sample',
    async show(app) {
      await showProgress(app);
      await app.getButton('Stop').click();
    },
  },
  { name: 'import-result', catalog: 'sample', show: showResult },
  {
    name: 'import-skipped',
    catalog: 'sample',
    async show(app) {
      await showResult(app);
      await app.getButton(/^Skipped/).click();
    },
  },
  {
    name: 'import-no-models',
    catalog: 'empty',
    async show(app) {
      await app.writeFiles({ '/Downloads/Pump kit.zip': '' });
      await startImport(app, 'Folder', ['/Downloads']);
      await app.getButton('Done').waitFor();
    },
  },
  {
    name: 'rescan',
    catalog: 'sample',
    async show(app) {
      await copySampleFiles(app, 3, `${SAMPLE_DIRECTORY}/Workshop/Pump`);
      await app.deletePath(`${SAMPLE_DIRECTORY}/Home`);
      await openScope(app, 'Workshop');
      await startRescan(app);
      await app.getButton('Add to catalog').waitFor();
    },
  },
  {
    name: 'duplicates',
    catalog: 'sample',
    async show(app, { isTablet }) {
      await showResult(app);
      await finishImport(app);
      if (!isTablet) {
        await goBack(app);
      }
      await getScopeRow(app, 'Duplicates').click();
    },
  },
];
