import { useWindowClass } from '../../../hooks/useWindowClass';

/**
 * - `portrait`: the prompt is above the drawing area, with the options and the tray below it.
 * - `tabletLandscape`: the prompt and the options share a row above it, with a rail beside it.
 * - `phoneLandscape`: a rail is on one side of it, with the prompt and the options on the other.
 */
type LayoutMode = 'portrait' | 'tabletLandscape' | 'phoneLandscape';

export function useLayoutMode(): LayoutMode {
  const { isLandscape, isShort } = useWindowClass();
  if (!isLandscape) return 'portrait';
  return isShort ? 'phoneLandscape' : 'tabletLandscape';
}
