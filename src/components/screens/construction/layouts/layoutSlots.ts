import type { ReactNode } from 'react';

/** The parts of the Construction screen that each layout arranges. */
export interface LayoutSlots {
  readonly topBar: ReactNode;
  /** Absent on a canvas. */
  readonly prompt: ReactNode;
  /** The banner and the toast. They must neither resize the drawing area nor cover the plane. */
  readonly messages: ReactNode;
  readonly drawingArea: ReactNode;
  readonly options: ReactNode;
  readonly tray: ReactNode;
}
