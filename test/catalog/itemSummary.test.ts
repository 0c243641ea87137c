import { summarizeItems } from '@/catalog/itemSummary';
import { saveRestored } from '@/catalog/writeRecords';
import { openTestCatalog } from '../fakes/catalog';
import { buildItem, buildTag } from '../fakes/records';

const [petg, gift] = [buildTag(), buildTag()];
const gear = buildItem({ favorite: true, tagIds: [petg.id, gift.id] });
const hook = buildItem({ favorite: true, tagIds: [petg.id] });
const vase = buildItem();
let catalog;

beforeAll(async () => {
  catalog = await openTestCatalog();
  await catalog.write(tx => saveRestored(tx, 'item', [gear, hook, vase]));
});

it('reports what every item shares', async () => {
  expect(await summarizeItems(catalog, [gear.id, hook.id])).toEqual({
    areAllFavorites: true,
    sharedTagIds: [petg.id],
  });
});

it('reports nothing that one item lacks', async () => {
  expect(await summarizeItems(catalog, [gear.id, vase.id])).toEqual({
    areAllFavorites: false,
    sharedTagIds: [],
  });
});
