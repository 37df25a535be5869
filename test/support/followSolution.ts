import { getSolutionOperations } from './diagrams';
import type { ToolDriver } from './ToolDriver';
import { createRange } from '../../src/lib/collections/createRange';
import { getRotationDeg } from '../../src/lib/geometry/angle';
import {
  getMidpoint,
  getPolarPoint,
  type Point,
  subtractPoints,
} from '../../src/lib/geometry/point';
import { getDistanceToLine, isNearShape } from '../../src/lib/geometry/projection';
import { isOnPlane } from '../../src/lib/geometry/rectangle';
import { getDefiningPoints, isPointShape, type Segment } from '../../src/lib/geometry/shape';
import { getPencilTip } from '../../src/lib/instruments/compassLayout';
import { getRulerEdge } from '../../src/lib/instruments/rulerLayout';
import type { OperationOf } from '../../src/lib/playback/script';
import { getSnapDistance } from '../../src/lib/snapping/snapDistances';
import { findSnapPoint, isSnapPoint } from '../../src/lib/snapping/snapPoints';

/** A student starts and ends an arc a little beyond where it is needed. */
const ARC_MARGIN_DEG = 6;

function setRadius(driver: ToolDriver, { center, radius, tip }: OperationOf<'setRadius'>) {
  driver.selectTool('compass');
  if (tip) {
    driver.tap(center);
    driver.dragHandle(
      'compass-radius-handle',
      subtractPoints(tip, getPencilTip(driver.poses.compass)),
    );
  } else {
    driver.send({ type: 'setRadius', radius });
  }
}

/** Taps the furthest empty paper in the direction that the pencil should face. */
function aimPencil(driver: ToolDriver, directionDeg: number) {
  const { elements, viewport, poses } = driver.state;
  const tapPosition = createRange(60, 700, 20)
    .map((distance) => getPolarPoint(poses.compass.position, distance, directionDeg))
    .findLast(
      (point) =>
        isOnPlane(point) && !findSnapPoint(elements, point, 1.6 * getSnapDistance(viewport)),
    );
  if (!tapPosition) throw new Error(`There is no empty paper at ${directionDeg}° from the needle`);
  driver.tap(tapPosition);
}

function drawArc(driver: ToolDriver, { center, fromDeg, toDeg }: OperationOf<'drawArc'>) {
  const marginDeg = Math.sign(toDeg - fromDeg) * ARC_MARGIN_DEG;
  driver.selectTool('compass');
  driver.tap(center);
  aimPencil(driver, fromDeg - marginDeg);
  driver.sweep(
    getRotationDeg(driver.poses.compass.rotationDeg, fromDeg) + toDeg - fromDeg + marginDeg,
  );
}

/**
 * The protractor is sized for the screen, so its mark is further along the ray than in playback.
 */
function findDrawnPoint(driver: ToolDriver, point: Point, line: Segment): Point {
  if (isSnapPoint(driver.state.elements, point)) return point;
  const marks = driver.shapes.filter(isPointShape).map(({ position }) => position);
  return marks.find((mark) => getDistanceToLine(line, mark) < 1) ?? point;
}

function ruleLine(driver: ToolDriver, { alignment, segment }: OperationOf<'ruleLine'>) {
  driver.selectTool('ruler');
  driver.tap(findDrawnPoint(driver, alignment.start, alignment));
  driver.tap(findDrawnPoint(driver, alignment.end, alignment));
  const { ruler } = driver.poses;
  if (!getDefiningPoints(segment).every((end) => isNearShape(getRulerEdge(ruler), end, 1))) {
    driver.dragBy(
      driver.getRulerBodyCenter(),
      subtractPoints(getMidpoint(segment.start, segment.end), ruler.position),
    );
  }
  driver.drag(segment.start, segment.end);
}

function measureAngle(driver: ToolDriver, { vertex, angle, label }: OperationOf<'measureAngle'>) {
  driver.selectTool('protractor');
  driver.tap(vertex);
  if (!label) return;
  driver.send({ type: 'setMarkAngle', degrees: Math.abs(angle.sweepDeg) });
  driver.send({ type: 'addAngleMark' });
}

/**
 * Carries out a question's worked solution with only the gestures and controls that a student has.
 */
export function followSolution(driver: ToolDriver, questionNumber: number) {
  for (const operation of getSolutionOperations(questionNumber)) {
    if (operation.type === 'setRadius') setRadius(driver, operation);
    else if (operation.type === 'drawArc') drawArc(driver, operation);
    else if (operation.type === 'ruleLine') ruleLine(driver, operation);
    else if (operation.type === 'measureAngle') measureAngle(driver, operation);
    else {
      driver.selectTool('point');
      driver.tap(operation.position);
    }
  }
}
