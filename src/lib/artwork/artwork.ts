import type { fontFamilies } from '../../constants/theme';
import type { Point } from '../geometry/point';
import type { Pose } from '../geometry/pose';

/** SVG presentation attributes. A path has round caps and joins, and no fill unless given one. */
export interface PathStyle {
  readonly fill?: string;
  readonly fillOpacity?: number;
  readonly stroke?: string;
  readonly strokeWidth?: number;
  readonly strokeOpacity?: number;
  readonly strokeDasharray?: string;
}

export interface PathNode {
  readonly kind: 'path';
  readonly d: string;
  readonly style: PathStyle;
}

export interface TextStyle {
  readonly font: keyof typeof fontFamilies;
  readonly fontSize: number;
  readonly fill: string;
}

/** Text centred on the origin of `pose`. */
export interface TextNode {
  readonly kind: 'text';
  readonly text: string;
  readonly pose: Pose;
  readonly style: TextStyle;
}

/** Children drawn in the local coordinates of `pose`, magnified by `scale`. */
export interface GroupNode {
  readonly kind: 'group';
  readonly pose: Pose;
  readonly scale: number;
  readonly children: Artwork;
}

export type ArtworkNode = PathNode | TextNode | GroupNode;

/** A picture as plain data, in screen points and in painting order. */
export type Artwork = readonly ArtworkNode[];

export function createPath(d: string, style: PathStyle): PathNode {
  return { kind: 'path', d, style };
}

export function createText(
  text: string,
  center: Point,
  style: TextStyle,
  rotationDeg = 0,
): TextNode {
  return { kind: 'text', text, pose: { position: center, rotationDeg }, style };
}

export function createGroup(pose: Pose, children: Artwork, scale = 1): GroupNode {
  return { kind: 'group', pose, scale, children };
}

export function formatTransform({ position: { x, y }, rotationDeg }: Pose, scale = 1): string {
  return `translate(${x.toFixed(2)} ${y.toFixed(2)}) rotate(${rotationDeg.toFixed(3)}) scale(${scale})`;
}

const INTER_CAP_HEIGHT_RATIO = 0.727;

/**
 * Returns the distance from a text's centre down to its baseline; native SVG cannot centre text.
 */
export function getBaselineOffset(fontSize: number): number {
  return (fontSize * INTER_CAP_HEIGHT_RATIO) / 2;
}
