import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { migrateDatabase } from '../../src/database/migrateDatabase';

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

/** Creates and migrates a new database on the server that DATABASE_URL names. */
export async function createTemporaryDatabase(purpose: 'test' | 'bench') {
  const name = `evenwater_${purpose}_${randomBytes(6).toString('hex')}`;
  const url = buildDatabaseUrl(name);
  const drop = () => runMaintenanceQuery(`DROP DATABASE ${name} WITH (FORCE)`);
  await runMaintenanceQuery(`CREATE DATABASE ${name}`);
  await migrateDatabase(url).catch(async (error) => {
    await drop();
    throw error;
  });
  return {
    name,
    url,
    drop,
    query: (text: string, values?: unknown[]) => runQuery(url, text, values),
  };
}

export type TemporaryDatabase = Awaited<ReturnType<typeof createTemporaryDatabase>>;
