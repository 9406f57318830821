import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { readSeedContent } from '../features/content/readSeedContent';
import { seedContent } from '../features/content/seedContent';
import { CONTENT_DIRECTORY, MIGRATIONS_DIRECTORY } from '../paths';

/** Applies the pending migrations and seeds content. Concurrent calls run one after another. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const content = await readSeedContent(CONTENT_DIRECTORY);
  const client = new pg.Client({ connectionString: databaseUrl });
  await client.connect();
  try {
    await client.query(`SELECT pg_advisory_lock(hashtext('evenwater.migrate'))`);
    const database = drizzle(client);
    await migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY });
    await database.transaction((transaction) => seedContent(transaction, content));
  } finally {
    await client.end();
  }
}
