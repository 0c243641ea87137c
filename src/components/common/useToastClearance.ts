import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { registerBottomBar } from '@/store/bottomBars';

/** Raises toasts by `height` points while the caller's screen is focused. */
export function useToastClearance(height: number): void {
  useFocusEffect(useCallback(() => registerBottomBar(height), [height]));
}
