import type { Thumbnail } from '@contracts/analysis';
import { saveCustomThumbnail } from '@/catalog/thumbnails';
import { useServices } from './useAppRuntime';
import { useCatalogMutation, type Mutation } from './useCatalogMutation';

type CaptureView = () => Promise<Thumbnail>;

/** The mutation takes the function that captures the view, so that its failure is shown too. */
export function useSaveCustomThumbnail(itemId: string): Mutation<CaptureView> {
  const { privateStorage } = useServices();
  return useCatalogMutation(async (catalog, captureView: CaptureView) =>
    saveCustomThumbnail(catalog, privateStorage, itemId, await captureView()),
  );
}
