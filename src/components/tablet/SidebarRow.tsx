import { formatInteger } from '@contracts/formatting';
import type { LucideIcon } from 'lucide-react-native';
import { AppText, Touchable, type TouchableProps } from '@/components/common';
import {
  createThemedStyles,
  getPaletteTint,
  RADIUS,
  SIZE,
  SPACE,
  usePalette,
  type ColorName,
} from '@/theme';

interface SidebarRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  icon: LucideIcon;
  iconColor?: ColorName;
  count?: number;
  isCurrent?: boolean;
}

export function SidebarRow({
  title,
  icon: Icon,
  iconColor = 'secondaryText',
  count,
  isCurrent,
  ...touchableProps
}: SidebarRowProps) {
  const palette = usePalette();
  const styles = useStyles();
  const countText = count === undefined ? undefined : formatInteger(count);

  return (
    <Touchable
      {...touchableProps}
      aria-label={countText === undefined ? title : `${title}, ${countText}`}
      aria-selected={isCurrent}
      style={[styles.row, isCurrent && styles.current]}
      pressedStyle={styles.pressed}
    >
      <Icon size={19} color={palette[isCurrent ? 'accent' : iconColor]} />
      <AppText
        variant={isCurrent ? 'bodyStrong' : 'body'}
        color={isCurrent ? 'onAccentTint' : 'text'}
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </AppText>
      <AppText variant="caption" color="secondaryText" isTabular>
        {countText}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(palette => ({
  row: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.md,
  },
  current: { backgroundColor: getPaletteTint('accent') },
  pressed: { backgroundColor: palette.control },
  title: { flex: 1 },
}));
