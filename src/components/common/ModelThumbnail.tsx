import type { LucideIcon } from 'lucide-react-native';
import Box from 'lucide-react-native/icons/box';
import type { PropsWithChildren } from 'react';
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { OPACITY, RADIUS, usePalette } from '@/theme';
import { StageBackdrop } from './StageBackdrop';

interface ModelThumbnailProps extends PropsWithChildren {
  uri: string | null;
  /** Makes a rounded square; without it, `style` sets the size. */
  size?: number;
  isDimmed?: boolean;
  /** Shown while `uri` is null. */
  fallbackIcon?: LucideIcon;
  style?: StyleProp<ViewStyle>;
}

/** A model's transparent thumbnail on the stage gradient. Children are drawn over it. */
export function ModelThumbnail({
  uri,
  size,
  isDimmed,
  fallbackIcon: FallbackIcon = Box,
  style,
  children,
}: ModelThumbnailProps) {
  const palette = usePalette();

  return (
    <View
      style={[
        styles.stage,
        size !== undefined && {
          width: size,
          height: size,
          borderRadius: size < 56 ? RADIUS.sm : RADIUS.md,
        },
        style,
      ]}
    >
      <StageBackdrop />
      {uri === null ? (
        <View style={styles.dimmed}>
          <FallbackIcon
            size={size === undefined ? 44 : size * 0.42}
            strokeWidth={1.4}
            color={palette.secondaryText}
          />
        </View>
      ) : (
        <Image
          testID="thumbnail"
          source={{ uri }}
          resizeMode="contain"
          resizeMethod="resize"
          fadeDuration={0}
          style={[StyleSheet.absoluteFill, isDimmed && styles.dimmed]}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
  dimmed: { opacity: OPACITY.disabled },
});
