import type { Item } from '@contracts/records';
import type { Catalog, Database } from './catalog';
import { loadItems } from './catalogItems';
import { itemNameSchema } from './inputs';
import { getLiveRecord } from './records';
import { getSameNameTagIds } from './tags';
import type { CatalogItem, Undo } from './types';
import { patchRecords, writeUndoably } from './undoableEdits';

export type ItemPatch = Partial<
  Pick<
    Item,
    | 'name'
    | 'notes'
    | 'description'
    | 'rating'
    | 'favorite'
    | 'densityGcm3'
    | 'libraryId'
    | 'tagIds'
    | 'cloudCopyPath'
    | 'uploadedCopyHash'
  >
>;

export type BulkEdit =
  | { kind: 'addTag' | 'removeTag'; tagId: string }
  | { kind: 'move'; libraryId: string | null }
  | { kind: 'favorite'; favorite: boolean }
  | { kind: 'delete' };

/** Returns null for an item that is absent or deleted. */
export async function getItem(
  catalog: Catalog,
  itemId: string,
): Promise<CatalogItem | null> {
  const [item] = await getItems(catalog, [itemId]);
  return item ?? null;
}

export function getItems(
  catalog: Catalog,
  itemIds: readonly string[],
): Promise<CatalogItem[]> {
  return catalog.read(db => loadItems(db, itemIds));
}

function getDescriptionFields(item: Item, text: string | null): Partial<Item> {
  const description = text || null;
  if (description === item.description) {
    return {};
  }
  return {
    description,
    descriptionState: description ? 'done' : 'none',
    isDescriptionEdited: true,
  };
}

function completePatch(
  item: Item,
  { name, description, ...fields }: ItemPatch,
): Partial<Item> {
  return {
    ...fields,
    name: name === undefined ? item.name : itemNameSchema.parse(name),
    ...(description === undefined
      ? {}
      : getDescriptionFields(item, description)),
  };
}

/** A deleted item is edited too and stays deleted, so that Undo brings back text typed last. */
export async function editItem(
  catalog: Catalog,
  itemId: string,
  patch: ItemPatch,
): Promise<void> {
  await catalog.write(tx =>
    patchRecords(tx, 'item', [itemId], item => completePatch(item, patch)),
  );
}

async function prepareBulkEdit(
  db: Database,
  edit: BulkEdit,
): Promise<(item: Item) => Partial<Item> | null> {
  switch (edit.kind) {
    case 'addTag':
    case 'removeTag': {
      const tagIds = await getSameNameTagIds(db, edit.tagId);
      const hasTag = (item: Item) =>
        item.tagIds.some(id => tagIds.includes(id));
      return edit.kind === 'addTag'
        ? item =>
            hasTag(item) ? null : { tagIds: [...item.tagIds, edit.tagId] }
        : item =>
            hasTag(item)
              ? { tagIds: item.tagIds.filter(id => !tagIds.includes(id)) }
              : null;
    }
    case 'move':
      if (edit.libraryId) {
        await getLiveRecord(db, 'library', edit.libraryId);
      }
      return () => ({ libraryId: edit.libraryId });
    case 'favorite':
      return () => ({ favorite: edit.favorite });
    case 'delete':
      return () => ({ deleted: true });
  }
}

/** Applies one edit to every live item among itemIds, in one transaction. */
export function editItems(
  catalog: Catalog,
  itemIds: readonly string[],
  edit: BulkEdit,
): Promise<Undo> {
  return writeUndoably(catalog, async tx => {
    const createPatch = await prepareBulkEdit(tx.db, edit);
    return [
      await patchRecords(tx, 'item', itemIds, item =>
        item.deleted ? null : createPatch(item),
      ),
    ];
  });
}
