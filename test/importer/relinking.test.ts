import { listDuplicates, mergeDuplicates } from '@/catalog/duplicates';
import { editItem, editItems } from '@/catalog/items';
import { createLibrary } from '@/catalog/libraries';
import { listLocalChanges } from '@/catalog/localChanges';
import { applyRemoteRecords } from '@/catalog/writeRecords';
import { checkAllFiles } from '@/importer/fileCheck';
import { relinkDirectory } from '@/importer/relinkDirectory';
import { rescanDirectories } from '@/importer/rescan';
import { FileAccessError } from '@/platform/fileAccess';
import { launchTestDevice, pullItems, type TestDevice } from '../fakes/device';
import { buildItem } from '../fakes/records';

let device: TestDevice;
let library;

beforeEach(async () => {
  device = await launchTestDevice();
  library = await createLibrary(device.catalog, { name: 'Parts', icon: 'box' });
  device.writeFiles({ '/Models/gear.stl': 'gear', '/Models/hook.stl': 'hook' });
  await device.importDirectory('/Models', library.id);
});

const relink = (path, options?) =>
  relinkDirectory(device, device.fileSystem.grantAccess(path), options);

async function listLinkedPaths(target = device) {
  return (await target.listAllItems()).map(item =>
    item.status === 'missing' ? null : item.file.displayPath,
  );
}

async function deleteItem(name) {
  const { id } = await device.getItemByName(name);
  await editItems(device.catalog, [id], { kind: 'delete' });
}

async function mergeAllDuplicates(target = device) {
  const groups = await listDuplicates(target.catalog);
  await mergeDuplicates(
    target.catalog,
    groups.map(({ items: [kept, ...others] }) => ({
      keptItemId: kept.id,
      mergedItemIds: others.map(item => item.id),
    })),
  );
}

describe('relinkDirectory', () => {
  it('repairs a moved directory of 1,000 files with one pick', async () => {
    for (let index = 0; index < 998; index++) {
      device.writeFiles({ [`/Models/${index % 7}/${index}.stl`]: `${index}` });
    }
    await device.importDirectory('/Models');
    const itemsBefore = await device.listAllItems();
    device.fileSystem.movePath('/Models', '/Archive/2026');
    await checkAllFiles(device);

    expect(await relink('/Archive')).toEqual({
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
    expect(await relink('/Other')).toEqual({
      linkedCount: 0,
      stillMissingCount: 1,
    });
  });

  it('reads only the files whose size matches', async () => {
    device.fileSystem.movePath('/Models/gear.stl', '/Other/gear.stl');
    device.writeFiles({ '/Other/large.stl': 'a larger model' });
    await relink('/Other');
    await device.waitUntilIdle();
    expect(device.engine.hashedFileCount).toBe(1);
  });

  it('pairs identical copies by their paths', async () => {
    device.writeFiles({ '/Models/a/pin.stl': 'x', '/Models/b/pin.stl': 'x' });
    await device.importDirectory('/Models');
    device.fileSystem.movePath('/Models', '/Moved');
    await relink('/Moved');
    for (const item of await device.listAllItems()) {
      expect(item.file.reference?.relativePath).toBe(item.relativePath);
    }
  });

  it('matches an item without a hash by name and size', async () => {
    device.writeFiles({ '/Models/broken.stl': 'damaged' });
    await device.importDirectory('/Models');
    device.fileSystem.movePath('/Models', '/Moved');
    expect((await relink('/Moved')).linkedCount).toBe(3);
  });

  it('keeps the matches made before a stop', async () => {
    device.fileSystem.movePath('/Models', '/Moved');
    const controller = new AbortController();
    const onProgress = () => controller.abort();
    await relink('/Moved', { signal: controller.signal, onProgress });
    expect(await listLinkedPaths()).toEqual(['/Moved/gear.stl', null]);
  });
});

describe('rescanDirectories', () => {
  const listOfferedPaths = async () =>
    (await rescanDirectories(device)).newFiles.map(
      file => file.info.displayPath,
    );

  it('offers new files without adding them', async () => {
    device.writeFiles({ '/Models/x/vase.stl': 'vase' });
    expect(await listOfferedPaths()).toEqual(['/Models/x/vase.stl']);
    expect(await device.listAllItems()).toHaveLength(2);
  });

  it('imports the offered files into their directory’s library', async () => {
    device.writeFiles({ '/Models/vase.stl': 'vase' });
    const { newFiles } = await rescanDirectories(device);
    await device.importSource({ kind: 'rescan', newFiles }, null);
    expect((await device.getItemByName('vase')).libraryId).toBe(library.id);
  });

  it('offers a file once when imported directories overlap', async () => {
    device.writeFiles({ '/Models/x/vase.stl': 'vase' });
    await device.importDirectory('/Models/x');
    device.writeFiles({ '/Models/x/bin.stl': 'bin' });
    expect(await listOfferedPaths()).toEqual(['/Models/x/bin.stl']);
  });

  it('follows a renamed and moved file, keeping its record', async () => {
    const { id } = await device.getItemByName('gear');
    await editItem(device.catalog, id, { notes: 'keep' });
    device.fileSystem.movePath('/Models/gear.stl', '/Models/x/cog.stl');
    expect(await rescanDirectories(device)).toMatchObject({
      newFiles: [],
      relinkedCount: 1,
    });
    expect(await device.getItemByName('gear')).toMatchObject({
      notes: 'keep',
      file: { displayPath: '/Models/x/cog.stl' },
    });
  });

  it('does not offer the file of a deleted item', async () => {
    await deleteItem('gear');
    expect(await listOfferedPaths()).toEqual([]);
  });

  it('does not offer the renamed file of a deleted item', async () => {
    await deleteItem('gear');
    device.fileSystem.movePath('/Models/gear.stl', '/Models/cog.stl');
    expect(await listOfferedPaths()).toEqual([]);
  });

  it('does not offer the file of a merged duplicate', async () => {
    device.writeFiles({ '/Models/gear copy.stl': 'gear' });
    await device.importDirectory('/Models');
    await mergeAllDuplicates();
    expect(await listOfferedPaths()).toEqual([]);
  });

  it('gives a missing item the file of the duplicate that was merged into it', async () => {
    device.writeFiles({ '/Models/gear copy.stl': 'gear' });
    await device.importDirectory('/Models');
    await mergeAllDuplicates();
    device.fileSystem.deletePath('/Models/gear.stl');
    await rescanDirectories(device);
    expect(await listLinkedPaths()).toEqual([
      '/Models/gear copy.stl',
      '/Models/hook.stl',
    ]);
  });

  it('follows a file that took the name of a deleted item', async () => {
    await deleteItem('gear');
    device.fileSystem.movePath('/Models/hook.stl', '/Models/gear.stl');
    await rescanDirectories(device);
    expect(await listLinkedPaths()).toEqual(['/Models/gear.stl']);
  });

  it('follows two files whose names were swapped', async () => {
    device.writeFiles({
      '/Models/gear.stl': 'hook',
      '/Models/hook.stl': 'gear',
    });
    await rescanDirectories(device);
    await device.waitUntilIdle();
    expect(await listLinkedPaths()).toEqual([
      '/Models/hook.stl',
      '/Models/gear.stl',
    ]);
  });

  it('follows files that each took the next one’s name', async () => {
    device.writeFiles({
      '/Models/hook.stl': 'gear',
      '/Models/last.stl': 'hook',
    });
    device.fileSystem.deletePath('/Models/gear.stl');
    await checkAllFiles(device);
    await device.waitUntilIdle();
    await rescanDirectories(device);
    expect(await listLinkedPaths()).toEqual([
      '/Models/hook.stl',
      '/Models/last.stl',
    ]);
  });

  it('keeps the links of files that were edited in place', async () => {
    device.writeFiles({
      '/Models/gear.stl': 'GEAR',
      '/Models/hook.stl': 'HOOK',
    });
    await rescanDirectories(device);
    expect(await listLinkedPaths()).toEqual([
      '/Models/gear.stl',
      '/Models/hook.stl',
    ]);
  });

  it('names a directory that it cannot reach', async () => {
    device.fileSystem.movePath('/Models', '/Moved');
    expect((await rescanDirectories(device)).unreachableDirectoryNames).toEqual(
      ['Models'],
    );
  });

  it('rescans the new location of a relinked directory', async () => {
    device.fileSystem.movePath('/Models', '/Moved');
    await relink('/Moved');
    device.writeFiles({ '/Moved/vase.stl': 'vase' });
    expect(await rescanDirectories(device)).toMatchObject({
      newFiles: [{ libraryId: library.id }],
      unreachableDirectoryNames: [],
    });
  });
});

describe('a merged duplicate', () => {
  beforeEach(async () => {
    device.writeFiles({ '/Models/gear copy.stl': 'gear' });
    await device.importDirectory('/Models');
    await mergeAllDuplicates();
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
    await deleteItem('gear');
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
