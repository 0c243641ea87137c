import { View } from 'react-native';
import { Skeleton } from '@/components/common';
import { createThemedStyles, RADIUS, SPACE } from '@/theme';
import { CELL_PADDING, GRID_PADDING } from './gridMetrics';

const ROW_COUNT = 3;

export function GridSkeleton({ columnCount }: { columnCount: number }) {
  const styles = useStyles();
  return (
    <View accessible aria-busy aria-label="Loading" style={styles.grid}>
      {Array.from({ length: ROW_COUNT * columnCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.cell,
            { width: `${Math.floor(1000 / columnCount) / 10}%` },
          ]}
        >
          <View style={styles.card}>
            <Skeleton style={styles.picture} />
            <Skeleton width="60%" height={14} style={styles.line} />
            <Skeleton width="25%" height={12} style={styles.line} />
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  grid: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    overflow: 'hidden',
    paddingHorizontal: GRID_PADDING,
  },
  cell: { padding: CELL_PADDING },
  card: {
    gap: 11,
    overflow: 'hidden',
    paddingBottom: SPACE.md,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  picture: { aspectRatio: 1, borderRadius: 0 },
  line: { marginLeft: SPACE.md },
}));
