import type { AppDriver } from '../../driver/appDriver';
import {
  chooseBackupDirectory,
  exportCatalog,
  openChapter,
  openSettings,
  pickBackupFile,
} from '../../driver/settingsFlows';
import type { Scene } from '../scene';

/** Previews an export whose records all have new IDs and no files. */
async function previewForeignBackup(app: AppDriver): Promise<void> {
  await openSettings(app);
  const json = String(await app.readFile(await exportCatalog(app, 'JSON')));
  const foreignJson = json
    .replace(/"[\da-f]{8}-/g, '"00000000-')
    .replaceAll('/Workshop', '/Garage');
  await app.writeFiles({ '/backup.json': foreignJson });
  await pickBackupFile(app, '/backup.json');
  await app.getButton('Restore').waitFor();
  await app.getText('Saved to JSON exports').waitFor({ state: 'hidden' });
}

export const scenes: Scene[] = [
  { name: 'settings', catalog: 'empty', show: openSettings },
  {
    name: 'settings-about',
    catalog: 'empty',
    async show(app) {
      await openSettings(app);
      await app.getText('Version').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'settings-backup-failed',
    catalog: 'sample',
    async show(app) {
      await openSettings(app);
      await app.page.evaluate(
        () => (window.device.fileSystem.isStorageFull = true),
      );
      await chooseBackupDirectory(app, '/Cloud Drive');
      await app.getText('The last backup wasn’t saved').waitFor();
    },
  },
  { name: 'restore-preview', catalog: 'sample', show: previewForeignBackup },
  {
    name: 'restore-done',
    catalog: 'sample',
    async show(app) {
      await previewForeignBackup(app);
      await app.getButton('Restore').click();
      await app.getButton('Done').waitFor();
    },
  },
  {
    name: 'restore-error',
    catalog: 'empty',
    async show(app) {
      await openSettings(app);
      await app.writeFiles({ '/backup.json': '{"version":1' });
      await pickBackupFile(app, '/backup.json');
    },
  },
  {
    name: 'handbook',
    catalog: 'empty',
    async show(app) {
      await openSettings(app);
      await app.getButton(/^Handbook/).click();
    },
  },
  {
    name: 'handbook-chapter',
    catalog: 'empty',
    async show(app) {
      await openSettings(app);
      await openChapter(app, 'What the measurements mean');
    },
  },
  {
    name: 'licenses-text',
    catalog: 'empty',
    async show(app) {
      await openSettings(app);
      await app.getButton('Open-source licenses').click();
      await app.getButton(/react-native-fs/).click();
    },
  },
  {
    name: 'licenses',
    catalog: 'empty',
    async show(app) {
      await openSettings(app);
      await app.getButton('Open-source licenses').click();
    },
  },
];
