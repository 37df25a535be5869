import type { AppPage } from './AppPage';
import { getPolarPoint, subtractPoints } from '../../src/lib/geometry/point';
import { A, B } from '../../test/support/ToolDriver';

/** Where arcs of radius 300 from A and B cross, in question 1. */
export const UPPER_CROSSING = { x: 500, y: 151.4 };
export const LOWER_CROSSING = { x: 500, y: 598.6 };

/** Solves question 1 in ten gestures, from the state that it opens in. */
export async function bisectWithShortcuts(app: AppPage) {
  await app.tapPlane(A);
  await app.dragHandle(
    'compass-radius-handle',
    subtractPoints(getPolarPoint(A, 300, -60), getPolarPoint(A, 150, 0)),
  );
  await app.rotateHandle('compass-sweep-handle', A, 120);
  await app.tapPlane(B);
  await app.tapPlane(getPolarPoint(B, 400, 120));
  await app.rotateHandle('compass-sweep-handle', B, 120);
  await app.tapButton('Ruler');
  await app.tapPlane(UPPER_CROSSING);
  await app.tapPlane(LOWER_CROSSING);
  await app.dragPlane(UPPER_CROSSING, LOWER_CROSSING);
}
