import { useWindowDimensions, type ScaledSize } from 'react-native';

export type Layout = 'tabs' | 'twoColumns' | 'threeColumns';

const MIN_TWO_COLUMN_WIDTH = 720;
const MIN_THREE_COLUMN_WIDTH = 1060;
/** Keeps a phone in landscape on tabs. */
const MIN_COLUMN_HEIGHT = 520;

export function getLayout({
  width,
  height,
}: Pick<ScaledSize, 'width' | 'height'>): Layout {
  if (width < MIN_TWO_COLUMN_WIDTH || height < MIN_COLUMN_HEIGHT) {
    return 'tabs';
  }
  return width < MIN_THREE_COLUMN_WIDTH ? 'twoColumns' : 'threeColumns';
}

export function useLayout(): Layout {
  return getLayout(useWindowDimensions());
}
