import { StyleSheet, View } from 'react-native';
import { Skeleton } from '@/components/common';
import { RADIUS, SPACE, useIsShortWindow } from '@/theme';
import { RecentThumbnail } from './RecentThumbnail';

const SLOT_COUNT = 5;

interface RecentThumbnailsProps {
  /** Newest first. */
  itemIds: string[];
  /** The number of items that are yet to get a thumbnail; their slots show a placeholder. */
  pendingCount: number;
}

export function RecentThumbnails({
  itemIds,
  pendingCount,
}: RecentThumbnailsProps) {
  const isShortWindow = useIsShortWindow();
  if (isShortWindow) {
    return null;
  }
  return (
    <View aria-hidden style={styles.row}>
      {Array.from({ length: SLOT_COUNT }, (_, index) => (
        <View key={itemIds[index] ?? index} style={styles.slot}>
          {index < itemIds.length ? (
            <RecentThumbnail itemId={itemIds[index]} style={styles.tile} />
          ) : (
            index < itemIds.length + pendingCount && (
              <Skeleton style={styles.tile} />
            )
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.sm },
  slot: { flex: 1, aspectRatio: 1 },
  tile: { flex: 1, borderRadius: RADIUS.md },
});
