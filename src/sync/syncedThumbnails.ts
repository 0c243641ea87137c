import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { insertRows, isInList } from '@/catalog/bulkSql';
import type { Database, Transaction } from '@/catalog/catalog';
import { itemFiles, syncedThumbnails } from '@/catalog/schema';

// synced_thumbnails holds, for each item, the thumbnail that the server is known to have.

export interface LocalThumbnail {
  itemId: string;
  thumbnailPath: string;
  thumbnailHash: string;
}

/** Returns this device's thumbnails of itemIds that the server lacks. */
export function listUnsyncedThumbnails(
  db: Database,
  itemIds: string[],
): Promise<LocalThumbnail[]> {
  return db
    .select({
      itemId: itemFiles.itemId,
      thumbnailPath: sql<string>`${itemFiles.thumbnailPath}`,
      thumbnailHash: sql<string>`${itemFiles.thumbnailHash}`,
    })
    .from(itemFiles)
    .leftJoin(syncedThumbnails, eq(syncedThumbnails.itemId, itemFiles.itemId))
    .where(
      and(
        isInList(itemFiles.itemId, itemIds),
        isNotNull(itemFiles.thumbnailPath),
        sql`${itemFiles.thumbnailHash} is not ${syncedThumbnails.thumbnailHash}`,
      ),
    );
}

export function markThumbnailSynced(
  { db }: Transaction,
  itemId: string,
  thumbnailHash: string,
): Promise<void> {
  return insertRows(
    db,
    syncedThumbnails,
    [{ itemId, thumbnailHash }],
    'update',
  );
}

export async function clearSyncedThumbnails({
  db,
}: Transaction): Promise<void> {
  await db.delete(syncedThumbnails);
}
