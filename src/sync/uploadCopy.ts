import { MAX_MEDIA_BYTES } from '@contracts/api';
import { getItemFiles } from '@/catalog/itemFiles';
import { getRecords } from '@/catalog/records';
import { saveAnalysis } from '@/catalog/writeRecords';
import { describeError } from '@/importer/errorMessages';
import { FileAccessError, type FileReference } from '@/platform/fileAccess';
import { isPermanentRefusal, type SyncCall } from '@/platform/syncApi';
import type { SyncContext } from './syncContext';
import {
  COPY_TOO_LARGE_MESSAGE,
  FILE_MISSING_MESSAGE,
} from './rejectionMessages';
import type { QueueEntry } from './syncQueue';

/** The upload may finish long after the user asked for it, so it must not override a later edit. */
function recordUploadedCopy(
  { catalog }: SyncContext,
  itemId: string,
  uploadedCopyHash: string | null,
): Promise<void> {
  return catalog.write(async tx => {
    const [item] = await getRecords(tx.db, 'item', [itemId]);
    await saveAnalysis(tx, [{ ...item, uploadedCopyHash }]);
  });
}

/** A picked file cannot be streamed in place, so the upload reads a cache copy. */
async function sendFile(
  { fileAccess, privateStorage, syncApi }: SyncContext,
  call: SyncCall,
  itemId: string,
  reference: FileReference,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const privatePath = await fileAccess.copyToCache(reference, itemId);
  try {
    await syncApi.putMedia(call, {
      itemId,
      kind: 'copy',
      privatePath,
      onProgress,
    });
  } finally {
    await privateStorage.deletePath(privatePath);
  }
}

/** Uploads one queued copy. Rejects only when the entry stays queued for a retry. */
export async function uploadCopy(
  context: SyncContext,
  call: SyncCall,
  entry: QueueEntry,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const { catalog, queue } = context;
  const [item] = await catalog.read(db => getRecords(db, 'item', [entry.id]));
  const [file] = await catalog.read(db => getItemFiles(db, [entry.id]));
  if (!item || item.deleted) {
    return queue.removeEntries([entry]);
  }
  if (!file.reference) {
    return queue.rejectEntry(entry, FILE_MISSING_MESSAGE);
  }
  if (item.fileSize > MAX_MEDIA_BYTES.copy) {
    return queue.rejectEntry(entry, COPY_TOO_LARGE_MESSAGE);
  }
  try {
    await sendFile(context, call, item.id, file.reference, onProgress);
  } catch (error) {
    const isFileError = error instanceof FileAccessError;
    if (isFileError && error.code !== 'storageFull') {
      return queue.rejectEntry(entry, FILE_MISSING_MESSAGE);
    }
    if (isFileError || isPermanentRefusal(error)) {
      return queue.rejectEntry(entry, describeError(error));
    }
    throw error;
  }
  await recordUploadedCopy(context, item.id, item.contentHash);
  await queue.removeEntries([entry]);
}
