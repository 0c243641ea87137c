import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, RADIUS } from '@/theme';

interface SkeletonProps extends Pick<ViewStyle, 'width' | 'height'> {
  style?: StyleProp<ViewStyle>;
}

/** A block in the shape of content that is loading. */
export function Skeleton({ width, height, style }: SkeletonProps) {
  const styles = useStyles();
  return <View aria-hidden style={[styles.block, { width, height }, style]} />;
}

const useStyles = createThemedStyles(palette => ({
  block: { borderRadius: RADIUS.sm, backgroundColor: palette.control },
}));
