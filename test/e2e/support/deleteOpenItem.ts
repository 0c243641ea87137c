import type { AppDriver } from '../../../dev/driver/appDriver';
import { getCard } from '../../../dev/driver/browseFlows';
import { chooseItemAction } from '../../../dev/driver/flows';

/** Deletes the open item and waits until the grid is shown without its card. */
export async function deleteOpenItem(app: AppDriver, name: string) {
  await chooseItemAction(app, 'Delete from catalog');
  // While the detail covers the grid, every card counts as hidden.
  await app.getButton('Grid options').waitFor();
  await getCard(app, name).waitFor({ state: 'hidden' });
}
