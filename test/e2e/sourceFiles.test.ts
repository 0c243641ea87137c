import {
  getOption,
  getScopeRow,
  openScope,
  openTab,
  waitForSheetToClose,
} from '../../dev/driver/browseFlows';
import {
  saveConvertedFile,
  startConversion,
} from '../../dev/driver/convertFlows';
import {
  chooseItemAction,
  goBack,
  importDirectory,
  logPrint,
  startRescan,
} from '../../dev/driver/flows';
import {
  chooseBackupDirectory,
  exportCatalog,
  openSettings,
  restoreBackup,
} from '../../dev/driver/settingsFlows';
import { openLivePreview } from '../../dev/driver/viewerFlows';
import {
  createBoxStl,
  createRepeatedObjectThreeMf,
  createTruncatedStl,
} from '../support/modelFiles';
import { openApp } from './support/app';
import { deleteOpenItem } from './support/deleteOpenItem';

// The copy and the conversion are saved here, under names that source files already have.
const DIRECTORY = '/Parts';
const SOURCE_FILES = {
  '/Parts/pair.3mf': createRepeatedObjectThreeMf(),
  '/Parts/pair.stl': createBoxStl(),
  '/Parts/old/cube.stl': createBoxStl(),
  '/Parts/broken.stl': createTruncatedStl(),
  '/Parts/readme.txt': Buffer.from('Print at 0.2 mm'),
};

async function editItem(app) {
  await app.getButton('Add to favorites').click();
  await getOption(app, '5 stars').click();
  await app.getField('Notes').fill('No supports');
  await logPrint(app, { printer: 'P1', filament: 'PLA', quality: 4 });
  await app.getButton(/^Rename/).click();
  await app.getField('Name').fill('Twins');
  await app.getField('Name').press('Enter');
}

async function readAndCopyItem(app) {
  await openLivePreview(app);
  await app.getButton('Close preview').click();
  await Promise.all([
    app.page.waitForEvent('download'),
    app.getButton('Share file').click(),
  ]);

  await chooseItemAction(app, 'Copy to cloud folder');
  await app.answerPicker([DIRECTORY]);
  await app.getButton('Choose folder').click();
  await waitForSheetToClose(app);

  await startConversion(app, 'STL');
  await saveConvertedFile(app, DIRECTORY);
  await app.getButton('Done').click();
}

async function rescanAndMerge(app) {
  await startRescan(app);
  await app.getButton('Not now').click();
  await goBack(app);
  await getScopeRow(app, 'Duplicates').click();
  await app.getButton('Merge all').click();
  await app.getButton('Done').click();
}

async function backUpAndExport(app) {
  await openSettings(app);
  await chooseBackupDirectory(app, DIRECTORY);
  await app.getText('Backup saved').waitFor();
  const exportPath = await exportCatalog(app, 'JSON');
  await openTab(app, 'Libraries');
  return exportPath;
}

async function deleteLibraryWithItems(app) {
  await openScope(app, 'Parts');
  await app.getButton('Grid options').click();
  await app.getButton('Delete library').click();
  await app.getButton('Delete models from catalog').click();
  await app.getText('No libraries yet').waitFor();
}

it('leaves every source file byte-identical after all of the app’s actions', async () => {
  const app = await openApp();
  await app.writeFiles(SOURCE_FILES);

  await importDirectory(app, DIRECTORY);
  await app.page.getByTestId('entry').filter({ hasText: '3MF' }).click();
  await readAndCopyItem(app);
  await editItem(app);
  await deleteOpenItem(app, 'Twins');
  await rescanAndMerge(app);
  const exportPath = await backUpAndExport(app);
  await deleteLibraryWithItems(app);
  await openSettings(app);
  await restoreBackup(app, exportPath);

  for (const [path, content] of Object.entries(SOURCE_FILES)) {
    expect(await app.readFile(path)).toEqual(content);
  }
});
