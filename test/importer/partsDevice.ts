import { listDuplicates, mergeDuplicates } from '@/catalog/duplicates';
import { editItems } from '@/catalog/items';
import { createLibrary } from '@/catalog/libraries';
import { relinkDirectory } from '@/importer/relinkDirectory';
import { launchTestDevice, type TestDevice } from '../fakes/device';

/** Imports /Models, with gear.stl and hook.stl, into a library named "Parts". */
export async function launchDeviceWithParts() {
  const device = await launchTestDevice();
  const library = await createLibrary(device.catalog, {
    name: 'Parts',
    icon: 'box',
  });
  device.writeFiles({ '/Models/gear.stl': 'gear', '/Models/hook.stl': 'hook' });
  await device.importDirectory('/Models', library.id);
  return { device, library };
}

export async function relinkPath(device: TestDevice, path, options?) {
  return relinkDirectory(device, device.fileSystem.grantAccess(path), options);
}

export async function listLinkedPaths(device: TestDevice) {
  return (await device.listAllItems()).map(item =>
    item.status === 'missing' ? null : item.file.displayPath,
  );
}

export async function deleteItem(device: TestDevice, name) {
  const { id } = await device.getItemByName(name);
  await editItems(device.catalog, [id], { kind: 'delete' });
}

export async function mergeAllDuplicates(device: TestDevice) {
  const groups = await listDuplicates(device.catalog);
  await mergeDuplicates(
    device.catalog,
    groups.map(({ items: [kept, ...others] }) => ({
      keptItemId: kept.id,
      mergedItemIds: others.map(item => item.id),
    })),
  );
}
