import type { ModelFormat } from '@contracts/records';
import type { CatalogItem } from '@/catalog/types';
import { useEditItem } from '@/hooks/useItems';
import { MeasurementsTable } from './MeasurementsTable';
import { UnmeasuredNotice } from './UnmeasuredNotice';

const UNITLESS_FORMATS: ModelFormat[] = ['stl', 'obj', 'ply', 'abc'];
const SMALLEST_PLAUSIBLE_LENGTH_MM = 2;

function getFootnote(
  { metadata, format }: CatalogItem,
  longestSideMm: number,
): string | undefined {
  const plateCount = metadata?.plates.length ?? 0;
  if (plateCount > 1) {
    return `These figures cover all ${plateCount} plates.`;
  }
  return UNITLESS_FORMATS.includes(format) &&
    longestSideMm < SMALLEST_PLAUSIBLE_LENGTH_MM
    ? `${format.toUpperCase()} files store no unit and are read as millimeters. This one may have been made in inches or meters.`
    : undefined;
}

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
      remark={getFootnote(item, Math.max(dimX, dimY, dimZ))}
      onDensityChange={densityGcm3 =>
        editItem.mutate({ itemId: item.id, patch: { densityGcm3 } })
      }
    />
  );
}
