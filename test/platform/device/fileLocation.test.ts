import { isInTrash, toFileInfo } from '@/platform/device/fileLocation';
import { buildAndroidFile, buildIosFile } from './support/nativeFiles';

const ICLOUD_PATH = '/var/mobile/Library/Mobile Documents/com~apple~CloudDocs';
const DOWNLOADS_AUTHORITY = 'com.android.providers.downloads.documents';

function getLocationKey(file) {
  return toFileInfo(file, null).locationKey;
}

describe('locationKey', () => {
  it('ignores the /private prefix on iOS', () => {
    expect(getLocationKey(buildIosFile(`/private${ICLOUD_PATH}/a.stl`))).toBe(
      getLocationKey(buildIosFile(`${ICLOUD_PATH}/a.stl`)),
    );
  });

  it('ignores how an accent is encoded', () => {
    expect(getLocationKey(buildIosFile('/Cafe\u0301.stl'))).toBe(
      getLocationKey(buildIosFile('/Caf\u00e9.stl')),
    );
  });

  it.each(['/storage/emulated/0', '/mnt/user/0/emulated/0'])(
    'matches a download at %s with the same file in a picked directory',
    root => {
      const download = buildAndroidFile({
        authority: DOWNLOADS_AUTHORITY,
        documentId: 'msf:31',
        path: `${root}/Download/Gear.stl`,
      });
      const listedFile = buildAndroidFile({
        documentId: 'primary:Download/Gear.stl',
      });
      expect(getLocationKey(download)).toBe(getLocationKey(listedFile));
    },
  );

  it('tells apart equal document IDs of two providers', () => {
    expect(
      getLocationKey(buildAndroidFile({ authority: 'a', documentId: '1' })),
    ).not.toBe(
      getLocationKey(buildAndroidFile({ authority: 'b', documentId: '1' })),
    );
  });
});

describe('displayPath', () => {
  it.each([
    [
      'iCloud Drive/Prints/a.stl',
      buildIosFile(`/private${ICLOUD_PATH}/Prints/a.stl`),
    ],
    [
      'Files/Downloads/a.stl',
      buildIosFile(
        '/var/mobile/Containers/Shared/AppGroup/1F/File Provider Storage/Downloads/a.stl',
      ),
    ],
    [
      'Internal storage/Prints/1:10.stl',
      buildAndroidFile({ documentId: 'primary:Prints/1:10.stl' }),
    ],
    [
      'External storage/a.stl',
      buildAndroidFile({ documentId: '1A2B-3C4D:a.stl' }),
    ],
    ['Gear.stl', buildAndroidFile({ authority: 'cloud', documentId: 'doc=7' })],
  ])('is %s', (expectedPath, file) => {
    expect(toFileInfo(file, null).displayPath).toBe(expectedPath);
  });
});

describe('isInTrash', () => {
  it('detects the iOS trash directory', () => {
    expect(isInTrash(buildIosFile(`${ICLOUD_PATH}/.Trash/a.stl`))).toBe(true);
  });

  it('detects the name that Android gives a trashed file', () => {
    const file = buildAndroidFile({
      authority: DOWNLOADS_AUTHORITY,
      documentId: 'msf:31',
      name: '.trashed-1700000000-a.stl',
    });
    expect(isInTrash(file)).toBe(true);
  });

  it('accepts a directory that the user named Trash', () => {
    expect(isInTrash(buildIosFile(`${ICLOUD_PATH}/Trash/bin.stl`))).toBe(false);
  });
});
