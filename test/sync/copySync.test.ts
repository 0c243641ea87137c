import { once } from 'node:events';
import { listImportedDirectories } from '@/catalog/grants';
import { getItem } from '@/catalog/items';
import { SyncApiError } from '@/platform/syncApi';
import { FILE_MISSING_MESSAGE } from '@/sync/rejectionMessages';
import { openDevicePair, syncInOrder, TestDevice } from './support/testDevice';

let phone: TestDevice;
let tablet: TestDevice;

beforeEach(async () => {
  ({ phone, tablet } = await openDevicePair());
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

  it('does not register its download directory for rescans', async () => {
    await phone.client.queueCopyUpload(itemId);
    await waitForUploads();
    await downloadCopy();
    expect(await tablet.catalog.read(listImportedDirectories)).toEqual([]);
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
