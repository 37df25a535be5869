import { type Artwork, createPath } from './artwork';
import { buildCompassArtwork } from './compassArtwork';
import { buildReadout, buildSnapRing } from './indicatorArtwork';
import { buildHighlightArtwork, buildInkArtwork, getInk } from './inkArtwork';
import { buildCircle } from './pathData';
import { buildProtractorArtwork } from './protractorArtwork';
import { buildEdgeZoneArtwork, buildRulerArtwork } from './rulerArtwork';
import { colors, sizes } from '../../constants/theme';
import { memoizeByIdentity } from '../collections/memoize';
import { getShape } from '../diagram/element';
import { getMidpoint, getPolarPoint, type Point } from '../geometry/point';
import { getSegmentLength } from '../geometry/shape';
import { toScreenPoint } from '../geometry/viewport';
import { getPencilTip } from '../instruments/compassLayout';
import { getInkScale } from '../instruments/display';
import { getProtractorRadius } from '../instruments/protractorLayout';
import { getAngleReading } from '../instruments/protractorReading';
import { getBodySide, getRulerLayout } from '../instruments/rulerLayout';
import { formatMeasure } from '../text/format';
import { getActiveSnapPoints } from '../tools/activeSnaps';
import { getSelectedElement } from '../tools/selectTool';
import { getPointers, getVisibleInstrument, type ToolState } from '../tools/toolState';

const LENGTH_READOUT_DISTANCE_PT = 64;
const LENGTH_READOUT_LEAN_DEG = 25;

function buildCompass({ poses: { compass }, interaction, ...display }: ToolState): Artwork {
  const artwork = buildCompassArtwork(compass, display.viewport);
  if (interaction.type !== 'dragging' || interaction.dragName !== 'setRadius') return artwork;
  const center = toScreenPoint(
    display.viewport,
    getMidpoint(compass.position, getPencilTip(compass)),
  );
  return [...artwork, buildReadout(formatMeasure(compass.radius), center, display)];
}

/** Shows the live length on the side of the pencil that the hand does not cover. */
function buildLengthReadout(state: ToolState, pencilTip: Point): Artwork {
  const { edit } = state.draft;
  if (edit?.type !== 'add' || edit.shape.type !== 'segment') return [];
  const { ruler } = state.poses;
  const leanDeg = state.isLeftHanded ? -LENGTH_READOUT_LEAN_DEG : LENGTH_READOUT_LEAN_DEG;
  const directionDeg = ruler.rotationDeg - getBodySide(ruler) * (90 + leanDeg);
  const center = getPolarPoint(
    pencilTip,
    LENGTH_READOUT_DISTANCE_PT * getInkScale(state),
    directionDeg,
  );
  return [buildReadout(formatMeasure(getSegmentLength(edit.shape)), center, state)];
}

function buildRuler(state: ToolState): Artwork {
  const {
    viewport,
    draft,
    poses: { ruler },
  } = state;
  if (state.tool !== 'ruler') return buildRulerArtwork(ruler, state);
  const pencilTip = draft.stroke
    ? toScreenPoint(viewport, draft.stroke.end)
    : getRulerLayout(ruler, state, state.rulerAnchors[0]).pencilTip;
  return [
    buildEdgeZoneArtwork(ruler, viewport),
    ...buildRulerArtwork(ruler, state, pencilTip),
    ...buildLengthReadout(state, pencilTip),
  ];
}

function buildProtractor(state: ToolState): Artwork {
  const { protractor } = state.poses;
  const reading = state.draft.markedAngle ?? getAngleReading(protractor, state.elements);
  return buildProtractorArtwork(protractor, getProtractorRadius(state.viewport), state, reading);
}

const INSTRUMENT_BUILDERS = {
  compass: buildCompass,
  ruler: buildRuler,
  protractor: buildProtractor,
};

/** Shows a class where the teacher's fingers are, in Projector mode. */
export function buildTouchMarks(state: ToolState): Artwork {
  if (!state.isProjectorMode) return [];
  const style = {
    fill: colors.text,
    fillOpacity: 0.16,
    stroke: colors.text,
    strokeOpacity: 0.4,
    strokeWidth: 2,
  };
  return getPointers(state).map(({ position }) =>
    createPath(buildCircle(position, sizes.touchTarget * 0.8), style),
  );
}

/** Draws the visible instrument with its readouts and snap rings. The magnifier reuses it. */
export const buildInstrumentArtwork = memoizeByIdentity((state: ToolState): Artwork => {
  const instrument = getVisibleInstrument(state);
  return [
    ...(instrument ? INSTRUMENT_BUILDERS[instrument](state) : []),
    ...getActiveSnapPoints(state).map((point) => buildSnapRing(point, state)),
  ];
});

/** Draws the edit that a release would commit, or else the selection. */
export function buildDraftArtwork(state: ToolState): Artwork {
  const { edit } = state.draft;
  const ink = getInk(state, colors.primary);
  switch (edit?.type) {
    case 'add':
      return buildInkArtwork([edit.shape], ink);
    case 'move':
      return buildHighlightArtwork([edit.shape], ink);
    case 'remove': {
      const shapes = state.elements.filter(({ id }) => id === edit.elementId).map(getShape);
      return buildHighlightArtwork(shapes, getInk(state, colors.danger));
    }
    default: {
      const selected = getSelectedElement(state);
      return selected ? buildHighlightArtwork([getShape(selected)], ink) : [];
    }
  }
}
