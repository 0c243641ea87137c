import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import {
  createThemedStyles,
  getPaletteTint,
  RADIUS,
  SIZE,
  SPACE,
} from '@/theme';
import { PillContent } from './PillContent';
import { Touchable } from './Touchable';

interface ChoiceChipProps {
  /** An icon-only chip omits it and sets `accessibilityLabel`. */
  label?: string;
  onPress(): void;
  /** Makes the chip a checkbox; omit it for a chip that acts as a button. */
  isSelected?: boolean;
  /** Draws the selected look; defaults to `isSelected`. */
  isHighlighted?: boolean;
  /** Draws the label and icons in the accent color. */
  isAccented?: boolean;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  /** A color value, e.g. one of TAG_SWATCHES. */
  dotColor?: string;
  accessibilityLabel?: string;
}

/** A 36-point pill in a 44-point target, so wrapped chips need only a column gap. */
export function ChoiceChip({
  label,
  onPress,
  isSelected,
  isHighlighted = isSelected,
  isAccented,
  icon,
  trailingIcon,
  dotColor,
  accessibilityLabel = label,
}: ChoiceChipProps) {
  const styles = useStyles();
  const restingColor = isAccented ? 'accent' : 'text';
  const color = isHighlighted ? 'onAccentTint' : restingColor;

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.pill, isHighlighted && styles.selected]}>
        {dotColor !== undefined && (
          <View style={[styles.dot, { backgroundColor: dotColor }]} />
        )}
        <PillContent
          label={label}
          color={color}
          icon={icon}
          trailingIcon={trailingIcon}
        />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(palette => ({
  target: {
    minWidth: SIZE.touchTarget,
    maxWidth: '100%',
    paddingVertical: SPACE.xs,
  },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  selected: {
    borderColor: palette.accent,
    backgroundColor: getPaletteTint('accent'),
  },
  dot: { width: 9, height: 9, borderRadius: RADIUS.pill },
}));
