import { format } from 'date-fns/format';
import type { Catalog } from '@/catalog/catalog';
import {
  FileAccessError,
  type FileAccess,
  type FileReference,
} from '@/platform/fileAccess';
import type { KeyValueStorage } from '@/platform/keyValueStorage';
import type { PrivateStorage } from '@/platform/privateStorage';
import { toCalendarDate } from '@/utils/calendarDate';
import {
  findExpiredBackups,
  loadBackupHistory,
  saveBackupHistory,
  type BackupHistory,
  type WrittenBackup,
} from './backupHistory';
import { BackupError } from './errors';
import { writeExportFile } from './exportFile';
import { scaleProgress, type ProgressListener } from './progress';
import { CHUNK_SIZE, readChunks } from './readChunks';

export interface BackupDependencies {
  catalog: Catalog;
  fileAccess: FileAccess;
  privateStorage: PrivateStorage;
  keyValueStorage: KeyValueStorage;
}

/** Deletes the copy and rejects with `verificationFailed` when it differs from its source. */
function verifyCopy(
  { fileAccess, privateStorage }: BackupDependencies,
  privatePath: string,
  copy: FileReference,
  onProgress: ProgressListener,
): Promise<void> {
  async function verifyChunk(expectedChunk: string, offset: number) {
    const actualChunk = await fileAccess.readChunk(copy, offset, CHUNK_SIZE);
    if (actualChunk !== expectedChunk) {
      await fileAccess.deleteBackupFile(copy);
      throw new BackupError(
        'verificationFailed',
        `${copy.relativePath} differs from its source at offset ${offset}`,
      );
    }
  }
  return readChunks(privateStorage, privatePath, verifyChunk, onProgress);
}

/** On iOS, picking a directory again yields another bookmark, so locations are compared too. */
async function findBackupsInDirectory(
  fileAccess: FileAccess,
  backups: WrittenBackup[],
  bookmark: string,
): Promise<WrittenBackup[]> {
  const stats = await fileAccess.statFiles(
    backups.map(({ relativePath }) => ({ bookmark, relativePath })),
  );
  return backups.filter((backup, index) => {
    const stat = stats[index];
    return (
      backup.bookmark === bookmark ||
      (stat.isPresent && stat.locationKey === backup.locationKey)
    );
  });
}

/** A backup that cannot be deleted now is tried again next time. */
async function deleteExpiredBackups(
  { fileAccess, keyValueStorage }: BackupDependencies,
  history: BackupHistory,
): Promise<void> {
  let { backups } = history;
  for (const expired of findExpiredBackups(backups)) {
    const isGone = await fileAccess.deleteBackupFile(expired).then(
      () => true,
      error => error instanceof FileAccessError && error.code === 'notFound',
    );
    if (isGone) {
      backups = backups.filter(backup => backup !== expired);
    }
  }
  await saveBackupHistory(keyValueStorage, { ...history, backups });
}

/**
 * Writes a backup into the directory and reads it back; only then deletes the expired ones.
 * Returns the directory's current bookmark, which replaces a stale one.
 */
export async function writeBackup(
  dependencies: BackupDependencies,
  bookmark: string,
  onProgress: ProgressListener,
): Promise<string> {
  const { catalog, fileAccess, privateStorage, keyValueStorage } = dependencies;
  const { privatePath, itemCount } = await writeExportFile(
    dependencies,
    'json',
    scaleProgress(onProgress, 0, 0.9),
  );
  try {
    if (itemCount === 0) {
      throw new BackupError('emptyCatalog', 'itemCount is 0');
    }
    const nowMs = catalog.clock.getNowMs();
    const { installationId, backups } =
      await loadBackupHistory(keyValueStorage);
    const fileName = `Meshfolio backup ${format(nowMs, 'yyyy-MM-dd HHmm')} ${installationId}.json`;
    const { relativePath, locationKey } = await fileAccess.copyIntoDirectory(
      privatePath,
      bookmark,
      fileName,
    );
    const copy = { bookmark, relativePath };
    const [stat] = await fileAccess.statFiles([copy]);
    if (!stat.isPresent) {
      throw new FileAccessError('notFound', `${relativePath} is absent`);
    }
    await verifyCopy(
      dependencies,
      privatePath,
      copy,
      scaleProgress(onProgress, 0.9, 1),
    );

    // An entry with the new file's name refers to a file that the user deleted.
    const earlierBackups = await findBackupsInDirectory(
      fileAccess,
      backups.filter(backup => backup.relativePath !== relativePath),
      bookmark,
    );
    const written = { date: toCalendarDate(nowMs), relativePath, locationKey };
    const currentBookmark = stat.refreshedBookmark ?? bookmark;
    await deleteExpiredBackups(dependencies, {
      installationId,
      backups: [...earlierBackups, written].map(backup => ({
        ...backup,
        bookmark: currentBookmark,
      })),
    });
    return currentBookmark;
  } finally {
    await privateStorage.deletePath(privatePath);
  }
}
