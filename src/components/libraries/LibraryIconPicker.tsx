import { View } from 'react-native';
import { OptionGrid } from '@/components/common';
import { createThemedStyles, RADIUS, SIZE, usePalette } from '@/theme';
import { getLibraryIcon, LIBRARY_ICON_NAMES } from './libraryIcons';

interface LibraryIconPickerProps {
  iconName: string;
  onChange(iconName: string): void;
}

export function LibraryIconPicker({
  iconName,
  onChange,
}: LibraryIconPickerProps) {
  const palette = usePalette();
  const styles = useStyles();
  return (
    <OptionGrid
      label="Icon"
      values={LIBRARY_ICON_NAMES}
      selectedValue={iconName}
      onChange={onChange}
      renderOption={(name, isSelected) => {
        const Icon = getLibraryIcon(name);
        return (
          <View style={[styles.tile, isSelected && styles.selected]}>
            <Icon
              size={21}
              color={isSelected ? palette.onAccent : palette.secondaryText}
            />
          </View>
        );
      }}
    />
  );
}

const useStyles = createThemedStyles(palette => ({
  tile: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
    backgroundColor: palette.surface,
  },
  selected: { backgroundColor: palette.accent },
}));
