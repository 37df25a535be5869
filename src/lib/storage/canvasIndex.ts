import { z } from 'zod';

import { parseDiagram } from './diagramCodec';
import type { KeyValueStorage } from './keyValueStorage';
import { CANVAS_INDEX_KEY, extractCanvasIds, getDiagramKey } from './storageKeys';
import { parseVersioned, serializeVersioned } from './versionedJson';
import { diagramHeaderSchema } from '../diagram/diagram';

const entrySchema = diagramHeaderSchema.pick({ id: true, name: true, updatedAt: true });
const storedIndexSchema = z.object({ canvases: z.array(entrySchema) });

export type CanvasEntry = Readonly<z.infer<typeof entrySchema>>;

export function toCanvasEntry({ id, name, updatedAt }: CanvasEntry): CanvasEntry {
  return { id, name, updatedAt };
}

export function serializeCanvasIndex(canvases: readonly CanvasEntry[]): string {
  return serializeVersioned({ canvases });
}

/**
 * Returns one entry for each stored canvas diagram. The index is only a cache of their names and
 * times, so an interrupted write or a corrupt index hides no canvas and leaves no broken row.
 * `createFallbackEntry` describes a canvas that is missing from the index and is itself corrupt.
 */
export async function readCanvasEntries(
  storage: KeyValueStorage,
  createFallbackEntry: (canvasId: string) => CanvasEntry,
): Promise<{ entries: CanvasEntry[]; isIndexStale: boolean }> {
  const [indexText, keys] = await Promise.all([storage.get(CANVAS_INDEX_KEY), storage.listKeys()]);
  const indexedEntries = parseVersioned(indexText, storedIndexSchema)?.canvases ?? [];
  const entriesById = new Map(indexedEntries.map((entry) => [entry.id, entry]));

  async function recoverEntry(canvasId: string): Promise<CanvasEntry> {
    const diagram = parseDiagram(await storage.get(getDiagramKey(canvasId)));
    return diagram ? toCanvasEntry(diagram) : createFallbackEntry(canvasId);
  }

  const canvasIds = extractCanvasIds(keys);
  return {
    entries: await Promise.all(canvasIds.map((id) => entriesById.get(id) ?? recoverEntry(id))),
    isIndexStale:
      canvasIds.length !== indexedEntries.length || canvasIds.some((id) => !entriesById.has(id)),
  };
}
