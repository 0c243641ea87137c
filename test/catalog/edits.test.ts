import { countItems } from '@/catalog/itemQueries';
import { editItem, editItems, getItem, getItems } from '@/catalog/items';
import {
  countScopes,
  createLibrary,
  deleteLibrary,
  listLibraries,
  reorderLibraries,
  updateLibrary,
} from '@/catalog/libraries';
import {
  createTag,
  deleteTag,
  listTags,
  selectItemTags,
  updateTag,
} from '@/catalog/tags';
import { saveRestored } from '@/catalog/writeRecords';
import { openTestCatalog } from '../fakes/catalog';
import { buildItem, buildTag } from '../fakes/records';

let catalog;

beforeEach(async () => {
  catalog = await openTestCatalog();
});

const addLibrary = name => createLibrary(catalog, { name, icon: 'box' });
const addTag = name => createTag(catalog, { name, color: 'blue' });

async function addItems(...fieldSets) {
  const items = fieldSets.map(buildItem);
  await catalog.write(tx => saveRestored(tx, 'item', items));
  return items.map(item => item.id);
}

describe('libraries', () => {
  const listNames = async () =>
    (await listLibraries(catalog)).map(library => library.name);

  it.each(['', '   ', 'n'.repeat(61)])('rejects the name "%s"', async name => {
    await expect(addLibrary(name)).rejects.toThrow();
  });

  it('trims an edited name', async () => {
    const { id } = await addLibrary('Parts');
    await updateLibrary(catalog, id, { name: ' Gifts ', icon: 'gift' });
    expect(await listNames()).toEqual(['Gifts']);
  });

  it('appends a new library to the chosen order', async () => {
    const [first, second] = [await addLibrary('a'), await addLibrary('b')];
    await reorderLibraries(catalog, [second.id, first.id]);
    await addLibrary('c');
    expect(await listNames()).toEqual(['b', 'a', 'c']);
  });

  it('counts the items and previews three, thumbnails first', async () => {
    const { id: libraryId } = await addLibrary('Parts');
    await addItems(
      { libraryId, name: 'a' },
      ...[...'bcd'].map(name => ({ libraryId, name, thumbnailHash: name })),
      { name: 'unfiled' },
    );
    expect(await listLibraries(catalog)).toMatchObject([
      { itemCount: 4, previewItems: [...'bcd'].map(name => ({ name })) },
    ]);
  });

  describe('deletion', () => {
    let libraryId, itemId;

    beforeEach(async () => {
      libraryId = (await addLibrary('Parts')).id;
      [itemId] = await addItems({ libraryId });
    });

    it('moves kept items to Unfiled without rewriting them', async () => {
      const itemBefore = await getItem(catalog, itemId);
      await deleteLibrary(catalog, libraryId, { keepItems: true });
      expect((await countScopes(catalog)).unfiled).toBe(1);
      expect(await getItem(catalog, itemId)).toEqual(itemBefore);
    });

    it('deletes the items that are not kept', async () => {
      await deleteLibrary(catalog, libraryId, { keepItems: false });
      expect(await getItem(catalog, itemId)).toBeNull();
    });

    it('restores the library and its items on Undo', async () => {
      const undo = await deleteLibrary(catalog, libraryId, {
        keepItems: false,
      });
      await undo();
      expect(await listLibraries(catalog)).toMatchObject([{ itemCount: 1 }]);
    });
  });
});

describe('tags', () => {
  it('rejects a name that differs only in case', async () => {
    await addTag('PETG');
    await expect(addTag(' petg')).rejects.toMatchObject({
      code: 'duplicateTagName',
    });
  });

  it('lets a tag change the case of its own name', async () => {
    const { id } = await addTag('petg');
    await updateTag(catalog, id, { name: 'PETG', color: 'red' });
    expect(await listTags(catalog)).toMatchObject([
      { name: 'PETG', color: 'red' },
    ]);
  });

  it('hides a deleted tag from its items', async () => {
    const { id } = await addTag('PETG');
    await deleteTag(catalog, id);
    expect(selectItemTags(await listTags(catalog), [id])).toEqual([]);
  });

  describe('with one name from two devices', () => {
    const tags = [buildTag(), buildTag()];
    const [firstId, secondId] = tags.map(tag => tag.id);
    let itemIds;

    beforeEach(async () => {
      await catalog.write(tx => saveRestored(tx, 'tag', tags));
      itemIds = await addItems(
        { tagIds: [firstId, secondId] },
        { tagIds: [secondId] },
      );
    });

    it('lists one tag and counts each item once', async () => {
      expect(await listTags(catalog)).toMatchObject([{ itemCount: 2 }]);
    });

    it('filters by both', async () => {
      const query = { scope: { kind: 'all' }, sort: 'name', tagIds: [firstId] };
      expect(await countItems(catalog, query)).toBe(2);
    });

    it('renames both', async () => {
      await updateTag(catalog, firstId, { name: 'ASA', color: 'red' });
      expect(await listTags(catalog)).toMatchObject([{ name: 'ASA' }]);
    });

    it('deletes both', async () => {
      await deleteTag(catalog, firstId);
      expect(await listTags(catalog)).toEqual([]);
    });

    it('removes both from items', async () => {
      await editItems(catalog, itemIds, { kind: 'removeTag', tagId: firstId });
      expect(await listTags(catalog)).toMatchObject([{ itemCount: 0 }]);
    });
  });
});

describe('items', () => {
  it('rejects an empty name', async () => {
    const [itemId] = await addItems({});
    await expect(editItem(catalog, itemId, { name: ' ' })).rejects.toThrow(
      'Enter a name.',
    );
  });

  it('writes nothing for an edit that changes nothing', async () => {
    const [itemId] = await addItems({ name: 'cube' });
    const itemBefore = await getItem(catalog, itemId);
    await editItem(catalog, itemId, { name: 'cube', description: '' });
    expect(await getItem(catalog, itemId)).toEqual(itemBefore);
  });

  it('adds a tag once', async () => {
    const { id: tagId } = await addTag('PETG');
    const itemIds = await addItems({ tagIds: [tagId] }, {});
    await editItems(catalog, itemIds, { kind: 'addTag', tagId });
    expect((await getItems(catalog, itemIds)).map(item => item.tagIds)).toEqual(
      [[tagId], [tagId]],
    );
  });

  it('refuses a move into a deleted library', async () => {
    const { id: libraryId } = await addLibrary('Parts');
    await deleteLibrary(catalog, libraryId, { keepItems: true });
    await expect(
      editItems(catalog, await addItems({}), { kind: 'move', libraryId }),
    ).rejects.toMatchObject({ code: 'recordNotFound' });
  });

  it('restores each item’s own previous value on Undo', async () => {
    const itemIds = await addItems({ favorite: true }, { favorite: false });
    const edit = { kind: 'favorite', favorite: true } as const;
    const undo = await editItems(catalog, itemIds, edit);
    await undo();
    expect(await getItems(catalog, itemIds)).toMatchObject([
      { favorite: true },
      { favorite: false },
    ]);
  });

  it('keeps a later edit of another field on Undo', async () => {
    const [itemId] = await addItems({});
    const undo = await editItems(catalog, [itemId], { kind: 'delete' });
    await editItem(catalog, itemId, { notes: 'typed last' });
    await undo();
    expect((await getItem(catalog, itemId))?.notes).toBe('typed last');
  });

  it('deletes 5,000 items in one transaction', async () => {
    const itemIds = await addItems(...Array(5000).fill({}));
    const listener = jest.fn();
    catalog.subscribe(listener);
    await editItems(catalog, itemIds, { kind: 'delete' });
    expect(listener).toHaveBeenCalledTimes(1);
    expect((await countScopes(catalog)).all).toBe(0);
  });
});
