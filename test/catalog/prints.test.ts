import { editItems, getItem } from '@/catalog/items';
import {
  createPrint,
  deletePrint,
  getPrintSuggestions,
  listPrints,
  updatePrint,
} from '@/catalog/prints';
import { saveRestored } from '@/catalog/writeRecords';
import { openTestCatalog } from '../fakes/catalog';
import { buildItem } from '../fakes/records';

const item = buildItem();
const INPUT = {
  printer: 'P1',
  filament: 'PETG',
  quality: 4,
  printedOn: '2026-06-01',
  note: '',
};
let catalog;

beforeEach(async () => {
  catalog = await openTestCatalog();
  await catalog.write(tx => saveRestored(tx, 'item', [item]));
});

const logPrint = (fields = {}) =>
  createPrint(catalog, { ...INPUT, itemId: item.id, ...fields });

it('lists prints newest first', async () => {
  const newer = await logPrint({ printedOn: '2026-06-02' });
  const older = await logPrint();
  expect(await listPrints(catalog, item.id)).toEqual([newer, older]);
});

it('rejects a date in the future', async () => {
  await expect(logPrint({ printedOn: '2026-06-17' })).rejects.toThrow('future');
});

it('marks the item printed and leaves its record alone', async () => {
  await logPrint();
  expect(await getItem(catalog, item.id)).toMatchObject({
    ...item,
    isPrinted: true,
  });
});

it('edits a print', async () => {
  const { id } = await logPrint();
  await updatePrint(catalog, id, { ...INPUT, quality: 2 });
  expect(await listPrints(catalog, item.id)).toMatchObject([{ quality: 2 }]);
});

it('edits a print that is dated tomorrow after a trip west', async () => {
  const { id } = await logPrint({ printedOn: '2026-06-15' });
  catalog.clock.advanceMs(-24 * 3_600_000);
  await updatePrint(catalog, id, {
    ...INPUT,
    printedOn: '2026-06-15',
    quality: 2,
  });
  expect(await listPrints(catalog, item.id)).toMatchObject([{ quality: 2 }]);
});

it('clears the printed mark with the last print', async () => {
  await deletePrint(catalog, (await logPrint()).id);
  expect((await getItem(catalog, item.id))?.isPrinted).toBe(false);
});

it('keeps the prints through a deletion of the item and its Undo', async () => {
  const print = await logPrint();
  const undo = await editItems(catalog, [item.id], { kind: 'delete' });
  await undo();
  expect(await listPrints(catalog, item.id)).toEqual([print]);
});

it('suggests each name once, most recent first', async () => {
  await logPrint({ printer: 'p1' });
  await logPrint({ printer: 'Mini', printedOn: '2026-06-02' });
  await logPrint({ filament: 'PLA', printedOn: '2026-06-03' });
  expect(await getPrintSuggestions(catalog)).toEqual({
    printers: ['P1', 'Mini'],
    filaments: ['PLA', 'PETG'],
  });
});
