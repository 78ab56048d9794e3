import { useWindowDimensions } from 'react-native';

// Below this width, a long word does not fit between a row's icon and its chevron.
const MIN_ROW_WIDTH = 240;

/** Compares the screen's width with `minWidth`, which grows with the system's text size. */
export function useIsNarrow(minWidth = MIN_ROW_WIDTH): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width < minWidth * fontScale;
}
