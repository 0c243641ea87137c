import { takeSnapshot } from '@/backup/snapshot';
import {
  countDuplicateGroups,
  listDuplicates,
  mergeDuplicates,
} from '@/catalog/duplicates';
import { editItem, getItem, getItems } from '@/catalog/items';
import { createLibrary, listLibraries } from '@/catalog/libraries';
import { deletePrint, listPrints } from '@/catalog/prints';
import { getRecords } from '@/catalog/records';
import { applyRemoteRecords, saveRestored } from '@/catalog/writeRecords';
import { openTestCatalog } from '../fakes/catalog';
import { buildItem, buildPrint, buildTag } from '../fakes/records';

const [firstTagId, secondTagId] = [buildTag().id, buildTag().id];
const kept = buildItem({
  contentHash: 'same',
  notes: 'Use a brim',
  tagIds: [firstTagId],
});
const copy = buildItem({
  name: 'a copy',
  lastKnownPath: '/Models/a copy.stl',
  createdAt: '2026-02-01T00:00:00.000Z',
  contentHash: 'same',
  notes: 'Print slowly',
  tagIds: [firstTagId, secondTagId],
  rating: 4,
  favorite: true,
});
const different = buildItem({ contentHash: 'other' });
const print = buildPrint({ itemId: copy.id });
let catalog;

beforeEach(async () => {
  catalog = await openTestCatalog();
  await catalog.write(async tx => {
    const unanalyzedItems = [buildItem(), buildItem()];
    await saveRestored(tx, 'item', [copy, kept, different, ...unanalyzedItems]);
    await saveRestored(tx, 'print', [print]);
  });
});

const mergeIntoKept = (itemId = copy.id) =>
  mergeDuplicates(catalog, [{ keptItemId: kept.id, mergedItemIds: [itemId] }]);

it('lists items with identical content, oldest first', async () => {
  expect(await listDuplicates(catalog)).toMatchObject([
    { isSameFile: false, items: [{ id: kept.id }, { id: copy.id }] },
  ]);
});

it('counts the groups', async () => {
  expect(await countDuplicateGroups(catalog)).toBe(1);
});

it('keeps all tags, notes, the rating and the favorite', async () => {
  await mergeIntoKept();
  expect(await getItem(catalog, kept.id)).toMatchObject({
    name: kept.name,
    tagIds: [firstTagId, secondTagId],
    notes: 'Use a brim\n\nPrint slowly',
    rating: 4,
    favorite: true,
  });
});

it('keeps a name that the user gave to the same file on another device', async () => {
  const renamed = buildItem({ name: 'Test cube', contentHash: 'same' });
  await catalog.write(tx => saveRestored(tx, 'item', [renamed]));
  await mergeIntoKept(renamed.id);
  expect((await getItem(catalog, kept.id))?.name).toBe('Test cube');
});

it('moves the prints', async () => {
  await mergeIntoKept();
  expect(await listPrints(catalog, kept.id)).toMatchObject([
    { id: print.id, itemId: kept.id },
  ]);
});

describe('a print that an offline device logged on the merged item', () => {
  let undoMerge;

  beforeEach(async () => {
    await deletePrint(catalog, print.id);
    undoMerge = await mergeIntoKept();
    const latePrint = { ...buildPrint({ itemId: copy.id }), type: 'print' };
    await catalog.write(tx => applyRemoteRecords(tx, [latePrint]));
  });

  it('is listed for the kept item', async () => {
    expect(await listPrints(catalog, kept.id)).toHaveLength(1);
  });

  it('marks the kept item printed', async () => {
    expect((await getItem(catalog, kept.id))?.isPrinted).toBe(true);
  });

  it('is backed up with the kept item', async () => {
    const { prints } = await takeSnapshot(catalog, () => undefined);
    expect(prints).toMatchObject([{ itemId: kept.id }]);
  });

  it('returns to its own item on Undo', async () => {
    await undoMerge();
    expect(await listPrints(catalog, copy.id)).toHaveLength(1);
  });
});

describe('the library of the merged item', () => {
  async function fileItems(libraryName: string, itemIds: string[]) {
    const { id } = await createLibrary(catalog, {
      name: libraryName,
      icon: 'box',
    });
    for (const itemId of itemIds) {
      await editItem(catalog, itemId, { libraryId: id });
    }
  }

  const listItemCounts = async () =>
    (await listLibraries(catalog)).map(library => library.itemCount);

  beforeEach(() => fileItems('Parts', [kept.id]));

  it("is deleted when it is emptied and has the name of the kept item's", async () => {
    await fileItems('parts', [copy.id]);
    await mergeIntoKept();
    expect(await listItemCounts()).toEqual([1]);
  });

  it('returns on Undo', async () => {
    await fileItems('Parts', [copy.id]);
    const undo = await mergeIntoKept();
    await undo();
    expect(await listItemCounts()).toEqual([1, 1]);
  });

  it('stays when it has another name', async () => {
    await fileItems('Downloads', [copy.id]);
    await mergeIntoKept();
    expect(await listItemCounts()).toEqual([1, 0]);
  });

  it('stays when it has another item', async () => {
    await fileItems('Parts', [copy.id, different.id]);
    await mergeIntoKept();
    expect(await listItemCounts()).toEqual([1, 1]);
  });
});

it('names the kept item on the tombstone', async () => {
  await mergeIntoKept();
  expect(
    await catalog.read(db => getRecords(db, 'item', [copy.id])),
  ).toMatchObject([{ deleted: true, mergedIntoId: kept.id }]);
});

it('skips an item with other content', async () => {
  await mergeIntoKept(different.id);
  expect(await getItem(catalog, different.id)).not.toBeNull();
});

it('merges nothing when the notes would exceed the limit', async () => {
  await editItem(catalog, copy.id, { notes: 'n'.repeat(20_000) });
  await expect(mergeIntoKept()).rejects.toMatchObject({
    code: 'invalidRecord',
  });
  expect(await listDuplicates(catalog)).toHaveLength(1);
});

it('restores both items and the print on Undo', async () => {
  const undo = await mergeIntoKept();
  await undo();
  expect(await getItems(catalog, [kept.id, copy.id])).toMatchObject([
    { ...kept, updatedAt: expect.any(String), isPrinted: false },
    { ...copy, updatedAt: expect.any(String), isPrinted: true },
  ]);
});
