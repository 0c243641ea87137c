import { eq, sql, type SQL } from 'drizzle-orm';
import type { Item, PrintRecord } from '@contracts/records';
import { insertRows, isInList } from './bulkSql';
import type { Database, Transaction } from './catalog';
import type { ItemAspect } from './changes';
import {
  itemFiles,
  itemIndex,
  itemMerges,
  itemTags,
  printIndex,
  prints,
} from './schema';
import { createSortKey, foldText } from './textKeys';

export interface Revision<Shape> {
  previous: Shape | undefined;
  next: Shape;
}

const ASPECT_BY_FIELD = [
  ['libraryId', 'library'],
  ['name', 'name'],
  ['notes', 'notes'],
  ['rating', 'rating'],
  ['favorite', 'favorite'],
  ['contentHash', 'content'],
] as const;

function listChangedAspects({ previous, next }: Revision<Item>): ItemAspect[] {
  if (
    !previous ||
    previous.deleted !== next.deleted ||
    previous.createdAt !== next.createdAt ||
    previous.format !== next.format
  ) {
    return ['existence'];
  }
  const aspects: ItemAspect[] = ASPECT_BY_FIELD.filter(
    ([field]) => previous[field] !== next[field],
  ).map(([, aspect]) => aspect);
  if (previous.tagIds.join() !== next.tagIds.join()) {
    aspects.push('tags');
  }
  return aspects;
}

function createIndexRow(item: Item): typeof itemIndex.$inferInsert {
  const foldedName = foldText(item.name);
  return {
    id: item.id,
    libraryId: item.libraryId,
    format: item.format,
    favorite: item.favorite,
    dateRank: -Date.parse(item.createdAt),
    ratingRank: -item.rating,
    sortName: createSortKey(foldedName),
    contentHash: item.contentHash,
    foldedName,
    foldedNotes: foldText(item.notes),
  };
}

/** Copies the file state that lists filter by into item_index. */
export async function indexFileState(
  db: Database,
  itemIds: string[],
): Promise<void> {
  if (itemIds.length === 0) {
    return;
  }
  // Trimming every character but the slash from the right leaves the directory path.
  const directory = sql`rtrim(${itemFiles.displayPath}, replace(${itemFiles.displayPath}, '/', ''))`;
  await db.run(sql`
    update ${itemIndex}
    set (isMissing, isAnalyzable, sourceDirectory) = (
      select ${itemFiles.isMissing}, ${itemFiles.isQueued} and not ${itemFiles.isMissing}, ${directory}
      from ${itemFiles} where ${itemFiles.itemId} = ${itemIndex.id}
    )
    where ${isInList(itemIndex.id, itemIds)}`);
}

async function indexItemTags(db: Database, items: Item[]): Promise<void> {
  if (items.length === 0) {
    return;
  }
  const itemIds = items.map(item => item.id);
  await db.delete(itemTags).where(isInList(itemTags.itemId, itemIds));
  const rows = items
    .filter(item => !item.deleted)
    .flatMap(item => item.tagIds.map(tagId => ({ itemId: item.id, tagId })));
  await insertRows(db, itemTags, rows, 'ignore');
}

/**
 * Indexes each matching print under its item, or under the item that this one was merged into:
 * an offline device can log a print on a duplicate before it learns of the merge.
 */
async function indexPrintOwners(
  { db, change }: Transaction,
  condition: SQL,
): Promise<void> {
  const owners = await db.values<[printId: string, itemId: string]>(sql`
    select ${printIndex.id}, coalesce(${itemMerges.keptItemId}, ${prints.record} ->> 'itemId') as ownerId
    from ${printIndex} join ${prints} on ${prints.id} = ${printIndex.id}
    left join ${itemMerges} on ${itemMerges.mergedItemId} = ${prints.record} ->> 'itemId'
    where ${condition} and ownerId <> ${printIndex.itemId}`);
  for (const [printId, itemId] of owners) {
    await db
      .update(printIndex)
      .set({ itemId })
      .where(eq(printIndex.id, printId));
    change.affectedItemIds.add(itemId);
    change.itemAspects.add('printed');
  }
}

async function indexMerges(
  tx: Transaction,
  revisions: Revision<Item>[],
): Promise<void> {
  const listMerges = (item: Item | undefined) =>
    item?.deleted && item.mergedIntoId
      ? [{ mergedItemId: item.id, keptItemId: item.mergedIntoId }]
      : [];
  const previousRows = revisions.flatMap(({ previous }) =>
    listMerges(previous),
  );
  const nextRows = revisions.flatMap(({ next }) => listMerges(next));
  if (previousRows.length === 0 && nextRows.length === 0) {
    return;
  }
  const previousIds = previousRows.map(row => row.mergedItemId);
  await tx.db
    .delete(itemMerges)
    .where(isInList(itemMerges.mergedItemId, previousIds));
  await insertRows(tx.db, itemMerges, nextRows, 'update');

  const previousOwnerIds = [
    ...previousRows.map(row => row.keptItemId),
    ...nextRows.map(row => row.mergedItemId),
  ];
  await indexPrintOwners(tx, isInList(printIndex.itemId, previousOwnerIds));
}

/** Updates the derived tables for written items, and notes what changed. */
export async function indexItems(
  tx: Transaction,
  revisions: Revision<Item>[],
): Promise<void> {
  const { db, change } = tx;
  const indexedItems: Item[] = [];
  const retaggedItems: Item[] = [];
  const addedItems: Item[] = [];
  const removedIds: string[] = [];
  for (const revision of revisions) {
    const item = revision.next;
    const aspects = listChangedAspects(revision);
    change.affectedItemIds.add(item.id);
    aspects.forEach(aspect => change.itemAspects.add(aspect));
    if (aspects.includes('existence')) {
      addedItems.push(item);
    }
    if (aspects.includes('existence') || aspects.includes('tags')) {
      retaggedItems.push(item);
    }
    if (item.deleted) {
      removedIds.push(item.id);
    } else if (aspects.length > 0) {
      indexedItems.push(item);
    }
  }

  if (removedIds.length > 0) {
    await db.delete(itemIndex).where(isInList(itemIndex.id, removedIds));
  }
  await insertRows(db, itemIndex, indexedItems.map(createIndexRow), 'update');
  await indexItemTags(db, retaggedItems);
  await indexMerges(tx, revisions);
  const unlinkedFiles = addedItems.map(item => ({
    itemId: item.id,
    displayPath: item.lastKnownPath,
  }));
  await insertRows(db, itemFiles, unlinkedFiles, 'ignore');
  await indexFileState(
    db,
    addedItems.map(item => item.id),
  );
}

/** Updates print_index for written prints, and notes the affected items. */
export async function indexPrints(
  tx: Transaction,
  revisions: Revision<PrintRecord>[],
): Promise<void> {
  const { db, change } = tx;
  const isWritten = isInList(
    printIndex.id,
    revisions.map(({ next }) => next.id),
  );
  const previousRows = await db
    .select({ itemId: printIndex.itemId })
    .from(printIndex)
    .where(isWritten);
  await db.delete(printIndex).where(isWritten);
  const rows = revisions
    .map(revision => revision.next)
    .filter(print => !print.deleted)
    .map(({ id, itemId, printedOn, updatedAt }) => ({
      id,
      itemId,
      printedOn,
      updatedAtMs: Date.parse(updatedAt),
    }));
  await insertRows(db, printIndex, rows, 'update');

  await indexPrintOwners(tx, isWritten);

  change.itemAspects.add('printed');
  for (const { itemId } of [...previousRows, ...rows]) {
    change.affectedItemIds.add(itemId);
  }
}
