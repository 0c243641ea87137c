import CircleCheck from 'lucide-react-native/icons/circle-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Layers from 'lucide-react-native/icons/layers';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { ActionMenu, IconButton, type MenuAction } from '@/components/common';
import { useRescanFlow } from '@/components/import/useRescanFlow';
import {
  createDeleteAction,
  createEditAction,
} from '@/components/libraries/libraryMenuActions';
import { getListKey, type GridLocation } from '@/store/browseState';
import { startSelection } from '@/store/selection';
import { updateSettings, useSettings } from '@/store/settings';
import { useLocationDetails } from './useLocationDetails';

function createGroupingAction(isGrouped: boolean): MenuAction {
  const onPress = () => updateSettings({ isGroupedByDirectory: !isGrouped });
  return isGrouped
    ? {
        label: 'Show every model',
        description: 'Unstack the folders',
        icon: LayoutGrid,
        onPress,
      }
    : {
        label: 'Stack by folder',
        description: 'One card for a model’s parts',
        icon: Layers,
        onPress,
      };
}

export function GridMenuButton({ location }: { location: GridLocation }) {
  const [isOpen, setIsOpen] = useState(false);
  const { title, library } = useLocationDetails(location);
  const isGrouped = useSettings(settings => settings.isGroupedByDirectory);
  const { isRescanning, startRescan } = useRescanFlow();

  const actions: MenuAction[] = [
    {
      label: 'Select',
      description: 'Tag, move or delete many at once',
      icon: CircleCheck,
      onPress: () => startSelection(getListKey(location.scope)),
    },
    {
      label: 'Check for new files',
      description: 'Look through your imported folders',
      icon: RefreshCw,
      isDisabled: isRescanning,
      onPress: startRescan,
    },
  ];
  if (!location.stack) {
    actions.push(createGroupingAction(isGrouped));
    if (library) {
      actions.push(createEditAction(library), createDeleteAction(library));
    }
  }

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label="Grid options"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionMenu
          title={title}
          actions={actions}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
