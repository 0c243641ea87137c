import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { ScreenHeader } from '@/components/common';
import { GridMenuButton } from '@/components/grid/GridMenuButton';
import { ItemBrowser } from '@/components/grid/ItemBrowser';
import { useLocationDetails } from '@/components/grid/useLocationDetails';
import { SelectionHeader } from '@/components/selection/SelectionHeader';
import { useGridQuery } from '@/hooks/useBrowseQueries';
import type { LibraryStackParams } from '@/navigation/routes';
import { useTrackedLocation } from '@/navigation/useTrackedLocation';
import { getListKey } from '@/store/browseState';
import { useIsSelecting } from '@/store/selection';

export function ItemGridScreen({
  navigation,
  route,
}: NativeStackScreenProps<LibraryStackParams, 'ItemGrid' | 'StackGrid'>) {
  const location = route.params;
  const listKey = getListKey(location.scope);
  const query = useGridQuery(location);
  const { title, isDeleted } = useLocationDetails(location);
  const isSelecting = useIsSelecting(listKey);
  useTrackedLocation(location);

  useEffect(() => {
    if (isDeleted) {
      navigation.popTo('Libraries');
    }
  }, [isDeleted, navigation]);

  return (
    <>
      {isSelecting ? (
        <SelectionHeader listKey={listKey} query={query} />
      ) : (
        <ScreenHeader
          title={title}
          onBack={navigation.goBack}
          trailing={<GridMenuButton location={location} />}
        />
      )}
      <ItemBrowser key={listKey} query={query} hasImportButton />
    </>
  );
}
