import { act, render, screen } from '@testing-library/react-native';
import { SyncStatusRow } from '@/components/sync/SyncStatusRow';
import { AppRuntimeProvider } from '@/hooks/AppRuntimeProvider';
import { createAppRuntime } from '@/hooks/appRuntime';
import { MemorySyncApi } from '../../../dev/sync/memorySyncApi';
import { MemorySyncServer } from '../../../dev/sync/memorySyncServer';
import { createTestServices } from '../../fakes/services';

it('asks for an update when records of a later release were skipped', async () => {
  const services = await createTestServices();
  const syncApi = new MemorySyncApi(
    new MemorySyncServer(),
    services.privateStorage,
  );
  const runtime = await createAppRuntime(
    { ...services, syncApi },
    { onError: jest.fn() },
  );
  runtime.syncClient.store.setState({ hasSkippedRecords: true });

  render(
    <AppRuntimeProvider runtime={runtime}>
      <SyncStatusRow />
    </AppRuntimeProvider>,
  );
  await act(() => runtime.fileMonitor.requestCheck());

  expect(screen.getByText(/^Update Meshfolio/)).toBeTruthy();
});
