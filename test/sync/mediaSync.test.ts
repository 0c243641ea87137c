import { once } from 'node:events';
import { updateItemFiles } from '@/catalog/itemFiles';
import { getItem } from '@/catalog/items';
import { saveAnalysis } from '@/catalog/writeRecords';
import { SyncApiError } from '@/platform/syncApi';
import { FILE_MISSING_MESSAGE } from '@/sync/rejectionMessages';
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

describe('an item from another device', () => {
  it('has its measurements and is missing', async () => {
    const { id } = await phone.addLinkedItem('/a.stl', 'a', { volume: 8 });
    await syncInOrder(phone, tablet);
    expect((await tablet.getRecord('item', id)).volume).toBe(8);
    expect((await tablet.getFile(id)).isMissing).toBe(true);
  });

  it('is located without a change on the first device', async () => {
    const { id } = await phone.addLinkedItem('/a.stl', 'a');
    await syncInOrder(phone, tablet);
    const before = [await phone.getRecord('item', id), await phone.getFile(id)];
    await tablet.linkFile(id, '/elsewhere/a.stl', 'a');
    await syncInOrder(tablet, phone);
    expect([
      await phone.getRecord('item', id),
      await phone.getFile(id),
    ]).toEqual(before);
  });
});

describe('a linked item whose file changed', () => {
  let itemId;

  async function saveContentHash(device: TestDevice, contentHash: string) {
    const item = await device.getRecord('item', itemId);
    await device.catalog.write(async tx => {
      await saveAnalysis(tx, [{ ...item, contentHash }]);
      await updateItemFiles(tx, [{ itemId, isQueued: false }]);
    });
  }

  beforeEach(async () => {
    const fields = { descriptionState: 'done' };
    itemId = (await phone.addLinkedItem('/a.stl', 'a', fields)).id;
    await syncInOrder(phone, tablet);
    await saveContentHash(phone, 'changed');
  });

  it('is analyzed again when a concurrent edit restores its earlier measurements', async () => {
    await tablet.editRecord('item', itemId, { rating: 5 });
    await syncInOrder(phone, tablet, phone);
    expect((await phone.getFile(itemId)).isQueued).toBe(true);
  });

  it('is not analyzed again when another device measures a different file', async () => {
    await syncInOrder(phone, tablet);
    await saveContentHash(tablet, 'different');
    await syncInOrder(tablet, phone);
    expect((await phone.getFile(itemId)).isQueued).toBe(false);
  });
});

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

describe('a file copy', () => {
  let itemId;

  beforeEach(async () => {
    itemId = (await phone.addLinkedItem('/cube.stl', 'solid cube')).id;
    await syncInOrder(phone, tablet);
  });

  const waitForUploads = () =>
    phone.waitForState(state => state.pendingCopyIds.length === 0);

  async function createDownloadRequest() {
    tablet.fileSystem.writeFile('/Models/cube.stl', new Blob(['unrelated']));
    return {
      item: await getItem(tablet.catalog, itemId),
      directory: tablet.fileSystem.grantAccess('/Models'),
    };
  }
  const downloadCopy = async () =>
    tablet.client.downloadCopy(await createDownloadRequest());
  const readTabletFile = path => tablet.fileSystem.getFile(path).content.text();

  it('is not uploaded unless the user asks', async () => {
    expect(await downloadCopy()).toBe('absent');
  });

  it('is downloaded and linked on another device, replacing no file', async () => {
    await phone.client.queueCopyUpload(itemId);
    await waitForUploads();
    await syncInOrder(phone, tablet);
    await downloadCopy();
    const { displayPath } = await tablet.getFile(itemId);
    expect(await readTabletFile(displayPath)).toBe('solid cube');
    expect(await readTabletFile('/Models/cube.stl')).toBe('unrelated');
  });

  it('is announced to other devices without a new updatedAt', async () => {
    const { updatedAt } = await phone.getRecord('item', itemId);
    await phone.client.queueCopyUpload(itemId);
    await waitForUploads();
    await syncInOrder(phone, tablet);
    expect(await tablet.getRecord('item', itemId)).toMatchObject({
      uploadedCopyHash: 'content',
      updatedAt,
    });
  });

  it('leaves no cache file after the upload', async () => {
    await phone.client.queueCopyUpload(itemId);
    await waitForUploads();
    expect([...phone.privateStorage.blobs.keys()]).toEqual([]);
  });

  it('stays queued across a failure and a restart', async () => {
    phone.api.fault = 'unavailable';
    await phone.client.queueCopyUpload(itemId);
    await phone.waitForState(state => state.status === 'failed');
    phone.api.fault = null;
    await phone.restart();
    await phone.sync();
    await waitForUploads();
    expect(await downloadCopy()).toBe('saved');
  });

  /** Makes the next call of the method hang until its signal aborts. Resolves once it hangs. */
  function stallTransfer(device: TestDevice, methodName) {
    return new Promise<AbortSignal>(resolve =>
      jest
        .spyOn(device.api, methodName)
        .mockImplementationOnce(async ({ signal }) => {
          resolve(signal);
          await once(signal, 'abort');
          throw new SyncApiError('unavailable', 'the call was aborted');
        }),
    );
  }

  it('is not sent again after its running upload is canceled', async () => {
    const stall = stallTransfer(phone, 'putMedia');
    await phone.client.queueCopyUpload(itemId);
    await stall;
    await phone.client.cancelCopyUpload(itemId);
    await phone.waitForState(state => state.runningCopyUpload === null);
    expect(phone.state.status).toBe('upToDate');
    await phone.restart();
    await phone.sync();
    expect(phone.api.putMedia).toHaveBeenCalledTimes(1);
  });

  it('is uploaded after the upload before it is canceled', async () => {
    const other = await phone.addLinkedItem('/other.stl', 'solid other');
    const stall = stallTransfer(phone, 'putMedia');
    await phone.client.queueCopyUpload(other.id);
    await phone.client.queueCopyUpload(itemId);
    await stall;
    await phone.client.cancelCopyUpload(other.id);
    await waitForUploads();
    expect(await downloadCopy()).toBe('saved');
  });

  it('stops uploading when sync is turned off', async () => {
    const stall = stallTransfer(phone, 'putMedia');
    await phone.client.queueCopyUpload(itemId);
    const signal = await stall;
    await phone.client.disableSync();
    expect(signal.aborted).toBe(true);
  });

  it('ends a canceled download without a failure', async () => {
    const stall = stallTransfer(tablet, 'getMedia');
    const outcome = downloadCopy();
    await stall;
    tablet.client.cancelCopyDownload(itemId);
    expect(await outcome).toBe('canceled');
    expect(tablet.state.copyDownloadFractions.size).toBe(0);
  });

  it('is downloaded once for two overlapping requests', async () => {
    await phone.client.queueCopyUpload(itemId);
    await waitForUploads();
    const getMedia = jest.spyOn(tablet.api, 'getMedia');
    const request = await createDownloadRequest();
    await Promise.all([
      tablet.client.downloadCopy(request),
      tablet.client.downloadCopy(request),
    ]);
    expect(getMedia).toHaveBeenCalledTimes(1);
  });

  it('stays announced after a concurrent edit on another device', async () => {
    await tablet.editRecord('item', itemId, { rating: 5 });
    await phone.client.queueCopyUpload(itemId);
    await waitForUploads();
    await syncInOrder(phone, tablet, phone, phone, tablet);
    expect(await tablet.getRecord('item', itemId)).toMatchObject({
      rating: 5,
      uploadedCopyHash: 'content',
    });
  });

  it('is reported when the file is gone', async () => {
    phone.fileSystem.deletePath('/cube.stl');
    await phone.client.queueCopyUpload(itemId);
    await waitForUploads();
    expect(phone.state.rejectedEntries).toEqual([
      { kind: 'copy', id: itemId, message: FILE_MISSING_MESSAGE },
    ]);
  });

  it('is refused without a transfer when it exceeds 1 GiB', async () => {
    const putMedia = jest.spyOn(phone.api, 'putMedia');
    await phone.editRecord('item', itemId, { fileSize: 2 ** 30 + 1 });
    await phone.client.queueCopyUpload(itemId);
    await waitForUploads();
    expect(phone.state.rejectedEntries).toHaveLength(1);
    expect(putMedia).not.toHaveBeenCalled();
  });
});
