import type { KeyValueStorage } from './keyValueStorage';
import { AUTOSAVE_DELAY_MS } from '../../constants/limits';

/** Produces the value to store when the write runs, or null to remove the key. */
type PendingValue = () => string | null;

export interface WriteQueue {
  /** Replaces any pending operation on `key`. */
  scheduleWrite(key: string, getValue: PendingValue): void;
  scheduleRemoval(key: string): void;
  /** Reads the value that `key` will have once the pending operations have succeeded. */
  readLatest(key: string): Promise<string | null>;
  /** Runs the pending operations now. It never rejects. */
  flush(): Promise<void>;
}

/**
 * Debounces storage operations and runs them one at a time, in the order they were scheduled.
 * An operation that fails stays pending, so the next change or flush retries it.
 */
export function createWriteQueue(storage: KeyValueStorage, onFailure: () => void): WriteQueue {
  const pendingValues = new Map<string, PendingValue>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastFlush = Promise.resolve();

  async function runPendingOperations() {
    let hasFailed = false;
    for (const [key, getValue] of [...pendingValues]) {
      try {
        const value = getValue();
        await (value === null ? storage.remove(key) : storage.set(key, value));
        if (pendingValues.get(key) === getValue) pendingValues.delete(key);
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

  function scheduleWrite(key: string, getValue: PendingValue) {
    // Deleting first moves the key to the end of the map's order.
    pendingValues.delete(key);
    pendingValues.set(key, getValue);
    clearTimeout(timer);
    timer = setTimeout(flush, AUTOSAVE_DELAY_MS);
  }

  async function readLatest(key: string) {
    const getValue = pendingValues.get(key);
    return getValue ? getValue() : storage.get(key);
  }

  return {
    scheduleWrite,
    scheduleRemoval: (key) => scheduleWrite(key, () => null),
    readLatest,
    flush,
  };
}
