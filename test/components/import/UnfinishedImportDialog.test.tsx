import { act, render } from '@testing-library/react-native';
import { UnfinishedImportDialog } from '@/components/import/UnfinishedImportDialog';
import { AppRuntimeProvider } from '@/hooks/AppRuntimeProvider';
import { createAppRuntime } from '@/hooks/appRuntime';
import { createTestServices } from '../../fakes/services';

it('shows no error when the catalog is unreadable at launch', async () => {
  const services = await createTestServices();
  const onError = jest.fn();
  const runtime = await createAppRuntime(services, { onError });
  services.sqlDriver.executeSql = () =>
    Promise.reject(new Error('disk I/O error'));

  render(
    <AppRuntimeProvider runtime={runtime}>
      <UnfinishedImportDialog />
    </AppRuntimeProvider>,
  );
  await act(() => runtime.fileMonitor.requestCheck().catch(() => undefined));

  expect(onError).not.toHaveBeenCalled();
});
