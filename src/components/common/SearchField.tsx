import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, RADIUS, SIZE, SPACE, usePalette } from '@/theme';
import { BareInput } from './BareInput';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  /** Read by screen readers, and the default placeholder. */
  label: string;
  value: string;
  onChangeText(text: string): void;
  placeholder?: string;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({
  label,
  value,
  onChangeText,
  placeholder = label,
  style,
}: SearchFieldProps) {
  const palette = usePalette();
  const styles = useStyles();
  return (
    <View style={[styles.field, style]}>
      <Search size={17} color={palette.secondaryText} />
      <BareInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon={CircleX}
          label="Clear search"
          color="secondaryText"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.touchTarget,
    paddingHorizontal: SPACE.md,
  },
}));
