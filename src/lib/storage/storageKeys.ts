const DIAGRAM_KEY_PREFIX = 'diagram:';

export const CANVAS_ID_PREFIX = 'canvas-';
export const CANVAS_INDEX_KEY = 'canvasIndex';
export const SETTINGS_KEY = 'settings';

export function getDiagramKey(diagramId: string): string {
  return `${DIAGRAM_KEY_PREFIX}${diagramId}`;
}

export function getToolPoseKey(diagramId: string): string {
  return `toolpose:${diagramId}`;
}

export function extractCanvasIds(keys: readonly string[]): string[] {
  return keys
    .filter((key) => key.startsWith(getDiagramKey(CANVAS_ID_PREFIX)))
    .map((key) => key.slice(DIAGRAM_KEY_PREFIX.length));
}
