import type { Size } from '../geometry/rectangle';
import type { Viewport } from '../geometry/viewport';

/** Everything that decides how the plane and the instruments appear on screen. */
export interface Display {
  readonly viewport: Viewport;
  readonly isLeftHanded: boolean;
  readonly isProjectorMode: boolean;
}

export type DisplayOptions = Omit<Display, 'viewport'>;

const MIN_TABLET_AREA_PT = 500;
const TABLET_SCALE = 4 / 3;
const PROJECTOR_SCALE = 1.5;

/** Returns the factor for instrument and handle sizes in a drawing area of this size. */
export function getSizeScale({ width, height }: Size): number {
  return Math.min(width, height) >= MIN_TABLET_AREA_PT ? TABLET_SCALE : 1;
}

/** Returns the factor for stroke widths and label sizes. */
export function getInkScale({ viewport, isProjectorMode }: Display): number {
  return getSizeScale(viewport) * (isProjectorMode ? PROJECTOR_SCALE : 1);
}
