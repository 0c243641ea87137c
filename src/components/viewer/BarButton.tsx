import type { LucideIcon } from 'lucide-react-native';
import { AppText, Touchable } from '@/components/common';
import { createThemedStyles, RADIUS, SIZE, SPACE, usePalette } from '@/theme';

interface BarButtonProps {
  label: string;
  accessibilityLabel?: string;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  /** Makes the button one of a set of choices. */
  isSelected?: boolean;
  onPress(): void;
}

/** A button of a FloatingBar. */
export function BarButton({
  label,
  accessibilityLabel = label,
  icon: Icon,
  trailingIcon: TrailingIcon,
  isSelected,
  onPress,
}: BarButtonProps) {
  const palette = usePalette();
  const styles = useStyles();
  const color = isSelected ? 'onAccent' : 'text';

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={[styles.button, isSelected && styles.selected]}
    >
      {Icon && <Icon size={17} color={palette[color]} />}
      <AppText
        variant="label"
        color={color}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
      {TrailingIcon && <TrailingIcon size={15} color={palette.secondaryText} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(palette => ({
  button: {
    minHeight: SIZE.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.pill,
  },
  selected: { backgroundColor: palette.accent },
  label: { flexShrink: 1 },
}));
