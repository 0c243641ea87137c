import { MemorySyncServer } from '../../dev/sync/memorySyncServer';
import { buildTag } from '../fakes/records';
import { openDevicePair, syncInOrder, TestDevice } from './support/testDevice';

describe('with sync off', () => {
  it('starts off', async () => {
    expect((await TestDevice.open()).state.status).toBe('off');
  });

  it.each([
    ['by default', () => TestDevice.open()],
    [
      'after it was on',
      async () => {
        const device = await TestDevice.openSynced();
        await device.client.disableSync();
        return device;
      },
    ],
  ])('makes no request %s', async (_name, openDevice) => {
    const device = await openDevice();
    const sendRequest = jest.spyOn(device.api, 'sendRequest');
    const isSignedOut = jest.spyOn(device.identityProvider, 'isSignedOut');
    const stop = device.client.start();
    const tag = await device.saveRecord('tag', buildTag());
    device.client.setForeground(true);
    device.client.requestThumbnail(tag.id, 'hash');
    await device.client.pullIfEnabled();
    await device.sync();
    stop();
    expect(sendRequest).not.toHaveBeenCalled();
    expect(isSignedOut).not.toHaveBeenCalled();
  });

  it('uploads the existing catalog when turned on', async () => {
    const server = new MemorySyncServer();
    const phone = await TestDevice.open(server);
    const tag = await phone.saveRecord('tag', buildTag());
    await phone.enableSync();
    await phone.sync();
    const tablet = await TestDevice.openSynced(server);
    expect(await tablet.listAllRecords()).toEqual([tag]);
  });

  it('can delete the data of a first sync that never finished', async () => {
    const device = await TestDevice.open();
    await device.saveRecord('tag', buildTag());
    await device.enableSync();
    jest.spyOn(device.api, 'push').mockRejectedValueOnce(new Error('timeout'));
    await device.sync();
    await device.client.disableSync();
    await device.restart();
    expect(device.state).toMatchObject({
      lastSyncAtMs: null,
      hasServerData: true,
    });
  });

  it('stays off when the token exchange fails', async () => {
    const device = await TestDevice.open();
    device.api.fault = 'unavailable';
    await expect(device.enableSync()).rejects.toThrow();
    expect(device.state.status).toBe('off');
  });
});

describe('with sync on', () => {
  let server;
  let phone: TestDevice;
  let tablet: TestDevice;

  beforeEach(async () => {
    ({ server, phone, tablet } = await openDevicePair());
  });

  it('keeps the device token out of the key-value storage', () => {
    const [token] = phone.secrets.values();
    expect([...phone.storedValues.values()].join()).not.toContain(token);
  });

  it('revokes the device token when turned off', async () => {
    const [token] = phone.secrets.values();
    await phone.client.disableSync();
    expect(phone.secrets.size).toBe(0);
    expect(() => server.pull(token, null)).toThrow('unknown token');
  });

  it('turns off while the server is unavailable', async () => {
    phone.api.fault = 'unavailable';
    await phone.client.disableSync();
    await phone.restart();
    expect(phone.state.status).toBe('off');
  });

  it('sends the edits made while it was off', async () => {
    await phone.client.disableSync();
    const tag = await phone.saveRecord('tag', buildTag());
    await phone.enableSync();
    await syncInOrder(phone, tablet);
    expect(await tablet.listAllRecords()).toEqual([tag]);
  });

  it('reports a failure until the next success', async () => {
    phone.api.fault = 'unavailable';
    await phone.sync();
    expect(phone.state.status).toBe('failed');
    phone.api.fault = null;
    await phone.sync();
    expect(phone.state.status).toBe('upToDate');
  });

  it('stays paused after a 401, also across a restart', async () => {
    phone.api.fault = 'unauthorized';
    await phone.sync();
    phone.api.fault = null;
    await phone.restart();
    await phone.sync();
    expect(phone.state.status).toBe('paused');
  });

  it('sends the waiting edits after a new sign-in', async () => {
    const tag = await phone.saveRecord('tag', buildTag());
    phone.api.fault = 'unauthorized';
    await phone.sync();
    phone.api.fault = null;
    await phone.enableSync();
    await syncInOrder(phone, tablet);
    expect(await tablet.listAllRecords()).toEqual([tag]);
  });

  it('ignores a 401 for a token that was replaced meanwhile', async () => {
    jest.spyOn(phone.api, 'pull').mockImplementationOnce(async ({ token }) => {
      await phone.enableSync();
      return server.pull(token, null);
    });
    await phone.sync();
    expect(phone.state.isPaused).toBe(false);
  });

  it.each([
    ['pauses', null, 'paused'],
    ['pauses under another account', 'other', 'paused'],
    ['resumes after the same account returns', 'maker', 'upToDate'],
  ])('%s after a cloud sign-out', async (_name, accountId, expectedStatus) => {
    for (const nextAccountId of [null, accountId]) {
      phone.identityProvider.accountId = nextAccountId;
      phone.client.setForeground(true);
      await phone.sync();
    }
    expect(phone.state.status).toBe(expectedStatus);
  });

  it('recognizes another account, also after it was turned off', async () => {
    await phone.client.disableSync();
    expect(phone.client.isOtherAccount(await phone.getIdentity())).toBe(false);
    phone.identityProvider.accountId = 'other';
    expect(phone.client.isOtherAccount(await phone.getIdentity())).toBe(true);
  });

  it('uploads the catalog to another account once enabled with it', async () => {
    const tag = await phone.saveRecord('tag', buildTag());
    await phone.sync();
    phone.identityProvider.accountId = 'other';
    await phone.enableSync();
    await phone.sync();
    const { identityToken } = await phone.getIdentity();
    expect(server.pull(identityToken, null).records).toMatchObject([tag]);
  });

  describe('deleting the synced data', () => {
    let tag;
    const listServerRecords = async () =>
      server.pull((await phone.getIdentity()).identityToken, null).records;

    beforeEach(async () => {
      tag = await phone.saveRecord('tag', buildTag());
      await syncInOrder(phone, tablet);
    });

    it('turns sync off and keeps the local catalog', async () => {
      await phone.client.deleteSyncedData();
      expect(phone.state).toMatchObject({
        status: 'off',
        lastSyncAtMs: null,
        hasServerData: false,
      });
      expect(await phone.listAllRecords()).toEqual([tag]);
    });

    it('pauses other devices, which upload nothing', async () => {
      await phone.client.deleteSyncedData();
      await tablet.saveRecord('tag', buildTag());
      await tablet.sync();
      expect(tablet.state.status).toBe('paused');
      expect(await listServerRecords()).toEqual([]);
    });

    it('works with an identity while sync is off', async () => {
      await phone.client.disableSync();
      await phone.client.deleteSyncedData(await phone.getIdentity());
      expect(await listServerRecords()).toEqual([]);
    });

    it('leaves sync on when it fails', async () => {
      phone.api.fault = 'unavailable';
      await expect(phone.client.deleteSyncedData()).rejects.toThrow();
      expect(phone.state.isEnabled).toBe(true);
    });
  });
});
