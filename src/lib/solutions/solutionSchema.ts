import { z } from 'zod';

const pointName = z.string().length(1);
/** The name of an arc, two point names for the line through them, or `circle` for the given one. */
const curveName = z.string();

const actionSchema = z.discriminatedUnion('type', [
  z.strictObject({
    type: z.literal('setRadius'),
    center: pointName,
    radius: z.number().positive(),
  }),
  z.strictObject({ type: z.literal('copyRadius'), center: pointName, to: pointName }),
  z.strictObject({
    type: z.literal('drawArc'),
    name: curveName.optional(),
    center: pointName,
    fromDeg: z.number(),
    toDeg: z.number(),
  }),
  z.strictObject({
    /** A named crossing is only a label. A marked one is a point that the student places. */
    type: z.enum(['nameCrossing', 'markCrossing']),
    name: pointName,
    of: z.tuple([curveName, curveName]),
    /** Required when the two curves cross twice. */
    side: z.enum(['top', 'bottom', 'left', 'right']).optional(),
  }),
  z.strictObject({
    type: z.literal('ruleLine'),
    through: z.tuple([pointName, pointName]),
    /** Length drawn before the first point and after the second. */
    extend: z.tuple([z.number(), z.number()]).default([0, 0]),
  }),
  z.strictObject({
    type: z.literal('measureAngle'),
    vertex: pointName,
    arm: pointName,
    /** Anticlockwise on screen from the arm; negative for clockwise. */
    degrees: z.number(),
    /** Names the point to place at that angle. */
    mark: pointName.optional(),
  }),
]);

export const solutionSchema = z.strictObject({
  questionId: z.string(),
  steps: z
    .array(
      z.strictObject({
        caption: z.string(),
        reason: z.string(),
        actions: z.array(actionSchema).min(1),
      }),
    )
    .min(1),
});

export type Solution = z.infer<typeof solutionSchema>;
export type SolutionAction = z.infer<typeof actionSchema>;
