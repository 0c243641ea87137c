import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { ScreenHeader } from '@/components/common';
import { CatalogSearchField } from '@/components/search/CatalogSearchField';
import { SearchPane } from '@/components/search/SearchPane';
import { SelectionHeader } from '@/components/selection/SelectionHeader';
import { useSearchQuery } from '@/hooks/useBrowseQueries';
import { SEARCH_LIST_KEY } from '@/store/browseState';
import { useIsSelecting } from '@/store/selection';
import { SPACE } from '@/theme';

export function SearchScreen() {
  const query = useSearchQuery();
  const isSelecting = useIsSelecting(SEARCH_LIST_KEY);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {isSelecting ? (
        <SelectionHeader listKey={SEARCH_LIST_KEY} query={query} />
      ) : (
        <ScreenHeader title="Search" />
      )}
      <CatalogSearchField
        placeholder="Name, notes or tag"
        style={styles.field}
      />
      <SearchPane query={query} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  field: { marginHorizontal: SPACE.lg, marginTop: SPACE.lg },
});
