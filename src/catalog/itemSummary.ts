import { and, count, eq } from 'drizzle-orm';
import { isInList } from './bulkSql';
import type { Catalog } from './catalog';
import { countIndexRows } from './itemSelects';
import { itemIndex, itemTags } from './schema';

/** What every one of a set of items has in common. */
export interface ItemSummary {
  areAllFavorites: boolean;
  sharedTagIds: string[];
}

/** Summarizes the live items among itemIds. */
export function summarizeItems(
  catalog: Catalog,
  itemIds: readonly string[],
): Promise<ItemSummary> {
  return catalog.read(async db => {
    const isListed = isInList(itemIndex.id, itemIds);
    const itemCount = await countIndexRows(db, isListed);
    const favoriteCount = await countIndexRows(
      db,
      and(isListed, eq(itemIndex.favorite, true)),
    );
    const sharedTags = await db
      .select({ tagId: itemTags.tagId })
      .from(itemTags)
      .where(isInList(itemTags.itemId, itemIds))
      .groupBy(itemTags.tagId)
      .having(eq(count(), itemCount));
    return {
      areAllFavorites: itemCount > 0 && favoriteCount === itemCount,
      sharedTagIds: sharedTags.map(row => row.tagId),
    };
  });
}
