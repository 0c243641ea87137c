import { createRejection, nativeModules } from './support/nativeModules';
import { fileAccess } from '@/platform/device/fileAccess';
import { buildIosFile } from './support/nativeFiles';

const native = nativeModules.FileAccess;
const reference = { bookmark: 'Ym9vaw==', relativePath: 'a.stl' };

describe('statFiles', () => {
  it('returns a present file with whole milliseconds and its refreshed bookmark', async () => {
    native.statFiles.mockResolvedValue([
      { file: buildIosFile('/a.stl'), refreshedBookmark: 'bmV3' },
    ]);
    expect(await fileAccess.statFiles([reference])).toEqual([
      {
        isPresent: true,
        isDownloaded: true,
        refreshedBookmark: 'bmV3',
        locationKey: '/a.stl',
        displayPath: '/a.stl',
        fileSize: 684,
        modifiedAtMs: 1700000000000,
      },
    ]);
  });

  it.each([
    ['an absent', null],
    ['a trashed', buildIosFile('/Drive/.Trash/a.stl')],
  ])('reports %s file as not present', async (_description, file) => {
    native.statFiles.mockResolvedValue([{ file, refreshedBookmark: null }]);
    expect(await fileAccess.statFiles([reference])).toEqual([
      { isPresent: false },
    ]);
  });
});

describe('listFiles', () => {
  it('leaves out trashed files', async () => {
    native.listFiles.mockResolvedValue(
      ['a.stl', '.trashed-17-b.stl'].map(name => ({
        file: buildIosFile(`/${name}`),
        relativePath: name,
      })),
    );
    expect(await fileAccess.listFiles('')).toMatchObject([
      { relativePath: 'a.stl' },
    ]);
  });
});

describe('readChunk', () => {
  it.each(['notFound', 'accessDenied', 'storageFull', 'ioFailure'])(
    'rejects with a FileAccessError for %s',
    async code => {
      native.readChunk.mockRejectedValue(createRejection(code));
      await expect(fileAccess.readChunk(reference, 0, 8)).rejects.toMatchObject(
        { name: 'FileAccessError', code },
      );
    },
  );
});

describe('copyToCache', () => {
  it('keeps the file name', async () => {
    expect(await fileAccess.copyToCache(reference, 'Gear #2.stl')).toMatch(
      /^cache\/[\w-]+\/Gear #2\.stl$/,
    );
  });

  it('refuses a fileName that leaves the cache', async () => {
    await expect(
      fileAccess.copyToCache(reference, '../../catalog'),
    ).rejects.toMatchObject({ code: 'accessDenied' });
  });
});

describe('copyIntoDirectory', () => {
  it.each([
    ['Gear.stl', ['Gear.stl', 'Gear 2.stl'], 'Gear 3.stl'],
    ['v1.2.3mf', ['v1.2.3mf'], 'v1.2 2.3mf'],
    ['Gear', ['Gear'], 'Gear 2'],
  ])(
    'numbers the copy of %s beside %j',
    async (fileName, existingNames, expectedName) => {
      native.copyIntoDirectory.mockImplementation(
        async (_path, _bookmark, name) => {
          if (existingNames.includes(name)) {
            throw createRejection('alreadyExists');
          }
          return buildIosFile(`/${name}`);
        },
      );
      expect(
        await fileAccess.copyIntoDirectory('cache/a', '', fileName),
      ).toMatchObject({ relativePath: expectedName });
    },
  );

  it('fails when the directory is in the trash', async () => {
    native.copyIntoDirectory.mockResolvedValueOnce(
      buildIosFile('/Drive/.Trash/Copies/a.stl'),
    );
    await expect(
      fileAccess.copyIntoDirectory('cache/a', '', 'a.stl'),
    ).rejects.toMatchObject({ code: 'notFound' });
  });

  it('does not retry after another failure', async () => {
    native.copyIntoDirectory.mockRejectedValueOnce(
      createRejection('storageFull'),
    );
    await expect(
      fileAccess.copyIntoDirectory('cache/a', '', 'a.stl'),
    ).rejects.toMatchObject({ code: 'storageFull' });
  });
});

describe('deleteBackupFile', () => {
  it('deletes a backup', async () => {
    await fileAccess.deleteBackupFile({
      bookmark: 'b',
      relativePath: 'backup.json',
    });
    expect(native.deleteFile).toHaveBeenCalledWith('b', 'backup.json');
  });

  it.each([null, 'Gear.stl', '../backup.json'])(
    'refuses relativePath %s',
    async relativePath => {
      await expect(
        fileAccess.deleteBackupFile({ bookmark: 'b', relativePath }),
      ).rejects.toMatchObject({ code: 'accessDenied' });
      expect(native.deleteFile).not.toHaveBeenCalled();
    },
  );
});
