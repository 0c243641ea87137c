export type BackupErrorCode =
  | 'emptyCatalog'
  | 'verificationFailed'
  | 'fileTooLarge'
  | 'notJson'
  | 'truncatedFile'
  | 'foreignJson'
  | 'newerVersion'
  | 'invalidRecord'
  | 'syncUnreachable';

export class BackupError extends Error {
  constructor(
    readonly code: BackupErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'BackupError';
  }
}
