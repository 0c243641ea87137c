import type { AppDriver } from './appDriver';
import { getOption } from './browseFlows';
import { chooseItemAction } from './flows';

/** Opens the Convert sheet for the open item and starts a conversion. */
export async function startConversion(
  app: AppDriver,
  formatName: 'STL' | 'USDZ',
): Promise<void> {
  await chooseItemAction(app, 'Convert');
  await getOption(app, new RegExp(`^${formatName}`)).click();
  await app.getButton(`Convert to ${formatName}`).click();
}

export async function saveConvertedFile(
  app: AppDriver,
  directoryPath: string,
): Promise<void> {
  await app.answerPicker([directoryPath]);
  await app.getButton('Save to folder').click();
  await app.getButton('Add to catalog').waitFor();
}

export async function fillStorage(app: AppDriver): Promise<void> {
  await app.page.evaluate(
    () => (window.device.fileSystem.isStorageFull = true),
  );
}
