import type { Shape } from '../geometry/shape';

/** One change to a diagram's user elements, which is also one undo step. */
export type ElementEdit =
  | { readonly type: 'add'; readonly shape: Shape }
  | { readonly type: 'remove'; readonly elementId: string }
  | { readonly type: 'move'; readonly elementId: string; readonly shape: Shape }
  | { readonly type: 'label'; readonly elementId: string; readonly label: string | undefined };
