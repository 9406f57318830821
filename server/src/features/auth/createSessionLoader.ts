import DataLoader from 'dataloader';
import type { Queryable } from '../../database/connection';
import { runPrepared } from '../../database/runPrepared';
import { SESSION_IDLE_TIMEOUT } from './sessions';

interface SessionRow {
  tokenHash: string;
  userId: string;
  /** pg returns a bigint as a string. */
  revision: string;
  needsRenewal: boolean;
}

// LIMIT 1 keeps the lateral subquery a primary key lookup. Renewing once an hour keeps a write out
// of nearly every request.
const SESSIONS_QUERY = `
  SELECT session.* FROM unnest($1::text[]) sent (token_hash), LATERAL (
    SELECT token_hash AS "tokenHash", user_id AS "userId", revision,
      last_used_at < now() - interval '1 hour' AS "needsRenewal"
    FROM sessions JOIN users ON users.id = user_id
    WHERE token_hash = sent.token_hash AND last_used_at > now() - $2::interval LIMIT 1
  ) session`;

/**
 * Loads unexpired sessions by token hash. The requests of one event loop iteration share one query.
 * Nothing is cached, so a sign-out or a reset applies to the next request on every process.
 */
export function createSessionLoader(client: Queryable): DataLoader<string, SessionRow | undefined> {
  return new DataLoader(
    async (tokenHashes) => {
      const rows = await runPrepared<SessionRow>(client, SESSIONS_QUERY, [
        tokenHashes,
        SESSION_IDLE_TIMEOUT,
      ]);
      const rowsByTokenHash = new Map(rows.map((row) => [row.tokenHash, row]));
      return tokenHashes.map((tokenHash) => rowsByTokenHash.get(tokenHash));
    },
    { cache: false, batchScheduleFn: setImmediate },
  );
}
