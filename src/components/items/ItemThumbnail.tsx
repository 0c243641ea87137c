import FileX from 'lucide-react-native/icons/file-x';
import type { ComponentProps } from 'react';
import type { CatalogItem } from '@/catalog/types';
import { ModelThumbnail } from '@/components/common';
import { useThumbnailUri } from '@/hooks/useItems';

interface ItemThumbnailProps extends Pick<
  ComponentProps<typeof ModelThumbnail>,
  'size' | 'style' | 'children'
> {
  item: CatalogItem;
}

export function ItemThumbnail({ item, ...thumbnailProps }: ItemThumbnailProps) {
  const uri = useThumbnailUri(item);
  return (
    <ModelThumbnail
      {...thumbnailProps}
      uri={uri}
      isDimmed={item.status === 'missing'}
      fallbackIcon={item.status === 'unreadable' ? FileX : undefined}
    />
  );
}
