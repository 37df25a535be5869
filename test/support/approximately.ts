/** Replaces every number in `expected` with a matcher that allows for floating-point error. */
export function approximately(expected, digitCount = 6) {
  if (typeof expected === 'number') return expect.closeTo(expected, digitCount);
  if (Array.isArray(expected)) return expected.map((item) => approximately(item, digitCount));
  if (typeof expected !== 'object') return expected;
  return Object.fromEntries(
    Object.entries(expected).map(([key, value]) => [key, approximately(value, digitCount)]),
  );
}
