import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { useMeasuredSize } from '../../../hooks/useMeasuredSize';
import { useSetting } from '../../../hooks/useStores';
import { buildSceneArtwork, buildStrokeArtwork } from '../../../lib/artwork/sceneArtwork';
import { createFittedViewport, type Viewport } from '../../../lib/geometry/viewport';
import type { MarkResult } from '../../../lib/marking/markResult';
import {
  type Frame,
  sampleTimeline,
  sampleTimelineWithoutMotion,
  type Timeline,
} from '../../../lib/playback/timeline';
import type { PlaybackStore } from '../../../stores/playbackStore';
import { ArtworkLayer } from '../../drawing/ArtworkView';
import { ElementLayer } from '../../drawing/ElementLayer';
import { Plane } from '../../drawing/Plane';
import { describeDiagram } from '../common/describeElements';

interface FrameViewProps {
  readonly frame: Frame;
  readonly result: MarkResult | null;
  readonly viewport: Viewport;
}

/** Memoised, because the timeline returns the same frame throughout a pause for reading. */
const FrameView = memo(function FrameView({ frame, result, viewport }: FrameViewProps) {
  const display = {
    viewport,
    isLeftHanded: useSetting('isLeftHanded'),
    isProjectorMode: useSetting('isProjectorMode'),
  };
  return (
    <>
      <Plane viewport={viewport}>
        <ElementLayer
          elements={frame.elements}
          result={frame.isComplete ? result : null}
          {...display}
        />
        <ArtworkLayer artwork={buildStrokeArtwork(frame, display)} size={viewport} />
      </Plane>
      <ArtworkLayer artwork={buildSceneArtwork(frame, display)} size={viewport} />
    </>
  );
});

interface PlaybackStageProps {
  readonly timeline: Timeline;
  readonly store: PlaybackStore;
  /** The marks to add to the finished figure. */
  readonly result: MarkResult | null;
}

export function PlaybackStage({ timeline, store, result }: PlaybackStageProps) {
  const [size, handleLayout] = useMeasuredSize();
  const viewport = useMemo(() => size && createFittedViewport(size), [size]);
  const timeMs = useStore(store, (state) => state.timeMs);
  const sampleFrame = useReducedMotion() ? sampleTimelineWithoutMotion : sampleTimeline;
  const frame = sampleFrame(timeline, timeMs);
  const summary = useMemo(() => describeDiagram(frame.elements), [frame.elements]);
  return (
    <View
      testID="playback-stage"
      accessible
      role="img"
      aria-label={summary}
      style={StyleSheet.absoluteFill}
      onLayout={handleLayout}
    >
      {viewport && <FrameView frame={frame} result={result} viewport={viewport} />}
    </View>
  );
}
