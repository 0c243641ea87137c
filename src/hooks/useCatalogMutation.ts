import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Catalog } from '@/catalog/catalog';
import { useAppRuntime } from './useAppRuntime';

export type Mutation<Variables, Result = void> = UseMutationResult<
  Result,
  Error,
  Variables
>;

/** A user's write. Its changes reach the screen at once, and a failure is shown to the user. */
export function useCatalogMutation<Variables, Result>(
  mutate: (catalog: Catalog, variables: Variables) => Promise<Result>,
): Mutation<Variables, Result> {
  const { catalog, cacheUpdater } = useAppRuntime();
  return useMutation({
    mutationFn: (variables: Variables) => mutate(catalog, variables),
    onSettled: cacheUpdater.flushChanges,
  });
}
