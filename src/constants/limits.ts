/** Size of the drawing plane, in plane units. */
export const PLANE_WIDTH = 1000;
export const PLANE_HEIGHT = 750;

export const MAX_USER_ELEMENT_COUNT = 500;
export const MAX_UNDO_STEP_COUNT = 50;
export const MAX_CANVAS_COUNT = 200;
export const MAX_CANVAS_NAME_LENGTH = 40;
export const MAX_POINT_LABEL_LENGTH = 3;

/** Compass radius range and ruler scale length, in plane units. */
export const MIN_COMPASS_RADIUS = 5;
export const MAX_COMPASS_RADIUS = 900;
export const RULER_LENGTH = 800;

export const MIN_ZOOM = 1;
export const MAX_ZOOM = 6;

export const AUTOSAVE_DELAY_MS = 500;
