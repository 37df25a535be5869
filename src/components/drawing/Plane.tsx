import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PLANE_HEIGHT, PLANE_WIDTH } from '../../constants/limits';
import { colors, radii } from '../../constants/theme';
import type { Viewport } from '../../lib/geometry/viewport';

interface PlaneProps {
  readonly viewport: Viewport;
  /** Layers in the drawing area's coordinates. */
  readonly children: ReactNode;
}

/** The paper: a view that covers exactly the plane and clips the ink to it. */
export function Plane({ viewport: { width, height, scale, offset }, children }: PlaneProps) {
  const frame = {
    left: offset.x,
    top: offset.y,
    width: PLANE_WIDTH * scale,
    height: PLANE_HEIGHT * scale,
  };
  return (
    <View testID="plane" style={[styles.paper, frame]}>
      <View style={[styles.layers, { left: -offset.x, top: -offset.y, width, height }]}>
        {children}
      </View>
      <View style={[StyleSheet.absoluteFill, styles.border]} />
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    position: 'absolute',
    overflow: 'hidden',
    borderRadius: radii.sm,
    backgroundColor: colors.card,
  },
  layers: { position: 'absolute', pointerEvents: 'none' },
  border: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.sm,
    pointerEvents: 'none',
  },
});
