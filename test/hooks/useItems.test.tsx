import { act, renderHook, waitFor } from '@testing-library/react-native';
import { PAGE_SIZE } from '@/catalog/itemQueries';
import { saveEdits } from '@/catalog/writeRecords';
import { AppRuntimeProvider } from '@/hooks/AppRuntimeProvider';
import { createAppRuntime } from '@/hooks/appRuntime';
import { useEditItem, useItemList } from '@/hooks/useItems';
import { buildItem } from '../fakes/records';
import { createTestServices } from '../fakes/services';

const ALL_BY_NAME = { scope: { kind: 'all' }, sort: 'name' } as const;
const WAIT_OPTIONS = { timeout: 30_000 };
const items = Array.from({ length: PAGE_SIZE + 1 }, (_, index) =>
  buildItem({ name: `part ${index}` }),
);
let runtime, onError;

beforeEach(async () => {
  onError = jest.fn();
  runtime = await createAppRuntime(await createTestServices(), { onError });
  runtime.queryClient.setMutationDefaults([], { gcTime: Infinity });
  await runtime.catalog.write(tx => saveEdits(tx, 'item', items));
});

afterEach(() => runtime.queryClient.clear());

function TestProvider({ children }) {
  return <AppRuntimeProvider runtime={runtime}>{children}</AppRuntimeProvider>;
}

it('loads the next page although a refetch is in flight', async () => {
  const { result } = renderHook(() => useItemList(ALL_BY_NAME), {
    wrapper: TestProvider,
  });
  await waitFor(
    () => expect(result.current.hasNextPage).toBe(true),
    WAIT_OPTIONS,
  );
  act(() => {
    result.current.refetch();
    result.current.loadMore();
  });
  await waitFor(
    () => expect(result.current.entries).toHaveLength(items.length),
    WAIT_OPTIONS,
  );
});

it('shows the cause of a failed edit', async () => {
  const { result } = renderHook(useEditItem, { wrapper: TestProvider });
  jest
    .spyOn(runtime.services.sqlDriver, 'executeSql')
    .mockRejectedValue(new Error('database or disk is full'));
  act(() =>
    result.current.mutate({ itemId: items[0].id, patch: { rating: 5 } }),
  );
  await waitFor(() => expect(result.current.isError).toBe(true), WAIT_OPTIONS);
  expect(onError).toHaveBeenCalledWith(
    expect.stringContaining('out of storage'),
  );
});
