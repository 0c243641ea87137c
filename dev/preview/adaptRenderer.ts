import { Dimensions, TextInput } from 'react-native';

/** Fills the gaps of react-native-web that the app's libraries meet in a browser. */
export function adaptRenderer(fontScale: number): void {
  // BottomSheetTextInput calls this on blur.
  Object.assign(TextInput.State, {
    currentlyFocusedInput: () => document.activeElement,
  });
  Dimensions.get('window').fontScale = fontScale;
}
