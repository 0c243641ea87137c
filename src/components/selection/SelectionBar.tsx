import { formatCount } from '@contracts/formatting';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Heart from 'lucide-react-native/icons/heart';
import HeartOff from 'lucide-react-native/icons/heart-off';
import Tag from 'lucide-react-native/icons/tag';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { View } from 'react-native';
import { useToastClearance } from '@/components/common';
import { useBulkEdit } from '@/components/items/useBulkEdit';
import { LibraryPickerSheet } from '@/components/libraries/LibraryPickerSheet';
import { TagPickerSheet } from '@/components/tags/TagPickerSheet';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useItemSummary } from '@/hooks/useItems';
import { useSelection } from '@/store/selection';
import { createThemedStyles, RADIUS, SPACE } from '@/theme';
import { SelectionBarButton } from './SelectionBarButton';

/** The actions on the selected items. */
export function SelectionBar() {
  const styles = useStyles();
  const bottom = useBottomInset() + SPACE.md;
  const selectedIds = useSelection(selection => selection.itemIds);
  const { editItems, isPending } = useBulkEdit();
  const [openPicker, setOpenPicker] = useState<'tag' | 'library' | null>(null);

  const itemIds = [...selectedIds];
  // A repeated edit would replace the first one's Undo with one that reverts nothing.
  const isDisabled = itemIds.length === 0 || isPending;
  const models = formatCount(itemIds.length, 'model');
  const { areAllFavorites = false, sharedTagIds = [] } =
    useItemSummary(itemIds).data ?? {};
  const closePicker = () => setOpenPicker(null);
  const [height, setHeight] = useState(0);
  useToastClearance(height + SPACE.md);

  return (
    <View
      role="toolbar"
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      style={[styles.bar, { bottom }]}
    >
      <SelectionBarButton
        icon={Tag}
        label="Tag"
        isDisabled={isDisabled}
        onPress={() => setOpenPicker('tag')}
      />
      <SelectionBarButton
        icon={FolderInput}
        label="Move"
        isDisabled={isDisabled}
        onPress={() => setOpenPicker('library')}
      />
      <SelectionBarButton
        icon={areAllFavorites ? HeartOff : Heart}
        label={areAllFavorites ? 'Unfavorite' : 'Favorite'}
        isDisabled={isDisabled}
        onPress={() =>
          editItems(
            itemIds,
            { kind: 'favorite', favorite: !areAllFavorites },
            areAllFavorites
              ? `Removed ${models} from Favorites`
              : `Added ${models} to Favorites`,
          )
        }
      />
      <SelectionBarButton
        icon={Trash2}
        label="Delete"
        color="danger"
        isDisabled={isDisabled}
        onPress={() =>
          editItems(
            itemIds,
            { kind: 'delete' },
            `Deleted ${models}. Your files are untouched.`,
          )
        }
      />
      {openPicker === 'tag' && !isPending && (
        <TagPickerSheet
          title={`Tag ${models}`}
          selectedTagIds={sharedTagIds}
          onToggle={(tag, isSelected) =>
            editItems(
              itemIds,
              { kind: isSelected ? 'addTag' : 'removeTag', tagId: tag.id },
              isSelected
                ? `Added “${tag.name}” to ${models}`
                : `Removed “${tag.name}” from ${models}`,
            )
          }
          onClose={closePicker}
        />
      )}
      {openPicker === 'library' && (
        <LibraryPickerSheet
          title={`Move ${models}`}
          selectedLibraryId={undefined}
          onSelect={(libraryId, name) =>
            editItems(
              itemIds,
              { kind: 'move', libraryId },
              `Moved ${models} to ${name}`,
            )
          }
          onClose={closePicker}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  bar: {
    position: 'absolute',
    alignSelf: 'center',
    width: '92%',
    maxWidth: 400,
    flexDirection: 'row',
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.raised,
    boxShadow: `0 8px 24px ${palette.shadow}`,
  },
}));
