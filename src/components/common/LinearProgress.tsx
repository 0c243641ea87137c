import { View } from 'react-native';
import { createThemedStyles, RADIUS } from '@/theme';

interface LinearProgressProps {
  /** From 0 to 1. */
  fraction: number;
  /** Read by screen readers. */
  label: string;
}

export function LinearProgress({ fraction, label }: LinearProgressProps) {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
    backgroundColor: palette.control,
  },
  bar: {
    height: '100%',
    borderRadius: RADIUS.pill,
    backgroundColor: palette.accent,
  },
}));
