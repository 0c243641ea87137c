import { and, eq, or, sql } from 'drizzle-orm';
import type { Catalog } from '@/catalog/catalog';
import { listRecords } from '@/catalog/records';
import { itemIndex, items } from '@/catalog/schema';
import { createSortKey, foldText } from '@/catalog/textKeys';
import type { Entities, NamedEntity } from '@/platform/automation';

/** Siri reads the whole index for each query. Older items are still found by their exact name. */
const MAX_INDEXED_ITEM_COUNT = 5000;

/** Returns the ID of the one live item with this ID or name; null when there are none or several. */
export async function findItemId(
  catalog: Catalog,
  idOrName: string,
): Promise<string | null> {
  const foldedName = foldText(idOrName);
  const hasName = and(
    eq(itemIndex.sortName, createSortKey(foldedName)),
    eq(itemIndex.foldedName, foldedName),
  );
  const rows = await catalog.read(db =>
    db
      .select({ id: itemIndex.id })
      .from(itemIndex)
      .where(or(eq(itemIndex.id, idOrName), hasName))
      .limit(2),
  );
  return rows.length === 1 ? rows[0].id : null;
}

async function listLibraryEntities(catalog: Catalog): Promise<NamedEntity[]> {
  const libraries = await catalog.read(db => listRecords(db, 'library'));
  return libraries.map(({ id, name }) => ({ id, name }));
}

export async function findLibrary(
  catalog: Catalog,
  idOrName: string,
): Promise<NamedEntity | undefined> {
  const foldedName = foldText(idOrName);
  return (await listLibraryEntities(catalog)).find(
    ({ id, name }) => id === idOrName || foldText(name) === foldedName,
  );
}

/** Lists the newest items first, since Siri suggests the first ones. */
export async function listEntities(catalog: Catalog): Promise<Entities> {
  return {
    items: await catalog.read(db =>
      db
        .select({
          id: itemIndex.id,
          name: sql<string>`json_extract(${items.record}, '$.name')`,
        })
        .from(itemIndex)
        .innerJoin(items, eq(items.id, itemIndex.id))
        .orderBy(itemIndex.dateRank, itemIndex.sortName)
        .limit(MAX_INDEXED_ITEM_COUNT),
    ),
    libraries: await listLibraryEntities(catalog),
  };
}
