/** Every method rejects when the device refuses it. */
export interface KeyValueStorage {
  /** Resolves to null when `key` has no value. */
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
  listKeys(): Promise<readonly string[]>;
}
