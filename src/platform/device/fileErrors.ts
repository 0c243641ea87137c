import { FileAccessError, type FileErrorCode } from '../fileAccess';
import { getRejectionCode } from './rejections';

/** The rejection codes of our native module and of react-native-fs. */
const ERROR_CODES: Record<string, FileErrorCode | undefined> = {
  notFound: 'notFound',
  accessDenied: 'accessDenied',
  storageFull: 'storageFull',
  ENOENT: 'notFound',
  'NSCocoaErrorDomain:4': 'notFound',
  'NSCocoaErrorDomain:260': 'notFound',
  'NSCocoaErrorDomain:640': 'storageFull',
};

export function toFileAccessError(error: unknown): FileAccessError {
  if (error instanceof FileAccessError) {
    return error;
  }
  const code = getRejectionCode(error) ?? '';
  const { message = code } = error as { message?: string };
  // On Android, react-native-fs reports a full disk only in the message.
  const isStorageFull = message.includes('ENOSPC');
  return new FileAccessError(
    isStorageFull ? 'storageFull' : (ERROR_CODES[code] ?? 'ioFailure'),
    message,
  );
}

/** Runs a native file operation and converts its rejection to a FileAccessError. */
export async function runFileOperation<Result>(
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    throw toFileAccessError(error);
  }
}
