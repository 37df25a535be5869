import type { Artwork } from './artwork';
import { buildCompassArtwork } from './compassArtwork';
import { buildSnapRing } from './indicatorArtwork';
import { buildInkArtwork, getInk } from './inkArtwork';
import { buildProtractorArtwork } from './protractorArtwork';
import { buildRulerArtwork } from './rulerArtwork';
import { colors } from '../../constants/theme';
import { toScreenPoint } from '../geometry/viewport';
import type { Display } from '../instruments/display';
import type { Scene } from '../playback/motions';
import { PLAYBACK_PROTRACTOR_RADIUS } from '../playback/script';

function buildInstrument({ instrument, poses, stroke, reading }: Scene, display: Display): Artwork {
  const { viewport } = display;
  switch (instrument) {
    case 'compass':
      return buildCompassArtwork(poses.compass, viewport);
    case 'ruler': {
      const pencilTip =
        stroke?.type === 'segment' ? toScreenPoint(viewport, stroke.end) : undefined;
      return buildRulerArtwork(poses.ruler, display, pencilTip);
    }
    case 'protractor':
      return buildProtractorArtwork(
        poses.protractor,
        PLAYBACK_PROTRACTOR_RADIUS * viewport.scale,
        display,
        reading,
      );
    case undefined:
      return [];
  }
}

/** Draws the ink of the stroke in progress. */
export function buildStrokeArtwork({ stroke }: Scene, display: Display): Artwork {
  return stroke ? buildInkArtwork([stroke], getInk(display, colors.primary)) : [];
}

/** Draws the instrument in use, or the ring on a point that is being named. */
export function buildSceneArtwork(scene: Scene, display: Display): Artwork {
  const { highlightedPoint } = scene;
  return highlightedPoint
    ? [buildSnapRing(highlightedPoint, display)]
    : buildInstrument(scene, display);
}
