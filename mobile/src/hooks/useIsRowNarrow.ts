import { useWindowDimensions } from 'react-native';

const MIN_INLINE_ACTION_WIDTH = 340;

/** True when the window, measured at the user's text size, cannot fit a picture, text and a button on one row. */
export function useIsRowNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_INLINE_ACTION_WIDTH;
}
