import { formatCount } from '@contracts/formatting';
import type { Tag } from '@contracts/records';
import {
  createContext,
  useCallback,
  useState,
  type PropsWithChildren,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useBulkEdit } from '@/components/items/useBulkEdit';
import { TagEditorSheet } from '@/components/tags/TagEditorSheet';
import { useServices } from '@/hooks/useAppRuntime';
import { useDragState, type Drag, type DropTarget } from './dragState';
import { LiftedCard } from './LiftedCard';

export const DropHandlerContext = createContext<
  ((drag: Drag, target: DropTarget) => void) | null
>(null);

/** Wraps a grid and its chips: draws the lifted card, and tags the items that are dropped. */
export function DragToTagArea({
  listKey,
  children,
}: PropsWithChildren<{ listKey: string }>) {
  const { haptics } = useServices();
  const editItems = useBulkEdit();
  const activeDrag = useDragState(state =>
    state.drag?.listKey === listKey ? state.drag : null,
  );
  const [dragAwaitingTag, setDragAwaitingTag] = useState<Drag | null>(null);

  const addTag = useCallback(
    ({ item, itemIds }: Drag, tag: Tag) => {
      const subject =
        itemIds.length > 1 ? formatCount(itemIds.length, 'model') : item.name;
      haptics.triggerFeedback('success');
      editItems(
        itemIds,
        { kind: 'addTag', tagId: tag.id },
        `Added “${tag.name}” to ${subject}`,
      );
    },
    [editItems, haptics],
  );
  const handleDrop = useCallback(
    (drag: Drag, target: DropTarget) =>
      target === 'newTag' ? setDragAwaitingTag(drag) : addTag(drag, target),
    [addTag],
  );

  return (
    <View style={styles.area}>
      <DropHandlerContext value={handleDrop}>{children}</DropHandlerContext>
      {activeDrag && <LiftedCard drag={activeDrag} />}
      {dragAwaitingTag && (
        <TagEditorSheet
          onCreated={tag => addTag(dragAwaitingTag, tag)}
          onClose={() => setDragAwaitingTag(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ area: { flex: 1 } });
