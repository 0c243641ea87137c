import { StyleSheet } from 'react-native';
import { TEXT_LIMITS } from '@contracts/records';
import { BareInput, type BareInputProps } from '@/components/common';
import { SPACE, TEXT_STYLES } from '@/theme';

export const AUTOSAVE_DELAY_MS = 600;

/** A row for a RowGroup that grows with its text. */
export function TextArea(props: BareInputProps) {
  return (
    <BareInput
      multiline
      scrollEnabled={false}
      maxLength={TEXT_LIMITS.longText}
      {...props}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 68,
    lineHeight: TEXT_STYLES.body.lineHeight,
    paddingHorizontal: 14,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.md,
    textAlignVertical: 'top',
  },
});
