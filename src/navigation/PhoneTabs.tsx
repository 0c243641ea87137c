import {
  BottomTabBar,
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Library from 'lucide-react-native/icons/library';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, useToastClearance } from '@/components/common';
import { BackgroundProgress } from '@/components/import/BackgroundProgress';
import { SearchScreen } from '@/screens/SearchScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import {
  MAX_FONT_SCALE,
  SIZE,
  TEXT_STYLES,
  useIsShortWindow,
  usePalette,
} from '@/theme';
import { LibraryStack } from './LibraryStack';
import type { TabParams } from './routes';

const TAB_ICON_AREA_HEIGHT = 42;

const Tabs = createBottomTabNavigator<TabParams>();

function createTabOptions(
  title: string,
  Icon: LucideIcon,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarLabel: ({ focused }) => (
      <AppText
        variant="micro"
        color={focused ? 'accent' : 'secondaryText'}
        numberOfLines={1}
      >
        {title}
      </AppText>
    ),
    tabBarIcon: ({ color }) => <Icon size={23} color={color} />,
  };
}

export function PhoneTabs() {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const labelHeight =
    TEXT_STYLES.micro.lineHeight * Math.min(fontScale, MAX_FONT_SCALE);
  const isShortWindow = useIsShortWindow();
  const barHeight = isShortWindow
    ? SIZE.touchTarget
    : TAB_ICON_AREA_HEIGHT + labelHeight;
  useToastClearance(barHeight);
  return (
    <Tabs.Navigator
      safeAreaInsets={{ left: 0, right: 0 }}
      tabBar={props => (
        <>
          <BackgroundProgress />
          <BottomTabBar {...props} />
        </>
      )}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: palette.secondaryText,
        tabBarLabelPosition: isShortWindow ? 'beside-icon' : 'below-icon',
        tabBarStyle: {
          height: barHeight + insets.bottom,
          paddingTop: isShortWindow ? 0 : 2,
        },
      }}
    >
      <Tabs.Screen
        name="LibrariesTab"
        component={LibraryStack}
        options={createTabOptions('Libraries', Library)}
      />
      <Tabs.Screen
        name="SearchTab"
        component={SearchScreen}
        options={createTabOptions('Search', Search)}
      />
      <Tabs.Screen
        name="SettingsTab"
        component={SettingsScreen}
        options={createTabOptions('Settings', Settings)}
      />
    </Tabs.Navigator>
  );
}
