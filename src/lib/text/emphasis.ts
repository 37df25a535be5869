/** Bundled copy marks point names with asterisks, as in `the midpoint of *AB*`. */

export interface TextRun {
  readonly text: string;
  readonly isEmphasized: boolean;
}

export function splitEmphasis(markup: string): TextRun[] {
  return markup.split('*').map((text, index) => ({ text, isEmphasized: index % 2 === 1 }));
}

export function stripEmphasis(markup: string): string {
  return markup.replaceAll('*', '');
}
