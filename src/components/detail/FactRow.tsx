import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common';
import { SPACE } from '@/theme';

/** A row for a RowGroup whose value can be long, and can be selected and copied. */
export function FactRow({ label, value }: { label: string; value: string }) {
  return (
    <View accessible style={styles.row}>
      <AppText variant="caption" color="secondaryText">
        {label}
      </AppText>
      <AppText selectable>{value}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: 14, paddingVertical: SPACE.md },
});
