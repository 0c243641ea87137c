import type { Item } from '@contracts/records';
import type { Transaction } from './catalog';
import { getItemFiles, updateItemFiles } from './itemFiles';
import { getRecords } from './records';

export function needsDescription(item: Item): boolean {
  return (
    !item.isDescriptionEdited &&
    (item.descriptionState === 'none' || item.descriptionState === 'pending')
  );
}

/** Queues the linked, readable items among itemIds whose record lacks analysis results. */
export async function requeueUnanalyzedItems(
  tx: Transaction,
  itemIds: string[],
): Promise<void> {
  const idleIds = (await getItemFiles(tx.db, itemIds))
    .filter(file => file.reference && !file.isQueued && !file.errorCode)
    .map(file => file.itemId);
  const unanalyzedItems = (await getRecords(tx.db, 'item', idleIds)).filter(
    item =>
      !item.deleted && (item.contentHash === null || needsDescription(item)),
  );
  await updateItemFiles(
    tx,
    unanalyzedItems.map(item => ({ itemId: item.id, isQueued: true })),
  );
}
