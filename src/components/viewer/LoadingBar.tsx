import { StyleSheet, View } from 'react-native';
import { AppText, LinearProgress } from '@/components/common';
import { SPACE } from '@/theme';
import { BarButton } from './BarButton';
import { FloatingBar } from './FloatingBar';
import { StageOverlay } from './StageOverlay';

interface LoadingBarProps {
  /** From 0 to 1. */
  fraction: number;
  onCancel(): void;
}

/** Replaces the ShadingBar until the model is drawn. */
export function LoadingBar({ fraction, onCancel }: LoadingBarProps) {
  return (
    <StageOverlay>
      <FloatingBar style={styles.bar}>
        <View style={styles.progress}>
          <AppText variant="label" color="secondaryText">
            Loading model…
          </AppText>
          <LinearProgress label="Loading model" fraction={fraction} />
        </View>
        <BarButton label="Cancel" onPress={onCancel} />
      </FloatingBar>
    </StageOverlay>
  );
}

const styles = StyleSheet.create({
  bar: {
    minWidth: 280,
    gap: SPACE.sm,
    padding: SPACE.xs,
    paddingLeft: SPACE.xl,
  },
  progress: { flexGrow: 1, gap: SPACE.xs, paddingVertical: SPACE.xs },
});
