import { getRotationDeg, normalizeDeg, toDegrees } from '../../geometry/angle';
import { intersectCurves } from '../../geometry/intersection';
import { getDirectionDeg, getPolarPoint } from '../../geometry/point';
import { createArc, createCircle } from '../../geometry/shape';
import { getFineSnapDistance } from '../../snapping/snapDistances';
import { findNearbyCurves } from '../../snapping/snapPoints';
import { createShapeDraft } from '../drafts';
import { getDragRotationDeg } from '../gestureMotion';
import { type OneFingerGesture, type SweepRange, type ToolState, updatePose } from '../toolState';

const INITIAL_SWEEP: SweepRange = { offsetDeg: 0, minDeg: 0, maxDeg: 0 };
const MIN_SWEEP_DEG = 1;
/** At a shallow angle the crossing is further along the arc than the curve is from its end. */
const MAX_EXTENSION_RATIO = 3;

/**
 * Continues the end at `endDeg`, in `direction`, to meet the curves that it stops just short of.
 */
function extendArcEnd(state: ToolState, endDeg: number, direction: 1 | -1): number {
  const { position: center, radius } = state.poses.compass;
  const range = getFineSnapDistance(state.viewport);
  const maxExtensionDeg = toDegrees((MAX_EXTENSION_RATIO * range) / radius);
  const extensions = findNearbyCurves(state.elements, getPolarPoint(center, radius, endDeg), range)
    .flatMap((curve) => intersectCurves(createCircle(center, radius), curve))
    .map((crossing) => direction * getRotationDeg(endDeg, getDirectionDeg(center, crossing)))
    .filter((extensionDeg) => extensionDeg <= maxExtensionDeg);
  return endDeg + direction * Math.max(0, ...extensions);
}

/** Unwraps `fingerRotationDeg` against the previous sample, so that whole turns accumulate. */
function advanceSweep(previous: SweepRange, fingerRotationDeg: number): SweepRange {
  const offsetDeg = previous.offsetDeg + getRotationDeg(previous.offsetDeg, fingerRotationDeg);
  return {
    offsetDeg,
    minDeg: Math.min(previous.minDeg, offsetDeg),
    maxDeg: Math.max(previous.maxDeg, offsetDeg),
  };
}

export function sweepArc(state: ToolState, gesture: OneFingerGesture): ToolState {
  const { position, radius, rotationDeg } = gesture.snapshot.poses.compass;
  const fingerRotationDeg = getDragRotationDeg(gesture, position);
  if (fingerRotationDeg === undefined) return state;

  const sweep = advanceSweep(state.draft.sweep ?? INITIAL_SWEEP, fingerRotationDeg);
  const rotatedState = updatePose(state, 'compass', {
    rotationDeg: normalizeDeg(rotationDeg + sweep.offsetDeg),
  });
  if (sweep.maxDeg - sweep.minDeg < MIN_SWEEP_DEG) return { ...rotatedState, draft: { sweep } };

  const startDeg = extendArcEnd(state, rotationDeg + sweep.minDeg, -1);
  const endDeg = extendArcEnd(state, rotationDeg + sweep.maxDeg, 1);
  const arc = createArc(position, radius, startDeg, endDeg);
  return { ...rotatedState, draft: { ...createShapeDraft(arc), sweep } };
}
