import { create } from 'zustand';

/** The total height of the bars and buttons that are stacked above the bottom safe-area inset. */
export const useBottomBarsHeight = create<number>(() => 0);

/** Counts `height` toward the total until the returned function is called. */
export function registerBottomBar(height: number): () => void {
  useBottomBarsHeight.setState(total => total + height);
  return () => useBottomBarsHeight.setState(total => total - height);
}
