import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useMemo, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DuplicatesScreen } from '@/screens/DuplicatesScreen';
import { EditLibrariesScreen } from '@/screens/EditLibrariesScreen';
import { HandbookChapterScreen } from '@/screens/HandbookChapterScreen';
import { HandbookScreen } from '@/screens/HandbookScreen';
import { ItemDetailScreen } from '@/screens/ItemDetailScreen';
import { LicensesScreen } from '@/screens/LicensesScreen';
import { LogPrintScreen } from '@/screens/LogPrintScreen';
import { ResolverScreen } from '@/screens/ResolverScreen';
import { RestoreScreen } from '@/screens/RestoreScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { TagsScreen } from '@/screens/TagsScreen';
import { ViewerScreen } from '@/screens/ViewerScreen';
import { QuickPreviewScreen } from '@/screens/QuickPreviewScreen';
import { usePalette, type Palette } from '@/theme';
import { AppOverlays } from './AppOverlays';
import { Home } from './Home';
import type { AppStackParams } from './routes';
import { ScreenLayer } from './ScreenLayer';
import { navigationRef } from './useAppNavigation';

const Stack = createNativeStackNavigator<AppStackParams>();

/** Not `presentation: 'modal'`: on iOS a native modal covers the app's sheets and toasts. */
const MODAL_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  animationDuration: 280,
  gestureEnabled: false,
};

/** For a screen that applies the side insets itself. */
const EDGE_TO_EDGE_OPTIONS = { ...MODAL_OPTIONS, contentStyle: undefined };

function createNavigationTheme(palette: Palette): Theme {
  return {
    dark: palette.scheme === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: palette.accent,
      background: palette.background,
      card: palette.surface,
      text: palette.text,
      border: palette.border,
      notification: palette.warning,
    },
  };
}

export function AppNavigator() {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const theme = useMemo(() => createNavigationTheme(palette), [palette]);
  const [isReady, setIsReady] = useState(false);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      onReady={() => setIsReady(true)}
    >
      <BottomSheetModalProvider>
        <ScreenLayer>
          <Stack.Navigator
            screenOptions={{
              headerShown: false,
              contentStyle: {
                paddingLeft: insets.left,
                paddingRight: insets.right,
              },
            }}
          >
            <Stack.Screen name="Home" component={Home} />
            <Stack.Screen name="ItemDetail" component={ItemDetailScreen} />
            <Stack.Screen
              name="LogPrint"
              component={LogPrintScreen}
              options={MODAL_OPTIONS}
            />
            <Stack.Screen
              name="Viewer"
              component={ViewerScreen}
              options={EDGE_TO_EDGE_OPTIONS}
            />
            <Stack.Screen name="Resolver" component={ResolverScreen} />
            <Stack.Screen name="Duplicates" component={DuplicatesScreen} />
            <Stack.Screen name="Tags" component={TagsScreen} />
            <Stack.Screen
              name="EditLibraries"
              component={EditLibrariesScreen}
            />
            <Stack.Screen
              name="QuickPreview"
              component={QuickPreviewScreen}
              options={MODAL_OPTIONS}
            />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="Restore" component={RestoreScreen} />
            <Stack.Screen name="Handbook" component={HandbookScreen} />
            <Stack.Screen
              name="HandbookChapter"
              component={HandbookChapterScreen}
            />
            <Stack.Screen name="Licenses" component={LicensesScreen} />
          </Stack.Navigator>
        </ScreenLayer>
        {isReady && <AppOverlays />}
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
