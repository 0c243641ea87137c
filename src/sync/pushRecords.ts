import { MAX_BATCH_RECORD_COUNT } from '@contracts/api';
import type { SyncRecord } from '@contracts/records';
import type { SyncCall } from '@/platform/syncApi';
import { readEntryRecords } from './entryRecords';
import { describeRecordRejection } from './rejectionMessages';
import type { SyncContext } from './syncContext';
import type { QueueEntry } from './syncQueue';
import { queueThumbnails } from './uploadThumbnails';

/** Keeps a batch of long notes within the call timeout on a slow connection. */
const MAX_BATCH_JSON_LENGTH = 600_000;
const MIN_BATCH_RECORD_COUNT = 10;

/** Returns the first pending entries, and the current content of their records. */
async function readBatch(
  { catalog, queue }: SyncContext,
  maxRecordCount: number,
): Promise<{
  entries: QueueEntry[];
  records: SyncRecord[];
}> {
  const candidates = queue.listPending('record', maxRecordCount);
  const stored = await catalog.read(db => readEntryRecords(db, candidates));
  let entryCount = 0;
  let jsonLength = 0;
  while (entryCount < stored.length && jsonLength < MAX_BATCH_JSON_LENGTH) {
    jsonLength += JSON.stringify(stored[entryCount] ?? null).length;
    entryCount += 1;
  }
  return {
    entries: candidates.slice(0, entryCount),
    records: stored.slice(0, entryCount).filter(record => record !== undefined),
  };
}

async function pushBatch(
  context: SyncContext,
  call: SyncCall,
  maxRecordCount: number,
): Promise<void> {
  const { queue, syncApi } = context;
  const { entries, records } = await readBatch(context, maxRecordCount);
  const { rejected } = await syncApi.push(call, records);

  const accepted: QueueEntry[] = [];
  for (const entry of entries) {
    const rejection = rejected.find(
      ({ type, id }) => type === entry.kind && id === entry.id,
    );
    if (rejection) {
      await queue.rejectEntry(entry, describeRecordRejection(rejection));
    } else {
      accepted.push(entry);
    }
  }

  // An item's thumbnail is queued before the item leaves the queue, so a crash loses neither.
  await queueThumbnails(context, records);
  await queue.removeEntries(accepted);
}

/**
 * Pushes every pending record. An entry leaves the queue only after the server's reply.
 * Each preceding failure halves the batch, so that a slow connection gets below the timeout.
 */
export async function pushRecords(
  context: SyncContext,
  call: SyncCall,
  failureCount: number,
): Promise<void> {
  const maxRecordCount = Math.max(
    MIN_BATCH_RECORD_COUNT,
    Math.floor(MAX_BATCH_RECORD_COUNT / 2 ** failureCount),
  );
  while (context.queue.countPending('record') > 0) {
    await pushBatch(context, call, maxRecordCount);
  }
}
