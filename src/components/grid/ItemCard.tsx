import Heart from 'lucide-react-native/icons/heart';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { CatalogItem } from '@/catalog/types';
import { StarRating } from '@/components/common';
import { useDragState } from '@/components/dragToTag/dragState';
import { LIFT_DELAY_MS, useCardDrag } from '@/components/dragToTag/useCardDrag';
import { getStatusBadge } from '@/components/items/itemLabels';
import { ItemThumbnail } from '@/components/items/ItemThumbnail';
import { Pill } from '@/components/items/Pill';
import { useItemPress } from '@/components/items/useItemPress';
import { useServices } from '@/hooks/useAppRuntime';
import { OPACITY, SPACE, usePalette } from '@/theme';
import { CardFrame } from './CardFrame';
import { CELL_PADDING } from './gridMetrics';

interface ItemCardProps {
  item: CatalogItem;
  listKey: string;
}

export const ItemCard = memo(function ItemCard({
  item,
  listKey,
}: ItemCardProps) {
  const palette = usePalette();
  const { haptics } = useServices();
  const { isSelecting, isHighlighted, touchableProps } = useItemPress(
    item,
    listKey,
  );
  const dragGesture = useCardDrag(item, listKey);
  const isLifted = useDragState(state => state.drag?.item.id === item.id);
  const badge = getStatusBadge(item);

  return (
    <GestureDetector gesture={dragGesture} touchAction="pan-y">
      <View
        collapsable={false}
        style={[styles.cell, isLifted && styles.lifted]}
      >
        <CardFrame
          {...touchableProps}
          delayLongPress={LIFT_DELAY_MS - 30}
          onLongPress={() => haptics.triggerFeedback('impact')}
          name={item.name}
          fact={item.format.toUpperCase()}
          factAccessory={item.rating > 0 && <StarRating rating={item.rating} />}
          isSelecting={isSelecting}
          isHighlighted={isHighlighted}
          picture={
            <ItemThumbnail item={item} style={styles.thumbnail}>
              {badge && <Pill {...badge} style={styles.badge} />}
              {item.favorite && (
                <View
                  style={[styles.heart, isSelecting && styles.heartBelowMark]}
                >
                  <Heart
                    size={18}
                    color={palette.favorite}
                    fill={palette.favorite}
                  />
                </View>
              )}
            </ItemThumbnail>
          }
        />
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  cell: { flexGrow: 1, padding: CELL_PADDING },
  lifted: { opacity: OPACITY.disabled },
  thumbnail: { flex: 1 },
  badge: { position: 'absolute', top: SPACE.sm, left: SPACE.sm },
  heart: { position: 'absolute', top: 11, right: 11 },
  heartBelowMark: { top: 40 },
});
