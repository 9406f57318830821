import { z } from 'zod';
import type { Database } from '../../database/connection';
import { CONTENT_TABLES, readContentRows } from './contentTables';
import { contentSchema, type Content } from './schemas';

export function parseContent(input: unknown): Content {
  const result = contentSchema.safeParse(input);
  if (!result.success) throw new Error(`Invalid content:\n${z.prettifyError(result.error)}`);
  return result.data;
}

/** Reads all content tables from one snapshot. Throws when a row does not match its schema. */
export function loadContent(database: Database): Promise<Content> {
  return database.transaction(
    async (transaction) => {
      const content: Record<string, unknown> = {};
      for (const contentTable of CONTENT_TABLES) {
        content[contentTable.key] = await readContentRows(transaction, contentTable);
      }
      return parseContent(content);
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}
