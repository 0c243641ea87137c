import { listDuplicates } from '@/catalog/duplicates';
import { listLocalChanges } from '@/catalog/localChanges';
import { FileAccessError } from '@/platform/fileAccess';
import { launchTestDevice, pullItems, type TestDevice } from '../fakes/device';
import {
  deleteItem,
  launchDeviceWithParts,
  listLinkedPaths,
  mergeAllDuplicates,
} from './partsDevice';

let device: TestDevice;

beforeEach(async () => {
  ({ device } = await launchDeviceWithParts());
});

describe('a second device', () => {
  let second: TestDevice;

  beforeEach(async () => {
    second = await launchTestDevice();
    second.writeFiles({ '/Cloud/gear.stl': 'gear', '/Cloud/hook.stl': 'hook' });
  });

  it('shows pulled items as missing', async () => {
    await pullItems(second.catalog, device.catalog);
    expect(await listLinkedPaths(second)).toEqual([null, null]);
  });

  it('links the pulled items when it imports their directory', async () => {
    await pullItems(second.catalog, device.catalog);
    expect(await second.importDirectory('/Cloud')).toMatchObject({
      linkedCount: 2,
      addedCount: 0,
    });
  });

  it('changes no synced record by linking', async () => {
    await pullItems(second.catalog, device.catalog);
    await second.importDirectory('/Cloud');
    expect(await second.catalog.read(db => listLocalChanges(db, 0, 9))).toEqual(
      [],
    );
  });

  it('links the other files when one cannot be read, and adds no duplicate', async () => {
    await pullItems(second.catalog, device.catalog);
    jest
      .spyOn(second.fileAccess, 'readChunk')
      .mockRejectedValueOnce(new FileAccessError('ioFailure', 'offline'));
    expect(await second.importDirectory('/Cloud')).toMatchObject({
      linkedCount: 1,
      addedCount: 0,
      skippedFiles: [{ path: 'gear.stl', reason: 'readFailed' }],
    });
  });

  it('does not undo the first device’s deletions by linking', async () => {
    await deleteItem(device, 'gear');
    await pullItems(second.catalog, device.catalog);
    expect(await second.importDirectory('/Cloud')).toMatchObject({
      addedCount: 0,
      skippedFiles: [{ path: 'gear.stl', reason: 'deletedFromCatalog' }],
    });
  });

  describe('that imported the same files before syncing', () => {
    beforeEach(async () => {
      await second.importDirectory('/Cloud');
      await pullItems(second.catalog, device.catalog);
      await pullItems(device.catalog, second.catalog);
    });

    it('recognizes each pair as one file', async () => {
      expect(await listDuplicates(second.catalog)).toMatchObject([
        { isSameFile: true },
        { isSameFile: true },
      ]);
    });

    it('links the kept items on a third device that has the merged items’ paths', async () => {
      await mergeAllDuplicates(device);
      const third = await launchTestDevice();
      third.writeFiles({
        '/Cloud/gear.stl': 'gear',
        '/Cloud/hook.stl': 'hook',
      });
      await pullItems(third.catalog, device.catalog);
      await third.importDirectory('/Cloud');
      expect(await listLinkedPaths(third)).toEqual([
        '/Cloud/gear.stl',
        '/Cloud/hook.stl',
      ]);
    });

    it('keeps both devices linked after a merge', async () => {
      await mergeAllDuplicates(device);
      await pullItems(second.catalog, device.catalog);
      expect([
        await listLinkedPaths(device),
        await listLinkedPaths(second),
      ]).toEqual([
        ['/Models/gear.stl', '/Models/hook.stl'],
        ['/Cloud/gear.stl', '/Cloud/hook.stl'],
      ]);
    });
  });
});
