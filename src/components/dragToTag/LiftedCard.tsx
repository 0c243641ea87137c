import { formatCount } from '@contracts/formatting';
import { useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { AppText } from '@/components/common';
import { ItemThumbnail } from '@/components/items/ItemThumbnail';
import { createThemedStyles, RADIUS, SPACE, useHasLargeText } from '@/theme';
import {
  dragPoint,
  useDragState,
  type Drag,
  type DropTarget,
} from './dragState';

const CARD_WIDTH = 136;
const LARGE_TEXT_CARD_WIDTH = 240;
/** The card hangs below the finger, so that it never covers the chips. */
const FINGER_GAP = 22;

function getHint(target: DropTarget | null): string {
  if (target === null) {
    return 'Drag onto a tag';
  }
  return target === 'newTag' ? 'Create a tag' : `Add “${target.name}”`;
}

/** The copy of a card that follows the finger. */
export function LiftedCard({ drag }: { drag: Drag }) {
  const styles = useStyles();
  const cardWidth = useHasLargeText() ? LARGE_TEXT_CARD_WIDTH : CARD_WIDTH;
  const target = useDragState(state => state.target);
  const layerRef = useRef<View>(null);
  const layer = useSharedValue({ x: 0, y: 0, width: 0 });
  const scale = useSharedValue(0);

  useLayoutEffect(() => {
    layerRef.current?.measureInWindow((x, y, width) => {
      layer.set({ x, y, width });
      scale.set(withSpring(1, { duration: 260, dampingRatio: 0.7 }));
    });
  }, [layer, scale]);

  const animatedStyle = useAnimatedStyle(() => {
    const { x, y, width } = layer.get();
    const centeredX = dragPoint.get().x - x - cardWidth / 2;
    return {
      transform: [
        { translateX: Math.min(width - cardWidth, Math.max(0, centeredX)) },
        { translateY: dragPoint.get().y - y + FINGER_GAP },
        { scale: scale.get() },
        { rotate: '-3deg' },
      ],
    };
  });

  return (
    <View
      ref={layerRef}
      collapsable={false}
      style={[StyleSheet.absoluteFill, styles.layer]}
    >
      <Animated.View style={[styles.card, { width: cardWidth }, animatedStyle]}>
        <ItemThumbnail item={drag.item} style={styles.thumbnail} />
        <View style={styles.texts}>
          <AppText variant="label" numberOfLines={1}>
            {drag.itemIds.length > 1
              ? formatCount(drag.itemIds.length, 'model')
              : drag.item.name}
          </AppText>
          <AppText
            variant="micro"
            color={target ? 'accent' : 'secondaryText'}
            numberOfLines={1}
          >
            {getHint(target)}
          </AppText>
        </View>
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  layer: { pointerEvents: 'none' },
  card: {
    borderRadius: RADIUS.lg,
    borderWidth: 2,
    borderColor: palette.accent,
    backgroundColor: palette.surface,
    boxShadow: `0 16px 32px ${palette.shadow}`,
  },
  thumbnail: {
    height: 112,
    borderTopLeftRadius: RADIUS.lg - 2,
    borderTopRightRadius: RADIUS.lg - 2,
  },
  texts: { gap: 2, paddingHorizontal: 10, paddingVertical: SPACE.sm },
}));
