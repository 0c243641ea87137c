import Search from 'lucide-react-native/icons/search';
import { StyleSheet, View } from 'react-native';
import type { ItemQuery } from '@/catalog/types';
import { StatusMessage } from '@/components/common';
import { ChipRow } from '@/components/filters/ChipRow';
import { FilterChip } from '@/components/filters/FilterChip';
import { TagFilterChip } from '@/components/filters/TagFilterChip';
import { useTags } from '@/hooks/useTags';
import { hasFilters, SEARCH_LIST_KEY } from '@/store/browseState';
import { SearchResults } from './SearchResults';

/** Everything below the search field, on both phone and tablet. */
export function SearchPane({
  query,
}: {
  query: ItemQuery & { searchText: string };
}) {
  const { data: tags = [] } = useTags();
  return (
    <View style={styles.pane}>
      <ChipRow>
        <FilterChip listKey={SEARCH_LIST_KEY} query={query} />
        {tags.map(tag => (
          <TagFilterChip key={tag.id} tag={tag} listKey={SEARCH_LIST_KEY} />
        ))}
      </ChipRow>
      {query.searchText !== '' || hasFilters(query) ? (
        <SearchResults query={query} />
      ) : (
        <StatusMessage
          icon={Search}
          title="Find any model"
          message="Type part of a name, a note or a tag. Every library is searched as you type."
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ pane: { flex: 1 } });
