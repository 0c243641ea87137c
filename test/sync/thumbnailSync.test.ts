import { SyncApiError } from '@/platform/syncApi';
import { buildItem } from '../fakes/records';
import { waitUntil } from '../server/support/testServer';
import { openDevicePair, syncInOrder, TestDevice } from './support/testDevice';

let server;
let phone: TestDevice;
let tablet: TestDevice;

beforeEach(async () => {
  ({ server, phone, tablet } = await openDevicePair());
});

async function addAnalyzedItem(thumbnailHash = 'first') {
  const { id } = await phone.saveRecord('item', buildItem());
  await phone.analyzeItem(id, thumbnailHash);
  return id;
}

async function readThumbnail(device: TestDevice, itemId, thumbnailHash) {
  await waitUntil(
    async () => (await device.getFile(itemId)).thumbnailHash === thumbnailHash,
  );
  const { thumbnailPath } = await device.getFile(itemId);
  return device.privateStorage.readFile(thumbnailPath, 'utf8');
}

function fetchThumbnail(device: TestDevice, itemId, thumbnailHash) {
  device.client.requestThumbnail(itemId, thumbnailHash);
  return readThumbnail(device, itemId, thumbnailHash);
}

describe('a thumbnail', () => {
  it('is fetched only when a card requests it', async () => {
    const getMedia = jest.spyOn(tablet.api, 'getMedia');
    const itemId = await addAnalyzedItem();
    await syncInOrder(phone, tablet);
    expect(getMedia).not.toHaveBeenCalled();
    expect(await fetchThumbnail(tablet, itemId, 'first')).toBe('first');
  });

  it('is fetched again when its hash changes', async () => {
    const itemId = await addAnalyzedItem();
    await syncInOrder(phone, tablet);
    await fetchThumbnail(tablet, itemId, 'first');
    await phone.analyzeItem(itemId, 'second');
    await syncInOrder(phone, tablet);
    expect(await fetchThumbnail(tablet, itemId, 'second')).toBe('second');
  });

  it('arrives after a later cycle when it was not uploaded yet', async () => {
    const itemId = await addAnalyzedItem();
    jest
      .spyOn(phone.api, 'putMedia')
      .mockRejectedValueOnce(new SyncApiError('unavailable', 'timeout'));
    await syncInOrder(phone, tablet);
    tablet.client.requestThumbnail(itemId, 'first');
    await phone.restart();
    await syncInOrder(phone, tablet);
    expect(await readThumbnail(tablet, itemId, 'first')).toBe('first');
  });

  it('is not fetched for a card that left the screen while it waited', async () => {
    const itemIds = [];
    while (itemIds.length < 6) {
      itemIds.push(await addAnalyzedItem());
    }
    await syncInOrder(phone, tablet);
    const getMedia = jest.spyOn(tablet.api, 'getMedia');
    const withdrawals = itemIds.map(id =>
      tablet.client.requestThumbnail(id, 'first'),
    );
    withdrawals[4]();
    await readThumbnail(tablet, itemIds[5], 'first');
    expect(getMedia.mock.calls.map(([, { itemId }]) => itemId)).not.toContain(
      itemIds[4],
    );
  });

  it('is not uploaded again after an edit on either device', async () => {
    const itemId = await addAnalyzedItem();
    await syncInOrder(phone, tablet);
    await fetchThumbnail(tablet, itemId, 'first');
    const putMedia = jest.spyOn(server, 'putMedia');
    for (const device of [phone, tablet]) {
      await device.editRecord('item', itemId, { rating: 5 });
      await device.sync();
    }
    expect(putMedia).not.toHaveBeenCalled();
  });

  it('is uploaded when another device restores its deleted item', async () => {
    const itemId = await addAnalyzedItem();
    await phone.editRecord('item', itemId, { deleted: true });
    await syncInOrder(phone, tablet);
    await tablet.editRecord('item', itemId, { deleted: false });
    await syncInOrder(tablet, phone);
    expect(await fetchThumbnail(tablet, itemId, 'first')).toBe('first');
  });

  it('is uploaded again to a wiped server', async () => {
    const itemId = await addAnalyzedItem();
    await phone.sync();
    server.wipeDatasets();
    await syncInOrder(phone, tablet);
    expect(await fetchThumbnail(tablet, itemId, 'first')).toBe('first');
  });

  it('is reported when the quota refuses it, and blocks nothing', async () => {
    await addAnalyzedItem();
    await addAnalyzedItem();
    jest
      .spyOn(phone.api, 'putMedia')
      .mockRejectedValueOnce(new SyncApiError('tooLarge', 'quota'));
    await phone.sync();
    expect(phone.state).toMatchObject({
      status: 'upToDate',
      rejectedEntries: [{ kind: 'thumbnail' }],
    });
  });
});
