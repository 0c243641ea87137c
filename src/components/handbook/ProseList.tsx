import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common';
import { SPACE } from '@/theme';
import { ProseText } from './ProseText';

export function ProseList({
  entries,
  isNumbered,
}: {
  entries: string[];
  isNumbered?: boolean;
}) {
  return (
    <View role="list" style={styles.list}>
      {entries.map((entry, index) => (
        <View key={entry} role="listitem" style={styles.entry}>
          <AppText
            variant="headline"
            color="accent"
            isTabular
            isCentered
            style={styles.marker}
          >
            {isNumbered ? index + 1 : '•'}
          </AppText>
          <ProseText text={entry} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.md },
  entry: { flexDirection: 'row', gap: SPACE.sm },
  marker: { minWidth: SPACE.xl, lineHeight: 26 },
});
