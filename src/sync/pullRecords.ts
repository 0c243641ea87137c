import type { SyncCall } from '@/platform/syncApi';
import { applyPulledRecords } from './applyPulledRecords';
import { getCheckpoint, updateCheckpoint } from './checkpoint';
import { queueChanges } from './queueChanges';
import type { SyncContext } from './syncContext';
import { clearSyncedThumbnails } from './syncedThumbnails';
import { queueThumbnails } from './uploadThumbnails';

/** A new dataset (first sync, another account, a wiped server) has to receive everything. */
async function switchDataset(
  context: SyncContext,
  datasetId: string,
): Promise<void> {
  await context.catalog.write(async tx => {
    await clearSyncedThumbnails(tx);
    await updateCheckpoint(tx, {
      datasetId,
      cursor: null,
      isFullUploadDue: true,
    });
  });
  await queueChanges(context);
}

/** Applies every page after the cursor. onProgress runs between pages, with the count so far. */
export async function pullRecords(
  context: SyncContext,
  call: SyncCall,
  onProgress?: (recordCount: number) => void,
): Promise<void> {
  const { catalog, syncApi } = context;
  let recordCount = 0;
  while (true) {
    const { cursor, datasetId } = await catalog.read(getCheckpoint);
    const page = await syncApi.pull(call, cursor);
    if (page.datasetId !== datasetId) {
      await switchDataset(context, page.datasetId);
      if (cursor !== null) {
        // This page answers a cursor of the previous dataset.
        continue;
      }
    }
    if (page.records.length > 0) {
      // Another device may have restored an item that was deleted before its thumbnail was sent.
      await queueThumbnails(context, page.records);
      await catalog.write(async tx => {
        await applyPulledRecords(tx, page.records);
        await updateCheckpoint(tx, { cursor: page.cursor });
      });
    }
    if (!page.hasMore) {
      return;
    }
    recordCount += page.records.length;
    onProgress?.(recordCount);
  }
}
