import { TAG_COLORS, type TagColor } from '@contracts/records';
import { StyleSheet, View } from 'react-native';
import { OptionGrid } from '@/components/common';
import { RADIUS, SIZE, TAG_SWATCHES, usePalette } from '@/theme';

interface TagColorPickerProps {
  color: TagColor;
  onChange(color: TagColor): void;
}

export function TagColorPicker({ color, onChange }: TagColorPickerProps) {
  const palette = usePalette();
  return (
    <OptionGrid
      label="Color"
      values={TAG_COLORS}
      selectedValue={color}
      onChange={onChange}
      renderOption={(value, isSelected) => (
        <View
          style={[styles.ring, isSelected && { borderColor: palette.text }]}
        >
          <View
            style={[styles.swatch, { backgroundColor: TAG_SWATCHES[value] }]}
          />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    padding: 3,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  swatch: { flex: 1, borderRadius: RADIUS.pill },
});
