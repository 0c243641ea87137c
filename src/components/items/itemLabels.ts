import FileX from 'lucide-react-native/icons/file-x';
import Printer from 'lucide-react-native/icons/printer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { formatByteCount } from '@contracts/formatting';
import type { CatalogItem } from '@/catalog/types';
import type { PillProps } from './Pill';

type Badge = Omit<PillProps, 'style'>;

/** A card shows one badge at most, and a problem outranks the printed mark. */
export function getStatusBadge({
  status,
  isPrinted,
}: CatalogItem): Badge | null {
  if (status === 'missing') {
    return {
      label: 'Missing',
      icon: TriangleAlert,
      fill: 'badge',
      color: 'onBadge',
    };
  }
  if (status === 'unreadable') {
    return {
      label: 'Unreadable',
      icon: FileX,
      fill: 'danger',
      color: 'onDanger',
    };
  }
  return isPrinted
    ? {
        label: 'Printed',
        icon: Printer,
        fill: 'floatingControl',
        color: 'accent',
      }
    : null;
}

/** Returns what a screen reader says for an item's card or row. */
export function describeItem(item: CatalogItem): string {
  return [
    item.name,
    item.format.toUpperCase(),
    item.rating > 0 && `${item.rating} of 5 stars`,
    item.favorite && 'Favorite',
    getStatusBadge(item)?.label,
  ]
    .filter(Boolean)
    .join(', ');
}

/** Returns e.g. "STL · 1.2 MB". */
export function describeFile({ format, fileSize }: CatalogItem): string {
  return `${format.toUpperCase()} · ${formatByteCount(fileSize)}`;
}
