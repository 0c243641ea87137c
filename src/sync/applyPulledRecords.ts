import type { Item, SyncRecord } from '@contracts/records';
import type { Transaction } from '@/catalog/catalog';
import { getItemFiles, updateItemFiles } from '@/catalog/itemFiles';
import { getRecords, indexById } from '@/catalog/records';
import { applyRemoteRecords, saveAnalysis } from '@/catalog/writeRecords';

interface Replacement {
  previous: Item;
  pulled: Item;
}

/** True when pulled is an edit of a version that precedes previous's background results. */
function isBasedOnEarlierRevision({ previous, pulled }: Replacement): boolean {
  return pulled.analysisRevision < previous.analysisRevision;
}

/** The server still has the copy, so the item has to keep announcing it. */
function restoreUploadedCopies(
  tx: Transaction,
  replacements: Replacement[],
): Promise<void> {
  const items = replacements
    .filter(
      ({ previous, pulled }) =>
        previous.uploadedCopyHash !== null && pulled.uploadedCopyHash === null,
    )
    .map(({ previous: { uploadedCopyHash }, pulled }) => ({
      ...pulled,
      uploadedCopyHash,
    }));
  return saveAnalysis(tx, items);
}

/**
 * Queues the linked items whose measurements went back to an earlier content. A different
 * contentHash alone is not enough: two devices with different files would alternate forever.
 */
async function requeueRevertedItems(
  tx: Transaction,
  replacements: Replacement[],
): Promise<void> {
  const itemIds = replacements
    .filter(isBasedOnEarlierRevision)
    .filter(
      ({ previous, pulled }) => pulled.contentHash !== previous.contentHash,
    )
    .map(({ pulled }) => pulled.id);
  const files = await getItemFiles(tx.db, itemIds);
  await updateItemFiles(
    tx,
    files
      .filter(file => file.reference && !file.errorCode)
      .map(({ itemId }) => ({ itemId, isQueued: true })),
  );
}

/** Applies a page. A pulled edit replaces the whole record, so its background results are redone. */
export async function applyPulledRecords(
  tx: Transaction,
  records: SyncRecord[],
): Promise<void> {
  const liveItems = records
    .filter(record => record.type === 'item')
    .filter(item => !item.deleted);
  const itemIds = liveItems.map(item => item.id);
  const previousById = indexById(await getRecords(tx.db, 'item', itemIds));
  await applyRemoteRecords(tx, records);

  const appliedIds = new Set(tx.change.recordIds.item);
  const replacements = liveItems.flatMap(pulled => {
    const previous = previousById.get(pulled.id);
    return previous && appliedIds.has(pulled.id) ? [{ previous, pulled }] : [];
  });
  await restoreUploadedCopies(tx, replacements);
  await requeueRevertedItems(tx, replacements);
}
