import { sql } from 'drizzle-orm';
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

async function indexMerges(
  db: Database,
  revisions: Revision<Item>[],
): Promise<void> {
  const formerlyMergedIds = revisions.flatMap(({ previous }) =>
    previous?.mergedIntoId ? [previous.id] : [],
  );
  if (formerlyMergedIds.length > 0) {
    await db
      .delete(itemMerges)
      .where(isInList(itemMerges.mergedItemId, formerlyMergedIds));
  }
  const rows = revisions.flatMap(({ next }) =>
    next.deleted && next.mergedIntoId
      ? [{ mergedItemId: next.id, keptItemId: next.mergedIntoId }]
      : [],
  );
  await insertRows(db, itemMerges, rows, 'update');
}

/** Updates the derived tables for written items, and notes what changed. */
export async function indexItems(
  { db, change }: Transaction,
  revisions: Revision<Item>[],
): Promise<void> {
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
  await indexMerges(db, revisions);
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
  { db, change }: Transaction,
  revisions: Revision<PrintRecord>[],
): Promise<void> {
  const prints = revisions.map(revision => revision.next);
  const printIds = prints.map(print => print.id);
  await db.delete(printIndex).where(isInList(printIndex.id, printIds));
  const rows = prints
    .filter(print => !print.deleted)
    .map(({ id, itemId, printedOn, updatedAt }) => ({
      id,
      itemId,
      printedOn,
      updatedAtMs: Date.parse(updatedAt),
    }));
  await insertRows(db, printIndex, rows, 'update');

  change.itemAspects.add('printed');
  for (const { previous, next } of revisions) {
    change.affectedItemIds.add(next.itemId);
    change.affectedItemIds.add((previous ?? next).itemId);
  }
}
