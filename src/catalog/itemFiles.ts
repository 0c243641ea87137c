import { eq, sql, type SQL } from 'drizzle-orm';
import type { FileInfo, FileReference } from '@/platform/fileAccess';
import {
  insertRows,
  isInList,
  loadInBatches,
  splitIntoBatches,
} from './bulkSql';
import type { Database, Transaction } from './catalog';
import { deleteUnusedDirectoryGrants, saveGrants } from './grants';
import { indexFileState } from './recordIndexes';
import { grants, itemFiles } from './schema';
import type { ItemFile } from './types';

/** Selects an ItemFile as one JSON column, which decodes faster than 14 separate ones. */
export const itemFileColumn: SQL<ItemFile> = sql`json_object(
  'itemId', ${itemFiles.itemId},
  'reference', json(iif(${grants.bookmark} is null, 'null', json_object(
    'bookmark', ${grants.bookmark}, 'relativePath', ${itemFiles.relativePath}))),
  'grantId', ${itemFiles.grantId},
  'locationKey', ${itemFiles.locationKey},
  'displayPath', ${itemFiles.displayPath},
  'observedSize', ${itemFiles.observedSize},
  'observedModifiedAtMs', ${itemFiles.observedModifiedAtMs},
  'isMissing', json(iif(${itemFiles.isMissing}, 'true', 'false')),
  'errorCode', ${itemFiles.errorCode},
  'isQueued', json(iif(${itemFiles.isQueued}, 'true', 'false')),
  'attemptCount', ${itemFiles.attemptCount},
  'thumbnailPath', ${itemFiles.thumbnailPath},
  'thumbnailHash', ${itemFiles.thumbnailHash}
)`.mapWith((json: string): ItemFile => JSON.parse(json));

/** The files are ordered by grant and path, the order in which statFiles is fastest. */
export async function selectFiles(
  db: Database,
  condition: SQL | undefined,
): Promise<ItemFile[]> {
  const rows = await db
    .select({ file: itemFileColumn })
    .from(itemFiles)
    .leftJoin(grants, eq(grants.id, itemFiles.grantId))
    .where(condition)
    .orderBy(itemFiles.grantId, itemFiles.relativePath, itemFiles.itemId);
  return rows.map(row => row.file);
}

/** Returns the file state of the items that exist, tombstones included. */
export function getItemFiles(
  db: Database,
  itemIds: readonly string[],
): Promise<ItemFile[]> {
  return loadInBatches(itemIds, batch =>
    selectFiles(db, isInList(itemFiles.itemId, batch)),
  );
}

/** Returns the items last seen at these locations, tombstones included. */
export function findFilesByLocation(
  db: Database,
  locationKeys: readonly string[],
): Promise<ItemFile[]> {
  return loadInBatches(locationKeys, batch =>
    selectFiles(db, isInList(itemFiles.locationKey, batch)),
  );
}

/** False for an item from another device until it is linked on this one. */
export function wasLocatedHere(file: ItemFile): boolean {
  return file.reference !== null || file.observedSize !== null;
}

export type FilePatch = Partial<
  Omit<typeof itemFiles.$inferSelect, 'itemId'>
> & { itemId: string };

export const QUEUED_STATE = {
  isQueued: true,
  errorCode: null,
  attemptCount: 0,
} as const;

const FILE_ASPECTS = [
  ['displayPath', 'directory'],
  ['isMissing', 'missing'],
  ['isQueued', 'queued'],
  ['errorCode', 'unreadable'],
] as const;

/** The only function that updates item_files. Patches for unknown items are ignored. */
export async function updateItemFiles(
  { db, change }: Transaction,
  patches: FilePatch[],
): Promise<void> {
  for (const batch of splitIntoBatches(patches)) {
    const itemIds = batch.map(patch => patch.itemId);
    const previousById = new Map(
      (await getItemFiles(db, itemIds)).map(file => [file.itemId, file]),
    );
    const rows: (typeof itemFiles.$inferInsert)[] = [];
    const reindexedIds: string[] = [];
    for (const patch of batch) {
      const previous = previousById.get(patch.itemId);
      if (!previous) {
        continue;
      }
      const { reference, ...columns } = previous;
      const relativePath = reference?.relativePath ?? null;
      const next = { ...columns, relativePath, ...patch };
      rows.push(next);
      change.affectedItemIds.add(next.itemId);

      const aspects = FILE_ASPECTS.filter(
        ([field]) => next[field] !== previous[field],
      );
      aspects.forEach(([, aspect]) => change.itemAspects.add(aspect));
      if (aspects.length > 0) {
        reindexedIds.push(next.itemId);
      }
    }
    await insertRows(db, itemFiles, rows, 'update');
    await indexFileState(db, reindexedIds);
  }
}

/** Returns the patch that records a file as present, with the given location, size and time. */
export function createObservation(itemId: string, info: FileInfo): FilePatch {
  return {
    itemId,
    isMissing: false,
    locationKey: info.locationKey,
    displayPath: info.displayPath,
    observedSize: info.fileSize,
    observedModifiedAtMs: Math.round(info.modifiedAtMs),
  };
}

/** Returns the patch that gives itemId the link and the observation of another item's file. */
export function copyLink(file: ItemFile, itemId: string): FilePatch {
  return {
    itemId,
    grantId: file.grantId,
    relativePath: file.reference?.relativePath ?? null,
    locationKey: file.locationKey,
    displayPath: file.displayPath,
    observedSize: file.observedSize,
    observedModifiedAtMs: file.observedModifiedAtMs,
    isMissing: file.isMissing,
  };
}

export interface FileLink {
  itemId: string;
  reference: FileReference;
  /** Null when the file was not found; the item is then missing until a check finds it. */
  info: FileInfo | null;
  /** True when the file is known to hold the content that was analyzed on this device. */
  isAnalyzed?: boolean;
}

/** Points existing items at files, and queues them so that absent results get filled in. */
export async function linkFiles(
  tx: Transaction,
  links: FileLink[],
): Promise<void> {
  const previousFiles = await getItemFiles(
    tx.db,
    links.map(link => link.itemId),
  );
  const grantIdByBookmark = await saveGrants(
    tx,
    links.map(link => link.reference),
  );
  await updateItemFiles(
    tx,
    links.map(({ itemId, reference, info, isAnalyzed }) => ({
      ...(info ? createObservation(itemId, info) : { itemId, isMissing: true }),
      ...(isAnalyzed ? {} : QUEUED_STATE),
      grantId: grantIdByBookmark.get(reference.bookmark) ?? null,
      relativePath: reference.relativePath,
    })),
  );
  await deleteUnusedDirectoryGrants(
    tx,
    previousFiles.flatMap(file => file.grantId ?? []),
  );
}
