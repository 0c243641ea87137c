import { ItemDetail } from '@/components/detail/ItemDetail';
import type { AppScreenProps } from '@/navigation/routes';

export function ItemDetailScreen({
  route,
  navigation,
}: AppScreenProps<'ItemDetail'>) {
  return (
    <ItemDetail
      key={route.params.itemId}
      itemId={route.params.itemId}
      onBack={navigation.goBack}
      onClose={navigation.goBack}
    />
  );
}
