import { Client, escapeIdentifier } from 'pg';
import { SetupError } from './SetupError';

const DEFAULT_DATABASE_URL = 'postgres://postgres@127.0.0.1:5432/evenwater_dev';
const CONNECTION_TIMEOUT_MS = 5000;
const UNKNOWN_DATABASE_CODE = '3D000';

export function readDatabaseUrl(): string {
  const databaseUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  if (!URL.canParse(databaseUrl) || !getDatabaseName(databaseUrl)) {
    throw new SetupError(`DATABASE_URL is invalid: use the form ${DEFAULT_DATABASE_URL}`);
  }
  return databaseUrl;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

function createSetupError(databaseUrl: string, error: NodeJS.ErrnoException): SetupError {
  return new SetupError(
    `PostgreSQL at ${new URL(databaseUrl).host} failed (${error.message || error.code}): start PostgreSQL 15+, or set DATABASE_URL to a server and a role that may create databases.`,
  );
}

/** Runs a statement from the maintenance database, since a database cannot create or drop itself. */
async function runMaintenanceStatement(databaseUrl: string, statement: string): Promise<void> {
  await runStatement(replaceDatabaseName(databaseUrl, 'postgres'), statement).catch((error) => {
    throw createSetupError(databaseUrl, error);
  });
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  await runStatement(databaseUrl, 'SELECT 1').catch((error: NodeJS.ErrnoException) => {
    if (error.code !== UNKNOWN_DATABASE_CODE) throw createSetupError(databaseUrl, error);
    const identifier = escapeIdentifier(getDatabaseName(databaseUrl));
    return runMaintenanceStatement(databaseUrl, `CREATE DATABASE ${identifier}`);
  });
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  const identifier = escapeIdentifier(getDatabaseName(databaseUrl));
  return runMaintenanceStatement(databaseUrl, `DROP DATABASE IF EXISTS ${identifier} WITH (FORCE)`);
}
