import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ImageIcon from 'lucide-react-native/icons/image';
import { useState } from 'react';
import { ActionMenu, IconButton, showToast } from '@/components/common';
import { useSaveCustomThumbnail } from '@/hooks/useCustomThumbnail';
import type { CaptureView } from './LiveModel';

interface ViewerMenuButtonProps {
  itemId: string;
  captureView: CaptureView;
}

export function ViewerMenuButton({
  itemId,
  captureView,
}: ViewerMenuButtonProps) {
  const [isOpen, setIsOpen] = useState(false);
  const saveThumbnail = useSaveCustomThumbnail(itemId);

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label="Preview options"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionMenu
          actions={[
            {
              label: 'Use this view as thumbnail',
              description: 'Replaces this model’s picture in your catalog.',
              icon: ImageIcon,
              onPress: () =>
                saveThumbnail.mutate(captureView, {
                  onSuccess: () => showToast({ message: 'Thumbnail updated' }),
                }),
            },
          ]}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
