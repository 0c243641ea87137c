import Check from 'lucide-react-native/icons/check';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, RADIUS, usePalette } from '@/theme';

interface SelectionMarkProps {
  isChecked: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SelectionMark({ isChecked, style }: SelectionMarkProps) {
  const palette = usePalette();
  const styles = useStyles();
  return (
    <View style={[styles.mark, isChecked && styles.checked, style]}>
      {isChecked && (
        <Check size={15} strokeWidth={3.2} color={palette.onAccent} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: palette.secondaryText,
    backgroundColor: palette.floatingControl,
  },
  checked: { borderColor: palette.accent, backgroundColor: palette.accent },
}));
