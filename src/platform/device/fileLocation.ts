import type { FileInfo } from '../fileAccess';
import type { NativeFile } from './specs/NativeFileAccess';

const ANDROID_STORAGE_AUTHORITY = 'com.android.externalstorage.documents';

/** Maps a system path's prefix to the name that the file browser shows. The first match applies. */
const DISPLAY_PREFIXES: [RegExp, string][] = [
  [/^.*?\/Mobile Documents\/com~apple~CloudDocs\//, 'iCloud Drive/'],
  [/^.*?\/Mobile Documents\/[^/]+\/Documents\//, 'iCloud Drive/'],
  [/^.*?\/File Provider Storage\//, 'Files/'],
  [/^.*?\/Library\/CloudStorage\//, ''],
  [/^.*?\/LiveFiles\/[^/]+\//, ''],
  [/^.*?\/Containers\/Data\/Application\/[^/]+\/Documents\//, 'Files/'],
  [/^\/storage\/emulated\/0\//, 'Internal storage/'],
  [/^\/storage\/[^/]+\//, 'External storage/'],
];

const TRASH_PATTERN = /(^|\/)(\.Trash(es)?\/|\.trashed-\d+-)/;

/** Returns one spelling for the paths under which the systems expose the same file. */
function getCanonicalPath(file: NativeFile): string | null {
  if (file.authority === ANDROID_STORAGE_AUTHORITY && file.documentId) {
    return `/storage/${file.documentId
      .replace(/^primary:/, 'emulated/0:')
      .replace(/^home:/, 'emulated/0/Documents:')
      .replace(':', '/')}`;
  }
  return (
    file.path
      ?.replace(/^\/private\/var\//, '/var/')
      .replace(
        /^\/(storage|mnt\/\w+\/\w+)\/emulated\/\d+\//,
        '/storage/emulated/0/',
      ) ?? null
  );
}

function getDisplayPath(path: string): string {
  const prefix = DISPLAY_PREFIXES.find(([pattern]) => pattern.test(path));
  return prefix ? path.replace(...prefix) : path;
}

/** A bookmark follows its file into the trash, where the user considers it deleted. */
export function isInTrash(file: NativeFile): boolean {
  return TRASH_PATTERN.test(getCanonicalPath(file) ?? file.name);
}

/** relativePath is the display path of a document whose provider exposes no path. */
export function toFileInfo(
  file: NativeFile,
  relativePath: string | null,
): FileInfo {
  // iOS returns decomposed or composed accents, depending on how the URL was made.
  const path = getCanonicalPath(file)?.normalize('NFC');
  return {
    locationKey: path ?? `${file.authority}:${file.documentId}`,
    displayPath: path ? getDisplayPath(path) : (relativePath ?? file.name),
    fileSize: file.fileSize,
    modifiedAtMs: Math.round(file.modifiedAtMs),
  };
}
