import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { durations } from '../../../../constants/theme';
import { useSetting } from '../../../../hooks/useStores';
import { buildInstrumentArtwork, buildTouchMarks } from '../../../../lib/artwork/toolArtwork';
import { getSizeScale } from '../../../../lib/instruments/display';
import { getCallouts } from '../../../../lib/tools/callouts';
import { getHandles } from '../../../../lib/tools/getHandles';
import { isGestureActive } from '../../../../lib/tools/toolState';
import { ArtworkLayer } from '../../../drawing/ArtworkView';
import { CalloutView } from '../../../drawing/CalloutView';
import { HandleView } from '../../../drawing/HandleView';
import { Magnifier } from '../../../drawing/Magnifier';
import { useConstruction, useToolState } from '../constructionContext';

const FADED_OPACITY = 0.08;
const FADE_TIMING = { duration: durations.standard };

function Instrument() {
  const { t } = useTranslation();
  const toolState = useToolState((state) => state);
  const completedTipIds = useSetting('completedTipIds');
  const isFaded = useConstruction((state) => state.isInstrumentFaded);
  const { viewport, tool, draft } = toolState;
  const callouts = isFaded || isGestureActive(toolState) ? [] : getCallouts(toolState);

  return (
    <>
      <ArtworkLayer
        artwork={[...buildInstrumentArtwork(toolState), ...buildTouchMarks(toolState)]}
        size={viewport}
      />
      {callouts
        .filter(({ id }) => !completedTipIds.includes(id))
        .map((callout) => (
          <CalloutView
            key={callout.id}
            callout={callout}
            text={t(`tips.${callout.id}`)}
            toolState={toolState}
          />
        ))}
      {getHandles(toolState).map((handle) => (
        <HandleView
          key={handle.id}
          handle={handle}
          sizeScale={getSizeScale(viewport)}
          isAccented={tool === 'compass' && handle.id === 'compass-sweep-handle'}
        />
      ))}
      {draft.magnifiedPoint && <Magnifier toolState={toolState} target={draft.magnifiedPoint} />}
    </>
  );
}

/** The instrument with its handles and tips. It fades after Check so the feedback can be seen. */
export function InstrumentLayer() {
  const opacity = useConstruction((state) => (state.isInstrumentFaded ? FADED_OPACITY : 1));
  const fadeStyle = useAnimatedStyle(() => ({ opacity: withTiming(opacity, FADE_TIMING) }));
  return (
    <Animated.View testID="instrument" style={[StyleSheet.absoluteFill, styles.layer, fadeStyle]}>
      <Instrument />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'none' },
});
