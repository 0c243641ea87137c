import { StyleSheet, View } from 'react-native';
import type { ConversionFormat } from '@contracts/analysis';
import {
  ActionButton,
  AppText,
  LinearProgress,
  RowGroup,
} from '@/components/common';
import { SPACE } from '@/theme';

interface ConversionProgressProps {
  format: ConversionFormat;
  fraction: number;
  onCancel(): void;
}

export function ConversionProgress({
  format,
  fraction,
  onCancel,
}: ConversionProgressProps) {
  const label = `Converting to ${format.toUpperCase()}`;
  return (
    <>
      <RowGroup>
        <View style={styles.card}>
          <View style={styles.heading}>
            <AppText variant="bodyStrong" style={styles.label}>
              {label}
            </AppText>
            <AppText color="secondaryText" isTabular>
              {Math.round(fraction * 100)}%
            </AppText>
          </View>
          <LinearProgress fraction={fraction} label={label} />
        </View>
      </RowGroup>
      <ActionButton label="Cancel" variant="secondary" onPress={onCancel} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md, padding: SPACE.lg },
  heading: { flexDirection: 'row', gap: SPACE.md },
  label: { flex: 1 },
});
