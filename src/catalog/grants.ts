import { and, eq, isNull, not, sql } from 'drizzle-orm';
import type { FileReference } from '@/platform/fileAccess';
import { insertRows, isInList, loadInBatches } from './bulkSql';
import type { Database, Transaction } from './catalog';
import { grants, itemFiles, itemIndex, libraries } from './schema';

export interface ImportedDirectory {
  bookmark: string;
  /** The live library that the directory was imported into, or else that of one of its items. */
  libraryId: string | null;
  /** One of the directory's live items; null when it has none. */
  sampleItemId: string | null;
}

const hasItem = sql`exists (
  select 1 from ${itemFiles} where ${itemFiles.grantId} = ${grants.id})`;
const firstLiveItemId = sql`(
  select live.id from ${itemFiles} file join ${itemIndex} live on live.id = file.itemId
  where file.grantId = ${grants.id} limit 1)`;

/** Stores each distinct bookmark once and returns the grant IDs by bookmark. */
export async function saveGrants(
  { db }: Transaction,
  references: FileReference[],
): Promise<Map<string, number>> {
  const rowByBookmark = new Map(
    references.map(({ bookmark, relativePath }) => [
      bookmark,
      { bookmark, isDirectory: relativePath !== null },
    ]),
  );
  await insertRows(db, grants, [...rowByBookmark.values()], 'ignore');
  const rows = await loadInBatches([...rowByBookmark.keys()], batch =>
    db.select().from(grants).where(isInList(grants.bookmark, batch)),
  );
  return new Map(rows.map(row => [row.bookmark, row.id]));
}

/** Registers a directory for rescans, also when it holds no model yet. */
export async function saveImportedDirectory(
  { db }: Transaction,
  bookmark: string,
  libraryId: string | null,
): Promise<void> {
  const row = { bookmark, isDirectory: true, isOutputOnly: false, libraryId };
  await insertRows(db, grants, [row], 'update');
}

/** Registers a directory that received a file, without rescans. A known directory is unchanged. */
export async function saveOutputDirectory(
  { db }: Transaction,
  bookmark: string,
): Promise<void> {
  const row = { bookmark, isDirectory: true, isOutputOnly: true };
  await insertRows(db, grants, [row], 'ignore');
}

export async function enableRescans(
  { db }: Transaction,
  bookmark: string,
): Promise<void> {
  await db
    .update(grants)
    .set({ isOutputOnly: false })
    .where(eq(grants.bookmark, bookmark));
}

export async function hasGrant(
  db: Database,
  bookmark: string,
): Promise<boolean> {
  const rows = await db
    .select({ id: grants.id })
    .from(grants)
    .where(eq(grants.bookmark, bookmark));
  return rows.length > 0;
}

export async function listImportedDirectories(
  db: Database,
): Promise<ImportedDirectory[]> {
  const rows = await db.values<[string, string | null, string | null]>(sql`
    select ${grants.bookmark}, coalesce(${libraries.id}, ${itemIndex.libraryId}), ${itemIndex.id}
    from ${grants}
    left join ${libraries} on ${libraries.id} = ${grants.libraryId} and not ${libraries.deleted}
    left join ${itemIndex} on ${itemIndex.id} = ${firstLiveItemId}
    where ${grants.isDirectory} and not ${grants.isOutputOnly}
    order by ${grants.id} desc`);
  return rows.map(([bookmark, libraryId, sampleItemId]) => ({
    bookmark,
    libraryId,
    sampleItemId,
  }));
}

/** Replaces a stale bookmark, unless another grant holds the new one. */
export async function replaceBookmark(
  { db }: Transaction,
  grantId: number,
  bookmark: string,
): Promise<void> {
  await db.run(
    sql`update or ignore ${grants} set bookmark = ${bookmark} where id = ${grantId}`,
  );
}

/** Deletes the directory grants among grantIds that no item references any more. */
export async function deleteUnusedDirectoryGrants(
  { db }: Transaction,
  grantIds: number[],
): Promise<void> {
  await db
    .delete(grants)
    .where(
      and(isInList(grants.id, grantIds), grants.isDirectory, not(hasItem)),
    );
}

/**
 * Deletes the file grants that no item references, and with includeDeletedItems those that only
 * tombstones reference. Returns their bookmarks.
 */
export async function deleteUnusedFileGrants(
  { db }: Transaction,
  includeDeletedItems: boolean,
): Promise<string[]> {
  const isUnused = and(
    eq(grants.isDirectory, false),
    includeDeletedItems ? isNull(firstLiveItemId) : not(hasItem),
  );
  const rows = await db.select().from(grants).where(isUnused);
  const grantIds = rows.map(row => row.id);
  await db.delete(grants).where(isInList(grants.id, grantIds));
  await db
    .update(itemFiles)
    .set({ grantId: null, isMissing: true })
    .where(isInList(itemFiles.grantId, grantIds));
  return rows.map(row => row.bookmark);
}
