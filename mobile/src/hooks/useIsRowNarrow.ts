import { useWindowDimensions } from 'react-native';

const MIN_INLINE_ACTION_WIDTH = 340;

/** True if the window width, divided by `fontScale`, cannot fit an image, text and a button in one row. */
export function useIsRowNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_INLINE_ACTION_WIDTH;
}
