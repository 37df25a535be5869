import { z } from 'zod';

import { memoizeByIdentity } from '../collections/memoize';
import {
  createCircle,
  createPointShape,
  createSegment,
  type Segment,
  type Shape,
} from '../geometry/shape';

const coordinate = z.number();
const radius = z.number().positive();
const degrees = z.number();

const metadataSchema = z.object({
  id: z.string(),
  given: z.boolean(),
  createdAt: z.string(),
  label: z.string().optional(),
});

export const elementSchema = z.discriminatedUnion('type', [
  metadataSchema.extend({
    type: z.literal('point'),
    data: z.tuple([coordinate, coordinate]),
  }),
  metadataSchema.extend({
    type: z.literal('segment'),
    data: z.tuple([coordinate, coordinate, coordinate, coordinate]),
  }),
  metadataSchema.extend({
    type: z.literal('circle'),
    data: z.tuple([coordinate, coordinate, radius]),
  }),
  metadataSchema.extend({
    type: z.literal('arc'),
    data: z.tuple([coordinate, coordinate, radius, degrees, degrees]),
  }),
]);

type ElementMetadata = z.infer<typeof metadataSchema>;

/** Elements are immutable: an edit replaces the object, so identity implies equal content. */
export type DiagramElement = Readonly<z.infer<typeof elementSchema>>;

/** Keeps each element type paired with its own `data` layout. */
type ShapeData<Element> = Element extends DiagramElement ? Pick<Element, 'type' | 'data'> : never;

export function createElement(shape: Shape, metadata: ElementMetadata): DiagramElement {
  switch (shape.type) {
    case 'point':
      return { ...metadata, type: 'point', data: [shape.position.x, shape.position.y] };
    case 'segment': {
      const { start, end } = shape;
      return { ...metadata, type: 'segment', data: [start.x, start.y, end.x, end.y] };
    }
    case 'circle':
      return { ...metadata, type: 'circle', data: [shape.center.x, shape.center.y, shape.radius] };
    case 'arc': {
      const { center, startDeg, endDeg } = shape;
      return {
        ...metadata,
        type: 'arc',
        data: [center.x, center.y, shape.radius, startDeg, endDeg],
      };
    }
  }
}

export function decodeSegment([x1, y1, x2, y2]: readonly [
  number,
  number,
  number,
  number,
]): Segment {
  return createSegment({ x: x1, y: y1 }, { x: x2, y: y2 });
}

export function decodeShape({ type, data }: ShapeData<DiagramElement>): Shape {
  const firstPoint = { x: data[0], y: data[1] };
  switch (type) {
    case 'point':
      return createPointShape(firstPoint);
    case 'segment':
      return decodeSegment(data);
    case 'circle':
      return createCircle(firstPoint, data[2]);
    case 'arc':
      return { type, center: firstPoint, radius: data[2], startDeg: data[3], endDeg: data[4] };
  }
}

/** Returns the element's geometry. The same element always gives the same object. */
export const getShape = memoizeByIdentity(decodeShape);

export const getShapes = memoizeByIdentity(
  (elements: readonly DiagramElement[]): readonly Shape[] => elements.map(getShape),
);

export function getUserElements(elements: readonly DiagramElement[]): DiagramElement[] {
  return elements.filter((element) => !element.given);
}

export function getGivenElements(elements: readonly DiagramElement[]): DiagramElement[] {
  return elements.filter((element) => element.given);
}
