import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from '@/components/common';
import { RADIUS, SPACE, usePalette, type ColorName } from '@/theme';

export interface PillProps {
  label: string;
  icon: LucideIcon;
  fill: ColorName;
  color: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function Pill({ label, icon: Icon, fill, color, style }: PillProps) {
  const palette = usePalette();
  return (
    <View style={[styles.pill, { backgroundColor: palette[fill] }, style]}>
      <Icon size={12} strokeWidth={2.4} color={palette[color]} />
      <AppText variant="micro" color={color} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.pill,
  },
});
