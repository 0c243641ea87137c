import { applyRestore } from '@/backup/restore';
import { countAddedRecords } from '@/backup/restorePlan';
import { editItem, editItems, getItem } from '@/catalog/items';
import {
  buildItem,
  buildLibrary,
  buildPrint,
  buildTag,
} from '../fakes/records';
import { createBackupDevice, ignoreProgress } from './backupDevice';

let device;
let item;
let backupText;

beforeEach(async () => {
  device = await createBackupDevice();
  item = await device.addLinkedItem('/Models/cube.stl');
  await device.addRecords('library', [buildLibrary()]);
  await device.addRecords('tag', [buildTag()]);
  await device.addRecords('print', [buildPrint({ itemId: item.id })]);
  backupText = await device.exportText();
});

const deleteItem = () =>
  editItems(device.catalog, [item.id], { kind: 'delete' });

it('keeps an edit that is newer than the backup', async () => {
  await editItem(device.catalog, item.id, { name: 'Renamed' });

  await device.restoreText(backupText);

  expect((await getItem(device.catalog, item.id)).name).toBe('Renamed');
});

it('keeps a record that the backup lacks', async () => {
  await device.addRecords('item', [buildItem()]);

  await device.restoreText(backupText);

  expect(await device.listRecords('item')).toHaveLength(2);
});

it('gives a deleted item an updatedAt later than its deletion', async () => {
  await deleteItem();
  const deletedAtMs = device.clock.nowMs;

  await device.restoreText(backupText);

  expect(
    Date.parse((await getItem(device.catalog, item.id)).updatedAt),
  ).toBeGreaterThan(deletedAtMs);
});

it("keeps the backup's updatedAt for a record that the device never had", async () => {
  const newDevice = await createBackupDevice();

  await newDevice.restoreText(backupText);

  expect((await getItem(newDevice.catalog, item.id)).updatedAt).toBe(
    item.updatedAt,
  );
});

it('adds nothing on a second run', async () => {
  const newDevice = await createBackupDevice();
  await newDevice.restoreText(backupText);

  expect(countAddedRecords(await newDevice.restoreText(backupText))).toBe(0);
});

it('links the files again in an empty catalog on the same device', async () => {
  const emptied = await createBackupDevice(device.fileSystem);

  await emptied.restoreText(backupText);

  expect((await getItem(emptied.catalog, item.id)).status).toBe('ok');
});

it('restores an item as missing on another device', async () => {
  const newDevice = await createBackupDevice();

  await newDevice.restoreText(backupText);

  expect((await getItem(newDevice.catalog, item.id)).status).toBe('missing');
});

it('skips an item whose file is cataloged under another id', async () => {
  const newDevice = await createBackupDevice();
  await newDevice.addLinkedItem('/Models/cube.stl');

  const result = await newDevice.restoreText(backupText);

  expect(result).toMatchObject({ items: [], skippedItems: [{ id: item.id }] });
});

it('attaches the prints of a skipped item to the item that holds its file', async () => {
  const newDevice = await createBackupDevice();
  const reimported = await newDevice.addLinkedItem('/Models/cube.stl');

  await newDevice.restoreText(backupText);

  expect(await newDevice.listRecords('print')).toMatchObject([
    { itemId: reimported.id },
  ]);
});

it('does not bring back a merged duplicate', async () => {
  const kept = await device.addLinkedItem('/Models/copy.stl');
  await device.addRecords('item', [
    { ...item, deleted: true, mergedIntoId: kept.id },
  ]);

  await device.restoreText(backupText);

  expect(await device.listRecords('item')).toMatchObject([{ id: kept.id }]);
});

it('brings back a merged duplicate when the kept item is gone', async () => {
  const kept = buildItem({ deleted: true });
  await device.addRecords('item', [
    kept,
    { ...item, deleted: true, mergedIntoId: kept.id },
  ]);

  await device.restoreText(backupText);

  expect(await device.listRecords('item')).toMatchObject([{ id: item.id }]);
});

it('writes nothing for the preview', async () => {
  await deleteItem();

  await device.prepareText(backupText);

  expect(await device.listRecords('item')).toEqual([]);
});

it('keeps an edit made between the preview and the restore', async () => {
  const undoDeletion = await deleteItem();
  const prepared = await device.prepareText(backupText);
  await undoDeletion();
  await editItem(device.catalog, item.id, { name: 'Renamed' });

  await applyRestore(device.catalog, prepared, ignoreProgress);

  expect((await getItem(device.catalog, item.id)).name).toBe('Renamed');
});

it('adds nothing when the restore fails midway', async () => {
  const newDevice = await createBackupDevice();
  const prepared = await newDevice.prepareText(backupText);

  const restoring = applyRestore(newDevice.catalog, prepared, () => {
    throw new Error('interrupted');
  });

  await expect(restoring).rejects.toThrow('interrupted');
  expect(await newDevice.listRecords('library')).toEqual([]);
});

it('refuses to restore when the pull before it fails', async () => {
  device.pullRecords = () => Promise.reject(new Error('offline'));

  await expect(device.prepareText(backupText)).rejects.toMatchObject({
    code: 'syncUnreachable',
  });
});
