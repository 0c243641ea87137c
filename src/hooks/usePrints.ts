import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { PrintFormValues } from '@contracts/printForm';
import type { PrintRecord } from '@contracts/records';
import {
  createPrint,
  deletePrint,
  getPrintSuggestions,
  listPrints,
  updatePrint,
  type PrintSuggestions,
} from '@/catalog/prints';
import type { Undo } from '@/catalog/types';
import { createQueryMeta } from './queryDependencies';
import { useCatalog } from './useAppRuntime';
import { useCatalogMutation, type Mutation } from './useCatalogMutation';

export function usePrints(itemId: string): UseQueryResult<PrintRecord[]> {
  const catalog = useCatalog();
  return useQuery({
    queryKey: ['prints', 'list', itemId],
    queryFn: () => listPrints(catalog, itemId),
    meta: createQueryMeta({ itemAspects: ['printed'] }),
  });
}

export function usePrintSuggestions(): UseQueryResult<PrintSuggestions> {
  const catalog = useCatalog();
  return useQuery({
    queryKey: ['prints', 'suggestions'],
    queryFn: () => getPrintSuggestions(catalog),
    // A form takes its initial values from the first result, which must not be a stale one.
    gcTime: 0,
    meta: createQueryMeta({ recordTypes: ['print'] }),
  });
}

export function useCreatePrint(): Mutation<
  PrintFormValues & { itemId: string },
  PrintRecord
> {
  return useCatalogMutation(createPrint);
}

export function useUpdatePrint(): Mutation<
  PrintFormValues & { printId: string }
> {
  return useCatalogMutation((catalog, { printId, ...input }) =>
    updatePrint(catalog, printId, input),
  );
}

export function useDeletePrint(): Mutation<string, Undo> {
  return useCatalogMutation(deletePrint);
}
