import type { PullReply } from '@contracts/api';
import { parseRecordBatch } from '@contracts/recordBatch';
import { syncRecordSchema } from '@contracts/records';
import type { SyncCall } from '@/platform/syncApi';
import { applyPulledRecords } from './applyPulledRecords';
import { getCheckpoint, updateCheckpoint } from './checkpoint';
import { queueChanges } from './queueChanges';
import { getSchemaFingerprint } from './schemaFingerprint';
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
      hasSkippedRecords: false,
      isFullUploadDue: true,
    });
  });
  await queueChanges(context);
}

/** After an upgrade, pulls everything again: the previous schema skipped records and dropped fields. */
async function resetCursorAfterUpgrade({
  catalog,
}: SyncContext): Promise<void> {
  const schemaFingerprint = getSchemaFingerprint();
  const checkpoint = await catalog.read(getCheckpoint);
  if (checkpoint.schemaFingerprint !== schemaFingerprint) {
    await catalog.write(tx =>
      updateCheckpoint(tx, {
        cursor: null,
        schemaFingerprint,
        hasSkippedRecords: false,
      }),
    );
  }
}

/** Skips the records that this release cannot parse; the server keeps them for a later one. */
async function applyPage(context: SyncContext, page: PullReply): Promise<void> {
  const { records, rejected } = parseRecordBatch(
    syncRecordSchema,
    page.records,
  );
  // Another device may have restored an item that was deleted before its thumbnail was sent.
  await queueThumbnails(context, records);
  await context.catalog.write(async tx => {
    await applyPulledRecords(tx, records);
    await updateCheckpoint(tx, {
      cursor: page.cursor,
      ...(rejected.length > 0 && { hasSkippedRecords: true }),
    });
  });
}

/** Applies every page after the cursor. onProgress runs between pages, with the count so far. */
export async function pullRecords(
  context: SyncContext,
  call: SyncCall,
  onProgress?: (recordCount: number) => void,
): Promise<void> {
  const { catalog, syncApi } = context;
  await resetCursorAfterUpgrade(context);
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
      await applyPage(context, page);
    }
    if (!page.hasMore) {
      return;
    }
    recordCount += page.records.length;
    onProgress?.(recordCount);
  }
}
