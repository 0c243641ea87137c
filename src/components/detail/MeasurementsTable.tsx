import { StyleSheet, View } from 'react-native';
import type { Measurements } from '@contracts/analysis';
import {
  formatArea,
  formatDimensions,
  formatVolume,
  formatGrams,
} from '@contracts/formatting';
import { computeWeightGrams } from '@contracts/materials';
import { AppText, RowGroup } from '@/components/common';
import { SPACE } from '@/theme';
import { DensityPicker } from './DensityPicker';
import { MeasurementCell } from './MeasurementCell';

interface MeasurementsTableProps extends Pick<
  Measurements,
  'volumeCm3' | 'surfaceAreaMm2' | 'isVolumeApproximate'
> {
  dimensionsMm: readonly number[];
  densityGcm3: number;
  /** A sentence for the footnote. */
  remark?: string;
  onDensityChange(densityGcm3: number): void;
}

const POINT_CLOUD_FOOTNOTE =
  'This model has no surfaces, so it has no volume or weight.';
const APPROXIMATE_FOOTNOTE =
  'Volume and weight are approximate: the mesh is open or has parts cut out of it.';

export function MeasurementsTable({
  dimensionsMm,
  volumeCm3,
  surfaceAreaMm2,
  isVolumeApproximate,
  densityGcm3,
  remark,
  onDensityChange,
}: MeasurementsTableProps) {
  const prefix = isVolumeApproximate ? '≈ ' : '';
  const footnote =
    [
      remark,
      volumeCm3 === null && POINT_CLOUD_FOOTNOTE,
      isVolumeApproximate && APPROXIMATE_FOOTNOTE,
    ]
      .filter(Boolean)
      .join(' ') || undefined;
  const sizeRow = (
    <View accessible style={[styles.row, styles.sizeRow]}>
      <AppText variant="caption" color="secondaryText">
        Size (X × Y × Z)
      </AppText>
      <AppText variant="headline" isTabular>
        {formatDimensions(dimensionsMm)}
      </AppText>
    </View>
  );

  if (volumeCm3 === null || surfaceAreaMm2 === null) {
    return <RowGroup footnote={footnote}>{sizeRow}</RowGroup>;
  }
  return (
    <RowGroup footnote={footnote}>
      {sizeRow}
      <View style={styles.row}>
        <MeasurementCell
          label="Volume"
          value={prefix + formatVolume(volumeCm3)}
        />
        <MeasurementCell label="Surface" value={formatArea(surfaceAreaMm2)} />
        <MeasurementCell
          label="Solid weight"
          value={
            prefix + formatGrams(computeWeightGrams(volumeCm3, densityGcm3))
          }
        />
      </View>
      <DensityPicker
        label="Material"
        densityGcm3={densityGcm3}
        onChange={onDensityChange}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
    rowGap: SPACE.sm,
    paddingHorizontal: 14,
    paddingVertical: SPACE.md,
  },
  sizeRow: { alignItems: 'center', rowGap: 0 },
});
