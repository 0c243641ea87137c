import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Library } from '@contracts/records';
import type { LibraryInput } from '@/catalog/inputs';
import {
  countScopes,
  createLibrary,
  deleteLibrary,
  listLibraries,
  reorderLibraries,
  updateLibrary,
} from '@/catalog/libraries';
import type { LibrarySummary, ScopeCounts, Undo } from '@/catalog/types';
import {
  createQueryMeta,
  mapListField,
  mapPreservingIdentity,
} from './queryDependencies';
import { useCatalog } from './useAppRuntime';
import { useCatalogMutation, type Mutation } from './useCatalogMutation';

const LIBRARY_LIST_META = createQueryMeta<LibrarySummary[]>({
  recordTypes: ['library'],
  itemAspects: ['existence', 'library', 'unreadable'],
  mapItems: (libraries, mapItem) =>
    mapPreservingIdentity(libraries, library =>
      mapListField(library, 'previewItems', mapItem),
    ),
});

const SCOPE_COUNTS_META = createQueryMeta({
  recordTypes: ['library'],
  itemAspects: ['existence', 'library', 'favorite', 'missing'],
});

export function useLibraries(): UseQueryResult<LibrarySummary[]> {
  const catalog = useCatalog();
  return useQuery({
    queryKey: ['libraries', 'list'],
    queryFn: () => listLibraries(catalog),
    meta: LIBRARY_LIST_META,
  });
}

export function useScopeCounts(): UseQueryResult<ScopeCounts> {
  const catalog = useCatalog();
  return useQuery({
    queryKey: ['libraries', 'scopeCounts'],
    queryFn: () => countScopes(catalog),
    meta: SCOPE_COUNTS_META,
  });
}

export function useCreateLibrary(): Mutation<LibraryInput, Library> {
  return useCatalogMutation(createLibrary);
}

export function useUpdateLibrary(): Mutation<
  LibraryInput & { libraryId: string }
> {
  return useCatalogMutation((catalog, { libraryId, ...input }) =>
    updateLibrary(catalog, libraryId, input),
  );
}

export function useReorderLibraries(): Mutation<string[]> {
  return useCatalogMutation(reorderLibraries);
}

export function useDeleteLibrary(): Mutation<
  { libraryId: string; keepItems: boolean },
  Undo
> {
  return useCatalogMutation((catalog, { libraryId, keepItems }) =>
    deleteLibrary(catalog, libraryId, { keepItems }),
  );
}
