import { Keyboard } from 'react-native';
import type { CatalogItem } from '@/catalog/types';
import type { TouchableProps } from '@/components/common';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useBrowseState } from '@/store/browseState';
import {
  toggleSelected,
  useIsSelecting,
  useSelection,
} from '@/store/selection';
import { describeItem } from './itemLabels';

interface ItemPress {
  isSelecting: boolean;
  /** Checked in select mode; otherwise shown in the detail column. */
  isHighlighted: boolean;
  touchableProps: Pick<
    TouchableProps,
    'role' | 'aria-label' | 'aria-checked' | 'onPress'
  >;
}

/** A press opens the item, or toggles it in select mode. Only this item's changes re-render the caller. */
export function useItemPress(item: CatalogItem, listKey: string): ItemPress {
  const { openItem } = useAppNavigation();
  const isSelecting = useIsSelecting(listKey);
  const isChecked = useSelection(selection => selection.itemIds.has(item.id));
  const isInDetailColumn = useBrowseState(
    state => state.detailItemId === item.id,
  );

  return {
    isSelecting,
    isHighlighted: isSelecting ? isChecked : isInDetailColumn,
    touchableProps: {
      role: isSelecting ? 'checkbox' : 'button',
      'aria-label': describeItem(item),
      'aria-checked': isSelecting ? isChecked : undefined,
      onPress() {
        if (isSelecting) {
          toggleSelected([item.id]);
        } else {
          Keyboard.dismiss();
          openItem(item.id);
        }
      },
    },
  };
}
