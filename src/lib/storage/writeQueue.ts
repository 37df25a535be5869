import type { KeyValueStorage } from './keyValueStorage';
import { AUTOSAVE_DELAY_MS } from '../../constants/limits';

export interface WriteQueue {
  /** Replaces any pending operation on `key`. `serialize` runs when the write does. */
  scheduleWrite(key: string, serialize: () => string): void;
  scheduleRemoval(key: string): void;
  /** Runs the pending operations now. It never rejects. */
  flush(): Promise<void>;
}

/**
 * Debounces storage operations and runs them one at a time, in the order they were scheduled.
 * An operation that fails stays pending, so the next change or flush retries it.
 */
export function createWriteQueue(storage: KeyValueStorage, onFailure: () => void): WriteQueue {
  const pendingOperations = new Map<string, () => Promise<void>>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastFlush = Promise.resolve();

  async function runPendingOperations() {
    let hasFailed = false;
    for (const [key, operation] of [...pendingOperations]) {
      try {
        await operation();
        if (pendingOperations.get(key) === operation) pendingOperations.delete(key);
      } catch {
        hasFailed = true;
      }
    }
    if (hasFailed) onFailure();
  }

  function flush() {
    clearTimeout(timer);
    lastFlush = lastFlush.then(runPendingOperations);
    return lastFlush;
  }

  function scheduleOperation(key: string, operation: () => Promise<void>) {
    // Deleting first moves the key to the end of the map's order.
    pendingOperations.delete(key);
    pendingOperations.set(key, operation);
    clearTimeout(timer);
    timer = setTimeout(flush, AUTOSAVE_DELAY_MS);
  }

  return {
    scheduleWrite: (key, serialize) => scheduleOperation(key, () => storage.set(key, serialize())),
    scheduleRemoval: (key) => scheduleOperation(key, () => storage.remove(key)),
    flush,
  };
}
