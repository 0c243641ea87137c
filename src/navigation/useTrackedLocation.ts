import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { setLocation, type GridLocation } from '@/store/browseState';

/** Records the focused phone screen's location, where the columns resume if the window widens. */
export function useTrackedLocation(location: GridLocation | null): void {
  useFocusEffect(useCallback(() => setLocation(location), [location]));
}
