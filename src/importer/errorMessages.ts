import { ZodError } from 'zod';
import { ModelFormatError } from '@contracts/analysis';
import { CatalogError, type CatalogErrorCode } from '@/catalog/errors';
import type { ItemErrorCode } from '@/catalog/types';
import { getModelErrorText } from '@contracts/modelErrorText';
import { FileAccessError, type FileErrorCode } from '@/platform/fileAccess';
import { SyncApiError, type SyncErrorCode } from '@/platform/syncApi';

const CATALOG_MESSAGES: Record<CatalogErrorCode, string> = {
  newerDatabase:
    'Your catalog was saved by a newer version of Meshfolio. Update the app to open it.',
  invalidRecord:
    'That is more than the catalog can hold, so nothing was changed. Shorten it and try again.',
  recordNotFound: 'That was deleted in the meantime, so nothing was changed.',
  duplicateTagName: 'You already have a tag with this name.',
  grantLimit:
    'This device can’t keep access to more single files. Import the folder they are in instead.',
};

const FILE_MESSAGES: Record<FileErrorCode, string> = {
  notFound: 'The file or folder can’t be found. It was moved or deleted.',
  accessDenied:
    'Meshfolio isn’t allowed to open that location. Choose it again to give access.',
  storageFull: 'This device is out of storage. Free some space and try again.',
  ioFailure:
    'The file couldn’t be read. If it is in a cloud drive, check your connection and try again.',
};

const SYNC_MESSAGES: Record<SyncErrorCode, string> = {
  unauthorized: 'Sign in to your cloud account to sync, then try again.',
  tooLarge: 'It’s too large, or your sync storage is full.',
  invalidRequest: 'The sync server refused it. Check for an app update.',
  unavailable:
    'The sync server can’t be reached. Check your connection and try again.',
};

/** Returns the sentence that explains why an item is unreadable. */
export function describeFileError(errorCode: ItemErrorCode | null): string {
  return errorCode === null || errorCode === 'readFailed'
    ? FILE_MESSAGES.ioFailure
    : getModelErrorText(errorCode);
}

export function isStorageFullError(error: unknown): boolean {
  if (error instanceof FileAccessError) {
    return error.code === 'storageFull';
  }
  // SQLite drivers expose SQLITE_FULL only as its message, which drizzle wraps as the cause.
  return (
    error instanceof Error &&
    ('cause' in error
      ? isStorageFullError(error.cause)
      : error.message.includes('database or disk is full'))
  );
}

/** Returns the sentence that names the cause of error, or null when the cause is unknown. */
export function describeKnownError(error: unknown): string | null {
  if (isStorageFullError(error)) {
    return FILE_MESSAGES.storageFull;
  }
  if (error instanceof CatalogError) {
    return CATALOG_MESSAGES[error.code];
  }
  if (error instanceof FileAccessError) {
    return FILE_MESSAGES[error.code];
  }
  if (error instanceof SyncApiError) {
    return SYNC_MESSAGES[error.code];
  }
  if (error instanceof ModelFormatError) {
    return getModelErrorText(error.code);
  }
  if (error instanceof ZodError) {
    return error.issues[0].message;
  }
  return null;
}

/** Returns the sentence that the user sees for a failed action. */
export function describeError(error: unknown): string {
  return describeKnownError(error) ?? 'That didn’t work. Please try again.';
}
