import { useWindowDimensions } from 'react-native';

const MIN_TWO_COLUMN_WIDTH = 270;

/** Whether text is so large, for the screen's width, that side-by-side layouts must stack. */
export function useIsCompact() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_TWO_COLUMN_WIDTH;
}
