import type { LibrarySummary } from '@/catalog/types';
import { SMART_SCOPES } from '@/components/libraries/smartScopes';
import { useLibraries } from '@/hooks/useLibraries';
import type { GridLocation } from '@/store/browseState';

interface LocationDetails {
  title: string;
  library: LibrarySummary | undefined;
  /** The location's library was deleted, here or on another device. */
  isDeleted: boolean;
}

export function useLocationDetails({
  scope,
  stack,
}: GridLocation): LocationDetails {
  const { data: libraries, isFetching } = useLibraries();
  if (scope.kind !== 'library') {
    return {
      title: stack?.name ?? SMART_SCOPES[scope.kind].title,
      library: undefined,
      isDeleted: false,
    };
  }
  const library = libraries?.find(({ id }) => id === scope.libraryId);
  return {
    title: stack?.name ?? library?.name ?? '',
    library,
    isDeleted: libraries !== undefined && !isFetching && !library,
  };
}
