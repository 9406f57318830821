import type { Queryable } from '../../database/connection';
import { runPrepared } from '../../database/runPrepared';
import { ENTITY_NAMES } from './entities';
import { getEntityTableName, listColumns } from './recordSql';
import type { Entity } from './schemas';
import type { WritePlan } from './WritePlan';

/** One data-modifying clause, which reads its rows from the parameter `placeholder`. */
interface Clause {
  buildSql: (placeholder: string) => string;
  value: unknown;
}

function createUpsertBuilder(entity: Entity): Clause['buildSql'] {
  const columns = listColumns(entity).filter(([field]) => field !== 'userId');
  const names = columns.map(([, column]) => column.name);
  const definitions = columns.map(([field, column]) => `"${field}" ${column.getSQLType()}`).join();
  const assignments = names
    .filter((name) => name !== 'id')
    .map((name) => `${name} = excluded.${name}`)
    .join();
  return (placeholder) => `
    INSERT INTO ${getEntityTableName(entity)} (user_id, ${names.join()})
    SELECT locked.id, sent.* FROM locked, json_to_recordset(${placeholder}) sent (${definitions})
    ON CONFLICT (user_id, id) DO UPDATE SET ${assignments}`;
}

const UPSERT_BUILDERS = ENTITY_NAMES.map((entity) => ({
  entity,
  buildSql: createUpsertBuilder(entity),
}));

function listUpsertClauses(plan: WritePlan): Clause[] {
  return UPSERT_BUILDERS.flatMap(({ entity, buildSql }) => {
    const rows = plan.listRows(entity);
    return rows.length > 0 ? [{ buildSql, value: JSON.stringify(rows) }] : [];
  });
}

function listDeletionClauses({ tombstones }: WritePlan): Clause[] {
  if (tombstones.length === 0) return [];
  const deletions = ENTITY_NAMES.map((entity): Clause => ({
    buildSql: (placeholder) => `
      DELETE FROM ${getEntityTableName(entity)}
      WHERE user_id = (SELECT id FROM locked) AND id = ANY(${placeholder})`,
    value: tombstones.filter((tombstone) => tombstone.entity === entity).map(({ id }) => id),
  }));
  const insertion: Clause = {
    buildSql: (placeholder) => `
      INSERT INTO tombstones (user_id, entity, id, tub_id, revision)
      SELECT locked.id, sent.* FROM locked,
        json_to_recordset(${placeholder}) sent (entity text, id uuid, "tubId" uuid, revision bigint)`,
    value: JSON.stringify(tombstones),
  };
  return [...deletions, insertion];
}

/**
 * Stores `plan` in one statement. Its first clause locks the user's row and advances the revision;
 * every other clause depends on that row, so revisions become visible in order. Returns false,
 * having written nothing, when another write has advanced the revision since the state was loaded.
 */
export async function commitWritePlan(client: Queryable, plan: WritePlan): Promise<boolean> {
  const fixedValues = [plan.state.userId, plan.state.revision, plan.revision, plan.newMutationIds];
  const clauses = [...listUpsertClauses(plan), ...listDeletionClauses(plan)];
  const clauseTexts = clauses.map(
    ({ buildSql }, index) =>
      `, write_${index} AS (${buildSql(`$${fixedValues.length + index + 1}`)})`,
  );
  const lockedRows = await runPrepared(
    client,
    `WITH locked AS (UPDATE users SET revision = $3 WHERE id = $1 AND revision = $2 RETURNING id),
     applied AS (
       INSERT INTO applied_mutations (user_id, mutation_id) SELECT id, unnest($4::uuid[]) FROM locked
     )
     ${clauseTexts.join('')}
     SELECT id FROM locked`,
    [...fixedValues, ...clauses.map(({ value }) => value)],
  );
  return lockedRows.length > 0;
}
