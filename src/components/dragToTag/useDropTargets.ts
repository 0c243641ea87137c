import { useContext, useEffect, useRef, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';
import { useServices } from '@/hooks/useAppRuntime';
import {
  DragAreaContext,
  dragPoint,
  useDragState,
  type DropTarget,
} from './dragState';
import { getAutoScrollStep, isOver, type Rect } from './dropGeometry';

interface DropTargets {
  /** For the View that wraps the scrolling row. */
  rowRef: RefObject<View | null>;
  scrollProps: Pick<ScrollViewProps, 'onScroll' | 'scrollEventThrottle'> & {
    ref: RefObject<ScrollView | null>;
  };
  /** Returns the ref callback for a target's View. */
  registerTarget(target: DropTarget): (view: View) => () => void;
}

function measureView(view: View): Promise<Rect> {
  return new Promise(resolve =>
    view.measureInWindow((x, y, width, height) =>
      resolve({ x, y, width, height }),
    ),
  );
}

/** While a card of the enclosing area is dragged, tracks the chip under it and scrolls the row near its ends. */
export function useDropTargets(): DropTargets {
  const areaId = useContext(DragAreaContext)?.id;
  const { haptics } = useServices();
  const isDragging = useDragState(
    state => state.drag !== null && state.drag.areaId === areaId,
  );
  const rowRef = useRef<View>(null);
  const scrollRef = useRef<ScrollView>(null);
  const scrollX = useRef(0);
  const viewsByTarget = useRef(new Map<DropTarget, View>());

  useEffect(() => {
    if (!isDragging || !rowRef.current) {
      return;
    }
    const initialScrollX = scrollX.current;
    let row: Rect | undefined;
    const targets: { target: DropTarget; rect: Rect }[] = [];
    void measureView(rowRef.current).then(rect => (row = rect));
    viewsByTarget.current.forEach(
      (view, target) =>
        void measureView(view).then(rect => targets.push({ target, rect })),
    );

    function trackPoint(rowRect: Rect) {
      const point = dragPoint.get();
      const scrollStep = getAutoScrollStep(rowRect, point);
      if (scrollStep !== 0) {
        scrollRef.current?.scrollTo({
          x: Math.max(0, scrollX.current + scrollStep),
          animated: false,
        });
      }
      const unscrolledPoint = {
        x: point.x + scrollX.current - initialScrollX,
        y: point.y,
      };
      const target =
        (isOver(rowRect, point) &&
          targets.find(({ rect }) => isOver(rect, unscrolledPoint))?.target) ||
        null;
      if (target !== useDragState.getState().target) {
        useDragState.setState({ target });
        if (target) {
          haptics.triggerFeedback('selection');
        }
      }
    }

    let frameId = requestAnimationFrame(function handleFrame() {
      if (row) {
        trackPoint(row);
      }
      frameId = requestAnimationFrame(handleFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [isDragging, haptics]);

  return {
    rowRef,
    scrollProps: {
      ref: scrollRef,
      scrollEventThrottle: 16,
      onScroll: event => (scrollX.current = event.nativeEvent.contentOffset.x),
    },
    registerTarget: target => view => {
      viewsByTarget.current.set(target, view);
      return () => void viewsByTarget.current.delete(target);
    },
  };
}
