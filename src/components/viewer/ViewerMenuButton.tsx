import type { ThumbnailKind } from '@contracts/viewerMessages';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ImageIcon from 'lucide-react-native/icons/image';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import type { CatalogItem } from '@/catalog/types';
import { ActionMenu, IconButton, type MenuAction } from '@/components/common';
import type { CaptureThumbnail } from '@/engineClient/viewerSession';
import { useChooseThumbnail } from '@/hooks/useChooseThumbnail';
import { showToast } from '@/store/toast';

interface ViewerMenuButtonProps {
  item: CatalogItem;
  captureThumbnail: CaptureThumbnail;
}

export function ViewerMenuButton({
  item,
  captureThumbnail,
}: ViewerMenuButtonProps) {
  const [isOpen, setIsOpen] = useState(false);
  const chooseThumbnail = useChooseThumbnail(item.id, captureThumbnail);
  const saveThumbnail = (kind: ThumbnailKind) =>
    chooseThumbnail.mutate(kind, {
      onSuccess: () => showToast({ message: 'Thumbnail updated' }),
    });

  const actions: MenuAction[] = [
    {
      label: 'Use this view as thumbnail',
      description: 'Replaces this model’s picture in your catalog',
      icon: ImageIcon,
      onPress: () => saveThumbnail('custom'),
    },
  ];
  if (item.isThumbnailCustom) {
    actions.push({
      label: 'Restore automatic thumbnail',
      description: 'Goes back to the picture that Meshfolio chooses',
      icon: Undo2,
      onPress: () => saveThumbnail('automatic'),
    });
  }

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label="Preview options"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionMenu
          title="Preview options"
          actions={actions}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
