import Ellipsis from 'lucide-react-native/icons/ellipsis';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import type { LibrarySummary } from '@/catalog/types';
import { AppText, IconButton, IconTile } from '@/components/common';
import { openLibraryMenu } from '@/store/libraryActions';
import { createThemedStyles, RADIUS, SIZE, SPACE, usePalette } from '@/theme';
import { getLibraryIcon } from './libraryIcons';

interface ReorderableLibraryRowProps {
  library: LibrarySummary;
  height: number;
  /** The row's resting position in the list. */
  offsetY: number;
  onDrag(offsetY: number): void;
  onDrop(offsetY: number): void;
}

export function ReorderableLibraryRow({
  library,
  height,
  offsetY,
  onDrag,
  onDrop,
}: ReorderableLibraryRowProps) {
  const palette = usePalette();
  const styles = useStyles();
  const [isDragging, setIsDragging] = useState(false);
  const dragStartY = useRef(0);
  const translateY = useSharedValue(offsetY);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: translateY.get() }],
  }));

  useEffect(() => {
    if (!isDragging) {
      translateY.set(withTiming(offsetY, { duration: 180 }));
    }
  }, [isDragging, offsetY, translateY]);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(2)
    .onStart(() => {
      dragStartY.current = offsetY;
      setIsDragging(true);
    })
    .onUpdate(({ translationY }) => {
      translateY.set(dragStartY.current + translationY);
      onDrag(dragStartY.current + translationY);
    })
    .onEnd(({ translationY }) => {
      setIsDragging(false);
      onDrop(dragStartY.current + translationY);
    });

  return (
    <Animated.View
      style={[
        styles.row,
        { height },
        isDragging && styles.lifted,
        animatedStyle,
      ]}
    >
      <GestureDetector gesture={drag}>
        <View
          testID={`Drag handle of ${library.name}`}
          collapsable={false}
          style={styles.handle}
        >
          <GripVertical size={20} color={palette.secondaryText} />
        </View>
      </GestureDetector>
      <IconTile icon={getLibraryIcon(library.icon)} />
      <AppText variant="bodyStrong" numberOfLines={2} style={styles.name}>
        {library.name}
      </AppText>
      <IconButton
        icon={Ellipsis}
        label={`Actions for ${library.name}`}
        color="secondaryText"
        onPress={() => openLibraryMenu(library)}
      />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(palette => ({
  row: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACE.xs,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  lifted: {
    zIndex: 1,
    borderColor: palette.accent,
    boxShadow: `0 8px 20px ${palette.shadow}`,
  },
  handle: {
    width: SIZE.touchTarget,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  name: { flex: 1, marginLeft: SPACE.md },
}));
