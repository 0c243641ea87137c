import { createContext } from 'react';
import { makeMutable } from 'react-native-reanimated';
import { create } from 'zustand';
import type { CatalogItem, TagSummary } from '@/catalog/types';
import type { Point } from './dropGeometry';

export type DropTarget = TagSummary | 'newTag';

export interface Drag {
  /** Identifies the DragToTagArea where the drag began; a covered grid has its own. */
  areaId: string;
  /** The card under the finger. */
  item: CatalogItem;
  /** The item alone, or the whole selection that it belongs to. */
  itemIds: string[];
}

export interface DragArea {
  id: string;
  onDrop(drag: Drag, target: DropTarget): void;
}

export const DragAreaContext = createContext<DragArea | null>(null);

export const useDragState = create<{
  drag: Drag | null;
  target: DropTarget | null;
}>(() => ({ drag: null, target: null }));

/** The finger's position in the window. It changes every frame, so it is kept out of React. */
export const dragPoint = makeMutable<Point>({ x: 0, y: 0 });

export function getTargetKey(target: DropTarget): string {
  return target === 'newTag' ? target : target.id;
}
