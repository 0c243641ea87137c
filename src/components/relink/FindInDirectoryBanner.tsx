import FolderSearch from 'lucide-react-native/icons/folder-search';
import { StyleSheet } from 'react-native';
import { NoticeBanner } from '@/components/common';
import { SPACE } from '@/theme';
import { useFindInDirectory } from './useFindInDirectory';

export function FindInDirectoryBanner() {
  const findInDirectory = useFindInDirectory();
  return (
    <NoticeBanner
      icon={FolderSearch}
      color="accent"
      title="Moved a folder?"
      message="Relink its files in one go."
      action={{ label: 'Find in folder', onPress: findInDirectory }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACE.lg, marginTop: SPACE.md },
});
