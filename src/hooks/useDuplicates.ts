import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  countDuplicateGroups,
  listDuplicates,
  mergeDuplicates,
  type DuplicateGroup,
  type Merge,
} from '@/catalog/duplicates';
import type { Undo } from '@/catalog/types';
import {
  createQueryMeta,
  mapListField,
  mapPreservingIdentity,
} from './queryDependencies';
import { useCatalog } from './useAppRuntime';
import { useCatalogMutation, type Mutation } from './useCatalogMutation';

const DUPLICATE_LIST_META = createQueryMeta<DuplicateGroup[]>({
  itemAspects: ['existence', 'content', 'directory', 'missing'],
  mapItems: (groups, mapItem) =>
    mapPreservingIdentity(groups, group =>
      mapListField(group, 'items', mapItem),
    ),
});

export function useDuplicates(): UseQueryResult<DuplicateGroup[]> {
  const catalog = useCatalog();
  return useQuery({
    queryKey: ['duplicates', 'list'],
    queryFn: () => listDuplicates(catalog),
    meta: DUPLICATE_LIST_META,
  });
}

export function useDuplicateCount(): UseQueryResult<number> {
  const catalog = useCatalog();
  return useQuery({
    queryKey: ['duplicates', 'count'],
    queryFn: () => countDuplicateGroups(catalog),
    meta: createQueryMeta({ itemAspects: ['existence', 'content'] }),
  });
}

export function useMergeDuplicates(): Mutation<Merge[], Undo> {
  return useCatalogMutation(mergeDuplicates);
}
