import type { Draft } from './toolState';
import type { ElementList } from '../diagram/diagram';
import { getDistance, type Point } from '../geometry/point';
import { overlapsShape, PLANE_BOUNDS } from '../geometry/rectangle';
import { EXACT_DISTANCE } from '../geometry/scalar';
import { createPointShape, type Shape } from '../geometry/shape';
import { getSnapSources } from '../snapping/snapPoints';

/** Drafts `shape`, unless none of it would be on the plane where it can be seen and erased. */
export function createShapeDraft(shape: Shape): Draft {
  return overlapsShape(PLANE_BOUNDS, shape)
    ? { edit: { type: 'add', shape } }
    : { rejection: 'outsidePlane' };
}

/** Drafts a point under the magnifier, unless there is already one at `position`. */
export function createPointDraft(elements: ElementList, position: Point): Draft {
  const isDuplicate = getSnapSources(elements).points.some(
    (point) => getDistance(point, position) <= EXACT_DISTANCE,
  );
  if (isDuplicate) return { magnifiedPoint: position };
  return { ...createShapeDraft(createPointShape(position)), magnifiedPoint: position };
}
