import type { ListRenderItem } from '@shopify/flash-list';
import { useCallback, useState } from 'react';
import {
  RefreshControl,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import type { GridEntry, ItemQuery } from '@/catalog/types';
import { FLOATING_BUTTON_CLEARANCE } from '@/components/common';
import { EntryList } from '@/components/items/EntryList';
import { useBottomInset } from '@/hooks/useBottomInset';
import { getListKey } from '@/store/browseState';
import { useIsShortWindow, usePalette } from '@/theme';
import { getColumnCount, GRID_PADDING } from './gridMetrics';
import { GridSkeleton } from './GridSkeleton';
import { ItemCard } from './ItemCard';
import { StackCard } from './StackCard';

interface ItemGridProps {
  query: ItemQuery;
  /** Undefined while the first page loads. */
  entries: GridEntry[] | undefined;
  isRefreshing: boolean;
  onRefresh(): void;
  onEndReached(): void;
}

export function ItemGrid({
  query,
  entries,
  isRefreshing,
  onRefresh,
  onEndReached,
}: ItemGridProps) {
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const paddingBottom = useBottomInset() + FLOATING_BUTTON_CLEARANCE;
  const [width, setWidth] = useState(0);
  const columnCount = getColumnCount(width, fontScale, useIsShortWindow());

  const renderEntry = useCallback<ListRenderItem<GridEntry>>(
    ({ item: entry }) =>
      entry.kind === 'item' ? (
        <ItemCard item={entry.item} listKey={getListKey(query.scope)} />
      ) : (
        <StackCard group={entry} query={query} />
      ),
    [query],
  );

  return (
    <View
      testID="grid"
      style={styles.grid}
      onLayout={event => setWidth(Math.round(event.nativeEvent.layout.width))}
    >
      {width > 0 && !entries && <GridSkeleton columnCount={columnCount} />}
      {width > 0 && entries && (
        // Every row's height changes with the width. A remount returns to the same entries.
        <EntryList
          key={`${width}:${columnCount}`}
          query={query}
          entries={entries}
          numColumns={columnCount}
          renderItem={renderEntry}
          onEndReached={onEndReached}
          contentContainerStyle={{
            paddingHorizontal: GRID_PADDING,
            paddingBottom,
          }}
          refreshControl={
            <RefreshControl
              refreshing={isRefreshing}
              onRefresh={onRefresh}
              tintColor={palette.secondaryText}
              colors={[palette.accent]}
              progressBackgroundColor={palette.raised}
            />
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ grid: { flex: 1 } });
