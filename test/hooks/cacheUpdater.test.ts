import {
  InfiniteQueryObserver,
  QueryClient,
  QueryObserver,
} from '@tanstack/react-query';
import { editItem, editItems } from '@/catalog/items';
import { createPrint } from '@/catalog/prints';
import { saveEdits } from '@/catalog/writeRecords';
import { createCacheUpdater, UPDATE_INTERVAL_MS } from '@/hooks/cacheUpdater';
import {
  createItemCountOptions,
  createItemListOptions,
  createItemOptions,
} from '@/hooks/itemQueryOptions';
import { openTestCatalog } from '../fakes/catalog';
import { buildItem } from '../fakes/records';

const ALL_BY_NAME = { scope: { kind: 'all' }, sort: 'name' } as const;
const [bracket, gear] = ['bracket', 'gear'].map(name => buildItem({ name }));
let catalog, queryClient, cacheUpdater;

const advanceMs = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

beforeEach(async () => {
  catalog = await openTestCatalog();
  await catalog.write(tx => saveEdits(tx, 'item', [bracket, gear]));
  jest.useFakeTimers();
  queryClient = new QueryClient({
    defaultOptions: { queries: { staleTime: Infinity } },
  });
  cacheUpdater = createCacheUpdater(catalog, queryClient, error => {
    throw error;
  });
  cacheUpdater.start();
});

afterEach(() => jest.useRealTimers());

async function observeList(query = {}) {
  const options = createItemListOptions(catalog, { ...ALL_BY_NAME, ...query });
  const queryFn = jest.fn(options.queryFn);
  const observer = new InfiniteQueryObserver(queryClient, {
    ...options,
    queryFn,
  });
  const unsubscribe = observer.subscribe(() => undefined);
  await advanceMs();
  const getItems = () =>
    observer
      .getCurrentResult()
      .data.pages.flatMap(page => page.entries.map(entry => entry.item));
  return { observer, queryFn, unsubscribe, getItems };
}

async function observeQuery(options) {
  const observer = new QueryObserver(queryClient, options);
  observer.subscribe(() => undefined);
  await advanceMs();
  return () => observer.getCurrentResult().data;
}

async function editGear(patch) {
  await editItem(catalog, gear.id, patch);
  await advanceMs();
}

it('replaces only the edited item, without a refetch', async () => {
  const { getItems, queryFn } = await observeList();
  const [bracketBefore] = getItems();
  await editGear({ rating: 5 });
  expect(getItems()[0]).toBe(bracketBefore);
  expect(getItems()[1].rating).toBe(5);
  expect(queryFn).toHaveBeenCalledTimes(1);
});

it.each([
  ['the order by rating', { sort: 'rating' }, { rating: 5 }],
  ['the order by name', {}, { name: 'axle' }],
  ['the favorites', { scope: { kind: 'favorites' } }, { favorite: true }],
  ['a search', { searchText: 'brim' }, { notes: 'Use a brim' }],
])('refetches when an edit changes %s', async (_case, query, patch) => {
  const { getItems } = await observeList(query);
  await editGear(patch);
  expect(getItems()[0].id).toBe(gear.id);
});

it('marks the item printed when a print is logged', async () => {
  const { getItems } = await observeList();
  await createPrint(catalog, {
    itemId: gear.id,
    printer: 'P1',
    filament: 'PLA',
    quality: 3,
    printedOn: '2026-01-01',
    note: '',
  });
  await advanceMs();
  expect(getItems()[1].isPrinted).toBe(true);
});

it('follows a deletion in the item and in the count', async () => {
  const getItem = await observeQuery(createItemOptions(catalog, gear.id));
  const getCount = await observeQuery(
    createItemCountOptions(catalog, ALL_BY_NAME),
  );
  await editItems(catalog, [gear.id], { kind: 'delete' });
  await advanceMs();
  expect([getItem(), getCount()]).toEqual([null, 1]);
});

it('applies a burst of changes once per interval', async () => {
  const { queryFn } = await observeList();
  queryFn.mockClear();
  for (const name of 'abcdef') {
    await editGear({ name });
  }
  await advanceMs(UPDATE_INTERVAL_MS);
  expect(queryFn).toHaveBeenCalledTimes(2);
});

it('applies waiting changes at once when flushed', async () => {
  const { getItems } = await observeList();
  await editGear({ rating: 1 });
  await editGear({ rating: 2 });
  cacheUpdater.flushChanges();
  await advanceMs();
  expect(getItems()[1].rating).toBe(2);
});

it.each([{ rating: 5 }, { name: 'wheel' }])(
  'does not let a fetch in flight overwrite %j',
  async patch => {
    const { observer, queryFn, getItems } = await observeList();
    const stalePage = await queryFn({ pageParam: null });
    queryFn.mockReturnValueOnce(
      new Promise(resolve => setTimeout(resolve, 50, stalePage)),
    );
    observer.refetch();
    await editGear(patch);
    await advanceMs(50);
    expect(getItems()[1]).toMatchObject(patch);
  },
);

it('shows the changes made while a list was not on screen', async () => {
  (await observeList()).unsubscribe();
  await editItems(catalog, [bracket.id], { kind: 'delete' });
  await editGear({ rating: 5 });
  await advanceMs(UPDATE_INTERVAL_MS);
  expect((await observeList()).getItems()).toMatchObject([{ rating: 5 }]);
});
