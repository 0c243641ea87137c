import type { ItemScope } from '@/catalog/types';
import type { ImportSource } from '@/importer/planImport';

/** Returns the narrowest list that holds all files of `source`. A rescanned file ignores `libraryId`. */
export function getDestinationScope(
  source: ImportSource,
  libraryId: string | null,
): ItemScope {
  const [firstId, ...otherIds] =
    source.kind === 'rescan'
      ? source.newFiles.map(file => file.libraryId)
      : [libraryId];
  if (otherIds.some(id => id !== firstId)) {
    return { kind: 'all' };
  }
  return firstId
    ? { kind: 'library', libraryId: firstId }
    : { kind: 'unfiled' };
}
