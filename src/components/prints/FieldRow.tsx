import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, FieldError } from '@/components/common';
import { SPACE } from '@/theme';

interface FieldRowProps extends PropsWithChildren {
  label: string;
  error?: string;
}

/** A row for a RowGroup with a label, a control and the control's error. */
export function FieldRow({ label, error, children }: FieldRowProps) {
  return (
    <View style={styles.row}>
      <View style={styles.controlRow}>
        <AppText style={styles.label}>{label}</AppText>
        {children}
      </View>
      {error !== undefined && (
        <FieldError message={error} style={styles.error} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: 14, paddingRight: 2, paddingVertical: 6 },
  controlRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  label: { paddingVertical: SPACE.sm },
  error: { paddingBottom: SPACE.sm },
});
