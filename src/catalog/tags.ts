import { count, countDistinct } from 'drizzle-orm';
import { v4 as createUuid } from 'uuid';
import type { Tag } from '@contracts/records';
import { isInList } from './bulkSql';
import type { Catalog, Database } from './catalog';
import { CatalogError } from './errors';
import { tagInputSchema, type TagInput } from './inputs';
import { getLiveRecord, listRecords } from './records';
import { itemTags } from './schema';
import { compareNames } from './textKeys';
import type { TagSummary, Undo } from './types';
import { deleteRecords, patchRecords, writeUndoably } from './undoableEdits';
import { saveEdits } from './writeRecords';

type MergedTag = Omit<TagSummary, 'itemCount'>;

/** Names that differ only in case or Unicode composition are the same name. */
function getNameKey(name: string): string {
  return name.trim().normalize('NFC').toLowerCase();
}

/** Returns one tag per name. Every device picks the same representative: the lowest ID. */
export async function loadMergedTags(db: Database): Promise<MergedTag[]> {
  const tagByName = new Map<string, MergedTag>();
  for (const tag of await listRecords(db, 'tag')) {
    const nameKey = getNameKey(tag.name);
    const merged = tagByName.get(nameKey) ?? { ...tag, ids: [] };
    merged.ids.push(tag.id);
    tagByName.set(nameKey, merged);
  }
  return [...tagByName.values()];
}

/** Rejects with `recordNotFound` when the tag is deleted. */
export async function getSameNameTagIds(
  db: Database,
  tagId: string,
): Promise<string[]> {
  const [tag] = selectItemTags(await loadMergedTags(db), [tagId]);
  if (!tag) {
    throw new CatalogError('recordNotFound', `no live tag has id ${tagId}`);
  }
  return tag.ids;
}

/** Returns the tags that tagIds refers to, each once, omitting deleted ones. */
export function selectItemTags<Merged extends MergedTag>(
  tags: readonly Merged[],
  tagIds: readonly string[],
): Merged[] {
  return tags.filter(tag => tag.ids.some(id => tagIds.includes(id)));
}

export function findTagByName<Merged extends MergedTag>(
  tags: readonly Merged[],
  name: string,
): Merged | undefined {
  return tags.find(tag => getNameKey(tag.name) === getNameKey(name));
}

export function isTagNameTaken(
  tags: readonly MergedTag[],
  name: string,
  exceptTagId?: string,
): boolean {
  const tag = findTagByName(tags, name);
  return tag !== undefined && !tag.ids.some(id => id === exceptTagId);
}

async function countTaggedItems(
  db: Database,
  tagIds: string[],
): Promise<number> {
  const [{ itemCount }] = await db
    .select({ itemCount: countDistinct(itemTags.itemId) })
    .from(itemTags)
    .where(isInList(itemTags.tagId, tagIds));
  return itemCount;
}

/** Returns the tags in natural name order. */
export function listTags(catalog: Catalog): Promise<TagSummary[]> {
  return catalog.read(async db => {
    const countRows = await db
      .select({ tagId: itemTags.tagId, itemCount: count() })
      .from(itemTags)
      .groupBy(itemTags.tagId);
    const countById = new Map(countRows.map(row => [row.tagId, row.itemCount]));
    const summaries: TagSummary[] = [];
    for (const tag of await loadMergedTags(db)) {
      const itemCount =
        tag.ids.length === 1
          ? (countById.get(tag.id) ?? 0)
          : await countTaggedItems(db, tag.ids);
      summaries.push({ ...tag, itemCount });
    }
    return summaries.sort((left, right) => compareNames(left.name, right.name));
  });
}

async function validateTagInput(
  db: Database,
  input: TagInput,
  editedTagId?: string,
): Promise<TagInput> {
  const fields = tagInputSchema.parse(input);
  if (isTagNameTaken(await loadMergedTags(db), fields.name, editedTagId)) {
    throw new CatalogError(
      'duplicateTagName',
      `another tag has the name ${fields.name}`,
    );
  }
  return fields;
}

export function createTag(catalog: Catalog, input: TagInput): Promise<Tag> {
  return catalog.write(async tx => {
    const fields = await validateTagInput(tx.db, input);
    const id = createUuid();
    await saveEdits(tx, 'tag', [{ ...fields, id, deleted: false }]);
    return getLiveRecord(tx.db, 'tag', id);
  });
}

export function updateTag(
  catalog: Catalog,
  tagId: string,
  input: TagInput,
): Promise<void> {
  return catalog.write(async tx => {
    const fields = await validateTagInput(tx.db, input, tagId);
    const tagIds = await getSameNameTagIds(tx.db, tagId);
    await patchRecords(tx, 'tag', tagIds, () => fields);
  });
}

/** Writes only tombstones: rewriting each item would overwrite edits from other devices. */
export function deleteTag(catalog: Catalog, tagId: string): Promise<Undo> {
  return writeUndoably(catalog, async tx => [
    await deleteRecords(tx, 'tag', await getSameNameTagIds(tx.db, tagId)),
  ]);
}
