import fc from 'fast-check';
import { countItems, listItemIds, listItems } from '@/catalog/itemQueries';
import { deleteTag, updateTag } from '@/catalog/tags';
import { saveRestored } from '@/catalog/writeRecords';
import { openTestCatalog } from '../fakes/catalog';
import {
  buildItem,
  buildLibrary,
  buildPrint,
  buildTag,
} from '../fakes/records';

const ALL_BY_NAME = { scope: { kind: 'all' }, sort: 'name' } as const;
let catalog;

beforeEach(async () => {
  catalog = await openTestCatalog();
});

const saveRecords = (type, records) =>
  catalog.write(tx => saveRestored(tx, type, records));
const saveItems = (...fieldSets) =>
  saveRecords('item', fieldSets.map(buildItem));

async function listEntries(query, pageSize?) {
  const entries = [];
  let cursor = null;
  do {
    const fullQuery = { ...ALL_BY_NAME, ...query };
    const page = await listItems(catalog, fullQuery, cursor, pageSize);
    entries.push(...page.entries);
    cursor = page.nextCursor;
  } while (cursor);
  return entries;
}

const listNames = async (query = {}, pageSize?) =>
  (await listEntries(query, pageSize)).map(entry => (entry.item ?? entry).name);

describe('sorts', () => {
  it('sorts names naturally, ignoring case and accents', async () => {
    const names = ['Éclair', 'fan', 'part 02', 'Part 3', 'part 10', 'Zebra'];
    await saveItems(...[...names].reverse().map(name => ({ name })));
    expect(await listNames()).toEqual(names);
  });

  it('sorts by date added, newest first, then by name', async () => {
    const createdAt = '2026-02-01T00:00:00Z';
    await saveItems(
      { name: 'a' },
      { name: 'c', createdAt },
      { name: 'b', createdAt },
    );
    expect(await listNames({ sort: 'dateAdded' })).toEqual(['b', 'c', 'a']);
  });

  it('sorts by rating, best first', async () => {
    await saveItems({ name: 'a' }, { name: 'b', rating: 5 });
    expect(await listNames({ sort: 'rating' })).toEqual(['b', 'a']);
  });

  it('returns the same entries for every page size', async () => {
    const itemFields = fc.record({
      name: fc.string({ unit: 'grapheme', minLength: 1, maxLength: 2 }),
      rating: fc.integer({ min: 0, max: 1 }),
      lastKnownPath: fc.constantFrom('/a/x', '/b/x', '/é/x', '/😀/x', 'x'),
    });
    const query = fc.record({
      sort: fc.constantFrom('name', 'dateAdded', 'rating'),
      isGrouped: fc.boolean(),
    });
    await fc.assert(
      fc.asyncProperty(
        fc.array(itemFields, { maxLength: 3 }),
        query,
        fc.integer({ min: 1, max: 9 }),
        async (addedItems, itemQuery, pageSize) => {
          await saveItems(...addedItems, ...addedItems);
          expect(await listEntries(itemQuery, pageSize)).toEqual(
            await listEntries(itemQuery, 1000),
          );
        },
      ),
      { seed: 1, numRuns: 20 },
    );
  });
});

describe('scopes and filters', () => {
  const library = buildLibrary();
  const deletedLibrary = buildLibrary({ deleted: true });
  const [red, blue] = [buildTag({ name: 'red' }), buildTag({ name: 'blue' })];

  beforeEach(async () => {
    const printed = buildItem({ name: 'd', rating: 2, tagIds: [red.id] });
    await saveRecords('library', [library, deletedLibrary]);
    await saveRecords('tag', [red, blue]);
    await saveRecords('print', [buildPrint({ itemId: printed.id })]);
    await saveItems(
      { name: 'a', libraryId: library.id, tagIds: [red.id, blue.id] },
      { name: 'b', libraryId: deletedLibrary.id, favorite: true, rating: 4 },
      { name: 'c', libraryId: buildLibrary().id, format: '3mf' },
      printed,
      { name: 'deleted', libraryId: library.id, deleted: true },
    );
  });

  it.each([
    ['all', {}, 'abcd'],
    ['library', { scope: { kind: 'library', libraryId: library.id } }, 'a'],
    ['favorites', { scope: { kind: 'favorites' } }, 'b'],
    ['unfiled', { scope: { kind: 'unfiled' } }, 'bcd'],
    ['one tag', { tagIds: [red.id] }, 'ad'],
    ['two tags', { tagIds: [red.id, blue.id] }, 'a'],
    ['formats', { formats: ['3mf', 'obj'] }, 'c'],
    ['minimum rating', { minimumRating: 2 }, 'bd'],
    ['printed', { isPrinted: true }, 'd'],
    ['not printed', { isPrinted: false }, 'abc'],
  ])('lists and counts: %s', async (_case, query, expectedNames) => {
    const fullQuery = { ...ALL_BY_NAME, ...query };
    expect((await listNames(query)).join('')).toBe(expectedNames);
    expect(await countItems(catalog, fullQuery)).toBe(expectedNames.length);
    expect(await listItemIds(catalog, fullQuery)).toHaveLength(
      expectedNames.length,
    );
  });
});

describe('search', () => {
  it.each([
    ['Calibration cube', 'BRAT'],
    ['Café', 'cafe\u0301'],
    ['Cafe\u0301', 'CAFE'],
    ['Straße', 'strasse'],
    ['Strasse', 'ß'],
    ['Søren', 'soren'],
    ['Łódź', 'lodz'],
    ['Шестерёнка', 'ШЕСТЕРЕН'],
    ['歯車モデル', '車'],
    ['ｶﾞｲﾄﾞ', 'ガイド'],
    ['İstanbul', 'istanbul'],
    ["Maker's clip", 'maker’s'],
    ['100% infill', '0%'],
    ['left_arm', '_'],
    ['5" "bolt"', '" "'],
  ])('finds %s, and nothing else, by %s', async (name, searchText) => {
    await saveItems({ name }, { name: 'other' });
    expect(await listNames({ searchText })).toEqual([name]);
  });

  it('matches notes', async () => {
    await saveItems({ name: 'a', notes: 'Needs a BRIM' }, { name: 'b' });
    expect(await listNames({ searchText: 'brim ' })).toEqual(['a']);
  });

  describe('by tag name', () => {
    const tag = buildTag({ name: 'Calibration' });

    beforeEach(async () => {
      await saveRecords('tag', [tag]);
      await saveItems({ name: 'a', tagIds: [tag.id] }, { name: 'b' });
    });

    it('matches part of the name', async () => {
      expect(await listNames({ searchText: 'calib' })).toEqual(['a']);
    });

    it('follows a rename', async () => {
      await updateTag(catalog, tag.id, { name: 'Tuning', color: 'red' });
      expect(await listNames({ searchText: 'tun' })).toEqual(['a']);
    });

    it('ignores a deleted tag', async () => {
      await deleteTag(catalog, tag.id);
      expect(await listNames({ searchText: 'calib' })).toEqual([]);
    });
  });
});

describe('grouping', () => {
  beforeEach(() =>
    saveItems(
      ...['d', 'c', 'b', 'a'].map(name => ({
        name,
        lastKnownPath: `/Models/Robot/files/${name}.stl`,
        favorite: name === 'b',
      })),
      { name: 'hook', lastKnownPath: '/Models/hook.stl' },
    ),
  );

  it('shows a directory as one entry, and a lone file as itself', async () => {
    expect(await listEntries({ isGrouped: true })).toMatchObject([
      { kind: 'item', item: { name: 'hook' } },
      {
        kind: 'group',
        name: 'Robot / files',
        itemCount: 4,
        previewItems: [{ name: 'a' }, { name: 'b' }, { name: 'c' }],
      },
    ]);
  });

  it('opens a group into its items', async () => {
    const [, { sourceDirectory }] = await listEntries({ isGrouped: true });
    expect(await listNames({ isGrouped: true, sourceDirectory })).toEqual([
      ...'abcd',
    ]);
  });

  it('groups only the matching items', async () => {
    expect(
      await listNames({ isGrouped: true, scope: { kind: 'favorites' } }),
    ).toEqual(['b']);
  });
});
