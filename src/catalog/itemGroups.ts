import { sql } from 'drizzle-orm';
import { isInList } from './bulkSql';
import type { Database } from './catalog';
import { loadItems } from './catalogItems';
import type { Condition } from './itemConditions';
import { joinTerms, PREVIEW_COUNT, SORT_COLUMNS } from './itemSelects';
import { indexById } from './records';
import { itemIndex } from './schema';
import { createSortKey, foldText } from './textKeys';
import type {
  CatalogItem,
  GridEntry,
  ItemPage,
  ItemQuery,
  ItemSort,
  PageCursor,
} from './types';

/** Model sites put the parts in a subdirectory with one of these names. */
const GENERIC_DIRECTORY_NAME = /^(files|models?|parts|stls?|3mfs?)$/i;

const RANK_TERMS = {
  name: sql`0`,
  dateAdded: sql`min(${itemIndex.dateRank})`,
  rating: sql`min(${itemIndex.ratingRank})`,
};

type SortKey = [rank: number, sortName: string, sourceDirectory: string];

interface Group {
  sourceDirectory: string;
  itemCount: number;
  sortKey: SortKey;
}

function getGroupName(sourceDirectory: string): string {
  const [name = '', parentName] = sourceDirectory
    .split('/')
    .filter(Boolean)
    .reverse();
  return parentName && GENERIC_DIRECTORY_NAME.test(name)
    ? `${parentName} / ${name}`
    : name;
}

function compareSortKeys(left: PageCursor, right: PageCursor): number {
  const index = left.findIndex((value, term) => value !== right[term]);
  if (index === -1) {
    return 0;
  }
  return left[index] < right[index] ? -1 : 1;
}

/** A group sorts by its best rank, then by the name that its card shows. */
async function loadSortedGroups(
  db: Database,
  condition: Condition,
  sort: ItemSort,
): Promise<Group[]> {
  const rows = await db.values<[string, number, number, string]>(sql`
    select ${itemIndex.sourceDirectory}, count(*), ${RANK_TERMS[sort]}, min(${itemIndex.sortName})
    from ${itemIndex} where ${condition ?? sql`true`}
    group by ${itemIndex.sourceDirectory}`);
  return rows
    .map(([sourceDirectory, itemCount, rank, itemSortName]): Group => {
      const sortName =
        itemCount === 1
          ? itemSortName
          : createSortKey(foldText(getGroupName(sourceDirectory)));
      const sortKey: SortKey = [rank, sortName, sourceDirectory];
      return { sourceDirectory, itemCount, sortKey };
    })
    .sort((left, right) => compareSortKeys(left.sortKey, right.sortKey));
}

async function loadPreviewsByDirectory(
  db: Database,
  condition: Condition,
  sort: ItemSort,
  directories: string[],
): Promise<Map<string, CatalogItem[]>> {
  const rows = await db.values<[string, string]>(sql`
    select id, sourceDirectory from (
      select ${itemIndex.id}, ${itemIndex.sourceDirectory}, row_number() over (
        partition by ${itemIndex.sourceDirectory} order by ${joinTerms(SORT_COLUMNS[sort])}
      ) as position
      from ${itemIndex} indexed by item_directory
      where ${isInList(itemIndex.sourceDirectory, directories)} and ${condition ?? sql`true`}
    ) where position <= ${PREVIEW_COUNT} order by position`);
  const itemIds = rows.map(([itemId]) => itemId);
  const itemById = indexById(await loadItems(db, itemIds));
  const previews = new Map<string, CatalogItem[]>();
  for (const [itemId, directory] of rows) {
    const items = previews.get(directory) ?? [];
    previews.set(directory, [...items, itemById.get(itemId)!]);
  }
  return previews;
}

function createEntry(
  { sourceDirectory, itemCount }: Group,
  previewItems: CatalogItem[],
): GridEntry {
  if (itemCount === 1) {
    return { kind: 'item', key: previewItems[0].id, item: previewItems[0] };
  }
  return {
    kind: 'group',
    key: `directory:${sourceDirectory}`,
    sourceDirectory,
    name: getGroupName(sourceDirectory),
    itemCount,
    previewItems,
  };
}

/** Returns one entry per source directory; a directory with one item yields that item. */
export async function loadGroupedPage(
  db: Database,
  condition: Condition,
  { sort }: ItemQuery,
  cursor: PageCursor | null,
  pageSize: number,
): Promise<ItemPage> {
  const remainingGroups = (await loadSortedGroups(db, condition, sort)).filter(
    group => !cursor || compareSortKeys(group.sortKey, cursor) > 0,
  );
  const groups = remainingGroups.slice(0, pageSize);
  const previews = await loadPreviewsByDirectory(
    db,
    condition,
    sort,
    groups.map(group => group.sourceDirectory),
  );
  return {
    entries: groups.map(group =>
      createEntry(group, previews.get(group.sourceDirectory) ?? []),
    ),
    nextCursor:
      remainingGroups.length > pageSize ? groups[pageSize - 1].sortKey : null,
  };
}
