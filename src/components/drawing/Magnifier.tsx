import { StyleSheet, View } from 'react-native';

import { ArtworkView } from './ArtworkView';
import { colors, radii, shadows } from '../../constants/theme';
import {
  buildMagnifierArtwork,
  getMagnifierCenter,
  MAGNIFIER_RADIUS_PT,
} from '../../lib/artwork/magnifierArtwork';
import type { Point } from '../../lib/geometry/point';
import type { ToolState } from '../../lib/tools/toolState';

const LENS_SIZE = { width: 2 * MAGNIFIER_RADIUS_PT, height: 2 * MAGNIFIER_RADIUS_PT };

interface MagnifierProps {
  readonly toolState: ToolState;
  /** The spot under the finger, in plane units. */
  readonly target: Point;
}

export function Magnifier({ toolState, target }: MagnifierProps) {
  const { x, y } = getMagnifierCenter(toolState, target);
  return (
    <View
      testID="magnifier"
      style={[styles.frame, { transform: [{ translateX: x }, { translateY: y }] }]}
    >
      <ArtworkView
        artwork={buildMagnifierArtwork(toolState, target)}
        size={LENS_SIZE}
        style={styles.lens}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    left: -MAGNIFIER_RADIUS_PT,
    top: -MAGNIFIER_RADIUS_PT,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    ...shadows.high,
  },
  lens: { overflow: 'hidden', borderRadius: radii.pill },
});
