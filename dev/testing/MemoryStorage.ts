import type { KeyValueStorage } from '@/services/platform/types';

export class MemoryStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  /** A write or removal rejects, and changes nothing, when this is true for one of its keys. */
  shouldFailWrite: (key: string) => boolean = () => false;

  async getAllKeys() {
    return [...this.values.keys()];
  }

  async getMany(keys: readonly string[]) {
    return keys.map((key) => this.values.get(key));
  }

  async setMany(entries: readonly [string, string][]) {
    this.assertWritable(entries.map(([key]) => key));
    entries.forEach(([key, value]) => this.values.set(key, value));
  }

  async removeMany(keys: readonly string[]) {
    this.assertWritable(keys);
    keys.forEach((key) => this.values.delete(key));
  }

  private assertWritable(keys: readonly string[]) {
    const failingKey = keys.find((key) => this.shouldFailWrite(key));
    if (failingKey) throw new Error(`MemoryStorage is set to fail writes to key "${failingKey}"`);
  }
}
