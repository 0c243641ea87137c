import type { ModelFormat } from '@contracts/records';
import type { CatalogItem } from '@/catalog/types';
import type { CaptureThumbnail } from '@/engineClient/viewerSession';
import { useThumbnailUri } from '@/hooks/useItems';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { ModelViewer } from './ModelViewer';
import { Stage } from './Stage';
import { UnsupportedPreview } from './UnsupportedPreview';
import { ViewerFailureMessage } from './ViewerFailureMessage';

interface ItemViewerProps {
  item: CatalogItem;
  plateNumber?: number;
  isFullScreen: boolean;
  onCaptureChange(captureThumbnail: CaptureThumbnail | null): void;
}

const LIVE_PREVIEW_FORMATS: ModelFormat[] = ['stl', '3mf', 'usdz'];

/** Shows an item's live model, or why it has none. */
export function ItemViewer({
  item,
  plateNumber,
  ...viewerProps
}: ItemViewerProps) {
  const { navigate, goBack } = useAppNavigation();
  const thumbnailUri = useThumbnailUri(item);
  const { reference } = item.file;
  const openResolver = () => navigate('Resolver', { itemId: item.id });

  if (item.status === 'missing' || !reference) {
    return (
      <Stage>
        <ViewerFailureMessage
          failure={{ reason: 'missing' }}
          onLocateFile={openResolver}
        />
      </Stage>
    );
  }
  if (!LIVE_PREVIEW_FORMATS.includes(item.format)) {
    return <UnsupportedPreview item={item} thumbnailUri={thumbnailUri} />;
  }
  return (
    <ModelViewer
      {...viewerProps}
      source={{ reference, format: item.format }}
      // The thumbnail may show another plate than the requested one.
      thumbnailUri={plateNumber === undefined ? thumbnailUri : null}
      initialPlateNumber={plateNumber}
      onLocateFile={openResolver}
      onClose={goBack}
    />
  );
}
