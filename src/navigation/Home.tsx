import { CommonActions } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';
import { useLayout } from '@/hooks/useLayout';
import {
  closeDetail,
  setSearchText,
  useBrowseState,
} from '@/store/browseState';
import { createTabState } from './createTabState';
import { PhoneTabs } from './PhoneTabs';
import type { AppScreenProps, AppStackParams } from './routes';
import { TabletColumns } from './TabletColumns';

type HomeNavigation = AppScreenProps<'Home'>['navigation'];

/** Moves a pushed item detail into the detail column. Screens above it stay. */
function adaptToColumns(navigation: HomeNavigation): void {
  const state = navigation.getState();
  const [home, ...coveringRoutes] = state.routes;
  const activeTab = home.state?.routes[home.state.index ?? 0].name;
  if (activeTab !== 'SearchTab') {
    setSearchText('');
  }
  if (coveringRoutes[0]?.name === 'ItemDetail') {
    const { itemId } = coveringRoutes[0].params as AppStackParams['ItemDetail'];
    const routes = [home, ...coveringRoutes.slice(1)];
    useBrowseState.setState({ detailItemId: itemId });
    navigation.dispatch(
      CommonActions.reset({ ...state, routes, index: routes.length - 1 }),
    );
  }
}

/** Turns the columns' location and detail into screens. Screens above them stay. */
function adaptToTabs(navigation: HomeNavigation): void {
  const { location, detailItemId, searchText } = useBrowseState.getState();
  const [home, ...coveringRoutes] = navigation.getState().routes;
  const routes = [
    {
      key: home.key,
      name: home.name,
      state: createTabState(location, searchText.trim() !== ''),
    },
    ...(detailItemId === null
      ? []
      : [{ name: 'ItemDetail', params: { itemId: detailItemId } }]),
    ...coveringRoutes.map(({ key, name, params }) => ({ key, name, params })),
  ];
  closeDetail();
  navigation.dispatch(
    CommonActions.reset({ routes, index: routes.length - 1 }),
  );
}

/** Shows tabs or columns, and carries the user's position across when the window is resized. */
export function Home({ navigation }: AppScreenProps<'Home'>) {
  const fitsColumns = useLayout() !== 'tabs';
  const [hasColumns, setHasColumns] = useState(fitsColumns);

  useLayoutEffect(() => {
    if (fitsColumns !== hasColumns) {
      (fitsColumns ? adaptToColumns : adaptToTabs)(navigation);
      setHasColumns(fitsColumns);
    }
  }, [fitsColumns, hasColumns, navigation]);

  return hasColumns ? <TabletColumns /> : <PhoneTabs />;
}
