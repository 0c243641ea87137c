import { asc, gt } from 'drizzle-orm';
import type { RecordType } from '@contracts/records';
import type { Database } from '@/catalog/catalog';
import { listLocalChanges } from '@/catalog/localChanges';
import { RECORD_TABLES } from '@/catalog/records';
import { getCheckpoint, updateCheckpoint } from './checkpoint';
import type { SyncContext } from './syncContext';

const PAGE_SIZE = 2000;

/** Libraries and tags go first, so that another device can file the items as they arrive. */
const UPLOAD_ORDER: RecordType[] = ['library', 'tag', 'item', 'print'];

function listRecordIds(
  db: Database,
  type: RecordType,
  afterId: string,
): Promise<{ id: string }[]> {
  const table = RECORD_TABLES[type];
  return db
    .select({ id: table.id })
    .from(table)
    .where(gt(table.id, afterId))
    .orderBy(asc(table.id))
    .limit(PAGE_SIZE);
}

async function queueAllRecords({ catalog, queue }: SyncContext): Promise<void> {
  for (const type of UPLOAD_ORDER) {
    let rows = await catalog.read(db => listRecordIds(db, type, ''));
    while (rows.length > 0) {
      await queue.addEntries(rows.map(({ id }) => ({ kind: type, id })));
      const afterId = rows[rows.length - 1].id;
      rows = await catalog.read(db => listRecordIds(db, type, afterId));
    }
  }
}

/**
 * Copies the keys of changed records from SQLite into the queue. The checkpoint advances only
 * after the queue is written, so a crash between the two writes repeats work and loses none.
 *
 * Must not run during a push: an edit made meanwhile has to be added after the push removed its key.
 */
export async function queueChanges(context: SyncContext): Promise<void> {
  const { catalog, queue } = context;
  const checkpoint = await catalog.read(getCheckpoint);
  if (checkpoint.isFullUploadDue) {
    await queueAllRecords(context);
    await catalog.write(tx => updateCheckpoint(tx, { isFullUploadDue: false }));
  }

  const readChanges = (afterSequence: number) =>
    catalog.read(db => listLocalChanges(db, afterSequence, PAGE_SIZE));
  let changes = await readChanges(checkpoint.queuedSequence);
  while (changes.length > 0) {
    await queue.addEntries(changes.map(({ type, id }) => ({ kind: type, id })));
    const queuedSequence = changes[changes.length - 1].sequence;
    await catalog.write(tx => updateCheckpoint(tx, { queuedSequence }));
    changes = await readChanges(queuedSequence);
  }
}
