import type { Queryable } from '../../database/connection';
import { runPrepared } from '../../database/runPrepared';
import { createUnauthorizedError } from '../auth/createSessionGuard';
import { ENTITY_NAMES } from './entities';
import { buildRecordFields, getEntityTableName } from './recordSql';
import type { WritePlan } from './WritePlan';

/** A revision belongs to at most one row, so this also bounds the changes in a response. */
export const REVISIONS_PER_PULL = 2000;

interface Pull {
  /** A JSON array of `Change`, in order of revision. */
  changesJson: string;
  cursor: number;
  hasMore: boolean;
}

const PAGE_CONDITION = 'stored.user_id = $1 AND stored.revision > $2 AND stored.revision <= $3';

const UPSERT_QUERIES = ENTITY_NAMES.map(
  (entity) => `
    SELECT stored.revision,
      '{"operation":"upsert","entity":"${entity}","record":' || json_strip_nulls(to_json(record))::text || '}' AS change
    FROM ${getEntityTableName(entity)} stored, LATERAL (SELECT ${buildRecordFields(entity, 'stored')}) record
    WHERE ${PAGE_CONDITION}`,
);

const DELETION_QUERY = `
  SELECT revision,
    json_build_object('operation', 'delete', 'entity', entity, 'id', id, 'tubId', tub_id)::text
  FROM tombstones stored WHERE ${PAGE_CONDITION}`;

// One statement reads one snapshot, so the revision and the rows agree.
const PULL_QUERY = `
  SELECT revision, (
    SELECT string_agg(change, ',' ORDER BY changes.revision)
    FROM (${[...UPSERT_QUERIES, DELETION_QUERY].join(' UNION ALL ')}) changes
  ) AS changes
  FROM users WHERE id = $1`;

/**
 * A device that was up to date lacks only the rows of its own `plan`, so its pull needs no query.
 * Returns undefined for any other `cursor`, and when the rows exceed one page.
 */
export function pullFromMemory(
  cursor: number,
  sessionRevision: number,
  plan: WritePlan | undefined,
): Pull | undefined {
  if (!plan)
    return cursor === sessionRevision ? { changesJson: '[]', cursor, hasMore: false } : undefined;
  if (cursor !== plan.state.revision || plan.revision > cursor + REVISIONS_PER_PULL)
    return undefined;
  return { changesJson: JSON.stringify(plan.listChanges()), cursor: plan.revision, hasMore: false };
}

export async function pullChanges(
  client: Queryable,
  userId: string,
  cursor: number,
): Promise<Pull> {
  const pageEnd = cursor + REVISIONS_PER_PULL;
  const [row] = await runPrepared<{ revision: string; changes: string | null }>(
    client,
    PULL_QUERY,
    [userId, cursor, pageEnd],
  );
  if (!row) throw createUnauthorizedError();
  const revision = Number(row.revision);
  return {
    changesJson: `[${row.changes ?? ''}]`,
    cursor: Math.min(revision, pageEnd),
    hasMore: revision > pageEnd,
  };
}
