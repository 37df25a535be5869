import { getQuestion } from './diagrams';
import { getShape } from '../../src/lib/diagram/element';
import { intersectExtendedCurves } from '../../src/lib/geometry/intersection';
import { getDistance, interpolatePoints } from '../../src/lib/geometry/point';
import { createCircle, createPointShape, createSegment } from '../../src/lib/geometry/shape';

/**
 * Runs `method` with a question's given points by label and with drawing functions, and returns
 * the shapes that it drew. `intersect` lists crossings from the top down, then from left to right.
 */
export function constructShapes(questionNumber, method) {
  const shapes = [];
  const addShape = (shape) => {
    shapes.push(shape);
    return shape;
  };
  const drawCircle = (center, radiusOrPoint) =>
    addShape(
      createCircle(
        center,
        typeof radiusOrPoint === 'number' ? radiusOrPoint : getDistance(center, radiusOrPoint),
      ),
    );
  const drawLine = (from, through, lengthRatio = 1) =>
    addShape(createSegment(from, interpolatePoints(from, through, lengthRatio)));
  const intersect = (a, b) =>
    intersectExtendedCurves(a, b).sort((p, q) => Math.round(p.y - q.y) || p.x - q.x);
  const drawBisector = (a, b, radius, lengthRatio) =>
    drawLine(...intersect(drawCircle(a, radius), drawCircle(b, radius)), lengthRatio);
  const markPoint = (position) => addShape(createPointShape(position));

  const given = getQuestion(questionNumber).given.map((element) =>
    element.label ? [element.label, getShape(element).position] : [element.type, getShape(element)],
  );
  method({
    ...Object.fromEntries(given),
    drawCircle,
    drawLine,
    drawBisector,
    markPoint,
    intersect,
  });
  return shapes;
}
