import { MAX_MEDIA_BYTES, type Rejection } from '@contracts/api';
import { FileAccessError } from '@/platform/fileAccess';
import { SyncApiError, type SyncErrorCode } from '@/platform/syncApi';

// Text that the user sees.

export const SIGN_IN_MESSAGE = 'Sign in to your cloud account to sync';

export const FILE_MISSING_MESSAGE =
  'The file could not be read on this device. Locate it, then try again.';

export const COPY_TOO_LARGE_MESSAGE = `Files over ${MAX_MEDIA_BYTES.copy / 2 ** 30} GB cannot be uploaded.`;

const API_ERROR_MESSAGES: Record<SyncErrorCode, string> = {
  unauthorized: `${SIGN_IN_MESSAGE}.`,
  tooLarge: 'It is too large, or your sync storage is full.',
  invalidRequest:
    'The sync server refused the request. Check for an app update.',
  unavailable:
    'The sync server could not be reached. Check your connection and try again.',
};

export function describeSyncError(error: unknown): string {
  if (error instanceof SyncApiError) {
    return API_ERROR_MESSAGES[error.code];
  }
  if (error instanceof FileAccessError && error.code === 'storageFull') {
    return 'This device is out of storage. Free some space and try again.';
  }
  const cause = error instanceof Error ? error.message : String(error);
  return `Sync ran into a problem on this device (${cause}).`;
}

export function describeRecordRejection({ reason }: Rejection): string {
  return `The server did not accept it (${reason}).`;
}
