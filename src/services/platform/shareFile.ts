import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { SharedFile } from './types';

/** Leaves the file in the cache, because on Android the receiver reads it after this resolves. */
export async function shareFile({ name, mimeType, text }: SharedFile): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}
