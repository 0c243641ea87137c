import type { AppDriver } from './appDriver';
import { getCard, getOption, waitForSheetToClose } from './browseFlows';

export async function openImportSheet(app: AppDriver): Promise<void> {
  await app.getButton('Import').filter({ visible: true }).first().click();
  await app.getButton('Folder').waitFor();
}

/** Starts an import from a screen with an Import button. libraryName creates the destination inline. */
export async function startImport(
  app: AppDriver,
  source: 'Files' | 'Folder',
  paths: string[],
  libraryName?: string,
): Promise<void> {
  await openImportSheet(app);
  if (libraryName !== undefined) {
    await getOption(app, 'New library…').click();
    await app.getField('Library name').fill(libraryName);
  }
  await app.answerPicker(paths);
  await app.getButton(source).click();
}

/** Waits for the run to end and presses Done, which opens the destination's grid. */
export async function finishImport(app: AppDriver): Promise<void> {
  await app.getButton('Done').click();
  await waitForSheetToClose(app);
}

export async function importDirectory(
  app: AppDriver,
  path: string,
  libraryName?: string,
): Promise<void> {
  await startImport(app, 'Folder', [path], libraryName);
  await finishImport(app);
}

export async function importFiles(
  app: AppDriver,
  paths: string[],
  libraryName?: string,
): Promise<void> {
  await startImport(app, 'Files', paths, libraryName);
  await finishImport(app);
}

export async function openItem(app: AppDriver, name: string): Promise<void> {
  await getCard(app, name).click();
  await app.getButton(`Rename ${name}`).waitFor();
}

/** Chooses from the open item's menu. */
export async function chooseItemAction(
  app: AppDriver,
  label: string,
): Promise<void> {
  await app.getButton('Model actions').click();
  await app.page
    .getByRole('dialog')
    .getByRole('button', { name: label })
    .click();
}

export async function goBack(app: AppDriver): Promise<void> {
  await app.getButton('Back').click();
}

/** Logs a print for the open item, dated today. */
export async function logPrint(
  app: AppDriver,
  {
    printer,
    filament,
    quality,
  }: { printer: string; filament: string; quality: number },
): Promise<void> {
  await app.getButton('Log print').click();
  await app.getField('Printer').fill(printer);
  await app.getField('Filament').fill(filament);
  await getOption(app, new RegExp(`^${quality} star`))
    .last()
    .click();
  await app.getButton('Save').click();
  await app.getButton('Save').waitFor({ state: 'hidden' });
}

/** Uses the grid's menu, the button alternative to pull to refresh. */
export async function startRescan(app: AppDriver): Promise<void> {
  await app.getButton('Grid options').click();
  await app.getButton(/^Check for new files/).click();
}

/** Lets the app read readableCount files; reads of any other stay pending until the app restarts. */
export async function blockFileReads(
  app: AppDriver,
  readableCount: number,
): Promise<void> {
  await app.page.evaluate(maximumCount => {
    const { fileAccess } = window.device.services;
    const { readChunk } = fileAccess;
    const readablePaths = new Set<string | null>();
    fileAccess.readChunk = (reference, ...range) => {
      if (readablePaths.size < maximumCount) {
        readablePaths.add(reference.relativePath);
      }
      return readablePaths.has(reference.relativePath)
        ? readChunk(reference, ...range)
        : new Promise(() => {});
    };
  }, readableCount);
}
