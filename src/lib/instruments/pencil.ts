import { getPolarPoint } from '../geometry/point';
import type { Pose } from '../geometry/pose';
import { createSegment, type Segment } from '../geometry/shape';

export const PENCIL_LENGTH_PT = 70;

/** Returns the pencil's centre line on screen, from its tip to its eraser. */
export function getPencilAxis({ position, rotationDeg }: Pose, sizeScale: number): Segment {
  return createSegment(
    position,
    getPolarPoint(position, PENCIL_LENGTH_PT * sizeScale, rotationDeg),
  );
}
