import { z } from 'zod';

import { decodeSegment, elementSchema } from '../diagram/element';

export const TOPICS = [
  'perpBisector',
  'angleBisector',
  'perpFromPoint',
  'copyAngle',
  'angle60',
  'angle90',
  'triangle',
  'locus',
  'mixed',
] as const;

export const videoIdSchema = z.enum([
  'perpBisector',
  'angleBisector',
  'perpFromPoint',
  'copyAngle',
  'angle60',
  'protractor',
]);

/** Given elements predate every user element. */
const GIVEN_CREATED_AT = new Date(0).toISOString();

const number = z.number();
const pointSchema = z.tuple([number, number]).transform(([x, y]) => ({ x, y }));
const twoPointsSchema = z.tuple([number, number, number, number]);
const segmentSchema = twoPointsSchema.transform(decodeSegment);
const angleSchema = z.strictObject({ from: pointSchema, vertex: pointSchema, to: pointSchema });

/** What a teacher would draw on a correct figure. */
const annotationSchema = z.discriminatedUnion('kind', [
  angleSchema.extend({ kind: z.literal('angleSize') }),
  z.strictObject({ kind: z.literal('equalAngles'), angles: z.array(angleSchema) }),
  z.strictObject({
    kind: z.enum(['equalLengths', 'parallelLines']),
    segments: z.array(segmentSchema),
  }),
]);

const targetBaseSchema = z.strictObject({
  /** The subject of the hint: "<name> is not yet in the right place." */
  name: z.string(),
  toleranceDist: number.positive().default(2),
  toleranceAngle: number.positive().default(1),
  requiresArcs: z.boolean(),
  /** For an arm of an angle: the vertex, then a point on the other arm. */
  baseArm: segmentSchema.optional(),
  annotations: z.array(annotationSchema).default([]),
});

const targetSchema = z.discriminatedUnion('kind', [
  targetBaseSchema.extend({ kind: z.enum(['line', 'ray', 'segment']), geometry: twoPointsSchema }),
  targetBaseSchema.extend({ kind: z.literal('point'), geometry: z.tuple([number, number]) }),
  targetBaseSchema.extend({
    kind: z.literal('circle'),
    geometry: z.tuple([number, number, number]),
    radiusHint: z.string(),
  }),
  targetBaseSchema.extend({
    kind: z.literal('arc'),
    geometry: z.tuple([number, number, number, number, number]),
    radiusHint: z.string(),
  }),
  targetBaseSchema.extend({
    kind: z.literal('angleValue'),
    geometry: z.tuple([number]),
    baseArm: segmentSchema,
  }),
]);

const targetSetSchema = z.array(targetSchema).min(1);

const givenSchema = z
  .array(z.looseObject({}))
  .transform((elements): unknown =>
    elements.map((element, index) => ({
      ...element,
      id: `given-${index}`,
      given: true,
      createdAt: GIVEN_CREATED_AT,
    })),
  )
  .pipe(z.array(elementSchema));

export const questionSchema = z.strictObject({
  id: z.string(),
  number: z.int().positive(),
  title: z.string(),
  topic: z.enum(TOPICS),
  prompt: z.string(),
  successMessage: z.string(),
  videoId: videoIdSchema.nullable(),
  given: givenSchema,
  targets: targetSetSchema,
  alternativeTargets: z.array(targetSetSchema).default([]),
});

export type Question = z.infer<typeof questionSchema>;
export type Target = z.infer<typeof targetSchema>;
export type Annotation = z.infer<typeof annotationSchema>;
export type Angle = z.infer<typeof angleSchema>;
export type Topic = Question['topic'];
export type VideoId = z.infer<typeof videoIdSchema>;
