import type { LucideIcon } from 'lucide-react-native';
import { PillContent, Touchable } from '@/components/common';
import { createThemedStyles, RADIUS, SIZE, SPACE } from '@/theme';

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
  icon,
  trailingIcon,
  isSelected,
  onPress,
}: BarButtonProps) {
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
      <PillContent
        label={label}
        color={color}
        icon={icon}
        iconSize={17}
        trailingIcon={trailingIcon}
      />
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
}));
