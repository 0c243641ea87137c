import { useContext, useEffect, useMemo } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import type { CatalogItem } from '@/catalog/types';
import {
  startSelection,
  toggleSelected,
  useSelection,
} from '@/store/selection';
import { DragAreaContext, dragPoint, useDragState } from './dragState';

export const LIFT_DELAY_MS = 350;
/** A card released within this distance was held, not dragged. */
const HOLD_TOLERANCE = 12;

function listDraggedIds(itemId: string, listKey: string): string[] {
  const selection = useSelection.getState();
  const isSelected =
    selection.listKey === listKey && selection.itemIds.has(itemId);
  return isSelected ? [...selection.itemIds] : [itemId];
}

function selectHeldItem(itemId: string, listKey: string): void {
  if (useSelection.getState().listKey === listKey) {
    toggleSelected([itemId]);
  } else {
    startSelection(listKey, [itemId]);
  }
}

function endDragOf(itemId: string): void {
  if (useDragState.getState().drag?.item.id === itemId) {
    useDragState.setState({ drag: null, target: null });
  }
}

/** A long press lifts the card. Dropping it on a chip tags it; releasing it unmoved selects it. */
export function useCardDrag(item: CatalogItem, listKey: string): PanGesture {
  const area = useContext(DragAreaContext);
  if (!area) {
    throw new Error('useCardDrag must be called inside a DragToTagArea');
  }
  // A card that is unmounted or recycled during its drag receives no end event.
  useEffect(() => () => endDragOf(item.id), [item.id]);

  return useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activateAfterLongPress(LIFT_DELAY_MS)
        .onStart(event => {
          const itemIds = listDraggedIds(item.id, listKey);
          dragPoint.set({ x: event.absoluteX, y: event.absoluteY });
          useDragState.setState({
            drag: { areaId: area.id, item, itemIds },
            target: null,
          });
        })
        .onUpdate(event =>
          dragPoint.set({ x: event.absoluteX, y: event.absoluteY }),
        )
        .onEnd((event, isCompleted) => {
          const { drag, target } = useDragState.getState();
          endDragOf(item.id);
          if (!drag || !isCompleted) {
            return;
          }
          if (
            Math.hypot(event.translationX, event.translationY) < HOLD_TOLERANCE
          ) {
            selectHeldItem(item.id, listKey);
          } else if (target) {
            area.onDrop(drag, target);
          }
        }),
    [item, listKey, area],
  );
}
