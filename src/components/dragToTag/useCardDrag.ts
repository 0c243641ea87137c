import { useContext, useMemo } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import type { CatalogItem } from '@/catalog/types';
import {
  startSelection,
  toggleSelected,
  useSelection,
} from '@/store/selection';
import { dragPoint, useDragState, type Drag } from './dragState';
import { DropHandlerContext } from './DragToTagArea';

export const LIFT_DELAY_MS = 350;
/** A card released within this distance was held, not dragged. */
const HOLD_TOLERANCE = 12;

function createDrag(item: CatalogItem, listKey: string): Drag {
  const selection = useSelection.getState();
  const isSelected =
    selection.listKey === listKey && selection.itemIds.has(item.id);
  return {
    listKey,
    item,
    itemIds: isSelected ? [...selection.itemIds] : [item.id],
  };
}

function selectHeldItem({ item, listKey }: Drag): void {
  if (useSelection.getState().listKey === listKey) {
    toggleSelected([item.id]);
  } else {
    startSelection(listKey, [item.id]);
  }
}

/** A long press lifts the card. Dropping it on a chip tags it; releasing it in place selects it. */
export function useCardDrag(item: CatalogItem, listKey: string): PanGesture {
  const onDrop = useContext(DropHandlerContext);
  return useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activateAfterLongPress(LIFT_DELAY_MS)
        .onStart(event => {
          dragPoint.set({ x: event.absoluteX, y: event.absoluteY });
          useDragState.setState({
            drag: createDrag(item, listKey),
            target: null,
          });
        })
        .onUpdate(event =>
          dragPoint.set({ x: event.absoluteX, y: event.absoluteY }),
        )
        .onEnd((event, isCompleted) => {
          const { drag, target } = useDragState.getState();
          useDragState.setState({ drag: null, target: null });
          if (!drag || !isCompleted) {
            return;
          }
          if (
            Math.hypot(event.translationX, event.translationY) < HOLD_TOLERANCE
          ) {
            selectHeldItem(drag);
          } else if (target) {
            onDrop?.(drag, target);
          }
        }),
    [item, listKey, onDrop],
  );
}
