import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import {
  createThemedStyles,
  RADIUS,
  SIZE,
  SPACE,
  useHasLargeText,
  usePalette,
} from '@/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; icon?: LucideIcon }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const palette = usePalette();
  const styles = useStyles();
  const hasIcons = !useHasLargeText();

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(({ icon: Icon, ...option }) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'accent' : 'text';
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.label}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            {Icon && hasIcons && <Icon size={16} color={palette[color]} />}
            <AppText
              variant="label"
              color={color}
              isCentered
              style={styles.label}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  track: {
    flexDirection: 'row',
    padding: 2,
    borderRadius: RADIUS.md,
    backgroundColor: palette.control,
  },
  segment: {
    flex: 1,
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.md - 2,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selected: { borderColor: palette.accent, backgroundColor: palette.surface },
  label: { flexShrink: 1 },
}));
