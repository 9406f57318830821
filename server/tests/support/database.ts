import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { migrateDatabase } from '../../src/database/migrateDatabase';
import { createLogger } from '../../src/logger';

const BASE_URL = process.env.DATABASE_URL || 'postgres://postgres@127.0.0.1:5432/evenwater_dev';

function buildDatabaseUrl(name: string) {
  const url = new URL(BASE_URL);
  url.pathname = `/${name}`;
  return url.href;
}

async function runQuery(databaseUrl: string, text: string, values?: unknown[]) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

export function runMaintenanceQuery(text: string, values?: unknown[]) {
  return runQuery(buildDatabaseUrl('postgres'), text, values);
}

/** Skips autovacuum workers, which only a superuser may terminate. */
export function terminateConnections(databaseName: string) {
  return runMaintenanceQuery(
    `SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity
     WHERE datname = $1 AND usename = current_user`,
    [databaseName],
  );
}

/** Creates and migrates a new database on the server that DATABASE_URL names. */
export async function createTemporaryDatabase(purpose: 'test' | 'bench') {
  const name = `evenwater_${purpose}_${randomBytes(6).toString('hex')}`;
  const url = buildDatabaseUrl(name);
  const migrate = () => migrateDatabase(url, createLogger('silent'));
  async function drop() {
    await terminateConnections(name);
    await runMaintenanceQuery(`DROP DATABASE ${name}`);
  }

  // A cluster that was initialized in the C locale defaults to SQL_ASCII.
  await runMaintenanceQuery(`CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`);
  await migrate().catch(async (error) => {
    await drop();
    throw error;
  });
  return {
    name,
    url,
    migrate,
    drop,
    query: (text: string, values?: unknown[]) => runQuery(url, text, values),
  };
}

export type TemporaryDatabase = Awaited<ReturnType<typeof createTemporaryDatabase>>;
