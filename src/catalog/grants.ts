import type { FileReference } from '@/platform/fileAccess';
import { insertRows, isInList, loadInBatches } from './bulkSql';
import type { Transaction } from './catalog';
import { grants } from './schema';

export type Grant = typeof grants.$inferSelect;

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
