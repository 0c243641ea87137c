import {
  FileAccessError,
  type FileAccess,
  type FileReference,
} from '@/platform/fileAccess';
import type { PrivateStorage } from '@/platform/privateStorage';
import { MAX_BACKUP_SIZE, type Backup } from './backupFormat';
import { BackupError } from './errors';
import { parseBackup } from './parseBackup';
import type { ProgressListener } from './progress';

export async function readBackup(
  {
    fileAccess,
    privateStorage,
  }: { fileAccess: FileAccess; privateStorage: PrivateStorage },
  reference: FileReference,
  onProgress: ProgressListener,
): Promise<Backup> {
  const [stat] = await fileAccess.statFiles([reference]);
  if (!stat.isPresent) {
    throw new FileAccessError('notFound', 'the picked backup file is absent');
  }
  if (stat.fileSize > MAX_BACKUP_SIZE) {
    throw new BackupError(
      'fileTooLarge',
      `fileSize ${stat.fileSize} exceeds ${MAX_BACKUP_SIZE}`,
    );
  }
  const privatePath = await fileAccess.copyToCache(reference, 'backup.json');
  try {
    return await parseBackup(
      await privateStorage.readFile(privatePath, 'utf8'),
      onProgress,
    );
  } finally {
    await privateStorage.deletePath(privatePath);
  }
}
