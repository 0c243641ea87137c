import type { LucideIcon } from 'lucide-react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import {
  createThemedStyles,
  RADIUS,
  SIZE,
  usePalette,
  type ColorName,
} from '@/theme';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  color?: ColorName;
  /** Fills the glyph, e.g. the heart of a favorite. */
  isFilled?: boolean;
  /** Adds a translucent disc, for use over a model. */
  isFloating?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  color = 'text',
  isFilled,
  isFloating,
  isDisabled,
  style,
}: IconButtonProps) {
  const palette = usePalette();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isFloating && styles.floating, style]}
    >
      <Icon
        size={isFloating ? 20 : 22}
        color={palette[color]}
        fill={isFilled ? palette[color] : 'none'}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(palette => ({
  button: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  floating: { backgroundColor: palette.floatingControl },
}));
