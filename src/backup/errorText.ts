import { formatByteCount } from '@contracts/formatting';
import { FileAccessError } from '@/platform/fileAccess';
import { MAX_BACKUP_SIZE } from './backupFormat';
import { BackupError, type BackupErrorCode } from './errors';

const BACKUP_ERROR_TEXTS: Record<
  Exclude<BackupErrorCode, 'invalidRecord'>,
  string
> = {
  emptyCatalog: 'Your catalog is empty. Import some models first.',
  verificationFailed:
    'The backup didn’t arrive intact in its folder. Your earlier backups are unchanged.',
  fileTooLarge: `This file is larger than ${formatByteCount(MAX_BACKUP_SIZE)}, the most that Meshfolio can restore.`,
  notJson:
    'This isn’t a Meshfolio backup. A backup is a .json file, saved as UTF-8 text.',
  truncatedFile:
    'This file is cut off or damaged. If it is still downloading, wait and try again, or choose an earlier backup.',
  foreignJson:
    'This JSON file comes from another app. Choose a backup or export made by Meshfolio.',
  newerVersion:
    'A newer version of Meshfolio made this backup. Update the app, then try again.',
  syncUnreachable:
    'Sync is on, but the latest changes couldn’t be fetched. Go online or turn sync off, then try again.',
};

const ACCESS_ERROR_TEXTS = {
  read: 'Meshfolio couldn’t open this file. Check that it is downloaded, then choose it again.',
  write:
    'Meshfolio can’t reach the folder. Check that it still exists, or choose it again.',
};

/** Returns a sentence for the user. `operation` tells whether a file was being read or written. */
export function getBackupErrorText(
  error: unknown,
  operation: 'read' | 'write',
): string {
  if (error instanceof BackupError) {
    return error.code === 'invalidRecord'
      ? `This backup has a damaged value (${error.message}). Choose an earlier backup.`
      : BACKUP_ERROR_TEXTS[error.code];
  }
  if (error instanceof FileAccessError) {
    return error.code === 'storageFull'
      ? 'There isn’t enough free space. Free some up, then try again.'
      : ACCESS_ERROR_TEXTS[operation];
  }
  return 'Meshfolio couldn’t use its catalog. Check that the device has free space, then try again.';
}
