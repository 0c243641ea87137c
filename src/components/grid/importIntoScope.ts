import type { ItemScope } from '@/catalog/types';
import { openImportSheet } from '@/store/importSheet';

/** Opens the import sheet with the scope's library, if any, as the destination. */
export function importIntoScope(scope: ItemScope): void {
  openImportSheet(
    scope.kind === 'library' ? { libraryId: scope.libraryId } : {},
  );
}
