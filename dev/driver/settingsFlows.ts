import type { AppDriver } from './appDriver';

/** Works from the phone's tabs and from the tablet's sidebar. */
export async function openSettings(app: AppDriver): Promise<void> {
  await app.page
    .getByRole('tab', { name: 'Settings' })
    .or(app.getButton('Settings'))
    .click();
}

/** Exports from Settings into a new directory and returns the file's path. */
export async function exportCatalog(
  app: AppDriver,
  format: 'JSON' | 'CSV',
): Promise<string> {
  await app.getButton(new RegExp(`^Export ${format}`)).click();
  await app.answerPicker([`/${format} exports`]);
  await app.getButton('Save to folder').click();
  await app.getText(`Saved to ${format} exports`).waitFor();
  const [path] = await app.listPaths(`/${format} exports`);
  return path;
}

export async function chooseBackupDirectory(
  app: AppDriver,
  path: string,
): Promise<void> {
  await app.answerPicker([path]);
  await app.getButton(/^Backup folder/).click();
}

export async function pickBackupFile(
  app: AppDriver,
  path: string,
): Promise<void> {
  await app.answerPicker([path]);
  await app.getButton(/^Restore from file/).click();
}

/** Restores from Settings and returns there. */
export async function restoreBackup(
  app: AppDriver,
  path: string,
): Promise<void> {
  await pickBackupFile(app, path);
  await app.getButton('Restore').click();
  await app.getButton('Done').click();
}

export async function openChapter(
  app: AppDriver,
  title: string,
): Promise<void> {
  await app.getButton(/^Handbook/).click();
  await app.getButton(new RegExp(`^${title}`)).click();
}
