import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { AppText, Touchable } from '@/components/common';
import { SPACE, usePalette, type ColorName } from '@/theme';

interface SelectionBarButtonProps {
  icon: LucideIcon;
  label: string;
  color?: ColorName;
  isDisabled: boolean;
  onPress(): void;
}

export function SelectionBarButton({
  icon: Icon,
  label,
  color = 'text',
  isDisabled,
  onPress,
}: SelectionBarButtonProps) {
  const palette = usePalette();
  return (
    <Touchable disabled={isDisabled} onPress={onPress} style={styles.button}>
      <Icon size={20} color={palette[color]} />
      <AppText variant="micro" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 64,
    alignItems: 'center',
    gap: 3,
    paddingVertical: SPACE.sm + 2,
  },
});
