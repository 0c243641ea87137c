import Trash2 from 'lucide-react-native/icons/trash-2';
import { useRef, useState, type PropsWithChildren } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { createThemedStyles, SPACE, usePalette } from '@/theme';
import { AppText } from './AppText';

interface SwipeToDeleteProps extends PropsWithChildren {
  /** Called when the swipe completes, so it must ask first or offer Undo. */
  onDelete(): void;
  style?: StyleProp<ViewStyle>;
}

export function SwipeToDelete({
  onDelete,
  style,
  children,
}: SwipeToDeleteProps) {
  const palette = usePalette();
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiping, setIsSwiping] = useState(false);

  return (
    <Swipeable
      ref={swipeableRef}
      rightThreshold={64}
      overshootRight={false}
      containerStyle={style}
      childrenContainerStyle={styles.row}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableOpen={() => {
        swipeableRef.current?.close();
        onDelete();
      }}
      renderRightActions={() => (
        <View aria-hidden style={[styles.action, !isSwiping && styles.hidden]}>
          <Trash2 size={18} color={palette.onDanger} />
          <AppText variant="label" color="onDanger">
            Delete
          </AppText>
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createThemedStyles(palette => ({
  row: { backgroundColor: palette.surface },
  hidden: { opacity: 0 },

  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.xl,
    backgroundColor: palette.danger,
  },
}));
