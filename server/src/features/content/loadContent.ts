import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import { CONTENT_TABLES, readContentRows } from './contentTables';
import { parseContent } from './parseContent';
import type { Content } from './schemas';

/** Reads all content tables from one snapshot. Throws `InvalidContentError` after an invalid edit. */
export function loadContent(database: NodePgDatabase): Promise<Content> {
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
