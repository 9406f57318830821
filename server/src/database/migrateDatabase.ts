import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Logger } from 'pino';
import { publishContent } from '../features/content/publishContent';
import { readSeedContent } from '../features/content/readSeedContent';
import { seedContent } from '../features/content/seedContent';
import { CONTENT_DIRECTORY, MIGRATIONS_DIRECTORY } from '../paths';

/** Applies the pending migrations and seeds and publishes content. Concurrent calls are serialized. */
export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  const content = await readSeedContent(CONTENT_DIRECTORY);
  const client = new pg.Client({ connectionString: databaseUrl });
  await client.connect();
  try {
    await client.query(`SELECT pg_advisory_lock(hashtext('evenwater.migrate'))`);
    const database = drizzle(client);
    await migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY });
    await database.transaction((transaction) => seedContent(transaction, content));
    await publishContent(database, logger);
  } finally {
    await client.end();
  }
}
