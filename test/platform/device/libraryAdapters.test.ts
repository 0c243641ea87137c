import './support/nativeModules';
import NetInfo from '@react-native-community/netinfo';
import * as Keychain from 'react-native-keychain';
import Share from 'react-native-share';
import { createConnectivity } from '@/platform/device/connectivity';
import { secureStorage } from '@/platform/device/secureStorage';
import { shareSheet } from '@/platform/device/shareSheet';
import { openSqlDriver } from '@/platform/device/sqlDriver';

jest.mock('@op-engineering/op-sqlite', () => ({
  open: () => ({
    executeSync() {},
    executeRaw: async () => ({
      rowsAffected: 0,
      columnNames: ['id', 'name'],
      rawRows: [[1, 'Gear']],
    }),
  }),
}));
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  STORAGE_TYPE: {},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

describe('sqlDriver', () => {
  it('returns the raw rows of a read', async () => {
    expect(await openSqlDriver().executeSql('select', [], 'read')).toEqual([
      [1, 'Gear'],
    ]);
  });
});

describe('connectivity', () => {
  it('turns off the reachability probe', () => {
    createConnectivity();
    expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(
      false,
    );
  });

  it.each([
    [true, true],
    [null, true],
    [false, false],
  ])('reports isConnected %s as %s', (isConnected, isOnline) => {
    // Without the probe, isInternetReachable is always false on iOS.
    NetInfo.addEventListener.mockImplementation(notify =>
      notify({ isConnected, isInternetReachable: false }),
    );
    const listener = jest.fn();
    createConnectivity().subscribe(listener);
    expect(listener).toHaveBeenCalledWith(isOnline);
  });
});

describe('secureStorage', () => {
  it('returns null for an absent secret', async () => {
    Keychain.getGenericPassword.mockResolvedValue(false);
    expect(await secureStorage.getSecret('token')).toBeNull();
  });

  it('rejects when the keychain does not store the secret', async () => {
    Keychain.setGenericPassword.mockResolvedValue(false);
    await expect(secureStorage.setSecret('token', 'a')).rejects.toThrow(
      'did not store',
    );
  });
});

describe('shareSheet', () => {
  it('shares an escaped URL with the MIME type of its extension', async () => {
    await shareSheet.shareFile('cache/1/Gear #2.STL');
    expect(Share.open).toHaveBeenCalledWith({
      url: expect.stringMatching(/\/1\/Gear%20%232\.STL$/),
      type: 'model/stl',
      failOnCancel: false,
    });
  });
});
