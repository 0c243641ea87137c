import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SIZE, SPACE } from '@/theme';
import { GroupHeading } from './GroupHeading';
import { Touchable } from './Touchable';

interface OptionGridProps<Value extends string> {
  label: string;
  /** Each value is also its option's screen-reader label. */
  values: readonly Value[];
  selectedValue: string;
  onChange(value: Value): void;
  renderOption(value: Value, isSelected: boolean): ReactNode;
}

/** A single choice among icons or swatches, six to a row, or twelve in a wide sheet. */
export function OptionGrid<Value extends string>({
  label,
  values,
  selectedValue,
  onChange,
  renderOption,
}: OptionGridProps<Value>) {
  const isWide = useWindowDimensions().width >= SIZE.readableWidth;
  return (
    <View style={styles.field}>
      <GroupHeading>{label}</GroupHeading>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {values.map(value => (
          <Touchable
            key={value}
            role="radio"
            aria-label={value}
            aria-checked={value === selectedValue}
            onPress={() => onChange(value)}
            style={[styles.option, isWide && styles.narrowOption]}
          >
            {renderOption(value, value === selectedValue)}
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.xs },
  options: { flexDirection: 'row', flexWrap: 'wrap' },
  option: {
    width: '16.66%',
    height: SIZE.touchTarget + SPACE.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  narrowOption: { width: '8.33%' },
});
