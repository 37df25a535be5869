/** Returns the numbers from `first` to `last`, both included, `step` apart. */
export function createRange(first: number, last: number, step = 1): number[] {
  const length = Math.floor((last - first) / step) + 1;
  return Array.from({ length }, (_, index) => first + index * step);
}
