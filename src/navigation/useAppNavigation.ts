import {
  createNavigationContainerRef,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import { Dimensions } from 'react-native';
import type { ItemScope } from '@/catalog/types';
import { getLayout } from '@/hooks/useLayout';
import {
  closeDetail,
  setLocation,
  setSearchText,
  useBrowseState,
  type GridLocation,
} from '@/store/browseState';
import { clearViewports } from '@/store/viewports';
import type { AppStackParams, TabParams } from './routes';

export const navigationRef = createNavigationContainerRef<AppStackParams>();

function hasColumns(): boolean {
  return getLayout(Dimensions.get('window')) !== 'tabs';
}

function popToHome(params?: NavigatorScreenParams<TabParams>): void {
  navigationRef.navigate('Home', params, { pop: true });
}

function openScope(scope: ItemScope): void {
  clearViewports();
  if (hasColumns()) {
    setLocation({ scope });
    closeDetail();
    setSearchText('');
    popToHome();
  } else {
    popToHome({
      screen: 'LibrariesTab',
      params: {
        screen: 'ItemGrid',
        params: { scope },
        initial: false,
        pop: true,
      },
    });
  }
}

function openStack(location: GridLocation): void {
  if (hasColumns()) {
    setLocation(location);
  } else {
    popToHome({
      screen: 'LibrariesTab',
      params: { screen: 'StackGrid', params: location },
    });
  }
}

function openItem(itemId: string): void {
  const isHomeVisible = navigationRef.getRootState()?.index === 0;
  if (hasColumns() && isHomeVisible) {
    useBrowseState.setState({ detailItemId: itemId });
  } else {
    navigationRef.navigate('ItemDetail', { itemId });
  }
}

function openSearch(searchText: string): void {
  setSearchText(searchText);
  popToHome(hasColumns() ? undefined : { screen: 'SearchTab' });
}

function openSettings(): void {
  if (hasColumns()) {
    navigationRef.navigate('Settings', undefined, { pop: true });
  } else {
    popToHome({ screen: 'SettingsTab' });
  }
}

/** Does nothing unless the viewer is the current screen. */
function closeViewer(): void {
  if (navigationRef.getCurrentRoute()?.name === 'Viewer') {
    navigationRef.goBack();
  }
}

const appNavigation = {
  navigate: navigationRef.navigate,
  goBack: (): void => navigationRef.goBack(),
  openScope,
  openStack,
  openItem,
  openSearch,
  openSettings,
  closeViewer,
};

/** Returns stable navigation functions that work with both tabs and columns. */
export function useAppNavigation(): typeof appNavigation {
  return appNavigation;
}
