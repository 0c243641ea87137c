import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/theme';
import { RowGroup } from './RowGroup';
import { Skeleton } from './Skeleton';

/** The loading state of a RowGroup. */
export function SkeletonRows({ rowCount }: { rowCount: number }) {
  return (
    <View accessible aria-busy aria-label="Loading">
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <Skeleton width={36} height={36} />
            <Skeleton width={index % 2 === 0 ? '45%' : '32%'} height={14} />
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
});
