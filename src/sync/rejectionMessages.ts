import { MAX_MEDIA_BYTES, type Rejection } from '@contracts/api';

// Why an entry was not uploaded, as the user reads it.

export const FILE_MISSING_MESSAGE =
  'The file couldn’t be read on this device. Locate it, then try again.';

export const COPY_TOO_LARGE_MESSAGE = `Files over ${MAX_MEDIA_BYTES.copy / 2 ** 30} GB can’t be uploaded.`;

export function describeRecordRejection({ reason }: Rejection): string {
  return `The sync server didn’t accept it (${reason}).`;
}
