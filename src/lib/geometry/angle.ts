/** Angles are in degrees and run from +x towards +y, which is clockwise on screen. */

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

/** Returns the equivalent angle in [0, 360). */
export function normalizeDeg(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

/** Returns the shortest signed rotation from `fromDeg` to `toDeg`, in (-180, 180]. */
export function getRotationDeg(fromDeg: number, toDeg: number): number {
  const rotationDeg = normalizeDeg(toDeg - fromDeg);
  return rotationDeg > 180 ? rotationDeg - 360 : rotationDeg;
}

/** Returns the shortest signed rotation between two undirected lines, in (-90, 90]. */
export function getLineRotationDeg(fromDeg: number, toDeg: number): number {
  return getRotationDeg(2 * fromDeg, 2 * toDeg) / 2;
}

/** Tests whether the direction has a negative x component. */
export function isLeftward(directionDeg: number): boolean {
  return Math.abs(getRotationDeg(0, directionDeg)) > 90;
}
