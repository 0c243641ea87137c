import { and, eq, inArray, lte, not, or, sql, type SQL } from 'drizzle-orm';
import { isInList } from './bulkSql';
import type { Database } from './catalog';
import type { ItemAspect } from './changes';
import { itemIndex, itemTags, libraries, printIndex } from './schema';
import { loadMergedTags, selectItemTags } from './tags';
import { foldSearchText, foldText } from './textKeys';
import type { ItemQuery, ItemScope } from './types';

/** A filter on item_index; undefined matches every item. */
export type Condition = SQL | undefined;

export function createScopeCondition(scope: ItemScope): Condition {
  // SQLite uses a partial index only when the condition has a literal, not a parameter.
  switch (scope.kind) {
    case 'all':
      return undefined;
    case 'favorites':
      return sql`${itemIndex.favorite} = 1`;
    case 'missing':
      return sql`${itemIndex.isMissing} = 1`;
    case 'library':
      return eq(itemIndex.libraryId, scope.libraryId);
    case 'unfiled':
      return sql`coalesce(${itemIndex.libraryId}, '') not in (
        select ${libraries.id} from ${libraries} where not ${libraries.deleted})`;
  }
}

function hasAnyTag(tagIds: string[]): SQL {
  return sql`${itemIndex.id} in (
    select ${itemTags.itemId} from ${itemTags} where ${isInList(itemTags.tagId, tagIds)})`;
}

async function createTextAndTagCondition(
  db: Database,
  { searchText = '', tagIds = [] }: ItemQuery,
): Promise<Condition> {
  const needle = foldSearchText(searchText);
  if (needle === '' && tagIds.length === 0) {
    return undefined;
  }
  const tags = await loadMergedTags(db);
  const conditions: Condition[] = selectItemTags(tags, tagIds).map(tag =>
    hasAnyTag(tag.ids),
  );
  if (needle !== '') {
    const matchingTagIds = tags
      .filter(tag => foldText(tag.name).includes(needle))
      .flatMap(tag => tag.ids);
    conditions.push(
      or(
        sql`instr(${itemIndex.foldedName}, ${needle})`,
        sql`instr(${itemIndex.foldedNotes}, ${needle})`,
        matchingTagIds.length > 0 ? hasAnyTag(matchingTagIds) : undefined,
      ),
    );
  }
  return and(...conditions);
}

function createPrintedCondition(isPrinted: boolean): SQL {
  const hasPrint = sql`exists (
    select 1 from ${printIndex} where ${printIndex.itemId} = ${itemIndex.id})`;
  return isPrinted ? hasPrint : not(hasPrint);
}

export async function createQueryCondition(
  db: Database,
  query: ItemQuery,
): Promise<Condition> {
  const { scope, formats, minimumRating, isPrinted, sourceDirectory } = query;
  return and(
    createScopeCondition(scope),
    sourceDirectory === undefined
      ? undefined
      : eq(itemIndex.sourceDirectory, sourceDirectory),
    formats?.length ? inArray(itemIndex.format, formats) : undefined,
    minimumRating ? lte(itemIndex.ratingRank, -minimumRating) : undefined,
    await createTextAndTagCondition(db, query),
    isPrinted === undefined ? undefined : createPrintedCondition(isPrinted),
  );
}

/** Returns the aspects whose change can alter which items match the query, or their order. */
export function listQueryAspects(query: ItemQuery): ItemAspect[] {
  const { scope, searchText, tagIds, minimumRating } = query;
  const isRelevant: Partial<Record<ItemAspect, unknown>> = {
    existence: true,
    name: true,
    library: scope.kind === 'library' || scope.kind === 'unfiled',
    favorite: scope.kind === 'favorites',
    missing: scope.kind === 'missing',
    notes: searchText,
    tags: searchText || tagIds?.length,
    rating: query.sort === 'rating' || minimumRating,
    printed: query.isPrinted !== undefined,
    directory: query.isGrouped || query.sourceDirectory !== undefined,
  };
  return (Object.keys(isRelevant) as ItemAspect[]).filter(
    aspect => isRelevant[aspect],
  );
}
