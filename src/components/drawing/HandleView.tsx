import { StyleSheet, View } from 'react-native';

import { colors, radii, shadows, sizes } from '../../constants/theme';
import type { Handle, HandleId } from '../../lib/tools/getHandles';
import { Icon, type IconName } from '../ui/Icon';

const DISC_DIAMETER = 30;
const ICON_SIZE = 18;

const ICONS: Record<HandleId, IconName> = {
  'compass-needle-handle': 'move',
  'compass-radius-handle': 'resize',
  'compass-sweep-handle': 'refresh',
  'ruler-rotation-handle': 'refresh',
  'protractor-rotation-handle': 'refresh',
};

/** The resize glyph is drawn along a diagonal. */
const ICON_DIRECTION_DEG = -45;

interface HandleViewProps {
  readonly handle: Handle;
  readonly sizeScale: number;
  /** Marks the handle that draws when it is dragged. */
  readonly isAccented: boolean;
}

/** Shows a handle. The gesture surface under it takes the touch. */
export function HandleView({ handle, sizeScale, isAccented }: HandleViewProps) {
  const { id, position, directionDeg = ICON_DIRECTION_DEG } = handle;
  const diameter = DISC_DIAMETER * sizeScale;
  const transform = [{ translateX: position.x }, { translateY: position.y }];
  return (
    <View testID={id} style={[styles.target, { transform }]}>
      <View
        style={[
          styles.disc,
          isAccented && styles.accentedDisc,
          { width: diameter, height: diameter },
        ]}
      >
        <View style={{ transform: [{ rotate: `${directionDeg - ICON_DIRECTION_DEG}deg` }] }}>
          <Icon
            name={ICONS[id]}
            size={ICON_SIZE * sizeScale}
            color={isAccented ? colors.textInverse : colors.text}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    left: -sizes.touchTarget / 2,
    top: -sizes.touchTarget / 2,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.controlOff,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    ...shadows.medium,
  },
  accentedDisc: { borderWidth: 1.5, borderColor: colors.card, backgroundColor: colors.primary },
});
