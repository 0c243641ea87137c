import type { StyleProp, ViewStyle } from 'react-native';
import { ModelThumbnail } from '@/components/common';
import { useItem, useThumbnailUri } from '@/hooks/useItems';

interface RecentThumbnailProps {
  itemId: string;
  style: StyleProp<ViewStyle>;
}

export function RecentThumbnail({ itemId, style }: RecentThumbnailProps) {
  const uri = useThumbnailUri(useItem(itemId).data);
  return <ModelThumbnail uri={uri} style={style} />;
}
