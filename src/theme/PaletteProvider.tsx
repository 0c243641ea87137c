import { createContext, useContext, type PropsWithChildren } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { useSettings } from '@/store/settings';
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from './tokens';

const PaletteContext = createContext(LIGHT_PALETTE);

/** Follows the system's color scheme unless the `theme` setting overrides it. */
export function PaletteProvider({ children }: PropsWithChildren) {
  const systemScheme = useColorScheme();
  const theme = useSettings(settings => settings.theme);
  const isDark = (theme === 'system' ? systemScheme : theme) === 'dark';

  return (
    <PaletteContext value={isDark ? DARK_PALETTE : LIGHT_PALETTE}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </PaletteContext>
  );
}

export function usePalette(): Palette {
  return useContext(PaletteContext);
}
