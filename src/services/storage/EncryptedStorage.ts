import { Mutex } from 'async-mutex';
import { DecryptionError, type Cipher } from './Cipher';
import type { KeyValueStorage } from './KeyValueStorage';

/** Every stored value starts with its format version. */
const FORMAT_VERSION = 2;

/**
 * JSON values, encrypted, under a key prefix. Calls take effect in the order in which they are made.
 * A value that cannot be read rejects; it is never reported as missing.
 */
export class EncryptedStorage {
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly cipher: Cipher,
    private readonly prefix = 'midpath/',
    private readonly mutex = new Mutex(),
    private readonly erasedPrefixes: string[] = [],
  ) {}

  /** Returns the part of this storage whose keys start with `name/`. */
  createScope(name: string): EncryptedStorage {
    return new EncryptedStorage(
      this.storage,
      this.cipher,
      `${this.prefix}${name}/`,
      this.mutex,
      this.erasedPrefixes,
    );
  }

  async listKeys(): Promise<string[]> {
    const keys = await this.mutex.runExclusive(() => this.storage.getAllKeys());
    return keys
      .filter((key) => key.startsWith(this.prefix))
      .map((key) => key.slice(this.prefix.length));
  }

  async readValue<Value>(key: string): Promise<Value | undefined> {
    return (await this.readValues<Value>([key])).get(key);
  }

  /** Returns the values that exist, by key. */
  async readValues<Value>(keys: readonly string[]): Promise<Map<string, Value>> {
    if (keys.length === 0) return new Map();
    const entries = await this.mutex.runExclusive(() => this.readTexts(keys));
    const values = new Map<string, Value>();
    await Promise.all(
      entries.map(async ([key, text]) => {
        if (text !== null)
          values.set(key.slice(this.prefix.length), await this.decodeValue<Value>(text));
      }),
    );
    return values;
  }

  writeValue(key: string, value: unknown): Promise<void> {
    return this.writeValues([[key, value]]);
  }

  async writeValues(entries: readonly (readonly [string, unknown])[]): Promise<void> {
    const isErased = this.erasedPrefixes.some((prefix) => this.prefix.startsWith(prefix));
    if (entries.length === 0 || isErased) return;
    await this.mutex.runExclusive(async () => {
      const encodedEntries = entries.map(async ([key, value]): Promise<[string, string]> => [
        this.prefix + key,
        `${FORMAT_VERSION}:${await this.cipher.encrypt(JSON.stringify(value))}`,
      ]);
      await this.storage.multiSet(await Promise.all(encodedEntries));
    });
  }

  async removeValues(keys: readonly string[]): Promise<void> {
    if (keys.length === 0) return;
    await this.mutex.runExclusive(() =>
      this.storage.multiRemove(keys.map((key) => this.prefix + key)),
    );
  }

  async removeAllValues(): Promise<void> {
    await this.removeValues(await this.listKeys());
  }

  /** Removes every value and ignores later writes, such as a draft that a closing screen saves. */
  eraseScope(): Promise<void> {
    this.erasedPrefixes.push(this.prefix);
    return this.removeAllValues();
  }

  /** Returns the keys whose values are corrupt or were encrypted under a key that is lost. */
  async listUndecryptableKeys(): Promise<string[]> {
    const undecryptableKeys: string[] = [];
    for (const key of await this.listKeys()) {
      await this.readValue(key).catch((error: unknown) => {
        if (!(error instanceof DecryptionError)) throw error;
        undecryptableKeys.push(key);
      });
    }
    return undecryptableKeys;
  }

  private async readTexts(
    keys: readonly string[],
  ): Promise<readonly (readonly [string, string | null])[]> {
    const entries = await this.storage.multiGet(keys.map((key) => this.prefix + key));
    const missingKeys = new Set(entries.filter(([, text]) => text === null).map(([key]) => key));
    // iOS keeps a long value in a file of its own, and reads it as null once that file is lost.
    if (
      missingKeys.size > 0 &&
      (await this.storage.getAllKeys()).some((key) => missingKeys.has(key))
    )
      throw new DecryptionError('a listed key has no value');
    return entries;
  }

  private async decodeValue<Value>(text: string): Promise<Value> {
    const [prefix, version] = /^(\d+):/.exec(text) ?? [];
    if (prefix === undefined) throw new DecryptionError('stored value has no format version');
    if (Number(version) > FORMAT_VERSION)
      throw new RangeError(`stored value has format version=${version}, above ${FORMAT_VERSION}`);
    return JSON.parse(await this.cipher.decrypt(text.slice(prefix.length))) as Value;
  }
}
