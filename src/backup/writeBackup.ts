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
} from './backupHistory';
import { BackupError } from './errors';
import { writeExportFile } from './exportFile';
import type { ProgressListener } from './progress';

/** A multiple of 3, so that the chunks' base64 concatenates to the whole file's. */
const VERIFICATION_CHUNK_SIZE = 3 * 2 ** 19;

export interface BackupDependencies {
  catalog: Catalog;
  fileAccess: FileAccess;
  privateStorage: PrivateStorage;
  keyValueStorage: KeyValueStorage;
}

async function hasSameContent(
  { fileAccess, privateStorage }: BackupDependencies,
  privatePath: string,
  copy: FileReference,
): Promise<boolean> {
  const expectedBase64 = await privateStorage.readFile(privatePath, 'base64');
  for (
    let offset = 0;
    (offset / 3) * 4 < expectedBase64.length;
    offset += VERIFICATION_CHUNK_SIZE
  ) {
    const expectedChunk = expectedBase64.slice(
      (offset / 3) * 4,
      ((offset + VERIFICATION_CHUNK_SIZE) / 3) * 4,
    );
    if (
      (await fileAccess.readChunk(copy, offset, VERIFICATION_CHUNK_SIZE)) !==
      expectedChunk
    ) {
      return false;
    }
  }
  return true;
}

/** Backups in a previous directory stay. One that cannot be deleted now is tried again next time. */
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

/** Writes a backup into the directory and reads it back; only then deletes the expired ones. */
export async function writeBackup(
  dependencies: BackupDependencies,
  bookmark: string,
  onProgress: ProgressListener,
): Promise<void> {
  const { catalog, fileAccess, privateStorage, keyValueStorage } = dependencies;
  const { privatePath, itemCount } = await writeExportFile(
    dependencies,
    'json',
    onProgress,
  );
  try {
    if (itemCount === 0) {
      throw new BackupError('emptyCatalog', 'itemCount is 0');
    }
    const nowMs = catalog.clock.getNowMs();
    const { installationId, backups } =
      await loadBackupHistory(keyValueStorage);
    const fileName = `Meshfolio backup ${format(nowMs, 'yyyy-MM-dd HHmm')} ${installationId}.json`;
    const { relativePath } = await fileAccess.copyIntoDirectory(
      privatePath,
      bookmark,
      fileName,
    );
    const written = { date: toCalendarDate(nowMs), bookmark, relativePath };
    if (!(await hasSameContent(dependencies, privatePath, written))) {
      await fileAccess.deleteBackupFile(written);
      throw new BackupError(
        'verificationFailed',
        `${relativePath} differs from its source`,
      );
    }
    // An entry with the new file's name refers to a file that the user deleted.
    const earlierBackups = backups.filter(
      backup =>
        backup.bookmark === bookmark && backup.relativePath !== relativePath,
    );
    await deleteExpiredBackups(dependencies, {
      installationId,
      backups: [...earlierBackups, written],
    });
  } finally {
    await privateStorage.deletePath(privatePath);
  }
}
