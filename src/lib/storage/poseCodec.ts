import { z } from 'zod';

import { parseVersioned, serializeVersioned } from './versionedJson';
import { MAX_COMPASS_RADIUS, MIN_COMPASS_RADIUS } from '../../constants/limits';
import type { Pose } from '../geometry/pose';
import { isOnPlane } from '../geometry/rectangle';
import type { InstrumentName, InstrumentPoses } from '../instruments/poses';

const recordSchema = z.object({ x: z.number(), y: z.number(), rotationDeg: z.number() });

const storedPosesSchema = z.object({
  poses: z
    .tuple([
      recordSchema.extend({ tool: z.literal('ruler'), isFlipped: z.boolean() }),
      recordSchema.extend({
        tool: z.literal('compass'),
        isFlipped: z.boolean(),
        compassRadius: z.number().min(MIN_COMPASS_RADIUS).max(MAX_COMPASS_RADIUS),
      }),
      recordSchema.extend({ tool: z.literal('protractor') }),
    ])
    .refine((records) => records.every(isOnPlane)),
});

export function serializePoses(diagramId: string, poses: InstrumentPoses): string {
  const toRecord = (tool: InstrumentName) => {
    const { position, rotationDeg } = poses[tool];
    return { diagramId, tool, ...position, rotationDeg, compassRadius: null };
  };
  const { ruler, compass } = poses;
  return serializeVersioned({
    poses: [
      { ...toRecord('ruler'), isFlipped: ruler.isFlipped },
      { ...toRecord('compass'), isFlipped: compass.isFlipped, compassRadius: compass.radius },
      toRecord('protractor'),
    ],
  });
}

function toPose({ x, y, rotationDeg }: z.infer<typeof recordSchema>): Pose {
  return { position: { x, y }, rotationDeg };
}

/** Returns undefined when `text` is null or corrupt. */
export function parsePoses(text: string | null): InstrumentPoses | undefined {
  const stored = parseVersioned(text, storedPosesSchema);
  if (!stored) return undefined;
  const [ruler, compass, protractor] = stored.poses;
  return {
    ruler: { ...toPose(ruler), isFlipped: ruler.isFlipped },
    compass: { ...toPose(compass), isFlipped: compass.isFlipped, radius: compass.compassRadius },
    protractor: toPose(protractor),
  };
}
