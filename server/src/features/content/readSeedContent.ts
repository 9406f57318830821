import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { getTableName } from 'drizzle-orm';
import { CONTENT_TABLES } from './contentTables';
import { parseContent } from './parseContent';
import type { Content } from './schemas';

/** Reads one file for each table, named after it: parameter_ranges from parameter-ranges.json. */
export async function readSeedContent(directory: string): Promise<Content> {
  const content: Record<string, unknown> = {};
  for (const { key, table } of CONTENT_TABLES) {
    const fileName = `${getTableName(table).replaceAll('_', '-')}.json`;
    content[key] = JSON.parse(await readFile(path.join(directory, fileName), 'utf8'));
  }
  return parseContent(content);
}
