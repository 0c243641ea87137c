export { createThemedStyles } from './createThemedStyles';
export { PaletteProvider, usePalette } from './PaletteProvider';
export * from './tokens';
export { useHasLargeText } from './useHasLargeText';
export { useIsShortWindow } from './useIsShortWindow';
