import type { LucideIcon } from 'lucide-react-native';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {
  getPaletteTint,
  RADIUS,
  SIZE,
  SPACE,
  usePalette,
  type ColorName,
} from '@/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const SHORT_MESSAGE_LENGTH = 60;
// With less room than this for the notice, the action moves below it.
const SHORT_NOTICE_WIDTH = 150;
const LONG_NOTICE_WIDTH = 300;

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
  const { fontScale } = useWindowDimensions();
  const noticeWidth =
    (message?.length ?? 0) > SHORT_MESSAGE_LENGTH
      ? LONG_NOTICE_WIDTH
      : SHORT_NOTICE_WIDTH;
  return (
    <View
      aria-live="polite"
      style={[styles.banner, { backgroundColor: getPaletteTint(color) }, style]}
    >
      <View style={[styles.notice, { flexBasis: noticeWidth * fontScale }]}>
        <Icon size={20} color={palette[color]} />
        <View style={styles.texts}>
          <AppText variant="label">{title}</AppText>
          {message !== undefined && (
            <AppText variant="caption" color="secondaryText">
              {message}
            </AppText>
          )}
        </View>
      </View>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <View
            style={[
              styles.actionPill,
              { backgroundColor: palette.floatingControl },
            ]}
          >
            <AppText
              variant="label"
              color={color === 'secondaryText' ? 'text' : color}
              isCentered
            >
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
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACE.md,
    paddingHorizontal: 14,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.md,
  },
  notice: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
  },
  texts: { flex: 1, paddingVertical: 6 },
  actionPill: {
    paddingHorizontal: SPACE.md,
    paddingVertical: 7,
    borderRadius: RADIUS.pill,
  },
  action: {
    marginRight: -SPACE.xs,
    minWidth: SIZE.touchTarget,
    minHeight: SIZE.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
  },
});
