import type { CatalogItem } from '@/catalog/types';
import { ListRow } from '@/components/common';
import { describeFile } from '@/components/items/itemLabels';
import { ItemThumbnail } from '@/components/items/ItemThumbnail';

interface ItemSummaryRowProps {
  item: CatalogItem;
  /** Defaults to the file's format and size. */
  subtitle?: string;
}

/** A row for a RowGroup that names the item that a form or a sheet is about. */
export function ItemSummaryRow({
  item,
  subtitle = describeFile(item),
}: ItemSummaryRowProps) {
  return (
    <ListRow
      leading={<ItemThumbnail item={item} size={60} />}
      title={item.name}
      isTitleStrong
      subtitle={subtitle}
    />
  );
}
