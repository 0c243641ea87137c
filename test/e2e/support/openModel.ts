import type { AppDriver } from '../../../dev/driver/appDriver';
import { importDirectory, openItem } from '../../../dev/driver/flows';
import { createBoxStl } from '../../support/modelFiles';
import { openApp } from './app';

/** Imports /Parts with one file, by default a 20 mm cube, and opens its detail. */
export async function openModel(
  fileName = 'cube.stl',
  content = createBoxStl(),
  appOptions = {},
): Promise<AppDriver> {
  const app = await openApp(appOptions);
  await app.writeFiles({ [`/Parts/${fileName}`]: content });
  await importDirectory(app, '/Parts');
  await openItem(app, fileName.slice(0, fileName.lastIndexOf('.')));
  return app;
}
