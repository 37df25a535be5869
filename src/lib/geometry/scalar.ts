/** Distance, in plane units, below which two positions are the same. */
export const EPSILON = 1e-3;

/** Distance, in plane units, within which a curve passes exactly through a constructed point. */
export const EXACT_DISTANCE = 0.01;

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function interpolate(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

export function roundToStep(value: number, step: number): number {
  return Math.round(value / step) * step;
}
