import type { MissingFile } from '@/catalog/fileQueries';
import type { FileLink } from '@/catalog/itemFiles';
import { FileAccessError } from '@/platform/fileAccess';
import type { ImporterContext, RunOptions } from './context';
import { getDownloadedInfo, type FoundFile } from './foundFiles';

/** The number of trailing path segments that are compared to pair identical copies. */
const MAX_PATH_DEPTH = 6;

export interface FileMatch<File> {
  file: File;
  missingFile: MissingFile;
}

export interface MatchResult<File> {
  matches: FileMatch<File>[];
  /** Files that can belong to a missing item but were not hashed; adding one risks a duplicate. */
  unconfirmedFiles: File[];
  unmatchedFiles: File[];
}

interface HashedFile<File> {
  file: File;
  /** Null when the file could not be read, or the run was aborted before it. */
  contentHash: string | null;
}

export function toFileLink({
  file: { reference, info },
  missingFile: { itemId, isAnalyzed },
}: FileMatch<FoundFile>): FileLink {
  return { itemId, reference, info, isAnalyzed };
}

function getPathSuffix(path: string, depth: number): string {
  return depth === 0
    ? ''
    : path.normalize('NFC').split('/').slice(-depth).join('/');
}

function excludeFiles<File extends FoundFile>(
  files: File[],
  excludedFiles: File[],
): File[] {
  const keys = new Set(excludedFiles.map(file => file.info.locationKey));
  return files.filter(file => !keys.has(file.info.locationKey));
}

async function hashFile<File extends FoundFile>(
  { fileAccess, geometryAnalyzer }: ImporterContext,
  file: File,
): Promise<HashedFile<File>> {
  const { reference, format } = file;
  try {
    const info = await getDownloadedInfo(fileAccess, reference);
    if (!info) {
      return { file, contentHash: null };
    }
    const source = { reference, format, fileSize: info.fileSize };
    const contentHash = await geometryAnalyzer.hashFile(source);
    return { file: { ...file, info }, contentHash };
  } catch (error) {
    if (error instanceof FileAccessError && error.code !== 'storageFull') {
      return { file, contentHash: null };
    }
    throw error;
  }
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
      hashedFiles.push({ file, contentHash: null });
      continue;
    }
    onProgress?.({ completedCount, totalCount: candidates.length });
    hashedFiles.push(await hashFile(context, file));
  }
  return hashedFiles;
}

/**
 * Pairs files and missing files that have an equal identity, each at most once. Among identical
 * copies, the longest common path suffix wins; it must span at least minimumDepth segments.
 */
function pairByPath<File extends FoundFile>(
  files: [identity: string, file: File][],
  missingFiles: [identity: string, missingFile: MissingFile][],
  minimumDepth: number,
): FileMatch<File>[] {
  const matches: FileMatch<File>[] = [];
  let unpairedFiles = files;
  let unpairedMissingFiles = missingFiles;
  for (let depth = MAX_PATH_DEPTH; depth >= minimumDepth; depth--) {
    if (unpairedMissingFiles.length === 0) {
      break;
    }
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

/** A live item gets a file before any tombstone does, also one whose path is more similar. */
function pairByIdentity<File extends FoundFile>(
  files: [identity: string, file: File][],
  missingFiles: [identity: string, missingFile: MissingFile][],
  minimumDepth: number,
): FileMatch<File>[] {
  const liveMatches = pairByPath(
    files,
    missingFiles.filter(([, { deleted }]) => !deleted),
    minimumDepth,
  );
  const pairedFiles = new Set(liveMatches.map(({ file }) => file));
  const tombstoneMatches = pairByPath(
    files.filter(([, file]) => !pairedFiles.has(file)),
    missingFiles.filter(([, { deleted }]) => deleted),
    minimumDepth,
  );
  return [...liveMatches, ...tombstoneMatches];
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
): Promise<MatchResult<File>> {
  const hashedFiles = await hashCandidates(
    context,
    files,
    missingFiles,
    options,
  );
  const hashMatches = pairByIdentity(
    hashedFiles.flatMap(({ file, contentHash }) =>
      contentHash ? [[contentHash, file]] : [],
    ),
    missingFiles.flatMap(file =>
      file.contentHash ? [[file.contentHash, file]] : [],
    ),
    0,
  );

  const unconfirmedFiles = hashedFiles
    .filter(({ contentHash }) => contentHash === null)
    .map(({ file }) => file);
  const unhashedMissingFiles = missingFiles.filter(file => !file.contentHash);
  const remainingFiles = excludeFiles(files, [
    ...hashMatches.map(({ file }) => file),
    ...unconfirmedFiles,
  ]);
  const sizeMatches = pairByIdentity(
    remainingFiles.map(file => [String(file.info.fileSize), file]),
    unhashedMissingFiles.map(file => [String(file.fileSize), file]),
    1,
  );
  return {
    matches: [...hashMatches, ...sizeMatches],
    unconfirmedFiles,
    unmatchedFiles: excludeFiles(
      remainingFiles,
      sizeMatches.map(({ file }) => file),
    ),
  };
}
