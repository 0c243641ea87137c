import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
  type ViewToken,
} from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import type { GridEntry, ItemQuery } from '@/catalog/types';
import { useAnalysisQueue } from '@/hooks/useAnalysis';
import { useBrowseState } from '@/store/browseState';
import { getVisibleKeys, saveVisibleKeys } from '@/store/viewports';

interface EntryListProps<Entry> extends Omit<FlashListProps<Entry>, 'data'> {
  query: ItemQuery;
  entries: Entry[];
}

const VIEWABILITY_CONFIG = {
  itemVisiblePercentThreshold: 50,
  minimumViewTime: 50,
};
/** This many entries fit on screen at any size, so showing one needs no scrolling. */
const TOP_ENTRY_COUNT = 4;
const NO_POSITION_CORRECTION = { disabled: true };

/** Returns the index to open at: the detail column's item if it was visible, or the first visible entry. */
function findAnchorIndex(
  query: ItemQuery,
  entries: GridEntry[],
): number | undefined {
  const { detailItemId } = useBrowseState.getState();
  const visibleKeys = getVisibleKeys(query);
  const visibleEntries = entries.filter(entry =>
    visibleKeys.includes(entry.key),
  );
  const detailEntry = visibleEntries.find(
    entry => entry.kind === 'item' && entry.item.id === detailItemId,
  );
  const isScrolled = entries.indexOf(visibleEntries[0]) > 0;
  const index = entries.indexOf(detailEntry ?? visibleEntries[0]);
  return isScrolled || index >= TOP_ENTRY_COUNT ? index : undefined;
}

/** A virtualized list of catalog entries. It keeps its scroll position and has its visible items analyzed first. */
export function EntryList<Entry extends GridEntry>({
  query,
  entries,
  ...listProps
}: EntryListProps<Entry>) {
  const { prioritizeItems } = useAnalysisQueue();
  const listRef = useRef<FlashListRef<Entry>>(null);
  const queryKey = JSON.stringify(query);
  const shownQueryKey = useRef(queryKey);
  const [initialScrollIndex] = useState(() => findAnchorIndex(query, entries));

  useEffect(() => {
    if (shownQueryKey.current !== queryKey) {
      shownQueryKey.current = queryKey;
      listRef.current?.scrollToTop({ animated: false });
    }
  }, [queryKey]);

  function handleViewableItemsChanged({
    viewableItems,
  }: {
    viewableItems: ViewToken<Entry>[];
  }) {
    const visibleEntries: GridEntry[] = viewableItems.map(token => token.item);
    saveVisibleKeys(query, visibleEntries.map(getEntryKey));
    // The partly visible row and the next screenful are analyzed ahead of the scroll.
    const firstIndex = viewableItems[0]?.index ?? 0;
    const nearbyEntries: GridEntry[] = entries.slice(
      firstIndex,
      firstIndex + 2 * visibleEntries.length,
    );
    prioritizeItems(
      nearbyEntries
        .flatMap(entry =>
          entry.kind === 'item' ? [entry.item] : entry.previewItems,
        )
        .map(item => item.id),
    );
  }

  return (
    <FlashList
      {...listProps}
      ref={listRef}
      data={entries}
      keyExtractor={getEntryKey}
      getItemType={getEntryKind}
      initialScrollIndex={initialScrollIndex}
      maintainVisibleContentPosition={NO_POSITION_CORRECTION}
      onEndReachedThreshold={2}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={handleViewableItemsChanged}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}

function getEntryKey(entry: GridEntry): string {
  return entry.key;
}

function getEntryKind(entry: GridEntry): string {
  return entry.kind;
}
