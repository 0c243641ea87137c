import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext, type ComponentType, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { MAXIMUM_FONT_SCALE, TEXT_STYLES, usePalette } from '@/theme';
import { IsInSheetContext } from './Sheet';

export interface BareInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

// BottomSheetTextInput forwards its ref to a TextInput, but declares gesture-handler's wrapper type.
const SheetTextInput = BottomSheetTextInput as ComponentType<BareInputProps>;

/** A themed input without a frame. Inside a Sheet, it lifts the sheet above the keyboard. */
export function BareInput({ style, ...inputProps }: BareInputProps) {
  const palette = usePalette();
  const Input = useContext(IsInSheetContext) ? SheetTextInput : TextInput;
  return (
    <Input
      maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
      placeholderTextColor={palette.secondaryText}
      selectionColor={palette.accent}
      keyboardAppearance={palette.scheme}
      {...inputProps}
      style={[styles.input, { color: palette.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    fontSize: TEXT_STYLES.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
