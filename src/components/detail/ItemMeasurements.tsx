import type { CatalogItem } from '@/catalog/types';
import { useEditItem } from '@/hooks/useItems';
import { MeasurementsTable } from './MeasurementsTable';
import { UnmeasuredNotice } from './UnmeasuredNotice';

export function ItemMeasurements({ item }: { item: CatalogItem }) {
  const editItem = useEditItem();
  const { dimX, dimY, dimZ } = item;

  if (dimX === null || dimY === null || dimZ === null) {
    return <UnmeasuredNotice item={item} />;
  }
  return (
    <MeasurementsTable
      dimensionsMm={[dimX, dimY, dimZ]}
      volumeCm3={item.volume}
      surfaceAreaMm2={item.surfaceArea}
      isVolumeApproximate={item.isVolumeApproximate}
      densityGcm3={item.densityGcm3}
      onDensityChange={densityGcm3 =>
        editItem.mutate({ itemId: item.id, patch: { densityGcm3 } })
      }
    />
  );
}
