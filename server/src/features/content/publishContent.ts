import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { Logger } from 'pino';
import { loadContent } from './loadContent';
import { InvalidContentError } from './parseContent';
import { publishedContent } from './tables';

/**
 * Stores the content tables as one JSON document and returns it. While the tables are invalid, logs
 * the cause and returns the document that was stored last.
 */
export async function publishContent(database: NodePgDatabase, logger: Logger): Promise<string> {
  try {
    const json = JSON.stringify(await loadContent(database));
    await database
      .insert(publishedContent)
      .values({ json })
      .onConflictDoUpdate({ target: publishedContent.id, set: { json } });
    return json;
  } catch (error) {
    if (!(error instanceof InvalidContentError)) throw error;
    const [lastValid] = await database.select().from(publishedContent);
    if (!lastValid) throw error;
    logger.error({ error }, 'Invalid content; keeping the last valid content');
    return lastValid.json;
  }
}
