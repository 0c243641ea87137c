import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext, type ComponentType, type Ref } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  type TextInputProps,
} from 'react-native';
import { MAX_FONT_SCALE, TEXT_STYLES, usePalette, type Palette } from '@/theme';
import { IsInSheetContext } from './Sheet';

export interface BareInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

// BottomSheetTextInput forwards its ref to a TextInput, but declares gesture-handler's wrapper type.
const SheetTextInput = BottomSheetTextInput as ComponentType<BareInputProps>;

/** iOS lightens selectionColor for the highlight; Android paints it as given, which hides the text. */
function getSelectionProps({ accent, selection }: Palette): TextInputProps {
  return Platform.OS === 'android'
    ? {
        selectionColor: selection,
        cursorColor: accent,
        selectionHandleColor: accent,
      }
    : { selectionColor: accent };
}

/** A themed input without a frame. Inside a Sheet, it lifts the sheet above the keyboard. */
export function BareInput({ style, ...inputProps }: BareInputProps) {
  const palette = usePalette();
  const Input = useContext(IsInSheetContext) ? SheetTextInput : TextInput;
  return (
    <Input
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={palette.secondaryText}
      {...getSelectionProps(palette)}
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
