import type { KeyValueStorage } from '../../src/lib/storage/keyValueStorage';

/** Android writes a larger value but then rejects every read of it. */
const MAX_READ_BYTE_COUNT = 2 * 1024 * 1024;

export class FakeStorage implements KeyValueStorage {
  readonly values: Map<string, string>;
  readonly readKeys: string[] = [];
  readonly writtenKeys: string[] = [];
  isReadFailing = false;
  /** How many more writes and removals succeed. */
  remainingWriteCount = Infinity;

  constructor(initialValues: Record<string, string> = {}) {
    this.values = new Map(Object.entries(initialValues));
  }

  private beginWrite(key: string) {
    if (this.remainingWriteCount <= 0) throw new Error(`Write of key "${key}" was refused`);
    this.remainingWriteCount -= 1;
    this.writtenKeys.push(key);
  }

  async get(key: string) {
    this.readKeys.push(key);
    const value = this.values.get(key) ?? null;
    const byteCount = new TextEncoder().encode(value ?? '').length;
    if (this.isReadFailing || byteCount > MAX_READ_BYTE_COUNT) {
      throw new Error(`Read of key "${key}" (${byteCount} bytes) was refused`);
    }
    return value;
  }

  async set(key: string, value: string) {
    this.beginWrite(key);
    this.values.set(key, value);
  }

  async remove(key: string) {
    this.beginWrite(key);
    this.values.delete(key);
  }

  async listKeys() {
    return [...this.values.keys()];
  }

  /** Returns what the device would hold after a force quit, out of reach of any pending write. */
  createSnapshot() {
    return new FakeStorage(Object.fromEntries(this.values));
  }
}
