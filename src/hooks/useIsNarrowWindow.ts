import { useWindowDimensions } from 'react-native';

const MIN_WIDE_WINDOW_WIDTH = 240;

/** Whether the text is so large, for the window's width, that words break beside another element. */
export function useIsNarrowWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_WIDE_WINDOW_WIDTH;
}
