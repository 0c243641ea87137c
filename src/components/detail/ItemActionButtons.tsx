import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import type { CatalogItem } from '@/catalog/types';
import { ActionButton, ButtonRow } from '@/components/common';
import { useShareFile } from '@/hooks/useFileCopies';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function ItemActionButtons({ item }: { item: CatalogItem }) {
  const { navigate } = useAppNavigation();
  const shareFile = useShareFile();

  return (
    <ButtonRow>
      <ActionButton
        label="Log print"
        icon={Printer}
        onPress={() => navigate('LogPrint', { itemId: item.id })}
      />
      <ActionButton
        variant="secondary"
        label="Share file"
        icon={Share}
        isDisabled={item.status === 'missing'}
        isBusy={shareFile.isPending}
        onPress={() => shareFile.mutate(item)}
      />
    </ButtonRow>
  );
}
