import { StyleSheet } from 'react-native';
import { usePalette } from './PaletteProvider';
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from './tokens';

/** Builds a style sheet once for each palette and returns the hook that selects one. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(
  buildStyles: (
    palette: Palette,
  ) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const stylesByScheme = {
    dark: StyleSheet.create(buildStyles(DARK_PALETTE)),
    light: StyleSheet.create(buildStyles(LIGHT_PALETTE)),
  };
  return function useStyles() {
    return stylesByScheme[usePalette().scheme];
  };
}
