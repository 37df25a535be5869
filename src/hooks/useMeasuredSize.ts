import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns a view's size, undefined before its first layout, and the `onLayout` handler for it. */
export function useMeasuredSize() {
  const [size, setSize] = useState<{ width: number; height: number }>();
  const handleLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    const { width, height } = layout;
    setSize((previous) =>
      previous?.width === width && previous.height === height ? previous : { width, height },
    );
  }, []);
  return [size, handleLayout] as const;
}
