import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { ItemBrowser } from '@/components/grid/ItemBrowser';
import { useLocationDetails } from '@/components/grid/useLocationDetails';
import { BackgroundProgress } from '@/components/import/BackgroundProgress';
import { CatalogBanners } from '@/components/libraries/CatalogBanners';
import { NoLibraries } from '@/components/libraries/NoLibraries';
import { SearchPane } from '@/components/search/SearchPane';
import { SelectionHeader } from '@/components/selection/SelectionHeader';
import { useGridQuery, useSearchQuery } from '@/hooks/useBrowseQueries';
import {
  getListKey,
  SEARCH_LIST_KEY,
  setLocation,
  type GridLocation,
} from '@/store/browseState';
import { useIsSelecting } from '@/store/selection';
import { ColumnToolbar } from './ColumnToolbar';

interface BrowseColumnProps {
  location: GridLocation;
  isCatalogEmpty: boolean;
  isNarrow: boolean;
  onShowSidebar?(): void;
}

/** The middle column: the grid, or the results while the toolbar has search text. */
export function BrowseColumn({
  location,
  isCatalogEmpty,
  ...toolbarProps
}: BrowseColumnProps) {
  const gridQuery = useGridQuery(location);
  const searchQuery = useSearchQuery();
  const { title, isDeleted } = useLocationDetails(location);
  const isSearching = searchQuery.searchText !== '';
  const listKey = isSearching ? SEARCH_LIST_KEY : getListKey(location.scope);
  const isSelecting = useIsSelecting(listKey);

  useEffect(() => {
    if (isDeleted) {
      setLocation(null);
    }
  }, [isDeleted]);

  if (isCatalogEmpty) {
    return (
      <SafeAreaView edges={['top']} style={styles.column}>
        <CatalogBanners />
        <NoLibraries />
      </SafeAreaView>
    );
  }
  return (
    <View style={styles.column}>
      {isSelecting ? (
        <SelectionHeader
          listKey={listKey}
          query={isSearching ? searchQuery : gridQuery}
          isTransparent
        />
      ) : (
        <ColumnToolbar
          {...toolbarProps}
          title={title}
          location={location}
          isSearching={isSearching}
        />
      )}
      {isSearching ? (
        <SearchPane query={searchQuery} />
      ) : (
        <ItemBrowser key={JSON.stringify(location)} query={gridQuery} />
      )}
      <BackgroundProgress />
    </View>
  );
}

const styles = StyleSheet.create({ column: { flex: 1 } });
