import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { LoadFailure, ScreenHeader, ScrollScreen } from '@/components/common';
import { useCheckFile } from '@/hooks/useFileLinks';
import { useItem } from '@/hooks/useItems';
import { SPACE } from '@/theme';
import { DeletedItemMessage } from './DeletedItemMessage';
import { ItemDetailContent } from './ItemDetailContent';
import { ItemDetailSkeleton } from './ItemDetailSkeleton';
import { ItemHeaderActions } from './ItemHeaderActions';
import { useDeleteItem } from './useDeleteItem';

/** About where the item's name scrolls out of view. */
const HEADER_TITLE_OFFSET = 280;

interface ItemDetailProps {
  itemId: string;
  /** For a tablet's detail column, whose header gets a surface only with its title. */
  isColumn?: boolean;
  /** Shows the back button. */
  onBack?(): void;
  /** Called when there is no item left to show. */
  onClose(): void;
}

/** Give it `key={itemId}`, so that typed text never carries over to another item. */
export function ItemDetail({
  itemId,
  isColumn,
  onBack,
  onClose,
}: ItemDetailProps) {
  const { data: item, isPending, isError, refetch } = useItem(itemId);
  const deleteItem = useDeleteItem(onClose);
  const [hasHeaderTitle, setHasHeaderTitle] = useState(false);
  useCheckFile(itemId);

  return (
    <ScrollScreen
      onScroll={({ nativeEvent }) =>
        setHasHeaderTitle(nativeEvent.contentOffset.y > HEADER_TITLE_OFFSET)
      }
      contentContainerStyle={[styles.content, isColumn && styles.columnContent]}
      header={
        <ScreenHeader
          title={hasHeaderTitle ? item?.name : undefined}
          isTransparent={isColumn && !hasHeaderTitle}
          onBack={onBack}
          trailing={
            item && (
              <ItemHeaderActions
                item={item}
                onDelete={() => deleteItem(itemId)}
              />
            )
          }
        />
      }
    >
      {item && <ItemDetailContent item={item} />}
      {isPending && <ItemDetailSkeleton />}
      {isError && !item && (
        <LoadFailure title="This model didn’t load" onRetry={refetch} />
      )}
      {item === null && <DeletedItemMessage onClose={onClose} />}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACE.md },
  columnContent: { paddingTop: SPACE.xs },
});
