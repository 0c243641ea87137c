import { fireEvent, render, screen } from '@testing-library/react-native';
import { Appearance, AppRegistry, NativeModules } from 'react-native';
import { updateSettings } from '@/store/settings';
import { createTestSqlDriver } from '../../fakes/catalog';

let mockSqlDriver;

jest.mock('@op-engineering/op-sqlite', () => ({
  open: () => ({
    executeSync() {},
    execute: (sql, parameters) => mockSqlDriver.executeSql(sql, parameters),
    executeRaw: async (sql, parameters) => ({
      rawRows: await mockSqlDriver.executeSql(sql, parameters),
    }),
  }),
}));
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () =>
    jest
      .requireActual('../../../dev/standIns/mapStorage')
      .createMapKeyValueStorage(),
}));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@invertase/react-native-apple-authentication', () => ({}));
jest.mock('react-native-share', () => ({}));

const hideSplash = jest.fn(async () => {});
const dequeueRequests = jest.fn();
let DeviceApp;

beforeAll(() => {
  Object.assign(NativeModules, {
    FileAccess: {
      statFiles: async () => [],
      getGrantCount: async () => ({ usedCount: 0, maximumCount: null }),
    },
    IncomingRequests: {
      dequeueRequests,
      onRequestQueued: () => ({ remove() {} }),
    },
    ReactNativeFs: { getConstants: () => ({}), exists: async () => false },
    RNBootSplash: { hide: hideSplash },
    RNCDatePicker: {},
    RNCWebViewModule: {},
    RNDocumentPicker: {},
    RNHapticFeedback: {},
    RNKeychainManager: {},
  });
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../../index');
  const [, getComponent] = registerComponent.mock.calls.find(
    ([name]) => name === 'Meshfolio',
  );
  DeviceApp = getComponent();
});

beforeEach(async () => {
  mockSqlDriver = await createTestSqlDriver();
  dequeueRequests.mockResolvedValue([]);
  // The query cache's garbage-collection timers would keep the process alive.
  jest.useFakeTimers();
});

afterEach(() => jest.clearAllTimers());

it('opens the catalog and hides the splash screen', async () => {
  render(<DeviceApp />);
  await screen.findByText('No libraries yet');
  expect(hideSplash).toHaveBeenCalled();
});

it('runs the intent that launched the app', async () => {
  dequeueRequests.mockResolvedValueOnce([
    { kind: 'intent', action: { type: 'createLibrary', name: 'Gifts' } },
  ]);
  render(<DeviceApp />);
  expect(await screen.findAllByText('Gifts')).not.toHaveLength(0);
});

it('hides the screen from screen readers while a sheet is open', async () => {
  // The sheet library passes dependency arrays to Reanimated, which warns about each one.
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  render(<DeviceApp />);
  await screen.findByText('No libraries yet');
  fireEvent.press(screen.getByRole('button', { name: 'New library' }));
  await screen.findByRole('button', { name: 'Create library' });
  expect(screen.queryByText('No libraries yet')).toBeNull();
});

it('applies the theme setting to the system views', () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  updateSettings({ theme: 'dark' });
  updateSettings({ theme: 'system' });
  expect(setColorScheme.mock.calls).toEqual([['dark'], ['unspecified']]);
});
