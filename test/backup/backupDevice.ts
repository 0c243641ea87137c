import { writeExportFile } from '@/backup/exportFile';
import { applyRestore, prepareRestore } from '@/backup/restore';
import { linkFiles } from '@/catalog/itemFiles';
import { listRecords } from '@/catalog/records';
import { saveRestored } from '@/catalog/writeRecords';
import { createMapKeyValueStorage } from '../../dev/standIns/mapStorage';
import { createVirtualFileAccess } from '../../dev/standIns/virtualFileAccess';
import { VirtualFileSystem } from '../../dev/standIns/virtualFileSystem';
import { VirtualPrivateStorage } from '../../dev/standIns/virtualPrivateStorage';
import { openTestCatalog } from '../fakes/catalog';
import { FakeClock } from '../fakes/clock';
import { buildItem } from '../fakes/records';

export const ignoreProgress = () => {};

/** Returns the dependencies of backup and restore, on real SQLite and an in-memory file system. */
export async function createBackupDevice(fileSystem = new VirtualFileSystem()) {
  const clock = new FakeClock();
  const catalog = await openTestCatalog(clock);
  const privateStorage = new VirtualPrivateStorage(fileSystem);
  const fileAccess = createVirtualFileAccess(fileSystem, privateStorage);

  const device = {
    clock,
    catalog,
    fileSystem,
    fileAccess,
    privateStorage,
    keyValueStorage: createMapKeyValueStorage(),
    pullRecords: async () => {},

    addRecords: (type, records) =>
      catalog.write(tx => saveRestored(tx, type, records)),
    listRecords: type => catalog.read(db => listRecords(db, type)),

    async addLinkedItem(path) {
      const item = buildItem({ lastKnownPath: path });
      fileSystem.writeFile(path, 'solid');
      const reference = {
        bookmark: fileSystem.grantAccess(path).bookmark,
        relativePath: null,
      };
      const [info] = await fileAccess.statFiles([reference]);
      await device.addRecords('item', [item]);
      await catalog.write(tx =>
        linkFiles(tx, [{ itemId: item.id, reference, info }]),
      );
      return item;
    },

    async exportText(format = 'json') {
      const { privatePath } = await writeExportFile(
        device,
        format,
        ignoreProgress,
      );
      return privateStorage.readFile(privatePath, 'utf8');
    },

    prepareText(text) {
      fileSystem.writeFile('/restore.json', text);
      const { bookmark } = fileSystem.grantAccess('/restore.json');
      return prepareRestore(
        device,
        { bookmark, relativePath: null },
        ignoreProgress,
      );
    },

    async restoreText(text) {
      return applyRestore(
        catalog,
        await device.prepareText(text),
        ignoreProgress,
      );
    },
  };
  return device;
}
