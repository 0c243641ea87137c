import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/common';

/** Below this window width, three cells fit in one row only with smaller figures. */
const NARROW_WINDOW_WIDTH = 360;

export function MeasurementCell({
  label,
  value,
}: {
  label: string;
  value: string;
}) {
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  return (
    <View accessible style={styles.cell}>
      <AppText variant="caption" color="secondaryText">
        {label}
      </AppText>
      <AppText variant={isNarrow ? 'bodyStrong' : 'headline'} isTabular>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ cell: { flexGrow: 1 } });
