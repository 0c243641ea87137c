import {
  loadSettings,
  persistSettings,
  updateSettings,
  useSettings,
} from '@/store/settings';

function createStorage(storedJson = null) {
  return {
    getItem: async () => storedJson,
    setItem: async (_key, json) => void (storedJson = json),
  };
}

it('restores a changed setting at the next launch', async () => {
  const storage = createStorage();
  const stopPersisting = persistSettings(storage, jest.fn());
  updateSettings({ theme: 'dark' });
  stopPersisting();
  useSettings.setState(useSettings.getInitialState());

  await loadSettings(storage);

  expect(useSettings.getState().theme).toBe('dark');
});

it('resets only the invalid field', async () => {
  await loadSettings(createStorage('{"sort":"rating","defaultDensity":-1}'));

  expect(useSettings.getState()).toMatchObject({
    sort: 'rating',
    defaultDensity: 1.24,
  });
});

it('starts with the defaults when the stored value is not JSON', async () => {
  await loadSettings(createStorage('{"theme":'));

  expect(useSettings.getState()).toEqual(useSettings.getInitialState());
});

it('reports a failed write', async () => {
  const error = new Error('disk full');
  const onError = jest.fn();
  const stopPersisting = persistSettings(
    { setItem: () => Promise.reject(error) },
    onError,
  );

  updateSettings({ sort: 'name' });
  await Promise.resolve();
  stopPersisting();

  expect(onError).toHaveBeenCalledWith(error);
});
