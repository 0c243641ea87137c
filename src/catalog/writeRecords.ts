import type { z } from 'zod';
import { compareVersions } from '@contracts/recordBatch';
import {
  itemSchema,
  librarySchema,
  printSchema,
  tagSchema,
  type Item,
  type RecordType,
  type SyncRecord,
} from '@contracts/records';
import { insertRows, splitIntoBatches } from './bulkSql';
import type { Transaction } from './catalog';
import { CatalogError } from './errors';
import { adoptMergedFiles } from './mergedFiles';
import { requeueUnanalyzedItems } from './unanalyzedItems';
import { indexItems, indexPrints, type Revision } from './recordIndexes';
import { getRecords, indexById, RECORD_TABLES } from './records';
import { localChanges } from './schema';
import type { RecordByType } from './types';

// The only module that writes the record tables.

type RecordSchemas = { [Type in RecordType]: z.ZodType<RecordByType[Type]> };
type RecordIndexers = {
  [Type in RecordType]?: (
    tx: Transaction,
    revisions: Revision<RecordByType[Type]>[],
  ) => Promise<void>;
};

const RECORD_SCHEMAS: RecordSchemas = {
  library: librarySchema,
  item: itemSchema,
  tag: tagSchema,
  print: printSchema,
};
const RECORD_INDEXERS: RecordIndexers = {
  item: indexItems,
  print: indexPrints,
};
const RECORD_TYPES: RecordType[] = ['library', 'tag', 'item', 'print'];

/** Returns the record to store, or null to keep the previous one. */
type ResolveVersion<Shape> = (
  record: Shape,
  previous: Shape | undefined,
) => Shape | null;

function validateRecord<Type extends RecordType>(
  type: Type,
  record: RecordByType[Type],
): RecordByType[Type] {
  const result = RECORD_SCHEMAS[type].safeParse(record);
  if (!result.success) {
    const [issue] = result.error.issues;
    throw new CatalogError(
      'invalidRecord',
      `${type} ${record.id} has an invalid ${issue.path.join('.')}: ${issue.message}`,
    );
  }
  return result.data;
}

async function writeRecords<Type extends RecordType>(
  tx: Transaction,
  type: Type,
  records: RecordByType[Type][],
  origin: 'local' | 'remote',
  resolveVersion: ResolveVersion<RecordByType[Type]>,
): Promise<void> {
  for (const batch of splitIntoBatches(records)) {
    const batchIds = batch.map(record => record.id);
    const storedById = indexById(await getRecords(tx.db, type, batchIds));
    const revisionById = new Map<string, Revision<RecordByType[Type]>>();
    for (const record of batch) {
      const previous = storedById.get(record.id);
      const latest = revisionById.get(record.id)?.next ?? previous;
      const next = resolveVersion(record, latest);
      if (next) {
        revisionById.set(next.id, {
          previous,
          next: validateRecord(type, next),
        });
      }
    }
    await storeRevisions(tx, type, [...revisionById.values()], origin);
  }
}

async function storeRevisions<Type extends RecordType>(
  tx: Transaction,
  type: Type,
  revisions: Revision<RecordByType[Type]>[],
  origin: 'local' | 'remote',
): Promise<void> {
  if (revisions.length === 0) {
    return;
  }
  const rows = revisions.map(({ next }) => ({
    id: next.id,
    deleted: next.deleted,
    record: next,
  }));
  await insertRows(tx.db, RECORD_TABLES[type], rows, 'update');
  await RECORD_INDEXERS[type]?.(tx, revisions);
  tx.change.recordIds[type].push(...rows.map(row => row.id));
  if (origin === 'local') {
    const changeRows = rows.map(({ id }) => ({ type, id }));
    await insertRows(tx.db, localChanges, changeRows, 'replace');
    tx.change.hasLocalChanges = true;
  }
}

/** Saves a user's edits. updatedAt exceeds the stored one even if that is in the future. */
export function saveEdits<Type extends RecordType>(
  tx: Transaction,
  type: Type,
  records: Omit<RecordByType[Type], 'updatedAt'>[],
): Promise<void> {
  const unstampedRecords = records as RecordByType[Type][];
  return writeRecords(
    tx,
    type,
    unstampedRecords,
    'local',
    (record, previous) => {
      const minimumMs = previous ? Date.parse(previous.updatedAt) + 1 : 0;
      const updatedAt = new Date(Math.max(tx.nowMs, minimumMs)).toISOString();
      return { ...record, updatedAt };
    },
  );
}

/** Saves background results. updatedAt is unchanged, so that they never override a user's edit. */
export function saveAnalysis(tx: Transaction, items: Item[]): Promise<void> {
  return writeRecords(tx, 'item', items, 'local', (item, previous = item) => ({
    ...item,
    updatedAt: previous.updatedAt,
    analysisRevision: previous.analysisRevision + 1,
  }));
}

/** Saves records from a backup with their own updatedAt, as local changes. */
export function saveRestored<Type extends RecordType>(
  tx: Transaction,
  type: Type,
  records: RecordByType[Type][],
): Promise<void> {
  return writeRecords(tx, type, records, 'local', record => record);
}

function shouldReplaceRecord<Type extends RecordType>(
  type: Type,
  stored: RecordByType[Type],
  pulled: RecordByType[Type],
): boolean {
  const order = compareVersions(pulled, stored);
  // A pull also returns this device's own pushes. Validation gives both records one key order.
  return order === 0
    ? JSON.stringify(validateRecord(type, pulled)) !== JSON.stringify(stored)
    : order > 0;
}

/** Stores each pulled record whose version is at least the stored one, unless they are identical. */
export async function applyRemoteRecords(
  tx: Transaction,
  records: SyncRecord[],
): Promise<void> {
  for (const type of RECORD_TYPES) {
    await writeRecords(
      tx,
      type,
      records.filter(record => record.type === type),
      'remote',
      (record, previous) =>
        !previous || shouldReplaceRecord(type, previous, record)
          ? record
          : null,
    );
  }
  await adoptMergedFiles(tx);
  await requeueUnanalyzedItems(tx, tx.change.recordIds.item);
}
