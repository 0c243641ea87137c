import { and, eq, isNotNull, isNull, or, sql } from 'drizzle-orm';
import { isInList } from './bulkSql';
import type { Database } from './catalog';
import { selectFiles } from './itemFiles';
import { itemFiles, itemIndex, itemMerges, items } from './schema';
import type { ItemFile } from './types';

/** What is known about the file of a missing item or tombstone. */
export interface MissingFile {
  itemId: string;
  deleted: boolean;
  displayPath: string;
  fileSize: number;
  contentHash: string | null;
  /** True when this device has finished analyzing the item. */
  isAnalyzed: boolean;
}

/** Returns the IDs of the live, linked items, ordered by grant and path. */
export async function listLinkedItemIds(db: Database): Promise<string[]> {
  const [[json]] = await db.values<[string]>(sql`
    select json_group_array(${itemFiles.itemId} order by ${itemFiles.grantId}, ${itemFiles.relativePath})
    from ${itemFiles}
    where ${itemFiles.grantId} is not null
      and exists (select 1 from ${itemIndex} where ${itemIndex.id} = ${itemFiles.itemId})`);
  return JSON.parse(json);
}

/** Returns the linked items and tombstones whose size is among fileSizes, or was never observed. */
export function findLinkedFilesBySize(
  db: Database,
  fileSizes: number[],
): Promise<ItemFile[]> {
  return selectFiles(
    db,
    and(
      isNotNull(itemFiles.grantId),
      or(
        isNull(itemFiles.observedSize),
        isInList(itemFiles.observedSize, fileSizes),
      ),
    ),
  );
}

/** Returns the missing items and tombstones whose file this device last saw with one of fileSizes. */
export async function listLostItemIds(
  db: Database,
  fileSizes: number[],
): Promise<string[]> {
  const files = await selectFiles(
    db,
    and(
      eq(itemFiles.isMissing, true),
      isInList(itemFiles.observedSize, fileSizes),
    ),
  );
  return files.map(file => file.itemId);
}

export async function listMissingFiles(db: Database): Promise<MissingFile[]> {
  const rows = await db.values<
    [string, number, string, number, string | null, number]
  >(sql`
    select ${items.id}, ${items.deleted}, ${itemFiles.displayPath},
      ${items.record} ->> 'fileSize', ${items.record} ->> 'contentHash',
      ${itemFiles.locationKey} is not null and ${itemFiles.thumbnailPath} is not null
        and ${itemFiles.errorCode} is null
    from ${itemFiles} cross join ${items} on ${items.id} = ${itemFiles.itemId}
    where ${itemFiles.isMissing}`);
  return rows.map(
    ([itemId, deleted, displayPath, fileSize, contentHash, isAnalyzed]) => ({
      itemId,
      deleted: Boolean(deleted),
      displayPath,
      fileSize,
      contentHash,
      isAnalyzed: Boolean(isAnalyzed),
    }),
  );
}

/** Maps each tombstone among itemIds to the live item that it was merged into, or to null. */
export async function findTombstones(
  db: Database,
  itemIds: string[],
): Promise<Map<string, string | null>> {
  const rows = await db.values<[string, string | null]>(sql`
    select candidate.value, kept.id from json_each(${JSON.stringify(itemIds)}) candidate
    left join ${itemMerges} on ${itemMerges.mergedItemId} = candidate.value
    left join ${itemIndex} kept on kept.id = ${itemMerges.keptItemId}
    where candidate.value not in (select id from ${itemIndex})`);
  return new Map(rows);
}
