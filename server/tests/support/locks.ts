import pg from 'pg';
import { onTestFinished, vi } from 'vitest';
import type { TemporaryDatabase } from './database';

/** Makes every write and login wait until the returned connection commits. */
export async function lockUsers(database: TemporaryDatabase) {
  const connection = new pg.Client(database.url).on('error', () => {});
  await connection.connect();
  onTestFinished(() => connection.end());
  await connection.query('BEGIN; SELECT FROM users FOR UPDATE');
  return connection;
}

export function waitUntilBlocked(database: TemporaryDatabase) {
  const text = `SELECT FROM pg_stat_activity WHERE datname = $1 AND wait_event_type = 'Lock'`;
  return vi.waitUntil(async () => (await database.query(text, [database.name])).length > 0, 30_000);
}
