import { createAppRuntime, startAppRuntime } from '@/hooks/appRuntime';
import { createTestServices } from '../fakes/services';

/** Returns the messages that a launch shows when every SQL statement fails with errorMessage. */
async function listLaunchMessages(errorMessage: string) {
  const services = await createTestServices();
  const messages: string[] = [];
  const runtime = await createAppRuntime(services, {
    onError: message => messages.push(message),
  });
  jest
    .spyOn(services.sqlDriver, 'executeSql')
    .mockRejectedValue(new Error(errorMessage));
  const stopRuntime = startAppRuntime(runtime);
  await Promise.allSettled([
    runtime.analysisQueue.waitUntilIdle(),
    runtime.fileMonitor.requestCheck(),
  ]);
  stopRuntime();
  return messages;
}

it('reports that background work ran out of storage', async () => {
  expect(await listLaunchMessages('database or disk is full')).toContainEqual(
    expect.stringContaining('out of storage'),
  );
});

it('does not ask the user to retry background work', async () => {
  expect(await listLaunchMessages('disk I/O error')).toEqual([]);
});
