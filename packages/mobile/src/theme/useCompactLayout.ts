import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;
const MIN_REGULAR_HEIGHT = 640;

/** Whether the window is small for its text: a small phone, or a large font scale. */
export function useCompactLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isNarrow: width / fontScale < MIN_REGULAR_WIDTH,
    isShort: height / fontScale < MIN_REGULAR_HEIGHT,
  };
}
