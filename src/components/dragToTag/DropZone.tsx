import type { PropsWithChildren, Ref } from 'react';
import { View } from 'react-native';
import { createThemedStyles, getPaletteTint, RADIUS } from '@/theme';
import { getTargetKey, useDragState, type DropTarget } from './dragState';

interface DropZoneProps extends PropsWithChildren {
  target: DropTarget;
  ref: Ref<View>;
}

/** Outlines its chip during a drag, and enlarges it under the finger. */
export function DropZone({ target, ref, children }: DropZoneProps) {
  const styles = useStyles();
  const isDragging = useDragState(state => state.drag !== null);
  const isHovered = useDragState(
    state =>
      state.target !== null &&
      getTargetKey(state.target) === getTargetKey(target),
  );

  return (
    <View ref={ref} collapsable={false} style={isHovered && styles.enlarged}>
      {children}
      {isDragging && (
        <View style={[styles.outline, isHovered && styles.hovered]} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  enlarged: { zIndex: 1, transform: [{ scale: 1.12 }] },
  outline: {
    position: 'absolute',
    top: 4,
    bottom: 4,
    left: 0,
    right: 0,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.accent,
  },
  hovered: {
    borderWidth: 2,
    borderStyle: 'solid',
    backgroundColor: getPaletteTint('accent'),
  },
}));
