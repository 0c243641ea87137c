import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { AppText, IconTile, Touchable } from '@/components/common';
import {
  createThemedStyles,
  RADIUS,
  SPACE,
  useHasLargeText,
  useIsShortWindow,
} from '@/theme';

interface SourceTileProps {
  icon: LucideIcon;
  label: string;
  description: string;
  onPress(): void;
}

export function SourceTile({
  icon,
  label,
  description,
  onPress,
}: SourceTileProps) {
  const styles = useStyles();
  const isShortWindow = useIsShortWindow();
  const isHorizontal = useHasLargeText() || isShortWindow;
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={description}
      onPress={() => onPress()}
      style={[styles.tile, isHorizontal && styles.horizontal]}
    >
      <IconTile icon={icon} size={44} />
      <View style={styles.texts}>
        <AppText variant="headline">{label}</AppText>
        <AppText variant="caption" color="secondaryText">
          {description}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(palette => ({
  tile: {
    flexGrow: 1,
    gap: SPACE.md,
    padding: 14,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  horizontal: { flexDirection: 'row', alignItems: 'center' },
  texts: { flexShrink: 1 },
}));
