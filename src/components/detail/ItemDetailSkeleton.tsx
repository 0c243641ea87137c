import { StyleSheet, View } from 'react-native';
import { Skeleton } from '@/components/common';
import { RADIUS, SIZE, SPACE } from '@/theme';
import { STAGE_ASPECT_RATIO } from './ItemStage';

export function ItemDetailSkeleton() {
  return (
    <View accessible aria-busy aria-label="Loading" style={styles.column}>
      <Skeleton style={[styles.card, styles.stage]} />
      <Skeleton width="55%" height={28} />
      <Skeleton width="35%" height={16} />
      <Skeleton height={160} style={styles.card} />
      <Skeleton height={SIZE.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACE.md },
  card: { borderRadius: RADIUS.lg },
  stage: { aspectRatio: STAGE_ASPECT_RATIO },
});
