import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { MAX_CANVAS_NAME_LENGTH, MAX_POINT_LABEL_LENGTH } from '../../constants/limits';

export type Validation<Value, Problem> = { readonly value: Value } | { readonly problem: Problem };

export interface NumberRange {
  readonly min: number;
  readonly max: number;
}

/** White space, and the zero-width and direction marks that pasted text often carries. */
const BLANK_PATTERN = /^[\s\u00AD\u200B-\u200F\u2060]*$/;
const DECIMAL_PATTERN = /^(\d+(?:[.,]\d*)?)\s*°?$/;

/** Splits into user-perceived characters, so an emoji or an accented letter counts once. */
function splitCharacters(text: string): string[] {
  return [...splitGraphemes(text)];
}

export function countCharacters(text: string): number {
  return splitCharacters(text).length;
}

export function truncateCharacters(text: string, maxCount: number): string {
  return splitCharacters(text).slice(0, maxCount).join('');
}

function toSingleLine(text: string): string {
  return text.replace(/[\t\r\n]+/g, ' ').trim();
}

export function validateCanvasName(text: string): Validation<string, 'empty' | 'tooLong'> {
  const value = toSingleLine(text);
  if (BLANK_PATTERN.test(value)) return { problem: 'empty' };
  return countCharacters(value) > MAX_CANVAS_NAME_LENGTH ? { problem: 'tooLong' } : { value };
}

/** A blank label is valid and removes the point's name. */
export function validatePointLabel(text: string): Validation<string | undefined, 'tooLong'> {
  const value = toSingleLine(text);
  if (BLANK_PATTERN.test(value)) return { value: undefined };
  return countCharacters(value) > MAX_POINT_LABEL_LENGTH ? { problem: 'tooLong' } : { value };
}

/** Accepts a decimal point or a decimal comma, and a trailing degree sign. */
export function validateNumber(
  text: string,
  { min, max }: NumberRange,
): Validation<number, 'outOfRange'> {
  const digits = DECIMAL_PATTERN.exec(text.trim())?.[1];
  const value = Number(digits?.replace(',', '.'));
  return value >= min && value <= max ? { value } : { problem: 'outOfRange' };
}
