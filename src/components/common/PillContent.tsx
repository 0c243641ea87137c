import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { usePalette, type ColorName } from '@/theme';
import { AppText } from './AppText';

interface PillContentProps {
  label?: string;
  color: ColorName;
  icon?: LucideIcon;
  iconSize?: number;
  trailingIcon?: LucideIcon;
}

/** The icons and the one-line label of a pill-shaped button, which lays them out in a row. */
export function PillContent({
  label,
  color,
  icon: Icon,
  iconSize = 15,
  trailingIcon: TrailingIcon,
}: PillContentProps) {
  const palette = usePalette();
  return (
    <>
      {Icon && <Icon size={iconSize} color={palette[color]} />}
      {label !== undefined && (
        <AppText
          variant="label"
          color={color}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
      )}
      {TrailingIcon && <TrailingIcon size={15} color={palette.secondaryText} />}
    </>
  );
}

const styles = StyleSheet.create({ label: { flexShrink: 1 } });
