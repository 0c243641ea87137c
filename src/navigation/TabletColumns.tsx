import { useIsFocused } from '@react-navigation/native';
import Box from 'lucide-react-native/icons/box';
import { useWindowDimensions, View } from 'react-native';
import { StatusMessage } from '@/components/common';
import { ItemDetail } from '@/components/detail/ItemDetail';
import { useLocationDetails } from '@/components/grid/useLocationDetails';
import { BrowseColumn } from '@/components/tablet/BrowseColumn';
import { Sidebar } from '@/components/tablet/Sidebar';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useLayout } from '@/hooks/useLayout';
import { useLibraryOverview } from '@/hooks/useLibraryOverview';
import {
  closeDetail,
  getListKey,
  SEARCH_LIST_KEY,
  setLocation,
  useBrowseState,
  type GridLocation,
} from '@/store/browseState';
import { createThemedStyles } from '@/theme';

const DEFAULT_LOCATION: GridLocation = { scope: { kind: 'all' } };
const SIDEBAR_WIDTH = 256;
const NARROW_BROWSE_WIDTH = 520;

/** Libraries, grid and detail. With room for only two, an open detail takes the sidebar's place. */
export function TabletColumns() {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const hasThreeColumns = useLayout() === 'threeColumns';
  const location = useBrowseState(state => state.location) ?? DEFAULT_LOCATION;
  const detailItemId = useBrowseState(state => state.detailItemId);
  const isSearching = useBrowseState(state => state.searchText.trim() !== '');
  const isCatalogEmpty = useLibraryOverview().overview?.isEmpty ?? false;
  const isScopeEmpty = useLocationDetails(location).itemCount === 0;

  const hasSidebar = hasThreeColumns || detailItemId === null;
  const hasDetail = detailItemId !== null || (hasThreeColumns && !isScopeEmpty);
  const detailWidth = width >= 1240 ? 400 : 360;
  const browseWidth =
    width - (hasSidebar ? SIDEBAR_WIDTH : 0) - (hasDetail ? detailWidth : 0);

  useBackHandler(
    useIsFocused() && (detailItemId !== null || location.stack !== undefined),
    () =>
      detailItemId === null
        ? setLocation({ scope: location.scope })
        : closeDetail(),
  );

  return (
    <View style={styles.columns}>
      {hasSidebar && (
        <View style={{ width: SIDEBAR_WIDTH }}>
          <Sidebar
            currentListKey={
              isSearching ? SEARCH_LIST_KEY : getListKey(location.scope)
            }
          />
        </View>
      )}
      <BrowseColumn
        location={location}
        isCatalogEmpty={isCatalogEmpty}
        isNarrow={browseWidth < NARROW_BROWSE_WIDTH}
        onShowSidebar={hasSidebar ? undefined : closeDetail}
      />
      {hasDetail && (
        <View
          role="complementary"
          style={[styles.detail, { width: detailWidth }]}
        >
          {detailItemId === null ? (
            <StatusMessage
              icon={Box}
              iconColor="secondaryText"
              title="No model open"
              message="Choose one to see its size and prints."
            />
          ) : (
            <ItemDetail
              key={detailItemId}
              itemId={detailItemId}
              isColumn
              onClose={closeDetail}
            />
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  columns: { flex: 1, flexDirection: 'row' },
  detail: { borderLeftWidth: 1, borderLeftColor: palette.border },
}));
