import { render, screen } from '@testing-library/react-native';
import { AppRegistry, NativeModules } from 'react-native';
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
    require('../../../dev/standIns/mapStorage').createMapKeyValueStorage(),
}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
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
  require('../../../index');
  const [, getComponent] = registerComponent.mock.calls.find(
    ([name]) => name === 'Meshfolio',
  );
  DeviceApp = getComponent();
});

beforeEach(async () => {
  mockSqlDriver = await createTestSqlDriver();
  dequeueRequests.mockResolvedValue([]);
});

const WAIT_OPTIONS = { timeout: 30_000 };

it('opens the catalog and hides the splash screen', async () => {
  render(<DeviceApp />);
  await screen.findByText('No libraries yet', {}, WAIT_OPTIONS);
  expect(hideSplash).toHaveBeenCalled();
});

it('runs the intent that launched the app', async () => {
  dequeueRequests.mockResolvedValueOnce([
    { kind: 'intent', action: { type: 'createLibrary', name: 'Gifts' } },
  ]);
  render(<DeviceApp />);
  expect(
    await screen.findAllByText('Gifts', {}, WAIT_OPTIONS),
  ).not.toHaveLength(0);
});

it('lets the engine page navigate only to itself', async () => {
  render(<DeviceApp />);
  await screen.findByText('No libraries yet', {}, WAIT_OPTIONS);
  const webView = screen.UNSAFE_getByType(
    require('react-native-webview').WebView,
  );
  const { onShouldStartLoadWithRequest: isAllowed, source } = webView.props;
  expect(
    [source.baseUrl, 'https://other.invalid/', 'tel:1'].filter(url =>
      isAllowed({ url }),
    ),
  ).toEqual([source.baseUrl]);
});
