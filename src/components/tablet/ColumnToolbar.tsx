import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import PanelLeft from 'lucide-react-native/icons/panel-left';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { ActionButton, AppText, IconButton } from '@/components/common';
import { GridMenuButton } from '@/components/grid/GridMenuButton';
import { importIntoScope } from '@/components/grid/importIntoScope';
import { CatalogSearchField } from '@/components/search/CatalogSearchField';

import { setLocation, type GridLocation } from '@/store/browseState';
import { RADIUS, SIZE, SPACE } from '@/theme';

interface ColumnToolbarProps {
  title: string;
  location: GridLocation;
  isSearching: boolean;
  /** Moves the search field to its own line. */
  isNarrow: boolean;
  /** Set while the sidebar is hidden. */
  onShowSidebar?(): void;
}

export function ColumnToolbar({
  title,
  location,
  isSearching,
  isNarrow,
  onShowSidebar,
}: ColumnToolbarProps) {
  return (
    <SafeAreaView edges={['top']}>
      <View style={styles.bar}>
        <View style={styles.titleGroup}>
          {onShowSidebar && (
            <IconButton
              icon={PanelLeft}
              label="Show libraries"
              style={styles.leadingButton}
              onPress={onShowSidebar}
            />
          )}
          {location.stack && !isSearching && (
            <IconButton
              icon={ChevronLeft}
              label="Close stack"
              style={styles.leadingButton}
              onPress={() => setLocation({ scope: location.scope })}
            />
          )}
          <AppText
            role="heading"
            variant="title"
            numberOfLines={1}
            style={styles.title}
          >
            {isSearching ? 'Search' : title}
          </AppText>
          {!isSearching && <GridMenuButton location={location} />}
        </View>
        {!isNarrow && (
          <CatalogSearchField
            placeholder="Search"
            style={styles.inlineSearch}
          />
        )}
        <ActionButton
          label="Import"
          icon={Plus}
          style={styles.importButton}
          onPress={() => importIntoScope(location.scope)}
        />
      </View>
      {isNarrow && (
        <CatalogSearchField placeholder="Search" style={styles.stackedSearch} />
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: SIZE.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
  },
  titleGroup: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  leadingButton: { marginLeft: -SPACE.sm },
  title: { flexShrink: 1 },
  inlineSearch: { width: '36%', maxWidth: 320 },
  stackedSearch: { marginHorizontal: SPACE.lg, marginTop: SPACE.sm },
  importButton: { minHeight: SIZE.touchTarget, borderRadius: RADIUS.pill },
});
