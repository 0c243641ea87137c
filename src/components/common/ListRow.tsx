import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  createThemedStyles,
  SPACE,
  useHasLargeText,
  usePalette,
  type ColorName,
} from '@/theme';
import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { Touchable, type TouchableProps } from './Touchable';

const SHORT_VALUE_LENGTH = 5;

export interface ListRowProps extends Pick<
  TouchableProps,
  | 'role'
  | 'aria-checked'
  | 'aria-label'
  | 'onLongPress'
  | 'accessibilityActions'
  | 'onAccessibilityAction'
> {
  title: string;
  subtitle?: string;
  /** Secondary text at the trailing edge, e.g. a count. */
  value?: string;
  icon?: LucideIcon;
  iconColor?: ColorName;
  titleColor?: ColorName;
  isTitleStrong?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Defaults to true for a pressable row without `trailing`. */
  hasChevron?: boolean;
  isDisabled?: boolean;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  iconColor,
  titleColor,
  isTitleStrong,
  leading,
  trailing,
  onPress,
  hasChevron = onPress !== undefined && trailing === undefined,
  isDisabled,
  ...touchableProps
}: ListRowProps) {
  const palette = usePalette();
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  // At a large text size, a long value beside the title would break the title's words.
  const isValueBelow =
    hasLargeText && (value?.length ?? 0) > SHORT_VALUE_LENGTH;
  const valueText = value !== undefined && (
    <AppText
      color="secondaryText"
      isTabular
      style={!isValueBelow && styles.value}
    >
      {value}
    </AppText>
  );

  const content = (
    <>
      {icon && <IconTile icon={icon} color={iconColor} />}
      {leading}
      <View style={styles.texts}>
        <AppText
          variant={isTitleStrong ? 'bodyStrong' : 'body'}
          color={titleColor}
          numberOfLines={3}
        >
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="secondaryText">
            {subtitle}
          </AppText>
        )}
        {isValueBelow && valueText}
      </View>
      {!isValueBelow && valueText}
      {trailing}
      {hasChevron && <ChevronRight size={18} color={palette.secondaryText} />}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      {...touchableProps}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}
      pressedStyle={styles.pressed}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles(palette => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  pressed: { backgroundColor: palette.control },
  texts: { flex: 1 },
  value: { maxWidth: '55%', textAlign: 'right' },
}));
