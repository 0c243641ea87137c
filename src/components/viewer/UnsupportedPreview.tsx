import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import type { CatalogItem } from '@/catalog/types';
import { ActionButton } from '@/components/common';
import { findConversionObstacle } from '@/conversion/conversionRules';
import { openConvertSheet } from '@/store/convertSheet';
import { Stage } from './Stage';
import { StageCard } from './StageCard';
import { StagePoster } from './StagePoster';

interface UnsupportedPreviewProps {
  item: CatalogItem;
  thumbnailUri: string | null;
}

/** Stands in for the live model of a format that has none. */
export function UnsupportedPreview({
  item,
  thumbnailUri,
}: UnsupportedPreviewProps) {
  const canConvert = findConversionObstacle(item) === null;
  return (
    <Stage>
      <StagePoster uri={thumbnailUri} />
      <StageCard
        title="Preview not available for this format"
        message={
          canConvert
            ? `Convert this ${item.format.toUpperCase()} file to STL or USDZ to rotate and zoom it.`
            : undefined
        }
      >
        {canConvert && (
          <ActionButton
            label="Convert"
            icon={ArrowRightLeft}
            onPress={() => openConvertSheet({ itemId: item.id })}
          />
        )}
      </StageCard>
    </Stage>
  );
}
