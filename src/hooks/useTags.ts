import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Tag } from '@contracts/records';
import type { TagInput } from '@/catalog/inputs';
import { createTag, deleteTag, listTags, updateTag } from '@/catalog/tags';
import type { TagSummary, Undo } from '@/catalog/types';
import { createQueryMeta } from './queryDependencies';
import { useCatalog } from './useAppRuntime';
import { useCatalogMutation, type Mutation } from './useCatalogMutation';

export function useTags(): UseQueryResult<TagSummary[]> {
  const catalog = useCatalog();
  return useQuery({
    queryKey: ['tags'],
    queryFn: () => listTags(catalog),
    meta: createQueryMeta({
      recordTypes: ['tag'],
      itemAspects: ['existence', 'tags'],
    }),
  });
}

export function useCreateTag(): Mutation<TagInput, Tag> {
  return useCatalogMutation(createTag);
}

export function useUpdateTag(): Mutation<TagInput & { tagId: string }> {
  return useCatalogMutation((catalog, { tagId, ...input }) =>
    updateTag(catalog, tagId, input),
  );
}

export function useDeleteTag(): Mutation<string, Undo> {
  return useCatalogMutation(deleteTag);
}
