import { editItem } from '@/catalog/items';
import { checkAllFiles } from '@/importer/fileCheck';
import { rescanDirectories } from '@/importer/rescan';
import type { TestDevice } from '../fakes/device';
import {
  deleteItem,
  launchDeviceWithParts,
  listLinkedPaths,
  mergeAllDuplicates,
  relinkPath,
} from './partsDevice';

let device: TestDevice;
let library;

beforeEach(async () => {
  ({ device, library } = await launchDeviceWithParts());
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
    await deleteItem(device, 'gear');
    expect(await listOfferedPaths()).toEqual([]);
  });

  it('does not offer the renamed file of a deleted item', async () => {
    await deleteItem(device, 'gear');
    device.fileSystem.movePath('/Models/gear.stl', '/Models/cog.stl');
    expect(await listOfferedPaths()).toEqual([]);
  });

  it('does not offer the file of a merged duplicate', async () => {
    device.writeFiles({ '/Models/gear copy.stl': 'gear' });
    await device.importDirectory('/Models');
    await mergeAllDuplicates(device);
    expect(await listOfferedPaths()).toEqual([]);
  });

  it('gives a missing item the file of the duplicate that was merged into it', async () => {
    device.writeFiles({ '/Models/gear copy.stl': 'gear' });
    await device.importDirectory('/Models');
    await mergeAllDuplicates(device);
    device.fileSystem.deletePath('/Models/gear.stl');
    await rescanDirectories(device);
    expect(await listLinkedPaths(device)).toEqual([
      '/Models/gear copy.stl',
      '/Models/hook.stl',
    ]);
  });

  it('follows a file that took the name of a deleted item', async () => {
    await deleteItem(device, 'gear');
    device.fileSystem.movePath('/Models/hook.stl', '/Models/gear.stl');
    await rescanDirectories(device);
    expect(await listLinkedPaths(device)).toEqual(['/Models/gear.stl']);
  });

  it('follows two files whose names were swapped', async () => {
    device.writeFiles({
      '/Models/gear.stl': 'hook',
      '/Models/hook.stl': 'gear',
    });
    await rescanDirectories(device);
    await device.waitUntilIdle();
    expect(await listLinkedPaths(device)).toEqual([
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
    expect(await listLinkedPaths(device)).toEqual([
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
    expect(await listLinkedPaths(device)).toEqual([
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
    await relinkPath(device, '/Moved');
    device.writeFiles({ '/Moved/vase.stl': 'vase' });
    expect(await rescanDirectories(device)).toMatchObject({
      newFiles: [{ libraryId: library.id }],
      unreachableDirectoryNames: [],
    });
  });
});
