import type { LucideIcon } from 'lucide-react-native';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { RADIUS, SIZE, SPACE, usePalette, type ColorName } from '@/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: 'accent', content: 'onAccent' },
  secondary: { fill: 'control', content: 'text' },
  destructive: { fill: 'dangerTint', content: 'danger' },
  plain: { fill: null, content: 'accent' },
  plainDestructive: { fill: null, content: 'danger' },
} satisfies Record<string, { fill: ColorName | null; content: ColorName }>;

export interface ActionButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function ActionButton({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isDisabled,
  isBusy,
  accessibilityLabel = label,
  style,
}: ActionButtonProps) {
  const palette = usePalette();
  const { fill, content } = VARIANTS[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        fill ? { backgroundColor: palette[fill] } : styles.plain,
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator color={palette[content]} />
      ) : (
        Icon && <Icon size={19} color={palette[content]} />
      )}
      <AppText
        variant="bodyStrong"
        color={content}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZE.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.md,
  },
  plain: { minHeight: SIZE.touchTarget, paddingHorizontal: SPACE.md },
  label: { flexShrink: 1 },
});
