import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/theme';
import { LinearProgress } from './LinearProgress';
import { ListRow, type ListRowProps } from './ListRow';

interface ProgressRowProps extends ListRowProps {
  /** From 0 to 1; null shows no bar. */
  fraction: number | null;
}

/** A list row with a progress bar below its text. */
export function ProgressRow({ fraction, ...rowProps }: ProgressRowProps) {
  return (
    <>
      <ListRow {...rowProps} />
      {fraction !== null && (
        <View style={styles.bar}>
          <LinearProgress fraction={fraction} label={rowProps.title} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: 14, paddingBottom: SPACE.md },
});
