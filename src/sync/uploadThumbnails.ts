import type { SyncRecord } from '@contracts/records';
import { splitIntoBatches } from '@/catalog/bulkSql';
import { describeError } from '@/importer/errorMessages';
import { FileAccessError } from '@/platform/fileAccess';
import { isPermanentRefusal, type SyncCall } from '@/platform/syncApi';
import type { SyncContext } from './syncContext';
import {
  listUnsyncedThumbnails,
  markThumbnailSynced,
} from './syncedThumbnails';
import type { QueueEntry } from './syncQueue';

/** Bounds the time that an edit waits behind the thumbnails of a large catalog. */
const MAX_UPLOAD_COUNT = 48;
const CONCURRENT_UPLOAD_COUNT = 4;

/** Queues this device's thumbnails that the server lacks, for the live items among records. */
export async function queueThumbnails(
  { catalog, queue }: SyncContext,
  records: SyncRecord[],
): Promise<void> {
  const itemIds = records
    .filter(({ type, deleted }) => type === 'item' && !deleted)
    .map(({ id }) => id);
  const thumbnails = await catalog.read(db =>
    listUnsyncedThumbnails(db, itemIds),
  );
  await queue.addEntries(
    thumbnails.map(({ itemId }) => ({ kind: 'thumbnail', id: itemId })),
  );
}

async function uploadThumbnail(
  { catalog, queue, syncApi }: SyncContext,
  call: SyncCall,
  entry: QueueEntry,
): Promise<void> {
  const [thumbnail] = await catalog.read(db =>
    listUnsyncedThumbnails(db, [entry.id]),
  );
  try {
    if (thumbnail) {
      await syncApi.putMedia(call, {
        itemId: entry.id,
        kind: 'thumbnail',
        hash: thumbnail.thumbnailHash,
        privatePath: thumbnail.thumbnailPath,
      });
      await catalog.write(tx =>
        markThumbnailSynced(tx, entry.id, thumbnail.thumbnailHash),
      );
    }
    await queue.removeEntries([entry]);
  } catch (error) {
    if (!isPermanentRefusal(error) && !(error instanceof FileAccessError)) {
      throw error;
    }
    await queue.rejectEntry(entry, describeError(error));
  }
}

/** Uploads the first pending thumbnails; the caller repeats it while more are pending. */
export async function uploadThumbnails(
  context: SyncContext,
  call: SyncCall,
): Promise<void> {
  const entries = context.queue.listPending('thumbnail', MAX_UPLOAD_COUNT);
  for (const batch of splitIntoBatches(entries, CONCURRENT_UPLOAD_COUNT)) {
    const uploads = batch.map(entry => uploadThumbnail(context, call, entry));
    // No upload may outlive a failure: it would remove an entry that the next cycle queued.
    await Promise.allSettled(uploads);
    await Promise.all(uploads);
  }
}
