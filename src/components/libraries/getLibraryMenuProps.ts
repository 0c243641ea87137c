import type { LibrarySummary } from '@/catalog/types';
import type { TouchableProps } from '@/components/common';
import { openLibraryMenu } from '@/store/libraryActions';

/** Opens the library's menu on a long press, and from a screen reader's actions. */
export function getLibraryMenuProps(
  library: LibrarySummary,
): Pick<
  TouchableProps,
  'onLongPress' | 'accessibilityActions' | 'onAccessibilityAction'
> {
  const openMenu = () => openLibraryMenu(library);
  return {
    onLongPress: openMenu,
    accessibilityActions: [
      { name: 'longpress', label: 'Edit, move or delete' },
    ],
    onAccessibilityAction: openMenu,
  };
}
