import SearchX from 'lucide-react-native/icons/search-x';
import { StyleSheet, View } from 'react-native';
import type { ItemQuery } from '@/catalog/types';
import {
  FLOATING_BUTTON_CLEARANCE,
  LoadFailure,
  SkeletonRows,
  StatusMessage,
} from '@/components/common';
import { ResultSummary } from '@/components/filters/ResultSummary';
import { EntryList } from '@/components/items/EntryList';
import { SelectionBar } from '@/components/selection/SelectionBar';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useItemList } from '@/hooks/useItems';
import {
  clearFilters,
  hasFilters,
  SEARCH_LIST_KEY,
  setSearchText,
} from '@/store/browseState';
import { startSelection, useIsSelecting } from '@/store/selection';
import { SPACE } from '@/theme';
import { SearchResultRow } from './SearchResultRow';

export function SearchResults({
  query,
}: {
  query: ItemQuery & { searchText: string };
}) {
  const { entries, isPending, error, refetch, loadMore } = useItemList(query);
  const isSelecting = useIsSelecting(SEARCH_LIST_KEY);
  const paddingBottom = useBottomInset() + FLOATING_BUTTON_CLEARANCE;

  if (isPending) {
    return (
      <View style={styles.skeleton}>
        <SkeletonRows rowCount={5} />
      </View>
    );
  }
  if (error && entries.length === 0) {
    return <LoadFailure title="The search didn’t finish" onRetry={refetch} />;
  }
  if (entries.length === 0) {
    const isFiltered = hasFilters(query);
    return (
      <StatusMessage
        icon={SearchX}
        iconColor="secondaryText"
        title="No results"
        chapterId="libraries-and-tags"
        message={
          isFiltered
            ? 'Nothing matches with the tags and filters that you chose.'
            : `No name, note or tag contains “${query.searchText}”.`
        }
        action={
          isFiltered
            ? {
                label: 'Clear filters',
                variant: 'secondary',
                onPress: () => clearFilters(SEARCH_LIST_KEY),
              }
            : {
                label: 'Start over',
                variant: 'secondary',
                onPress: () => setSearchText(''),
              }
        }
      />
    );
  }
  return (
    <>
      <ResultSummary
        query={query}
        action={
          isSelecting
            ? undefined
            : {
                label: 'Select',
                onPress: () => startSelection(SEARCH_LIST_KEY),
              }
        }
      />
      <EntryList
        query={query}
        entries={entries.filter(entry => entry.kind === 'item')}
        renderItem={({ item: entry }) => (
          <SearchResultRow
            item={entry.item}
            searchText={query.searchText}
            isFirst={entry === entries[0]}
            isLast={entry === entries[entries.length - 1]}
          />
        )}
        onEndReached={loadMore}
        contentContainerStyle={{ paddingHorizontal: SPACE.lg, paddingBottom }}
      />
      {isSelecting && <SelectionBar />}
    </>
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.xxxl + SPACE.xs },
});
