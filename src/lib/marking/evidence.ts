import type { TargetMatch, Tolerances } from './positionRules';
import { memoizeByIdentity } from '../collections/memoize';
import type { ElementList } from '../diagram/diagram';
import { getGivenElements, getShape, getUserElements } from '../diagram/element';
import { intersectCurves } from '../geometry/intersection';
import type { Point } from '../geometry/point';
import { isNearShape } from '../geometry/projection';
import { EXACT_DISTANCE } from '../geometry/scalar';
import {
  type CircularCurve,
  type Curve,
  isCircularCurve,
  isCurve,
  isPointShape,
  type PointShape,
  type Shape,
} from '../geometry/shape';
import { createShapeIndex } from '../geometry/shapeIndex';

/** An arc's centre is on an element when it is within this distance of it, in plane units. */
const CENTER_TOLERANCE = 2;

/** The parts of a diagram that can show how one target was constructed. */
export interface Evidence {
  readonly tolerances: Tolerances;
  readonly givenPoints: readonly Point[];
  readonly givenCurves: readonly Curve[];
  /** User segments and counting arcs, in drawing order, without the answer itself. */
  readonly userCurves: readonly Curve[];
  /** For each user arc, the free user points that existed before it and that it passes through. */
  readonly fittedPoints: ReadonlyMap<Curve, readonly PointShape[]>;
}

export function passesThrough(shape: Shape, point: Point): boolean {
  return isNearShape(shape, point, EXACT_DISTANCE);
}

export function hasEqualRadii(a: CircularCurve, b: CircularCurve): boolean {
  return Math.abs(a.radius - b.radius) <= EXACT_DISTANCE;
}

/** Returns the user's shapes in drawing order, without exact repeats. */
function getDistinctUserShapes(elements: ElementList): Shape[] {
  const shapesByData = new Map<string, Shape>();
  for (const element of getUserElements(elements)) {
    const key = element.data.join();
    if (!shapesByData.has(key)) shapesByData.set(key, getShape(element));
  }
  return [...shapesByData.values()];
}

function findFittedPoints(userShapes: readonly Shape[], givenShapes: readonly Shape[]) {
  const freePoints: PointShape[] = [];
  const fittedPoints = new Map<Curve, PointShape[]>();
  for (const shape of userShapes) {
    if (isCircularCurve(shape)) {
      const points = freePoints.filter((point) => passesThrough(shape, point.position));
      if (points.length > 0) fittedPoints.set(shape, points);
    } else if (
      isPointShape(shape) &&
      !givenShapes.some((given) => passesThrough(given, shape.position))
    ) {
      freePoints.push(shape);
    }
  }
  return fittedPoints;
}

/** Analyses `elements` once and returns a function that gives the evidence for any target. */
export function createEvidenceCollector(elements: ElementList): (match: TargetMatch) => Evidence {
  const givenShapes = getGivenElements(elements).map(getShape);
  const givenCurves = givenShapes.filter(isCurve);
  const givenPoints = givenShapes.filter(isPointShape).map((point) => point.position);
  const userShapes = getDistinctUserShapes(elements);
  const fittedPoints = findFittedPoints(userShapes, givenShapes);

  const findShapesAround = createShapeIndex([...givenShapes, ...userShapes], CENTER_TOLERANCE);

  const findCenterSupport = (arc: CircularCurve, excluded?: ReadonlySet<Shape>) =>
    findShapesAround(arc.center).find(
      (shape) => isNearShape(shape, arc.center, CENTER_TOLERANCE) && !excluded?.has(shape),
    );
  const centerSupports = new Map(
    userShapes.filter(isCircularCurve).map((arc) => [arc, findCenterSupport(arc)]),
  );

  return memoizeByIdentity(({ target, answers }) => {
    const answerSet = new Set(answers);
    const hasSupportedCenter = (arc: CircularCurve) => {
      const support = centerSupports.get(arc);
      return support && (!answerSet.has(support) || findCenterSupport(arc, answerSet));
    };
    // An arc from a centre on nothing is decoration, unless it was opened to a given point.
    const isCounting = (arc: CircularCurve) =>
      hasSupportedCenter(arc) || givenPoints.some((point) => passesThrough(arc, point));
    const userCurves = userShapes
      .filter(isCurve)
      .filter((curve) => !answerSet.has(curve) && (curve.type === 'segment' || isCounting(curve)));
    return { tolerances: target, givenPoints, givenCurves, userCurves, fittedPoints };
  });
}

/** Tests for two arcs of unequal radii that were both opened to the same free user point. */
function wereFittedToPoint({ fittedPoints }: Evidence, a: Curve, b: Curve): boolean {
  if (a.type === 'segment' || b.type === 'segment' || hasEqualRadii(a, b)) return false;
  return fittedPoints.get(a)?.some((point) => fittedPoints.get(b)?.includes(point)) ?? false;
}

/** Returns the crossings of two counting curves that are candidates for construction points. */
export function getCandidateCrossings(evidence: Evidence, a: Curve, b: Curve): Point[] {
  return wereFittedToPoint(evidence, a, b) ? [] : intersectCurves(a, b);
}
