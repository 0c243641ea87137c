import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import {
  getPaletteTint,
  getTint,
  RADIUS,
  usePalette,
  type ColorName,
} from '@/theme';

interface IconTileProps {
  icon: LucideIcon;
  color?: ColorName;
  /** Overrides `color` with a value outside the palette, e.g. a tag's. */
  hexColor?: string;
  size?: number;
  isRound?: boolean;
}

export function IconTile({
  icon: Icon,
  color = 'accent',
  hexColor,
  size = 36,
  isRound,
}: IconTileProps) {
  const palette = usePalette();
  const colorValue = hexColor ?? palette[color];
  const tint = hexColor ? getTint(hexColor) : getPaletteTint(color);
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, backgroundColor: tint },
        isRound && styles.round,
      ]}
    >
      <Icon size={size * (isRound ? 0.44 : 0.52)} color={colorValue} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: 10 },
  round: { borderRadius: RADIUS.pill },
});
