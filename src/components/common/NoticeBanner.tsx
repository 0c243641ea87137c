import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  getTint,
  RADIUS,
  SIZE,
  SPACE,
  usePalette,
  type ColorName,
} from '@/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface NoticeBannerProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  color?: Extract<ColorName, 'accent' | 'warning' | 'danger' | 'secondaryText'>;
  action?: { label: string; onPress(): void };
  style?: StyleProp<ViewStyle>;
}

/** A notice that stays in the layout while its condition holds. */
export function NoticeBanner({
  icon: Icon,
  title,
  message,
  color = 'warning',
  action,
  style,
}: NoticeBannerProps) {
  const palette = usePalette();
  const colorValue = palette[color];
  return (
    <View
      aria-live="polite"
      style={[styles.banner, { backgroundColor: getTint(colorValue) }, style]}
    >
      <Icon size={20} color={colorValue} />
      <View style={styles.texts}>
        <AppText variant="label">{title}</AppText>
        {message !== undefined && (
          <AppText variant="caption" color="secondaryText">
            {message}
          </AppText>
        )}
      </View>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <View
            style={[styles.actionPill, { backgroundColor: palette.surface }]}
          >
            <AppText variant="label" color={color} isCentered>
              {action.label}
            </AppText>
          </View>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: SIZE.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: 14,
    borderRadius: RADIUS.md,
  },
  texts: { flex: 1, paddingVertical: 10 },
  actionPill: {
    paddingHorizontal: SPACE.md,
    paddingVertical: 7,
    borderRadius: RADIUS.lg,
  },
  action: {
    marginRight: -SPACE.xs,
    minWidth: SIZE.touchTarget,
    minHeight: SIZE.touchTarget,
    maxWidth: '40%',
    justifyContent: 'center',
  },
});
