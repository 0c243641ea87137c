import { editItem, editItems } from '@/catalog/items';
import { createLibrary } from '@/catalog/libraries';
import { getItemName } from '@/catalog/paths';
import { hasUnfinishedImport } from '@/importer/unfinishedImport';
import { launchTestDevice, type TestDevice } from '../fakes/device';

let device: TestDevice;

beforeEach(async () => {
  device = await launchTestDevice();
});

const listNames = async () =>
  (await device.listAllItems()).map(item => item.name);
const listGrantedPaths = () => [...device.fileSystem.grantedPaths.values()];

function writeNumberedFiles(fileCount) {
  for (let index = 0; index < fileCount; index++) {
    device.fileSystem.writeFile(`/Models/part ${index}.stl`, `part ${index}`);
  }
}

function scanDirectory() {
  const document = device.fileSystem.grantAccess('/Models');
  return device.importer.startImport({
    source: { kind: 'directory', document },
    libraryId: null,
    densityGcm3: 1.24,
  });
}

describe('scan', () => {
  it('adds the files of all subdirectories to the library', async () => {
    const library = await createLibrary(device.catalog, {
      name: 'Parts',
      icon: 'box',
    });
    device.writeFiles({ '/Models/a.stl': 'a', '/Models/x/y/b.stl': 'b' });
    await device.importDirectory('/Models', library.id);
    expect(await device.listAllItems()).toMatchObject([
      { name: 'a', libraryId: library.id, relativePath: 'a.stl' },
      { name: 'b', libraryId: library.id, relativePath: 'x/y/b.stl' },
    ]);
  });

  it('accepts the eight extensions in any letter case', async () => {
    const extensions = 'USDZ Stl OBJ pLy FBX DAE ABC 3MF'.split(' ');
    for (const [index, extension] of extensions.entries()) {
      device.writeFiles({ [`/Models/${index}.${extension}`]: extension });
    }
    await device.importDirectory('/Models');
    expect((await device.listAllItems()).map(item => item.format)).toEqual(
      extensions.map(extension => extension.toLowerCase()),
    );
  });

  it('lists other extensions as skipped', async () => {
    device.writeFiles({ '/Models/a.stl.txt': 'a', '/Models/stl': 'b' });
    expect(await device.importDirectory('/Models')).toMatchObject({
      phase: 'done',
      totalCount: 0,
      skippedFiles: [
        { path: 'a.stl.txt', reason: 'unsupportedFormat' },
        { path: 'stl', reason: 'unsupportedFormat' },
      ],
    });
  });

  it('ignores operating system metadata', async () => {
    device.writeFiles({
      '/Models/._a.stl': 'a',
      '/Models/__MACOSX/b.stl': 'b',
      '/Models/x/.DS_Store': 'c',
      '/Models/.trashed-1700000000-d.stl': 'd',
    });
    expect(await device.importDirectory('/Models')).toMatchObject({
      totalCount: 0,
      skippedFiles: [],
    });
  });

  it.each([
    ['/x/Gear v1.2.STL', 'Gear v1.2'],
    ['/x/plate.gcode.3mf', 'plate'],
    ['/x/.stl', '.stl'],
    ['/x/Cafe\u0301.obj', 'Café'],
    [`/x/${'n'.repeat(300)}.stl`, 'n'.repeat(255)],
  ])('derives the item name from path %#', (path, expectedName) => {
    expect(getItemName(path)).toBe(expectedName);
  });

  it('reports a directory that cannot be listed', async () => {
    expect(await device.importDirectory('/Absent')).toMatchObject({
      phase: 'failed',
      errorMessage: expect.stringContaining('can’t be found'),
    });
  });

  it('leaves the source files untouched', async () => {
    device.writeFiles({ '/Models/a.stl': 'a', '/Models/b.txt': 'b' });
    const filesBefore = [...device.fileSystem.files];
    await device.importDirectory('/Models');
    expect([...device.fileSystem.files]).toEqual(filesBefore);
  });
});

describe('duplicates', () => {
  beforeEach(() => device.writeFiles({ '/Models/a.stl': 'a' }));

  it('does not catalog a file again with its directory', async () => {
    await device.importFiles('/Models/a.stl');
    const { duplicateFiles } = await device.importDirectory('/Models');
    const items = await device.listAllItems();
    expect(duplicateFiles).toEqual(
      items.map(item => ({ itemId: item.id, path: 'a.stl' })),
    );
  });

  it('does not catalog a file again when picked alone', async () => {
    await device.importDirectory('/Models');
    await device.importFiles('/Models/a.stl');
    expect(await listNames()).toEqual(['a']);
  });

  it('catalogs a file once when two imports overlap', async () => {
    await Promise.all([scanDirectory(), scanDirectory()]);
    expect(await listNames()).toEqual(['a']);
  });

  it('catalogs an identical copy in another location', async () => {
    await device.importDirectory('/Models');
    device.writeFiles({ '/Other/a.stl': 'a' });
    await device.importDirectory('/Other');
    expect(await listNames()).toEqual(['a', 'a']);
  });

  it('brings back a deleted item when its file is imported again', async () => {
    await device.importDirectory('/Models');
    const { id } = await device.getItemByName('a');
    await editItem(device.catalog, id, { notes: 'keep' });
    await editItems(device.catalog, [id], { kind: 'delete' });
    await device.importDirectory('/Models');
    expect(await device.listAllItems()).toMatchObject([
      { id, notes: 'keep', status: 'ok' },
    ]);
  });
});

describe('progress', () => {
  it('counts each analyzed file, readable or not', async () => {
    device.writeFiles({ '/Models/a.stl': 'damaged', '/Models/b.stl': 'b' });
    const analyzedCounts = new Set();
    device.importer.state.subscribe(state =>
      analyzedCounts.add(state.analyzedCount),
    );
    expect(await device.importDirectory('/Models')).toMatchObject({
      phase: 'done',
      sourceName: 'Models',
      unreadableFiles: [{ path: 'a.stl', errorCode: 'damagedFile' }],
    });
    expect([...analyzedCounts]).toEqual([0, 1, 2]);
  });

  it('finishes when a waiting item is deleted', async () => {
    device.writeFiles({ '/Models/a.stl': 'a', '/Models/b.stl': 'b' });
    device.engine.onLoad = async () => {
      const { id } = await device.getItemByName('b');
      await editItems(device.catalog, [id], { kind: 'delete' });
    };
    expect((await device.importDirectory('/Models')).phase).toBe('done');
  });

  it('adds 5,000 files in a run, and the rest on request', async () => {
    device.stopAnalysis();
    writeNumberedFiles(5002);
    await scanDirectory();
    const firstRun = device.importer.state.getState();
    await device.importer.importRest();
    expect([firstRun, device.importer.state.getState()]).toMatchObject([
      { addedCount: 5000, remainingCount: 2 },
      { addedCount: 5002, remainingCount: 0, sourceName: 'Models' },
    ]);
  });

  it('keeps the added batches after a stop, and offers the rest', async () => {
    writeNumberedFiles(300);
    device.catalog.subscribe(() => device.importer.stopImport());
    expect(await device.importDirectory('/Models')).toMatchObject({
      phase: 'stopped',
      addedCount: 250,
      remainingCount: 50,
    });
  });

  describe('that ended before its last batch', () => {
    beforeEach(async () => {
      device.stopAnalysis();
      writeNumberedFiles(300);
      device.writeFiles({ '/Models/notes.txt': 'text' });
      const unsubscribe = device.catalog.subscribe(() =>
        device.importer.stopImport(),
      );
      await scanDirectory();
      unsubscribe();
    });

    it('keeps its reports when the rest is imported', async () => {
      await device.importer.importRest();
      expect(device.importer.state.getState().skippedFiles).toHaveLength(1);
    });

    it('is known to be unfinished after a restart', async () => {
      const { catalog, stopAnalysis } = await launchTestDevice(device.services);
      stopAnalysis();
      expect(await hasUnfinishedImport(catalog)).toBe(true);
    });

    it('is finished once the rest is imported', async () => {
      await device.importer.importRest();
      expect(await hasUnfinishedImport(device.catalog)).toBe(false);
    });
  });

  it('analyzes no further file after a stop', async () => {
    writeNumberedFiles(3);
    device.engine.onLoad = () => device.importer.stopImport();
    expect(await device.importDirectory('/Models')).toMatchObject({
      phase: 'stopped',
      analyzedCount: 1,
    });
  });

  it('reports progress again when a stopped run resumes', async () => {
    writeNumberedFiles(3);
    device.engine.onLoad = () => device.importer.stopImport();
    await device.importDirectory('/Models');
    device.engine.onLoad = () => {};
    device.analysisQueue.resume();
    expect(device.importer.state.getState().phase).toBe('analyzing');
  });
});

describe('grants', () => {
  beforeEach(() =>
    device.writeFiles({
      '/Models/a.stl': 'a',
      '/Models/b.stl': 'b',
      '/Models/c.stl': 'c',
      '/Models/d.stl': 'd',
      '/Models/notes.txt': 'text',
    }),
  );

  it('releases the grant of a skipped file', async () => {
    await device.importFiles('/Models/a.stl', '/Models/notes.txt');
    expect(listGrantedPaths()).toEqual(['/Models/a.stl']);
  });

  it('keeps the grant of a file that is picked twice', async () => {
    await device.importFiles('/Models/a.stl');
    await device.importFiles('/Models/a.stl');
    expect(listGrantedPaths()).toEqual(['/Models/a.stl']);
  });

  it('replaces file grants with the grant of their directory', async () => {
    await device.importFiles('/Models/a.stl', '/Models/b.stl');
    await device.importDirectory('/Models');
    expect(listGrantedPaths()).toEqual(['/Models']);
  });

  describe('near the limit', () => {
    beforeEach(async () => {
      device.fileSystem.maximumGrantCount = 4;
      await device.importFiles(
        '/Models/a.stl',
        '/Models/b.stl',
        '/Models/c.stl',
      );
    });

    it('refuses more single files and releases them', async () => {
      const { errorMessage } = await device.importFiles('/Models/d.stl');
      expect(errorMessage).toContain('Import the folder');
      expect(listGrantedPaths()).not.toContain('/Models/d.stl');
    });

    it('releases the grants of deleted items first', async () => {
      const { id } = await device.getItemByName('a');
      await editItems(device.catalog, [id], { kind: 'delete' });
      await device.importFiles('/Models/d.stl');
      expect(await listNames()).toEqual(['b', 'c', 'd']);
    });
  });
});
