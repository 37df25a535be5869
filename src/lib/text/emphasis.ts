/** Bundled copy marks point names with asterisks, as in `the midpoint of *AB*`. */
const EMPHASIS_PATTERN = /\*([A-Z]+)\*/g;

export function splitEmphasis(markup: string): { text: string; isEmphasized: boolean }[] {
  return markup
    .split(EMPHASIS_PATTERN)
    .map((text, index) => ({ text, isEmphasized: index % 2 === 1 }));
}

export function stripEmphasis(markup: string): string {
  return markup.replace(EMPHASIS_PATTERN, '$1');
}
