import type { Thumbnail } from '@contracts/analysis';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { saveCustomThumbnail } from '@/catalog/thumbnails';
import { useCatalog, useServices } from './useAppRuntime';

/** The mutation takes the function that captures the view, so that its failure is reported too. */
export function useSaveCustomThumbnail(
  itemId: string,
): UseMutationResult<void, Error, () => Promise<Thumbnail>> {
  const catalog = useCatalog();
  const { privateStorage } = useServices();
  return useMutation({
    mutationFn: async (captureView: () => Promise<Thumbnail>) =>
      saveCustomThumbnail(catalog, privateStorage, itemId, await captureView()),
  });
}
