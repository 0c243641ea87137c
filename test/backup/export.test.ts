import fc from 'fast-check';
import { parse } from 'papaparse';
import { TAG_COLORS } from '@contracts/records';
import { takeSnapshot } from '@/backup/snapshot';
import { BATCH_SIZE } from '@/catalog/bulkSql';
import { editItems } from '@/catalog/items';
import {
  buildItem,
  buildLibrary,
  buildPrint,
  buildTag,
} from '../fakes/records';
import { createBackupDevice } from './backupDevice';

let device;

beforeEach(async () => {
  device = await createBackupDevice();
});

it('leaves no partial file when the storage fills', async () => {
  await device.addRecords('item', [buildItem()]);
  const { privateStorage, fileSystem } = device;
  const appendFile = privateStorage.appendFile.bind(privateStorage);
  privateStorage.appendFile = async (...parameters) => {
    await appendFile(...parameters);
    fileSystem.isStorageFull = true;
  };

  await expect(device.exportText()).rejects.toMatchObject({
    code: 'storageFull',
  });

  expect(privateStorage.blobs.size).toBe(0);
});

describe('JSON', () => {
  it("has the spec's keys", async () => {
    await device.addRecords('item', [buildItem()]);

    expect(Object.keys(JSON.parse(await device.exportText()))).toEqual([
      'version',
      'exportedAt',
      'libraries',
      'items',
      'tags',
      'prints',
    ]);
  });

  it('lists the items in name order', async () => {
    const names = ['Clip', 'gear 2', 'Gear 10', 'hook', 'Knob', 'vase'];
    await device.addRecords(
      'item',
      names.map(name => buildItem({ name })).reverse(),
    );

    const { items } = JSON.parse(await device.exportText());

    expect(items.map(item => item.name)).toEqual(names);
  });

  it('omits a deleted item and its prints', async () => {
    const deleted = buildItem({ deleted: true });
    await device.addRecords('tag', [buildTag()]);
    await device.addRecords('item', [deleted]);
    await device.addRecords('print', [buildPrint({ itemId: deleted.id })]);

    expect(JSON.parse(await device.exportText())).toMatchObject({
      items: [],
      prints: [],
    });
  });

  it('holds all of an edit that was made while it was being read', async () => {
    const items = Array.from({ length: 2 * BATCH_SIZE + 1 }, () => buildItem());
    await device.addRecords('item', items);
    let editing;

    const snapshot = await takeSnapshot(device.catalog, () => {
      editing ??= editItems(
        device.catalog,
        items.map(item => item.id),
        { kind: 'favorite', favorite: true },
      );
    });

    expect(snapshot.items.filter(item => item.favorite)).toHaveLength(
      items.length,
    );
  });

  it('reproduces every record when restored into an empty catalog', async () => {
    const text = fc.string({ unit: 'binary', maxLength: 200 });
    const name = fc.string({ unit: 'binary', minLength: 1, maxLength: 15 });
    const measurement = fc.option(fc.double({ min: 0, max: 1e9, noNaN: true }));
    const contents = fc.record({
      libraries: fc.array(
        fc.record({ name, sortOrder: fc.nat() }).map(buildLibrary),
        { minLength: 1 },
      ),
      tags: fc.array(
        fc
          .record({ name, color: fc.constantFrom(...TAG_COLORS) })
          .map(buildTag),
      ),
      items: fc.array(
        fc.record({
          name,
          notes: text,
          description: fc.option(text),
          dimX: measurement,
          volume: measurement,
          rating: fc.nat(5),
          favorite: fc.boolean(),
        }),
      ),
      print: fc.record({ printer: name, note: text }),
    });

    await fc.assert(
      fc.asyncProperty(
        contents,
        async ({ libraries, tags, items: itemFields, print }) => {
          const [source, target] = [
            await createBackupDevice(),
            await createBackupDevice(),
          ];
          const items = itemFields.map(fields =>
            buildItem({
              ...fields,
              libraryId: libraries[0].id,
              tagIds: tags.map(tag => tag.id),
            }),
          );
          const recordsByType = {
            library: libraries,
            tag: tags,
            item: items,
            print: items.map(item => buildPrint({ ...print, itemId: item.id })),
          };
          for (const [type, records] of Object.entries(recordsByType)) {
            await source.addRecords(type, records);
          }

          await target.restoreText(await source.exportText());

          for (const [type, records] of Object.entries(recordsByType)) {
            expect(await target.listRecords(type)).toEqual(
              records.toSorted((left, right) => (left.id < right.id ? -1 : 1)),
            );
          }
        },
      ),
      { seed: 7, numRuns: 25 },
    );
  });
});

describe('CSV', () => {
  async function exportRows() {
    return parse(await device.exportText('csv'), {
      header: true,
      delimiter: ',',
      skipEmptyLines: true,
    }).data;
  }

  it('writes one row for an item', async () => {
    const library = buildLibrary({ name: 'Pièces, "small"' });
    const tags = [buildTag({ name: 'PETG' }), buildTag({ name: 'Gift' })];
    const item = buildItem({
      libraryId: library.id,
      tagIds: tags.map(tag => tag.id),
      dimX: 20,
      dimY: 10.500000001,
      dimZ: 4,
      volume: 8,
      rating: 3,
      favorite: true,
    });
    await device.addRecords('library', [library]);
    await device.addRecords('tag', tags);
    await device.addRecords('item', [item]);
    await device.addRecords('print', [buildPrint({ itemId: item.id })]);

    expect(await exportRows()).toEqual([
      {
        Name: 'cube',
        Library: 'Pièces, "small"',
        Format: 'STL',
        'Dimensions (mm)': '20 × 10.5 × 4',
        'Volume (cm³)': '8',
        Rating: '3',
        Favorite: 'Yes',
        Tags: 'PETG;Gift',
        'Print count': '1',
      },
    ]);
  });

  it('starts with a byte order mark', async () => {
    await device.addRecords('item', [buildItem()]);

    expect(await device.exportText('csv')).toMatch(/^\uFEFFName,/);
  });

  it.each(['=1+1', '+1', '-2', '@SUM(A1)', '=1+1\nsecond line'])(
    'keeps the name %j as text',
    async name => {
      await device.addRecords('item', [buildItem({ name })]);

      expect((await exportRows())[0].Name).toBe(`'${name}`);
    },
  );
});
