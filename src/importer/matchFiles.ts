import type { MissingFile } from '@/catalog/fileQueries';
import { FileAccessError } from '@/platform/fileAccess';
import type { ImporterContext, RunOptions } from './context';
import { getDownloadedInfo, type FoundFile } from './foundFiles';

/** The number of trailing path segments that are compared to pair identical copies. */
const MAXIMUM_PATH_DEPTH = 6;

export interface FileMatch<File> {
  file: File;
  missingFile: MissingFile;
}

interface HashedFile<File> {
  file: File;
  contentHash: string;
}

function getPathSuffix(path: string, depth: number): string {
  return depth === 0
    ? ''
    : path.normalize('NFC').split('/').slice(-depth).join('/');
}

/** Returns the file with its real size and hash. */
export async function hashFoundFile<File extends FoundFile>(
  { fileAccess, geometryAnalyzer }: ImporterContext,
  file: File,
): Promise<HashedFile<File>> {
  const { reference, format } = file;
  const info = await getDownloadedInfo(fileAccess, reference);
  if (!info) {
    throw new FileAccessError(
      'notFound',
      `path ${file.info.displayPath} does not exist`,
    );
  }
  const source = { reference, format, fileSize: info.fileSize };
  return {
    file: { ...file, info },
    contentHash: await geometryAnalyzer.hashFile(source),
  };
}

/** Hashes the files that can equal a missing file, judging by size; the others are not read. */
async function hashCandidates<File extends FoundFile>(
  context: ImporterContext,
  files: File[],
  missingFiles: MissingFile[],
  { signal, onProgress }: RunOptions,
): Promise<HashedFile<File>[]> {
  const hashedMissingFiles = missingFiles.filter(file => file.contentHash);
  const sizes = new Set(hashedMissingFiles.map(file => file.fileSize));
  const names = new Set(
    hashedMissingFiles.map(file => getPathSuffix(file.displayPath, 1)),
  );
  // A cloud file that is not downloaded can report a size of 0, so its name stands in.
  const candidates = files.filter(({ info }) =>
    info.fileSize === 0
      ? names.has(getPathSuffix(info.displayPath, 1))
      : sizes.has(info.fileSize),
  );

  const hashedFiles: HashedFile<File>[] = [];
  for (const [completedCount, file] of candidates.entries()) {
    if (signal?.aborted) {
      break;
    }
    onProgress?.({ completedCount, totalCount: candidates.length });
    try {
      hashedFiles.push(await hashFoundFile(context, file));
    } catch (error) {
      // A file that vanished since the listing matches nothing. Any other failure ends the run,
      // since an import would otherwise add the unconfirmed file as a duplicate.
      if (!(error instanceof FileAccessError && error.code === 'notFound')) {
        throw error;
      }
    }
  }
  return hashedFiles;
}

/**
 * Pairs files and missing files that have an equal identity, each at most once. Among identical
 * copies, the longest common path suffix wins; it must span at least minimumDepth segments.
 */
function pairByIdentity<File extends FoundFile>(
  files: [identity: string, file: File][],
  missingFiles: [identity: string, missingFile: MissingFile][],
  minimumDepth: number,
): FileMatch<File>[] {
  const matches: FileMatch<File>[] = [];
  let unpairedFiles = files;
  let unpairedMissingFiles = missingFiles;
  for (let depth = MAXIMUM_PATH_DEPTH; depth >= minimumDepth; depth--) {
    const filesByKey = new Map<string, typeof files>();
    for (const entry of unpairedFiles) {
      const key = `${entry[0]}/${getPathSuffix(entry[1].info.displayPath, depth)}`;
      const entries = filesByKey.get(key) ?? [];
      entries.push(entry);
      filesByKey.set(key, entries);
    }
    unpairedMissingFiles = unpairedMissingFiles.filter(
      ([identity, missingFile]) => {
        const key = `${identity}/${getPathSuffix(missingFile.displayPath, depth)}`;
        const entry = filesByKey.get(key)?.pop();
        if (entry) {
          matches.push({ file: entry[1], missingFile });
        }
        return !entry;
      },
    );
    unpairedFiles = [...filesByKey.values()].flat();
  }
  return matches;
}

/**
 * Finds the missing files among files. The content hash confirms a match, so renamed files are
 * found too. An item that was never analyzed has no hash, and matches by name and size.
 */
export async function matchFiles<File extends FoundFile>(
  context: ImporterContext,
  files: File[],
  missingFiles: MissingFile[],
  options: RunOptions,
): Promise<FileMatch<File>[]> {
  const hashedFiles = await hashCandidates(
    context,
    files,
    missingFiles,
    options,
  );
  const hashMatches = pairByIdentity(
    hashedFiles.map(({ file, contentHash }) => [contentHash, file]),
    missingFiles.flatMap(file =>
      file.contentHash ? [[file.contentHash, file]] : [],
    ),
    0,
  );

  const unhashedMissingFiles = missingFiles.filter(file => !file.contentHash);
  if (unhashedMissingFiles.length === 0) {
    return hashMatches;
  }
  const matchedKeys = new Set(
    hashMatches.map(({ file }) => file.info.locationKey),
  );
  const sizeMatches = pairByIdentity(
    files
      .filter(file => !matchedKeys.has(file.info.locationKey))
      .map(file => [String(file.info.fileSize), file]),
    unhashedMissingFiles.map(file => [String(file.fileSize), file]),
    1,
  );
  return [...hashMatches, ...sizeMatches];
}
