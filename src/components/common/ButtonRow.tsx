import { Children, isValidElement, type PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACE } from '@/theme';

const MIN_BUTTON_WIDTH = 130;

/** Equal-width buttons side by side. They stack when large text needs the width. */
export function ButtonRow({ children }: PropsWithChildren) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map(button => (
          <View
            key={button.key}
            style={[styles.cell, { flexBasis: MIN_BUTTON_WIDTH * fontScale }]}
          >
            {button}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
  cell: { flexGrow: 1, flexShrink: 1 },
});
