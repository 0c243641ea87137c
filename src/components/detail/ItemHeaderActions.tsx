import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Heart from 'lucide-react-native/icons/heart';
import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import type { CatalogItem } from '@/catalog/types';
import { ActionMenu, IconButton, type MenuAction } from '@/components/common';
import { findConversionObstacle } from '@/conversion/conversionRules';
import { useServices } from '@/hooks/useAppRuntime';
import { useEditItem } from '@/hooks/useItems';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { openConvertSheet } from '@/store/convertSheet';
import { CloudCopySheet } from './CloudCopySheet';
import { MoveItemSheet } from './MoveItemSheet';

interface ItemHeaderActionsProps {
  item: CatalogItem;
  onDelete(): void;
}

export function ItemHeaderActions({ item, onDelete }: ItemHeaderActionsProps) {
  const { haptics } = useServices();
  const { navigate } = useAppNavigation();
  const editItem = useEditItem();
  const [openSheet, setOpenSheet] = useState<
    'menu' | 'move' | 'cloudCopy' | null
  >(null);
  const closeSheet = () => setOpenSheet(null);
  const itemId = item.id;

  function toggleFavorite() {
    haptics.triggerFeedback('selection');
    editItem.mutate({ itemId, patch: { favorite: !item.favorite } });
  }

  const actions: MenuAction[] = [
    {
      label: 'Open preview',
      icon: Rotate3d,
      isDisabled: item.status !== 'ok',
      onPress: () => navigate('Viewer', { itemId }),
    },
    {
      label: 'Move to library',
      icon: FolderInput,
      onPress: () => setOpenSheet('move'),
    },
    {
      label: 'Copy to cloud folder',
      icon: CloudUpload,
      isDisabled: item.status === 'missing',
      onPress: () => setOpenSheet('cloudCopy'),
    },
    {
      label: 'Convert',
      description: 'To USDZ or STL',
      icon: ArrowRightLeft,
      isDisabled: findConversionObstacle(item) !== null,
      onPress: () => openConvertSheet({ itemId }),
    },
    {
      label: 'Delete from catalog',
      description: 'The file stays where it is',
      icon: Trash,
      isDestructive: true,
      onPress: onDelete,
    },
  ];

  return (
    <>
      <IconButton
        icon={Heart}
        label={item.favorite ? 'Remove from favorites' : 'Add to favorites'}
        color={item.favorite ? 'favorite' : 'text'}
        isFilled={item.favorite}
        onPress={toggleFavorite}
      />
      <IconButton
        icon={Ellipsis}
        label="Model actions"
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <ActionMenu title={item.name} actions={actions} onClose={closeSheet} />
      )}
      {openSheet === 'move' && (
        <MoveItemSheet item={item} onClose={closeSheet} />
      )}
      {openSheet === 'cloudCopy' && (
        <CloudCopySheet item={item} onClose={closeSheet} />
      )}
    </>
  );
}
