import type { RecordType, SyncRecord } from '@contracts/records';
import type { Database } from '@/catalog/catalog';
import { getRecords } from '@/catalog/records';
import type { QueueEntry } from './syncQueue';

function getRecordType({ kind }: QueueEntry): RecordType {
  return kind === 'thumbnail' || kind === 'copy' ? 'item' : kind;
}

/** Returns each entry's record, in order; the item for media; undefined where none exists. */
export async function readEntryRecords(
  db: Database,
  entries: QueueEntry[],
): Promise<(SyncRecord | undefined)[]> {
  const recordsByKey = new Map<string, SyncRecord>();
  for (const type of new Set(entries.map(getRecordType))) {
    const ids = entries
      .filter(entry => getRecordType(entry) === type)
      .map(entry => entry.id);
    for (const record of await getRecords(db, type, ids)) {
      recordsByKey.set(type + record.id, { ...record, type } as SyncRecord);
    }
  }
  return entries.map(entry =>
    recordsByKey.get(getRecordType(entry) + entry.id),
  );
}
