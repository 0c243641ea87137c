import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { SPACE } from '@/theme';

interface StageOverlayProps extends PropsWithChildren {
  top?: ReactNode;
  /** Puts the children in the lower corners, which leaves a landscape stage's center free. */
  isWide?: boolean;
}

/** Floats top along the stage's upper edge and children along its lower one. Touches pass between them. */
export function StageOverlay({ top, isWide, children }: StageOverlayProps) {
  return (
    <SafeAreaView edges={['bottom', 'left', 'right']} style={styles.overlay}>
      {top}
      <View style={[styles.bottom, isWide && styles.wide]}>{children}</View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  overlay: {
    ...StyleSheet.absoluteFill,
    gap: SPACE.sm,
    padding: SPACE.md,
    pointerEvents: 'box-none',
  },
  bottom: {
    marginTop: 'auto',
    alignItems: 'center',
    gap: SPACE.sm,
    pointerEvents: 'box-none',
  },
  wide: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});
