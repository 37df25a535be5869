import type { Artwork } from './artwork';
import { buildCompassArtwork } from './compassArtwork';
import { getInk } from './elementArtwork';
import { buildSnapRing } from './indicatorArtwork';
import { buildInkArtwork } from './inkArtwork';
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

/** Draws the moving parts of a demonstration, over its finished elements. */
export function buildSceneArtwork(scene: Scene, display: Display): Artwork {
  const { stroke, highlightedPoint } = scene;
  return [
    ...(stroke ? buildInkArtwork([stroke], getInk(display, colors.primary)) : []),
    ...buildInstrument(scene, display),
    ...(highlightedPoint ? [buildSnapRing(highlightedPoint, display)] : []),
  ];
}
