import { useWindowDimensions } from 'react-native';

const MAX_NARROW_WIDTH = 384;
const MIN_WIDE_WIDTH = 560;
const MIN_TALL_HEIGHT = 560;

/** Classifies the window, not the device, so that split view gets the layout that fits it. */
export function useWindowClass() {
  const { width, height } = useWindowDimensions();
  const isWide = width >= MIN_WIDE_WIDTH;
  const isShort = height < MIN_TALL_HEIGHT;
  return {
    isNarrow: width <= MAX_NARROW_WIDTH,
    isWide,
    isShort,
    isTablet: isWide && !isShort,
    isLandscape: isWide && width > height,
  };
}
