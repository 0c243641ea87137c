export type CatalogErrorCode =
  | 'newerDatabase'
  | 'invalidRecord'
  | 'recordNotFound'
  | 'duplicateTagName'
  | 'grantLimit';

export class CatalogError extends Error {
  constructor(
    readonly code: CatalogErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'CatalogError';
  }
}
