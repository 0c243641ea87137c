import Plus from 'lucide-react-native/icons/plus';
import type { ItemQuery } from '@/catalog/types';
import { FloatingButton, LoadFailure } from '@/components/common';
import { DragToTagArea } from '@/components/dragToTag/DragToTagArea';
import { ResultSummary } from '@/components/filters/ResultSummary';
import { useRescanFlow } from '@/components/import/useRescanFlow';
import { CatalogBanners } from '@/components/libraries/CatalogBanners';
import { FindInDirectoryBanner } from '@/components/relink/FindInDirectoryBanner';
import { SelectionBar } from '@/components/selection/SelectionBar';
import { useItemList } from '@/hooks/useItems';
import { clearFilters, getListKey, hasFilters } from '@/store/browseState';
import { useIsSelecting } from '@/store/selection';
import { EmptyGrid } from './EmptyGrid';
import { GridChips } from './GridChips';
import { importIntoScope } from './importIntoScope';
import { ItemGrid } from './ItemGrid';

interface ItemBrowserProps {
  query: ItemQuery;
  hasImportButton?: boolean;
}

/** Everything below a grid's header, on both phone and tablet. */
export function ItemBrowser({ query, hasImportButton }: ItemBrowserProps) {
  const listKey = getListKey(query.scope);
  const { entries, isPending, error, refetch, loadMore } = useItemList(query);
  const { isRescanning, startRescan } = useRescanFlow();
  const isSelecting = useIsSelecting(listKey);
  const isFiltered = hasFilters(query);
  const isEmpty = !isPending && entries.length === 0;
  const acceptsImports =
    query.scope.kind !== 'favorites' && query.scope.kind !== 'missing';

  if (error && entries.length === 0) {
    return <LoadFailure title="These models didn’t load" onRetry={refetch} />;
  }
  return (
    <DragToTagArea>
      <CatalogBanners />
      {query.scope.kind === 'missing' && entries.length > 0 && (
        <FindInDirectoryBanner />
      )}
      {(isFiltered || !isEmpty) && <GridChips query={query} />}
      {isFiltered && !isEmpty && (
        <ResultSummary
          query={query}
          action={{
            label: 'Clear filters',
            onPress: () => clearFilters(listKey),
          }}
        />
      )}
      {isEmpty ? (
        <EmptyGrid query={query} />
      ) : (
        <ItemGrid
          query={query}
          entries={isPending ? undefined : entries}
          isRefreshing={isRescanning}
          onRefresh={startRescan}
          onEndReached={loadMore}
        />
      )}
      {isSelecting && <SelectionBar />}
      {hasImportButton && acceptsImports && !isSelecting && !isEmpty && (
        <FloatingButton
          label="Import"
          icon={Plus}
          onPress={() => importIntoScope(query.scope)}
        />
      )}
    </DragToTagArea>
  );
}
