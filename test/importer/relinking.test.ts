import { listDuplicates, mergeDuplicates } from '@/catalog/duplicates';
import { applyRemoteRecords } from '@/catalog/writeRecords';
import { checkAllFiles } from '@/importer/fileCheck';
import { rescanDirectories } from '@/importer/rescan';
import type { TestDevice } from '../fakes/device';
import { buildItem } from '../fakes/records';
import {
  launchDeviceWithParts,
  listLinkedPaths,
  mergeAllDuplicates,
  relinkPath,
} from './partsDevice';

let device: TestDevice;

beforeEach(async () => {
  ({ device } = await launchDeviceWithParts());
});

describe('relinkDirectory', () => {
  it('repairs a moved directory of 1,000 files with one pick', async () => {
    for (let index = 0; index < 998; index++) {
      device.writeFiles({ [`/Models/${index % 7}/${index}.stl`]: `${index}` });
    }
    await device.importDirectory('/Models');
    const itemsBefore = await device.listAllItems();
    device.fileSystem.movePath('/Models', '/Archive/2026');
    await checkAllFiles(device);

    expect(await relinkPath(device, '/Archive')).toEqual({
      linkedCount: 1000,
      stillMissingCount: 0,
    });
    const itemsAfter = await device.listAllItems();
    expect(itemsAfter.map(item => ({ ...item, file: null }))).toEqual(
      itemsBefore.map(item => ({ ...item, file: null })),
    );
  });

  it('rejects a file of equal name and size but other content', async () => {
    device.fileSystem.deletePath('/Models/gear.stl');
    device.writeFiles({ '/Other/gear.stl': 'GEAR' });
    expect(await relinkPath(device, '/Other')).toEqual({
      linkedCount: 0,
      stillMissingCount: 1,
    });
  });

  it('reads only the files whose size matches', async () => {
    device.fileSystem.movePath('/Models/gear.stl', '/Other/gear.stl');
    device.writeFiles({ '/Other/large.stl': 'a larger model' });
    await relinkPath(device, '/Other');
    await device.waitUntilIdle();
    expect(device.engine.hashedFileCount).toBe(1);
  });

  it('pairs identical copies by their paths', async () => {
    device.writeFiles({ '/Models/a/pin.stl': 'x', '/Models/b/pin.stl': 'x' });
    await device.importDirectory('/Models');
    device.fileSystem.movePath('/Models', '/Moved');
    await relinkPath(device, '/Moved');
    for (const item of await device.listAllItems()) {
      expect(item.file.reference?.relativePath).toBe(item.relativePath);
    }
  });

  it('matches an item without a hash by name and size', async () => {
    device.writeFiles({ '/Models/broken.stl': 'damaged' });
    await device.importDirectory('/Models');
    device.fileSystem.movePath('/Models', '/Moved');
    expect((await relinkPath(device, '/Moved')).linkedCount).toBe(3);
  });

  it('keeps the matches made before a stop', async () => {
    device.fileSystem.movePath('/Models', '/Moved');
    const controller = new AbortController();
    const onProgress = () => controller.abort();
    await relinkPath(device, '/Moved', {
      signal: controller.signal,
      onProgress,
    });
    expect(await listLinkedPaths(device)).toEqual(['/Moved/gear.stl', null]);
  });
});

describe('a merged duplicate', () => {
  beforeEach(async () => {
    device.writeFiles({ '/Models/gear copy.stl': 'gear' });
    await device.importDirectory('/Models');
    await mergeAllDuplicates(device);
  });

  it('is not offered when the kept item’s file returns after it took the duplicate’s', async () => {
    device.fileSystem.movePath('/Models/gear.stl', '/Trash/gear.stl');
    await rescanDirectories(device);
    device.fileSystem.movePath('/Trash/gear.stl', '/Models/gear.stl');
    expect((await rescanDirectories(device)).newFiles).toEqual([]);
  });

  it('stays merged when the kept item is merged in turn', async () => {
    device.writeFiles({ '/Models/cog.stl': 'gear' });
    await device.importDirectory('/Models');
    const [
      {
        items: [gear, cog],
      },
    ] = await listDuplicates(device.catalog);
    await mergeDuplicates(device.catalog, [
      { keptItemId: cog.id, mergedItemIds: [gear.id] },
    ]);
    expect((await device.importDirectory('/Models')).addedCount).toBe(0);
  });

  it('does not lend its unchecked link to the kept item at a later pull', async () => {
    device.fileSystem.movePath('/Models', '/Unplugged');
    await checkAllFiles(device);
    await device.catalog.write(tx =>
      applyRemoteRecords(tx, [
        { ...buildItem({ name: 'vase' }), type: 'item' },
      ]),
    );
    expect((await device.getItemByName('gear')).file.displayPath).toBe(
      '/Models/gear.stl',
    );
  });
});
