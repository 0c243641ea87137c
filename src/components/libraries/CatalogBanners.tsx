import { StyleSheet } from 'react-native';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { SPACE } from '@/theme';

/** The notices about the whole catalog, shown under the header of Libraries and of the grid. */
export function CatalogBanners() {
  return <SyncBanner style={styles.banner} />;
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACE.lg, marginTop: SPACE.md },
});
