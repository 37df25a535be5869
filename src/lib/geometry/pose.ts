import { addPoints, ORIGIN, type Point, rotatePoint, subtractPoints } from './point';

/** A local coordinate system: its origin and the direction of its x axis. */
export interface Pose {
  readonly position: Point;
  readonly rotationDeg: number;
}

export function toLocalPoint(pose: Pose, point: Point): Point {
  return rotatePoint(subtractPoints(point, pose.position), ORIGIN, -pose.rotationDeg);
}

export function fromLocalPoint(pose: Pose, localPoint: Point): Point {
  return addPoints(pose.position, rotatePoint(localPoint, ORIGIN, pose.rotationDeg));
}
