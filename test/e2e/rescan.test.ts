import {
  finishImport,
  goBack,
  logPrint,
  openItem,
  startRescan,
} from '../../dev/driver/flows';
import { createBoxStl } from '../support/modelFiles';
import { deleteOpenItem } from './support/deleteOpenItem';
import { openModel } from './support/openModel';

it('offers a new file and adds it to the library of its directory', async () => {
  const app = await openModel();
  await goBack(app);
  await app.writeFiles({ '/Parts/new/lid.stl': createBoxStl(30) });

  await startRescan(app);
  await app.getButton('Add to catalog').click();
  await finishImport(app);
  await goBack(app);

  await expect(app.getButton('Parts, 2 models')).toBeVisible();
});

it('follows a renamed file and keeps its prints', async () => {
  const app = await openModel();
  await logPrint(app, { printer: 'P1', filament: 'PLA', quality: 5 });
  await goBack(app);
  await app.movePath('/Parts/cube.stl', '/Parts/done/final.stl');

  await startRescan(app);
  await app.getText(/^1 moved file relinked/).waitFor();
  await openItem(app, 'cube');

  await expect(app.getText('Parts › done › final.stl')).toBeVisible();
  await expect(app.getButton(/^P1 · PLA/)).toBeVisible();
});

it('does not offer a file that was deleted from the catalog', async () => {
  const app = await openModel();
  await deleteOpenItem(app, 'cube');

  await startRescan(app);

  await expect(app.getText('No new files in your folders')).toBeVisible();
});
