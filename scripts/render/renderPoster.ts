import { rasterizeArtwork } from './rasterizeArtwork';
import { buildFigureArtwork } from '../../src/lib/artwork/elementArtwork';
import { buildSceneArtwork } from '../../src/lib/artwork/sceneArtwork';
import { getShapes } from '../../src/lib/diagram/element';
import { getBoundsOnPlane, insetRectangle } from '../../src/lib/geometry/rectangle';
import { createArc } from '../../src/lib/geometry/shape';
import { createCroppedViewport } from '../../src/lib/geometry/viewport';
import { PLAYBACK_PROTRACTOR_RADIUS } from '../../src/lib/playback/script';
import { sampleTimeline, type Timeline } from '../../src/lib/playback/timeline';

const POSTER_SIZE = { width: 280, height: 210 };
const PIXEL_RATIO = 2;
const INK_SCALE = 1.5;
/** Margin round the subject, in plane units. */
const MARGIN = 25;

/**
 * Renders the protractor at its first reading if the video has one, or else the finished figure.
 */
export function renderPoster(timeline: Timeline): Promise<Buffer> {
  const measuringFrame = timeline.steps
    .map((step) => sampleTimeline(timeline, step.settledMs))
    .find(({ reading }) => reading);
  const frame = measuringFrame ?? timeline.finalFrame;
  const subject = measuringFrame
    ? [createArc(frame.poses.protractor.position, PLAYBACK_PROTRACTOR_RADIUS, 170, 370)]
    : getShapes(frame.elements);

  const viewport = createCroppedViewport(
    POSTER_SIZE,
    insetRectangle(getBoundsOnPlane(subject), -MARGIN),
  );
  const elements = frame.elements.filter(({ given, type }) => given || type !== 'point');
  const artwork = [
    ...buildFigureArtwork(elements, viewport, INK_SCALE),
    ...buildSceneArtwork(frame, { viewport, isLeftHanded: false, isProjectorMode: false }),
  ];
  return rasterizeArtwork(artwork, POSTER_SIZE, PIXEL_RATIO);
}
