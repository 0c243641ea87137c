import { openCatalog, type Catalog } from '@/catalog/catalog';
import { listItems } from '@/catalog/itemQueries';
import { listRecords } from '@/catalog/records';
import type { CatalogItem } from '@/catalog/types';
import { applyRemoteRecords } from '@/catalog/writeRecords';
import { createAnalysisQueue } from '@/importer/analysisQueue';
import { createImporter } from '@/importer/importer';
import type { ImportSource } from '@/importer/planImport';
import type { SqlDriver } from '@/platform/sqlDriver';
import { createVirtualFileAccess } from '../../dev/standIns/virtualFileAccess';
import { VirtualFileSystem } from '../../dev/standIns/virtualFileSystem';
import { VirtualPrivateStorage } from '../../dev/standIns/virtualPrivateStorage';
import { createTestSqlDriver } from './catalog';
import { FakeClock } from './clock';
import { FakeModelEngine } from './modelEngine';

/** Returns the services that the catalog and the importer need, over one file system. */
export function createStorageServices(sqlDriver: SqlDriver) {
  const fileSystem = new VirtualFileSystem();
  const privateStorage = new VirtualPrivateStorage(fileSystem);
  const fileAccess = createVirtualFileAccess(fileSystem, privateStorage);
  const engine = new FakeModelEngine(fileAccess);
  return {
    sqlDriver,
    clock: new FakeClock(),
    fileSystem,
    privateStorage,
    fileAccess,
    engine,
    geometryAnalyzer: engine,
    thumbnailRenderer: engine,
    descriptionGenerator: engine,
  };
}

/** Launches the catalog and the importer. Passing a device's services again is a restart. */
export async function launchTestDevice(
  existingServices?: ReturnType<typeof createStorageServices>,
) {
  const services =
    existingServices ?? createStorageServices(await createTestSqlDriver());
  const { fileSystem } = services;
  const catalog = await openCatalog(services);
  const context = { ...services, catalog };
  const reportedErrors: unknown[] = [];
  const analysisQueue = createAnalysisQueue(context, error =>
    reportedErrors.push(error),
  );
  const importer = createImporter(context, analysisQueue);

  async function waitUntilIdle() {
    await analysisQueue.waitUntilIdle();
    // The import's progress follows the last analysis by one read.
    await catalog.read(async () => undefined);
    return importer.state.getState();
  }

  async function importSource(source: ImportSource, libraryId: string | null) {
    await importer.startImport({ source, libraryId, densityGcm3: 1.24 });
    return waitUntilIdle();
  }

  async function listAllItems(): Promise<CatalogItem[]> {
    const query = { scope: { kind: 'all' }, sort: 'name' } as const;
    const { entries } = await listItems(catalog, query, null, 100_000);
    return entries.flatMap(entry => (entry.kind === 'item' ? entry.item : []));
  }

  return {
    ...context,
    services,
    analysisQueue,
    importer,
    reportedErrors,
    stopAnalysis: analysisQueue.start(),
    waitUntilIdle,
    importSource,
    listAllItems,
    getItemByName: async (name: string) =>
      (await listAllItems()).find(item => item.name === name)!,
    writeFiles(textByPath: Record<string, string>) {
      services.clock.advanceMs(1000);
      for (const [path, text] of Object.entries(textByPath)) {
        fileSystem.writeFile(path, text, services.clock.getNowMs());
      }
    },
    importDirectory: (path: string, libraryId: string | null = null) =>
      importSource(
        { kind: 'directory', document: fileSystem.grantAccess(path) },
        libraryId,
      ),
    importFiles(...paths: string[]) {
      const documents = paths.map(path => fileSystem.grantAccess(path));
      return importSource({ kind: 'files', documents }, null);
    },
  };
}

export type TestDevice = Awaited<ReturnType<typeof launchTestDevice>>;

/** Applies every item record of source to destination, as a pull would. */
export async function pullItems(destination: Catalog, source: Catalog) {
  const items = await source.read(db =>
    listRecords(db, 'item', { includeDeleted: true }),
  );
  await destination.write(tx =>
    applyRemoteRecords(
      tx,
      items.map(item => ({ ...item, type: 'item' })),
    ),
  );
}
