import { count, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { Database } from './catalog';
import { loadItems } from './catalogItems';
import type { Condition } from './itemConditions';
import { itemIndex } from './schema';
import type { CatalogItem, ItemSort, PageCursor } from './types';

export const PREVIEW_COUNT = 3;
const PREVIEW_CANDIDATE_COUNT = 8;

/** Ties are broken by name, then by ID, so each sort is a total order. */
export const SORT_COLUMNS: Record<ItemSort, SQLiteColumn[]> = {
  name: [itemIndex.sortName, itemIndex.id],
  dateAdded: [itemIndex.dateRank, itemIndex.sortName, itemIndex.id],
  rating: [itemIndex.ratingRank, itemIndex.sortName, itemIndex.id],
};

export function joinTerms(terms: SQLWrapper[]): SQL {
  return sql.join(terms, sql`, `);
}

export function isAfterCursor(
  sortTerms: SQLWrapper[],
  cursor: PageCursor | null,
): Condition {
  return cursor ? sql`(${joinTerms(sortTerms)}) > ${cursor}` : undefined;
}

export async function selectItemIds(
  db: Database,
  condition: Condition,
  sort: ItemSort,
  limit = -1,
): Promise<string[]> {
  const rows = await db
    .select({ id: itemIndex.id })
    .from(itemIndex)
    .where(condition)
    .orderBy(...SORT_COLUMNS[sort])
    .limit(limit)
    .values();
  return rows.map(([id]: string[]) => id);
}

export async function countIndexRows(
  db: Database,
  condition: Condition,
): Promise<number> {
  const [{ rowCount }] = await db
    .select({ rowCount: count() })
    .from(itemIndex)
    .where(condition);
  return rowCount;
}

function hasPreview(item: CatalogItem): boolean {
  return item.thumbnailHash !== null || item.isAnalysisPending;
}

/** Returns three of the first matching items, preferring those that have or await a thumbnail. */
export async function loadPreviewItems(
  db: Database,
  condition: Condition,
  sort: ItemSort,
): Promise<CatalogItem[]> {
  const candidates = await loadItems(
    db,
    await selectItemIds(db, condition, sort, PREVIEW_CANDIDATE_COUNT),
  );
  return [
    ...candidates.filter(hasPreview),
    ...candidates.filter(item => !hasPreview(item)),
  ].slice(0, PREVIEW_COUNT);
}
