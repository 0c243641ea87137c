import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  mkdir,
  readdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { v4 as createUuid } from 'uuid';
import { FileAccessError } from '../fileAccess';

const CACHE_ROOT = `${CachesDirectoryPath}/launches`;
/** Each launch has its own cache directory, so the purge cannot race with a write. */
const LAUNCH_ID = createUuid();

/** Throws unless relativePath stays below the directory that it is resolved against. */
export function assertContainedPath(relativePath: string): void {
  const segments = relativePath.split('/');
  if (segments.some(segment => ['', '.', '..'].includes(segment))) {
    throw new FileAccessError(
      'accessDenied',
      `relativePath "${relativePath}" has an empty, "." or ".." segment`,
    );
  }
}

export function resolvePrivatePath(privatePath: string): string {
  assertContainedPath(privatePath);
  const [firstSegment, ...segments] = privatePath.split('/');
  return firstSegment === 'cache'
    ? [CACHE_ROOT, LAUNCH_ID, ...segments].join('/')
    : `${DocumentDirectoryPath}/${privatePath}`;
}

/** Creates the parent directories of privatePath and returns its absolute path. */
export async function preparePrivatePath(privatePath: string): Promise<string> {
  const path = resolvePrivatePath(privatePath);
  await mkdir(path.slice(0, path.lastIndexOf('/')));
  return path;
}

export function getPrivateUri(privatePath: string): string {
  const segments = resolvePrivatePath(privatePath).split('/');
  return `file://${segments.map(encodeURIComponent).join('/')}`;
}

/** Deletes the cache directories of earlier launches. */
export async function purgeCache(): Promise<void> {
  const launchIds = (await exists(CACHE_ROOT)) ? await readdir(CACHE_ROOT) : [];
  for (const launchId of launchIds.filter(id => id !== LAUNCH_ID)) {
    await unlink(`${CACHE_ROOT}/${launchId}`);
  }
}
