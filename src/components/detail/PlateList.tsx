import {
  formatDimensions,
  formatPrintTime,
  formatPlateTitle,
  formatGrams,
} from '@contracts/formatting';
import type { Plate } from '@contracts/records';
import Layers from 'lucide-react-native/icons/layers';
import type { CatalogItem } from '@/catalog/types';
import { ListRow, RowGroup } from '@/components/common';
import { useAppNavigation } from '@/navigation/useAppNavigation';

function describePlate({
  dimensionsMm,
  printTimeSeconds,
  slicedWeightGrams,
}: Plate): string {
  const slicerEstimates = [
    printTimeSeconds && formatPrintTime(printTimeSeconds),
    slicedWeightGrams && `${formatGrams(slicedWeightGrams)} sliced`,
  ];
  const lines = [
    dimensionsMm && formatDimensions(dimensionsMm),
    slicerEstimates.filter(Boolean).join(' · '),
  ];
  return lines.filter(Boolean).join('\n') || 'Empty';
}

/** The plates of a slicer project. A plate with geometry opens in the viewer. */
export function PlateList({ item }: { item: CatalogItem }) {
  const { navigate } = useAppNavigation();
  const plates = item.metadata?.plates ?? [];

  // A single plate that was not sliced would only repeat the model's size.
  if (
    plates.length < 2 &&
    !plates[0]?.printTimeSeconds &&
    !plates[0]?.slicedWeightGrams
  ) {
    return null;
  }
  return (
    <RowGroup title="Plates">
      {plates.map(plate => (
        <ListRow
          key={plate.plateNumber}
          icon={Layers}
          title={formatPlateTitle(plate.plateNumber, plate.name)}
          isTitleStrong
          subtitle={describePlate(plate)}
          onPress={
            plate.dimensionsMm && item.status === 'ok'
              ? () =>
                  navigate('Viewer', {
                    itemId: item.id,
                    plateNumber: plate.plateNumber,
                  })
              : undefined
          }
        />
      ))}
    </RowGroup>
  );
}
