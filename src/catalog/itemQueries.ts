import { and, sql, type SQLWrapper } from 'drizzle-orm';
import type { Catalog, Database } from './catalog';
import { loadItems } from './catalogItems';
import { createQueryCondition, type Condition } from './itemConditions';
import { loadGroupedPage } from './itemGroups';
import {
  countIndexRows,
  isAfterCursor,
  joinTerms,
  selectItemIds,
  SORT_COLUMNS,
} from './itemSelects';
import { itemIndex } from './schema';
import type { ItemPage, ItemQuery, PageCursor } from './types';

export const PAGE_SIZE = 60;

/**
 * A search may have to read every row. A table scan does that four times faster than a walk along
 * the sort index, which the unary plus keeps SQLite from using.
 */
function getSortTerms({ sort, searchText }: ItemQuery): SQLWrapper[] {
  const columns = SORT_COLUMNS[sort];
  return searchText ? columns.map(column => sql`+${column}`) : columns;
}

async function loadFlatPage(
  db: Database,
  condition: Condition,
  query: ItemQuery,
  cursor: PageCursor | null,
  pageSize: number,
): Promise<ItemPage> {
  const sortTerms = getSortTerms(query);
  const sortKeys = await db.values<PageCursor>(sql`
    select ${joinTerms(sortTerms)} from ${itemIndex}
    where ${and(isAfterCursor(sortTerms, cursor), condition) ?? sql`true`}
    order by ${joinTerms(sortTerms)}
    limit ${pageSize + 1}`);
  const itemIds = sortKeys
    .slice(0, pageSize)
    .map(sortKey => String(sortKey[sortKey.length - 1]));
  const items = await loadItems(db, itemIds);
  return {
    entries: items.map(item => ({ kind: 'item', key: item.id, item })),
    nextCursor: sortKeys.length > pageSize ? sortKeys[pageSize - 1] : null,
  };
}

/** Returns the page after cursor. Paging is by key, so writes between pages shift nothing. */
export function listItems(
  catalog: Catalog,
  query: ItemQuery,
  cursor: PageCursor | null = null,
  pageSize: number = PAGE_SIZE,
): Promise<ItemPage> {
  const isGrouped = query.isGrouped && query.sourceDirectory === undefined;
  const loadPage = isGrouped ? loadGroupedPage : loadFlatPage;
  return catalog.read(async db =>
    loadPage(
      db,
      await createQueryCondition(db, query),
      query,
      cursor,
      pageSize,
    ),
  );
}

/** Counts items, also when the query groups them. */
export function countItems(
  catalog: Catalog,
  query: ItemQuery,
): Promise<number> {
  return catalog.read(async db =>
    countIndexRows(db, await createQueryCondition(db, query)),
  );
}

export function listItemIds(
  catalog: Catalog,
  query: ItemQuery,
): Promise<string[]> {
  return catalog.read(async db =>
    selectItemIds(db, await createQueryCondition(db, query), query.sort),
  );
}
