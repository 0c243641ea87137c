import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import { runToastAction, useToastStore } from '@/store/toast';
import {
  createThemedStyles,
  OPACITY,
  RADIUS,
  SIZE,
  SPACE,
  useHasLargeText,
  usePalette,
} from '@/theme';
import { AppText } from './AppText';

const TONES = {
  success: { Icon: CircleCheck, color: 'accent' },
  info: { Icon: Info, color: 'secondaryText' },
  warning: { Icon: TriangleAlert, color: 'warning' },
  error: { Icon: CircleAlert, color: 'danger' },
} as const;

/** Reads the store, because the notifier keeps its component mounted while it is hidden. */
export function Toast() {
  const palette = usePalette();
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const toast = useToastStore(state => state.toast);
  if (!toast) {
    return null;
  }
  const { message, tone = 'success', action } = toast;
  const { Icon, color } = TONES[tone];
  return (
    <View role="status" style={[styles.toast, hasLargeText && styles.wrapping]}>
      {!hasLargeText && <Icon size={20} color={palette[color]} />}
      <AppText style={[styles.message, hasLargeText && styles.fullWidth]}>
        {message}
      </AppText>
      {action && (
        // The notifier wraps the toast in a gesture-handler touchable, which cancels a core Pressable.
        <Pressable
          accessibilityRole="button"
          onPress={() => runToastAction(toast)}
          style={({ pressed }) => [styles.action, pressed && styles.pressed]}
        >
          <AppText variant="bodyStrong" color="accent">
            {action.label}
          </AppText>
        </Pressable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  toast: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.raised,
    boxShadow: `0 8px 24px ${palette.shadow}`,
  },
  wrapping: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  message: { flex: 1, paddingVertical: SPACE.md },
  fullWidth: { minWidth: '100%' },
  action: {
    minWidth: SIZE.touchTarget,
    minHeight: SIZE.touchTarget,
    justifyContent: 'center',
  },
  pressed: { opacity: OPACITY.pressed },
}));
