import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

import { PLANE_HEIGHT, PLANE_WIDTH } from '../../src/constants/limits';
import { interpolate } from '../../src/lib/geometry/scalar';
import {
  createArc,
  createCircle,
  createPointShape,
  createSegment,
  type Shape,
} from '../../src/lib/geometry/shape';

export type Random = (min: number, max: number) => number;

export function createRandom(seed: number): Random {
  const generator = xoroshiro128plus(seed);
  // Neighbouring seeds start with similar outputs.
  generator.jump();
  return (min, max) => interpolate(min, max, uniformFloat64(generator));
}

export function createRandomPoint(random: Random) {
  return { x: random(0, PLANE_WIDTH), y: random(0, PLANE_HEIGHT) };
}

/** Returns segments, arcs, circles and points in the ratio 2:2:1:1, spread over the plane. */
export function createRandomShapes(count: number, seed: number): Shape[] {
  const random = createRandom(seed);
  const createPoint = () => createRandomPoint(random);
  return Array.from({ length: count }, (_, index) => {
    const startDeg = random(0, 360);
    if (index % 3 === 0) return createSegment(createPoint(), createPoint());
    if (index % 3 === 1) {
      return createArc(createPoint(), random(40, 400), startDeg, startDeg + random(20, 200));
    }
    return index % 2 === 0
      ? createCircle(createPoint(), random(20, 300))
      : createPointShape(createPoint());
  });
}
