import Plus from 'lucide-react-native/icons/plus';
import Tags from 'lucide-react-native/icons/tags';
import { StyleSheet, View } from 'react-native';
import {
  FloatingButton,
  IconButton,
  LoadFailure,
  ScreenHeader,
  SkeletonRows,
} from '@/components/common';
import { CatalogBanners } from '@/components/libraries/CatalogBanners';
import { LibraryList } from '@/components/libraries/LibraryList';
import { NoLibraries } from '@/components/libraries/NoLibraries';
import { useLibraryOverview } from '@/hooks/useLibraryOverview';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useTrackedLocation } from '@/navigation/useTrackedLocation';
import { openImportSheet } from '@/store/importSheet';
import { openLibraryEditor } from '@/store/libraryEditor';
import { SPACE } from '@/theme';

export function LibrariesScreen() {
  const { navigate } = useAppNavigation();
  const { overview, error, refetch } = useLibraryOverview();
  useTrackedLocation(null);

  function renderContent() {
    if (!overview) {
      return error ? (
        <LoadFailure title="Your libraries didn’t load" onRetry={refetch} />
      ) : (
        <View style={styles.skeleton}>
          <SkeletonRows rowCount={3} />
          <SkeletonRows rowCount={4} />
        </View>
      );
    }
    if (overview.isEmpty) {
      return <NoLibraries />;
    }
    return (
      <>
        <LibraryList libraries={overview.libraries} counts={overview.counts} />
        <FloatingButton
          label="Import"
          icon={Plus}
          onPress={() => openImportSheet({})}
        />
      </>
    );
  }

  return (
    <>
      <ScreenHeader
        title="Libraries"
        trailing={
          <>
            <IconButton
              icon={Tags}
              label="Tags"
              onPress={() => navigate('Tags')}
            />
            <IconButton
              icon={Plus}
              label="New library"
              onPress={openLibraryEditor}
            />
          </>
        }
      />
      <CatalogBanners />
      {renderContent()}
    </>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: 48, padding: SPACE.lg },
});
