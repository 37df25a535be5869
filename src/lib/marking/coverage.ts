import { getLineParameter } from '../geometry/projection';
import { type CircularCurve, getAngleRange, getSweepDeg, type Segment } from '../geometry/shape';

type Interval = readonly [start: number, end: number];

/** Returns the length of the part of [0, 1] that the union of `intervals` covers. */
function getUnionLength(intervals: Interval[]): number {
  let length = 0;
  let coveredUpTo = 0;
  for (const [start, end] of intervals.sort((a, b) => a[0] - b[0])) {
    length += Math.max(0, Math.min(end, 1) - Math.max(start, coveredUpTo));
    coveredUpTo = Math.max(coveredUpTo, end);
  }
  return length;
}

/** Returns the fraction of `side` that `segments`, which lie along it, cover. */
export function getSegmentCoverage(side: Segment, segments: readonly Segment[]): number {
  return getUnionLength(
    segments.map(({ start, end }) => {
      const parameters = [getLineParameter(side, start), getLineParameter(side, end)];
      return [Math.min(...parameters), Math.max(...parameters)];
    }),
  );
}

/** Returns the fraction of `locus` that `arcs`, which lie on its circle, cover. */
export function getArcCoverage(locus: CircularCurve, arcs: readonly CircularCurve[]): number {
  const [locusStartDeg] = getAngleRange(locus);
  const toFraction = (degrees: number) => (degrees - locusStartDeg) / getSweepDeg(locus);
  return getUnionLength(
    arcs
      .map(getAngleRange)
      .flatMap(([startDeg, endDeg]) =>
        [-360, 0, 360].map((turnDeg): Interval => [
          toFraction(startDeg + turnDeg),
          toFraction(endDeg + turnDeg),
        ]),
      ),
  );
}
