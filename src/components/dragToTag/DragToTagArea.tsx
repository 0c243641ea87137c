import { formatCount } from '@contracts/formatting';
import type { Tag } from '@contracts/records';
import {
  useCallback,
  useId,
  useMemo,
  useState,
  type PropsWithChildren,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useBulkEdit } from '@/components/items/useBulkEdit';
import { TagEditorSheet } from '@/components/tags/TagEditorSheet';
import { useServices } from '@/hooks/useAppRuntime';
import {
  DragAreaContext,
  useDragState,
  type Drag,
  type DragArea,
} from './dragState';
import { LiftedCard } from './LiftedCard';

/** Wraps a grid and its chips: draws the lifted card, and tags the items that are dropped. */
export function DragToTagArea({ children }: PropsWithChildren) {
  const areaId = useId();
  const { haptics } = useServices();
  const { editItems } = useBulkEdit();
  const activeDrag = useDragState(state =>
    state.drag?.areaId === areaId ? state.drag : null,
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
  const area = useMemo<DragArea>(
    () => ({
      id: areaId,
      onDrop: (drag, target) =>
        target === 'newTag' ? setDragAwaitingTag(drag) : addTag(drag, target),
    }),
    [areaId, addTag],
  );

  return (
    <View style={styles.area}>
      <DragAreaContext value={area}>{children}</DragAreaContext>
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
