import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';

/** AsyncStorage in memory. Multi-key writes are not atomic, as on iOS. */
export class FakeKeyValueStorage implements KeyValueStorage {
  /** Run before each key's read or write. They can throw or wait. */
  beforeRead: ((key: string) => unknown) | undefined;
  beforeWrite: ((key: string) => unknown) | undefined;
  /** Android cannot read back a longer value. */
  maxValueLength = 2 * 1024 * 1024;
  writtenLength = 0;

  constructor(readonly values = new Map<string, string>()) {}

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }

  async getItem(key: string): Promise<string | null> {
    await this.beforeRead?.(key);
    return this.values.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    await this.beforeWrite?.(key);
    if (value.length > this.maxValueLength)
      throw new RangeError(
        `value of ${key} has length ${value.length}, above ${this.maxValueLength}`,
      );
    this.writtenLength += value.length;
    this.values.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    await this.beforeWrite?.(key);
    this.values.delete(key);
  }

  multiGet(keys: readonly string[]): Promise<[string, string | null][]> {
    return Promise.all(
      keys.map(async (key): Promise<[string, string | null]> => [key, await this.getItem(key)]),
    );
  }

  async multiSet(entries: [string, string][]): Promise<void> {
    for (const [key, value] of entries) await this.setItem(key, value);
  }

  async multiRemove(keys: readonly string[]): Promise<void> {
    for (const key of keys) await this.removeItem(key);
  }
}
