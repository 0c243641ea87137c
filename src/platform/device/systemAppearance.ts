import { Appearance } from 'react-native';
import { useSettings } from '@/store/settings';

/** Applies the theme setting to what the system draws: pickers, the share sheet and text menus. */
export function followThemeSetting(): void {
  useSettings.subscribe(({ theme }, previousSettings) => {
    if (theme !== previousSettings.theme) {
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
    }
  });
}
