import { getSizeScale } from './display';
import { findHandlePosition, getHandleBounds, getHandleHitRadius } from './handles';
import { getPencilAxis } from './pencil';
import type { CompassPose } from './poses';
import { findMinimum } from '../collections/findMinimum';
import { isLeftward } from '../geometry/angle';
import { getDirectionDeg, getDistance, getPolarPoint, type Point } from '../geometry/point';
import { fromLocalPoint, type Pose } from '../geometry/pose';
import { getDistanceToShape } from '../geometry/projection';
import { clampPoint } from '../geometry/rectangle';
import { clamp } from '../geometry/scalar';
import { createPointShape, createSegment, type Shape } from '../geometry/shape';
import { toScreenPose, type Viewport } from '../geometry/viewport';

/** Legs are this fraction of the drawing area's shorter side, within the two limits. */
const LEG_LENGTH_RATIO = 0.27;
const MIN_LEG_LENGTH_PT = 70;
const MAX_LEG_LENGTH_PT = 124;
const JOINT_HEIGHT_PT = 30;
const MIN_JOINT_GAP_PT = 22;
const GRIP_LENGTH_PT = 35;
const SIDE_HANDLE_OFFSET_PT = 25;
/** Legs lengthen instead of opening flatter than this rise over run. */
const MIN_LEG_SLOPE = 0.62;

export type CompassPart = 'needleLeg' | 'pencilLeg' | 'grip';

/** Screen positions of the compass's parts, shared by its artwork and its hit test. */
export interface CompassLayout {
  readonly sizeScale: number;
  readonly needleTip: Point;
  readonly needleJoint: Point;
  /** The pencil's tip and the direction of its barrel. */
  readonly pencil: Pose;
  readonly pencilJoint: Point;
  readonly hinge: Point;
  readonly gripEnd: Point;
  readonly handles: Readonly<Record<CompassPart, Point>>;
}

export function getPencilTip({ position, radius, rotationDeg }: CompassPose): Point {
  return getPolarPoint(position, radius, rotationDeg);
}

export function getCompassLayout(pose: CompassPose, viewport: Viewport): CompassLayout {
  const sizeScale = getSizeScale(viewport);
  const screenPose = toScreenPose(viewport, pose);
  const getPoint = (x: number, height: number) =>
    fromLocalPoint(screenPose, {
      x: x * sizeScale,
      y: (pose.isFlipped ? height : -height) * sizeScale,
    });

  const span = (pose.radius * viewport.scale) / sizeScale;
  const splay = Math.max(0, MIN_JOINT_GAP_PT - span) / 2;
  const legRun = span / 2 + splay;
  const shorterSide = Math.min(viewport.width, viewport.height) / sizeScale;
  const legLength = clamp(shorterSide * LEG_LENGTH_RATIO, MIN_LEG_LENGTH_PT, MAX_LEG_LENGTH_PT);
  const rigidRise = Math.sqrt(Math.max(0, legLength ** 2 - legRun ** 2));
  const minRise = Math.min(legRun * MIN_LEG_SLOPE, legLength);
  const hingeHeight = JOINT_HEIGHT_PT + Math.max(rigidRise, minRise);

  const needleTip = screenPose.position;
  const pencilTip = getPoint(span, 0);
  const pencilJoint = getPoint(span + splay, JOINT_HEIGHT_PT);
  const gripEnd = getPoint(span / 2, hingeHeight + GRIP_LENGTH_PT);

  const sideOffset = splay + SIDE_HANDLE_OFFSET_PT;
  const findHandle = (preferred: Point, obstacles: Point[]) =>
    findHandlePosition(viewport, preferred, needleTip, obstacles);
  const needleLeg = findHandle(getPoint(-sideOffset, JOINT_HEIGHT_PT), []);
  const pencilLeg = findHandle(getPoint(span + sideOffset, JOINT_HEIGHT_PT), [needleLeg]);
  const grip = findHandle(gripEnd, [needleTip, needleLeg, pencilLeg]);

  return {
    sizeScale,
    needleTip,
    needleJoint: getPoint(-splay, JOINT_HEIGHT_PT),
    pencil: { position: pencilTip, rotationDeg: getDirectionDeg(pencilTip, pencilJoint) },
    pencilJoint,
    hinge: getPoint(span / 2, hingeHeight),
    gripEnd,
    handles: { needleLeg, pencilLeg, grip },
  };
}

export function findCompassPart(
  pose: CompassPose,
  viewport: Viewport,
  screenPoint: Point,
): CompassPart | undefined {
  const layout = getCompassLayout(pose, viewport);
  const findPart = (regions: [CompassPart, Shape][]) =>
    findMinimum(
      regions,
      ([, shape]) => getDistanceToShape(shape, screenPoint),
      getHandleHitRadius(viewport),
    )?.[0];

  return (
    findPart([
      ['needleLeg', createPointShape(layout.handles.needleLeg)],
      ['pencilLeg', createPointShape(layout.handles.pencilLeg)],
      ['grip', createPointShape(layout.handles.grip)],
      ['grip', createPointShape(layout.hinge)],
    ]) ??
    findPart([
      ['needleLeg', createSegment(layout.needleTip, layout.needleJoint)],
      ['needleLeg', createSegment(layout.needleJoint, layout.hinge)],
      ['pencilLeg', getPencilAxis(layout.pencil, layout.sizeScale)],
      ['pencilLeg', createSegment(layout.pencilJoint, layout.hinge)],
    ])
  );
}

function getGripOverflow(pose: CompassPose, viewport: Viewport): number {
  const { gripEnd } = getCompassLayout(pose, viewport);
  return getDistance(gripEnd, clampPoint(getHandleBounds(viewport), gripEnd));
}

/** Flips the compass when its hinge is out of reach and the other side is better. */
export function flipCompassIntoView(pose: CompassPose, viewport: Viewport): CompassPose {
  const flippedPose = { ...pose, isFlipped: !pose.isFlipped };
  const gain = getGripOverflow(pose, viewport) - getGripOverflow(flippedPose, viewport);
  return gain > GRIP_LENGTH_PT ? flippedPose : pose;
}

/** Points the pencil along `rotationDeg`, with the hinge above the tips. */
export function aimCompass(pose: CompassPose, rotationDeg: number): CompassPose {
  return { ...pose, rotationDeg, isFlipped: isLeftward(rotationDeg) };
}
