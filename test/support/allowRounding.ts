/** Replaces every number in `expected` with a matcher that allows for floating-point error. */
export function allowRounding(expected, digitCount = 6) {
  if (typeof expected === 'number') return expect.closeTo(expected, digitCount);
  if (Array.isArray(expected)) return expected.map((item) => allowRounding(item, digitCount));
  if (typeof expected !== 'object') return expected;
  return Object.fromEntries(
    Object.entries(expected).map(([key, value]) => [key, allowRounding(value, digitCount)]),
  );
}
