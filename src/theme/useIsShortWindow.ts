import { useWindowDimensions } from 'react-native';

const MINIMUM_REGULAR_HEIGHT = 500;

/** True on a phone in landscape, where decoration and fixed bars would leave no height for content. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MINIMUM_REGULAR_HEIGHT;
}
