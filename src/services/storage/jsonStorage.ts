import type { KeyValueStorage } from '@/services/platform/types';

export async function readManyJson<Value>(
  storage: KeyValueStorage,
  keys: readonly string[],
): Promise<(Value | undefined)[]> {
  const texts = await storage.getMany(keys);
  return texts.map((text) => (text === undefined ? undefined : (JSON.parse(text) as Value)));
}

export async function readJson<Value>(
  storage: KeyValueStorage,
  key: string,
): Promise<Value | undefined> {
  const [value] = await readManyJson<Value>(storage, [key]);
  return value;
}

/** For a value that the app can do without: an unreadable one counts as absent. */
export function readDisposableJson<Value>(
  storage: KeyValueStorage,
  key: string,
): Promise<Value | undefined> {
  return readJson<Value>(storage, key).catch(() => undefined);
}

export function writeManyJson(
  storage: KeyValueStorage,
  entries: readonly [key: string, value: unknown][],
): Promise<void> {
  return storage.setMany(entries.map(([key, value]) => [key, JSON.stringify(value)]));
}

export function writeJson(storage: KeyValueStorage, key: string, value: unknown): Promise<void> {
  return writeManyJson(storage, [[key, value]]);
}

export async function listKeys(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  const keys = await storage.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix));
}
