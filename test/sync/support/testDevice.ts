import type { RecordType } from '@contracts/records';
import { openCatalog, type Catalog } from '@/catalog/catalog';
import { getItemFiles, linkFiles } from '@/catalog/itemFiles';
import { getRecords, listRecords } from '@/catalog/records';
import { commitWithThumbnail } from '@/catalog/thumbnails';
import { saveAnalysis, saveEdits } from '@/catalog/writeRecords';
import type { SqlDriver } from '@/platform/sqlDriver';
import { SyncClient } from '@/sync/syncClient';
import { getSyncStatus } from '@/sync/syncState';
import {
  createMapKeyValueStorage,
  createMapSecureStorage,
} from '../../../dev/standIns/mapStorage';
import { createVirtualFileAccess } from '../../../dev/standIns/virtualFileAccess';
import { VirtualFileSystem } from '../../../dev/standIns/virtualFileSystem';
import { VirtualPrivateStorage } from '../../../dev/standIns/virtualPrivateStorage';
import { MemorySyncApi } from '../../../dev/sync/memorySyncApi';
import {
  createMemoryIdentityToken,
  MemorySyncServer,
} from '../../../dev/sync/memorySyncServer';
import { TestIdentityProvider } from '../../../dev/sync/testIdentityProvider';
import { createTestSqlDriver } from '../../fakes/catalog';
import { FakeClock } from '../../fakes/clock';
import { buildItem } from '../../fakes/records';

const RECORD_TYPES: RecordType[] = ['library', 'item', 'tag', 'print'];

/** A device with a real catalog and SyncClient. It syncs when told to, until client.start(). */
export class TestDevice {
  readonly clock = new FakeClock();
  readonly fileSystem = new VirtualFileSystem();
  readonly privateStorage = new VirtualPrivateStorage(this.fileSystem);
  readonly fileAccess = createVirtualFileAccess(
    this.fileSystem,
    this.privateStorage,
  );
  readonly identityProvider = new TestIdentityProvider(
    'maker',
    createMemoryIdentityToken,
  );
  readonly storedValues = new Map<string, string>();
  readonly secrets = new Map<string, string>();
  readonly api: MemorySyncApi;
  catalog: Catalog;
  client: SyncClient;
  setOnline: (isOnline: boolean) => void;
  /** Once it reaches 0, every write fails as if the process had died, until restart(). */
  remainingWriteCount = Infinity;

  private constructor(
    server: MemorySyncServer,
    private readonly sqlDriver: SqlDriver,
  ) {
    this.api = new MemorySyncApi(server, this.privateStorage);
  }

  static async open(server = new MemorySyncServer()) {
    const device = new TestDevice(server, await createTestSqlDriver());
    await device.restart();
    return device;
  }

  static async openSynced(server = new MemorySyncServer()) {
    const device = await TestDevice.open(server);
    await device.enableSync();
    await device.sync();
    return device;
  }

  get state() {
    const state = this.client.store.getState();
    return { ...state, status: getSyncStatus(state) };
  }

  /** Drops everything in memory and opens the stored state. */
  async restart() {
    this.remainingWriteCount = Infinity;
    const storage = createMapKeyValueStorage(this.storedValues);
    this.catalog = await openCatalog({
      clock: this.clock,
      sqlDriver: {
        executeSql: (sql, ...rest) =>
          sql === 'commit'
            ? this.runWrite(() => this.sqlDriver.executeSql(sql, ...rest))
            : this.sqlDriver.executeSql(sql, ...rest),
      },
    });
    this.client = await SyncClient.open(this.catalog, {
      syncApi: this.api,
      clock: this.clock,
      fileAccess: this.fileAccess,
      identityProvider: this.identityProvider,
      privateStorage: this.privateStorage,
      secureStorage: createMapSecureStorage(this.secrets),
      keyValueStorage: {
        ...storage,
        setMany: entries => this.runWrite(() => storage.setMany(entries)),
        removeMany: keys => this.runWrite(() => storage.removeMany(keys)),
      },
      connectivity: {
        subscribe: listener => {
          this.setOnline = listener;
          return () => undefined;
        },
      },
    });
  }

  async getIdentity() {
    return (await this.identityProvider.requestIdentity()).identity;
  }

  async enableSync() {
    await this.client.enableSync(await this.getIdentity());
  }

  /** Runs cycles until the thumbnails are uploaded or one fails. */
  async sync() {
    do {
      await this.client.syncNow();
    } while (this.state.isSyncing);
  }

  /** Resolves once the client's state satisfies the condition. */
  waitForState(isSatisfied: (state: TestDevice['state']) => boolean) {
    return new Promise<void>(resolve => {
      const checkState = () => isSatisfied(this.state) && resolve();
      this.client.store.subscribe(checkState);
      checkState();
    });
  }

  async saveRecord(type: RecordType, record) {
    await this.catalog.write(tx => saveEdits(tx, type, [record]));
    return this.getRecord(type, record.id);
  }

  async editRecord(type: RecordType, id: string, changes) {
    return this.saveRecord(type, {
      ...(await this.getRecord(type, id)),
      ...changes,
    });
  }

  async getRecord(type: RecordType, id: string) {
    return (await this.catalog.read(db => getRecords(db, type, [id])))[0];
  }

  async getFile(itemId: string) {
    return (await this.catalog.read(db => getItemFiles(db, [itemId])))[0];
  }

  async listAllRecords() {
    const lists = await Promise.all(
      RECORD_TYPES.map(type =>
        this.catalog.read(db =>
          listRecords(db, type, { includeDeleted: true }),
        ),
      ),
    );
    return lists.flat();
  }

  /** Saves what background analysis would: a thumbnail whose bytes are its hash. */
  analyzeItem(itemId: string, thumbnailHash: string) {
    const thumbnail = { pngBase64: btoa(thumbnailHash), thumbnailHash };
    return commitWithThumbnail(
      this.catalog,
      this.privateStorage,
      itemId,
      thumbnail,
      async tx => {
        const [item] = await getRecords(tx.db, 'item', [itemId]);
        await saveAnalysis(tx, [{ ...item, volume: 8, thumbnailHash }]);
      },
    );
  }

  async linkFile(itemId: string, path: string, content: string) {
    this.fileSystem.writeFile(path, new Blob([content]));
    const { bookmark } = this.fileSystem.grantAccess(path);
    const reference = { bookmark, relativePath: null };
    const [info] = await this.fileAccess.statFiles([reference]);
    await this.catalog.write(tx =>
      linkFiles(tx, [{ itemId, reference, info }]),
    );
  }

  async addLinkedItem(path: string, content: string, fields = {}) {
    const item = buildItem({ contentHash: 'content', ...fields });
    await this.saveRecord('item', item);
    await this.linkFile(item.id, path, content);
    return item;
  }

  private async runWrite<Result>(write: () => Promise<Result>) {
    if (this.remainingWriteCount === 0) {
      throw new Error('simulated crash');
    }
    this.remainingWriteCount -= 1;
    return write();
  }
}

/** Two synced devices of one account. */
export async function openDevicePair() {
  const server = new MemorySyncServer();
  const phone = await TestDevice.openSynced(server);
  const tablet = await TestDevice.openSynced(server);
  return { server, phone, tablet };
}

export async function syncInOrder(...devices: TestDevice[]) {
  for (const device of devices) {
    await device.sync();
  }
}
