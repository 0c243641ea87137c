import { listLocalChanges } from '@/catalog/localChanges';
import { getRecords, listRecords } from '@/catalog/records';
import {
  applyRemoteRecords,
  saveAnalysis,
  saveEdits,
  saveRestored,
} from '@/catalog/writeRecords';
import { openTestCatalog } from '../fakes/catalog';
import { FakeClock } from '../fakes/clock';
import { buildItem, buildTag } from '../fakes/records';

const clock = new FakeClock();
const NOW = new Date(clock.getNowMs()).toISOString();
let catalog;

beforeEach(async () => {
  catalog = await openTestCatalog(clock);
});

const getStoredItem = async id =>
  (await catalog.read(db => getRecords(db, 'item', [id])))[0];
const listChanges = (afterSequence = 0) =>
  catalog.read(db => listLocalChanges(db, afterSequence, 100));
const pullItem = item =>
  catalog.write(tx => applyRemoteRecords(tx, [{ ...item, type: 'item' }]));
const editItem = item => catalog.write(tx => saveEdits(tx, 'item', [item]));

describe('versions', () => {
  it('stamps an edit with the current time', async () => {
    const item = buildItem();
    await editItem(item);
    expect(await getStoredItem(item.id)).toEqual({ ...item, updatedAt: NOW });
  });

  it('writes nothing for a pulled record that is identical to the stored one', async () => {
    const item = buildItem();
    await editItem(item);
    const listener = jest.fn();
    catalog.subscribe(listener);
    await pullItem(await getStoredItem(item.id));
    expect(listener).not.toHaveBeenCalled();
  });

  it('stamps an edit 1 ms after a stored time in the future', async () => {
    const item = buildItem({ updatedAt: '2030-01-01T00:00:00.000Z' });
    await pullItem(item);
    await editItem(item);
    expect((await getStoredItem(item.id)).updatedAt).toBe(
      '2030-01-01T00:00:00.001Z',
    );
  });

  it('increments only analysisRevision for background results', async () => {
    const item = buildItem();
    await pullItem(item);
    await catalog.write(tx => saveAnalysis(tx, [{ ...item, volume: 8 }]));
    expect(await getStoredItem(item.id)).toMatchObject({
      volume: 8,
      updatedAt: item.updatedAt,
      analysisRevision: 1,
    });
  });

  it('keeps the updatedAt of a restored record', async () => {
    const item = buildItem();
    await catalog.write(tx => saveRestored(tx, 'item', [item]));
    expect(await getStoredItem(item.id)).toEqual(item);
  });

  it.each([
    ['an older updatedAt', '2025-12-31T00:00:00Z', 9, 'stored'],
    ['a lower analysisRevision', '2026-01-01T00:00:00Z', 0, 'stored'],
    ['an equal version', '2026-01-01T00:00:00Z', 1, 'pulled'],
    ['a newer updatedAt', '2026-01-02T00:00:00Z', 0, 'pulled'],
  ])(
    'resolves a pulled record with %s',
    async (_case, updatedAt, analysisRevision, expectedName) => {
      const item = buildItem({ name: 'stored', analysisRevision: 1 });
      await pullItem(item);
      await pullItem({ ...item, name: 'pulled', updatedAt, analysisRevision });
      expect((await getStoredItem(item.id)).name).toBe(expectedName);
    },
  );
});

describe('local changes', () => {
  it('gives a record a greater sequence on each edit', async () => {
    const item = buildItem();
    await editItem(item);
    const [first] = await listChanges();
    await editItem(item);
    expect(await listChanges()).toEqual([
      { type: 'item', id: item.id, sequence: first.sequence + 1 },
    ]);
  });

  it('does not list pulled records', async () => {
    await pullItem(buildItem());
    expect(await listChanges()).toEqual([]);
  });
});

describe('transactions', () => {
  it('writes nothing when one record is invalid', async () => {
    const write = catalog.write(async tx => {
      await saveEdits(tx, 'tag', [buildTag()]);
      await saveEdits(tx, 'item', [buildItem({ rating: 6 })]);
    });
    await expect(write).rejects.toThrow(/invalid rating/);
    expect(await catalog.read(db => listRecords(db, 'tag'))).toEqual([]);
  });

  it('emits the written IDs once, after the commit', async () => {
    const listener = jest.fn();
    const tag = buildTag();
    catalog.subscribe(listener);
    await catalog.write(async tx => {
      await saveEdits(tx, 'tag', [tag]);
      expect(listener).not.toHaveBeenCalled();
    });
    expect(listener.mock.calls).toMatchObject([
      [{ recordIds: { tag: [tag.id] }, hasLocalChanges: true }],
    ]);
  });

  it('stores any text unchanged', async () => {
    const notes = '\'"; drop table items; -- \0 \\u0041 \ud83d 😀 %_\r\n';
    const item = buildItem({ notes, name: notes, volume: 0.1 + 0.2 });
    await pullItem(item);
    expect(await getStoredItem(item.id)).toEqual(item);
  });
});
