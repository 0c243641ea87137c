import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 500;

/** True on a phone in landscape, where decoration and fixed bars would leave no height for content. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
