import type { NavigationState, PartialState } from '@react-navigation/native';
import type { GridLocation } from '@/store/browseState';

/** Returns the tabs' state that shows `location`, with the screens that lead to it underneath. */
export function createTabState(
  location: GridLocation | null,
  isSearching: boolean,
): PartialState<NavigationState> {
  const libraryRoutes: { name: string; params?: GridLocation }[] = [
    { name: 'Libraries' },
  ];
  if (location) {
    libraryRoutes.push({ name: 'ItemGrid', params: { scope: location.scope } });
  }
  if (location?.stack) {
    libraryRoutes.push({ name: 'StackGrid', params: location });
  }
  return {
    index: isSearching ? 1 : 0,
    routes: [
      { name: 'LibrariesTab', state: { routes: libraryRoutes } },
      { name: 'SearchTab' },
    ],
  };
}
