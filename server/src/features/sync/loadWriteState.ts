import type { Queryable } from '../../database/connection';
import { runPrepared } from '../../database/runPrepared';
import { createUnauthorizedError } from '../auth/createSessionGuard';
import type { StoredTub } from '../tubs/mergeTub';
import {
  ENTITIES,
  ENTITY_NAMES,
  formatRecordKey,
  getVersion,
  listLineage,
  type RecordReference,
  type RecordVersion,
} from './entities';
import {
  buildIsoTimestamp,
  buildRecordFields,
  buildVersionFields,
  getColumnName,
  getEntityTableName,
} from './recordSql';
import type { Mutation } from './schemas';

/** Everything stored that can decide the results of one batch. */
export interface WriteState {
  userId: string;
  revision: number;
  /** The database's clock, which all server processes share. */
  now: string;
  appliedMutationIds: string[];
  versions: RecordVersion[];
  deleted: RecordReference[];
  /** All of the user's tubs when the batch writes a tub, and otherwise none. */
  tubs: StoredTub[];
}

const VERSION_LOOKUPS = ENTITY_NAMES.map(
  (entity) => `
    SELECT ${buildVersionFields(entity)} FROM ${getEntityTableName(entity)} stored
    WHERE reference.entity = '${entity}' AND stored.user_id = $1 AND stored.id = reference.id`,
).join(' UNION ALL ');

// LIMIT 1 keeps each lateral subquery a primary key lookup, whatever the size of the account.
const STATE_QUERY = `
  SELECT json_strip_nulls(to_json(state)) AS state FROM (
    SELECT id AS "userId", revision, ${buildIsoTimestamp('clock_timestamp()')} AS now,
      ARRAY(
        SELECT applied.mutation_id FROM unnest($2::uuid[]) sent (id), LATERAL (
          SELECT mutation_id FROM applied_mutations WHERE user_id = $1 AND mutation_id = sent.id LIMIT 1
        ) applied
      ) AS "appliedMutationIds",
      ARRAY(
        SELECT to_json(version) FROM unnest($3::text[], $4::uuid[]) reference (entity, id),
          LATERAL (${VERSION_LOOKUPS} LIMIT 1) version
      ) AS versions,
      ARRAY(
        SELECT to_json(tombstone) FROM unnest($3::text[], $4::uuid[]) reference (entity, id), LATERAL (
          SELECT entity, id FROM tombstones
          WHERE user_id = $1 AND id = reference.id AND entity = reference.entity LIMIT 1
        ) tombstone
      ) AS deleted,
      ARRAY(
        SELECT to_json(tub) FROM (
          SELECT ${buildRecordFields('tubs', 'tubs')}, field_updated_at AS "fieldUpdatedAt"
          FROM tubs WHERE $5 AND user_id = $1
        ) tub
      ) AS tubs
    FROM users WHERE id = $1
  ) state`;

function listReferences(mutation: Mutation): RecordReference[] {
  return mutation.operation === 'delete' ? [mutation] : listLineage(getVersion(mutation));
}

async function loadDescendants(
  client: Queryable,
  userId: string,
  roots: readonly RecordReference[],
): Promise<RecordVersion[]> {
  let descendants: RecordVersion[] = [];
  for (const entity of ENTITY_NAMES) {
    const { parent } = ENTITIES[entity];
    const parentIds = [...roots, ...descendants]
      .filter((record) => record.entity === parent?.entity)
      .map(({ id }) => id);
    if (!parent || parentIds.length === 0) continue;

    const children = await runPrepared<RecordVersion>(
      client,
      `SELECT ${buildVersionFields(entity)} FROM ${getEntityTableName(entity)} stored
       WHERE user_id = $1 AND ${getColumnName(entity, parent.field)} = ANY($2)`,
      [userId, parentIds],
    );
    descendants = descendants.concat(children);
  }
  return descendants;
}

export async function loadWriteState(
  client: Queryable,
  userId: string,
  mutations: readonly Mutation[],
): Promise<WriteState> {
  const referencesByKey = new Map(
    mutations.flatMap(listReferences).map((reference) => [formatRecordKey(reference), reference]),
  );
  const references = [...referencesByKey.values()];
  const [row] = await runPrepared<{ state: WriteState }>(client, STATE_QUERY, [
    userId,
    mutations.map(({ mutationId }) => mutationId),
    references.map(({ entity }) => entity),
    references.map(({ id }) => id),
    mutations.some(({ entity }) => entity === 'tubs'),
  ]);
  if (!row) throw createUnauthorizedError();

  const deletions = mutations.filter((mutation) => mutation.operation === 'delete');
  const descendants = await loadDescendants(client, userId, deletions);
  return { ...row.state, versions: [...row.state.versions, ...descendants] };
}
