import type pg from 'pg';
import type { Queryable } from './connection';

const statementNamesByText = new Map<string, string>();

/** Prepares `text` once for each connection. `text` must never contain request data. */
export async function runPrepared<Row extends pg.QueryResultRow>(
  client: Queryable,
  text: string,
  values: unknown[],
): Promise<Row[]> {
  const name = statementNamesByText.get(text) ?? `statement_${statementNamesByText.size}`;
  statementNamesByText.set(text, name);
  const { rows } = await client.query<Row>({ name, text, values });
  return rows;
}
