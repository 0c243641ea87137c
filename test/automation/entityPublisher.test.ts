import {
  PUBLISH_DELAY_MS,
  startEntityPublisher,
} from '@/automation/entityPublisher';
import { editItem, editItems } from '@/catalog/items';
import { saveEdits } from '@/catalog/writeRecords';
import { openTestCatalog } from '../fakes/catalog';
import { buildItem, buildLibrary } from '../fakes/records';

const item = buildItem({ name: 'Hook' });
const library = buildLibrary({ name: 'Parts' });
let catalog;
let publications;

beforeEach(async () => {
  catalog = await openTestCatalog();
  await catalog.write(async tx => {
    await saveEdits(tx, 'library', [library]);
    await saveEdits(tx, 'item', [item]);
  });
  jest.useFakeTimers();
  publications = [];
  startEntityPublisher(catalog, {
    publishEntities: async entities => void publications.push(entities),
  });
  await jest.advanceTimersByTimeAsync(PUBLISH_DELAY_MS);
});

afterEach(() => jest.useRealTimers());

it('publishes the IDs and names at launch', () => {
  expect(publications).toEqual([
    {
      items: [{ id: item.id, name: 'Hook' }],
      libraries: [{ id: library.id, name: 'Parts' }],
    },
  ]);
});

it('joins consecutive renames into one publication', async () => {
  await editItem(catalog, item.id, { name: 'Coat' });
  await editItem(catalog, item.id, { name: 'Coat hook' });
  await jest.advanceTimersByTimeAsync(PUBLISH_DELAY_MS);
  expect(publications.map(({ items }) => items[0].name)).toEqual([
    'Hook',
    'Coat hook',
  ]);
});

it('removes a deleted item', async () => {
  await editItems(catalog, [item.id], { kind: 'delete' });
  await jest.advanceTimersByTimeAsync(PUBLISH_DELAY_MS);
  expect(publications.at(-1).items).toEqual([]);
});

it('does not publish for a rating', async () => {
  await editItem(catalog, item.id, { rating: 5 });
  await jest.advanceTimersByTimeAsync(PUBLISH_DELAY_MS);
  expect(publications).toHaveLength(1);
});
