import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { getTint, RADIUS, usePalette, type ColorName } from '@/theme';

interface IconTileProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  isRound?: boolean;
}

export function IconTile({
  icon: Icon,
  color = 'accent',
  size = 36,
  isRound,
}: IconTileProps) {
  const colorValue = usePalette()[color];
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, backgroundColor: getTint(colorValue) },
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
