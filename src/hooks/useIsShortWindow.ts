import { useWindowDimensions } from 'react-native';

const MIN_TALL_WINDOW_HEIGHT = 740;

/** True on a small phone, and on any phone whose text is large enough to leave as little room. */
export function useIsShortWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_TALL_WINDOW_HEIGHT;
}
