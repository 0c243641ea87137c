import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { ScreenHeader } from '@/components/common';
import { CatalogSearchField } from '@/components/search/CatalogSearchField';
import { SearchPane } from '@/components/search/SearchPane';
import { SelectionHeader } from '@/components/selection/SelectionHeader';
import { useSearchQuery } from '@/hooks/useBrowseQueries';
import { SEARCH_LIST_KEY } from '@/store/browseState';
import { useIsSelecting } from '@/store/selection';
import { SPACE, useIsShortWindow } from '@/theme';

export function SearchScreen() {
  const query = useSearchQuery();
  const isSelecting = useIsSelecting(SEARCH_LIST_KEY);
  // In landscape, the title would take the room of a result.
  const header = useIsShortWindow() ? (
    <SafeAreaView edges={['top']} />
  ) : (
    <ScreenHeader title="Search" />
  );
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {isSelecting ? (
        <SelectionHeader listKey={SEARCH_LIST_KEY} query={query} />
      ) : (
        header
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
