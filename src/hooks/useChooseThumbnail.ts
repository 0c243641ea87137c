import type { ThumbnailKind } from '@contracts/viewerMessages';
import { saveChosenThumbnail } from '@/catalog/thumbnails';
import type { CaptureThumbnail } from '@/engineClient/viewerSession';
import { useServices } from './useAppRuntime';
import { useCatalogMutation, type Mutation } from './useCatalogMutation';

/** The capture runs inside the mutation, so that its failure is shown too. */
export function useChooseThumbnail(
  itemId: string,
  captureThumbnail: CaptureThumbnail,
): Mutation<ThumbnailKind> {
  const { privateStorage } = useServices();
  return useCatalogMutation(async (catalog, kind: ThumbnailKind) =>
    saveChosenThumbnail(
      catalog,
      privateStorage,
      itemId,
      await captureThumbnail(kind),
      kind,
    ),
  );
}
