import { FileAccessError, type FileErrorCode } from '../fileAccess';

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

interface NativeRejection {
  code?: string;
  message?: string;
}

export function getRejectionCode(error: unknown): string | undefined {
  return (error as NativeRejection).code;
}

/** Runs a native file operation and converts its rejection to a FileAccessError. */
export async function runFileOperation<Result>(
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    if (error instanceof FileAccessError) {
      throw error;
    }
    const { code = '', message = String(error) } = error as NativeRejection;
    // On Android, react-native-fs reports a full disk only in the message.
    const isStorageFull = message.includes('ENOSPC');
    throw new FileAccessError(
      isStorageFull ? 'storageFull' : (ERROR_CODES[code] ?? 'ioFailure'),
      message,
    );
  }
}
