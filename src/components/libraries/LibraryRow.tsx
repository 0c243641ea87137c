import { formatCount } from '@contracts/formatting';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { LibrarySummary } from '@/catalog/types';
import { ListRow, SwipeToDelete } from '@/components/common';
import { ItemThumbnail } from '@/components/items/ItemThumbnail';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { requestLibraryDeletion } from '@/store/libraryActions';
import { SPACE } from '@/theme';
import { getLibraryMenuProps } from './getLibraryMenuProps';
import { getLibraryIcon } from './libraryIcons';

/** Narrow screens and large text leave the room to the name. */
function getPreviewCount(width: number, fontScale: number): number {
  const textWidth = width / fontScale;
  return textWidth >= 360 ? 3 : textWidth >= 300 ? 2 : 1;
}

export function LibraryRow({ library }: { library: LibrarySummary }) {
  const { openScope } = useAppNavigation();
  const { width, fontScale } = useWindowDimensions();
  const previewItems = library.previewItems.slice(
    0,
    getPreviewCount(width, fontScale),
  );
  const countText =
    library.itemCount === 0 ? 'Empty' : formatCount(library.itemCount, 'model');

  return (
    <SwipeToDelete onDelete={() => requestLibraryDeletion(library)}>
      <ListRow
        {...getLibraryMenuProps(library)}
        aria-label={`${library.name}, ${countText}`}
        title={library.name}
        isTitleStrong
        subtitle={countText}
        icon={getLibraryIcon(library.icon)}
        hasChevron={previewItems.length === 0}
        trailing={
          <View style={styles.previews}>
            {previewItems.map(item => (
              <ItemThumbnail key={item.id} item={item} size={44} />
            ))}
          </View>
        }
        onPress={() => openScope({ kind: 'library', libraryId: library.id })}
      />
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  previews: { minHeight: 44, flexDirection: 'row', gap: SPACE.xs },
});
