import type { Queryable } from '../../database/connection';
import { runPrepared } from '../../database/runPrepared';
import { HttpError } from '../../http/HttpError';
import {
  buildRecordFields,
  getColumnName,
  getEntityTableName,
  getTubIdColumnName,
} from '../sync/recordSql';
import type { Resource } from './resources';
import type { ListQuery } from './schemas';

/** Sorts before every record in descending order. */
const FIRST_PAGE_CURSOR = ['infinity', 'ffffffff-ffff-ffff-ffff-ffffffffffff'];

const STEPS_FIELD = `ARRAY(
  SELECT to_json(step) FROM (
    SELECT ${buildRecordFields('steps', 'plan_steps')} FROM plan_steps
    WHERE user_id = stored.user_id AND plan_id = stored.id ORDER BY step_order, id
  ) step
) AS steps`;

/** An expression for the JSON text of the row aliased `stored`. */
function buildRecordJson({ entity }: Resource): string {
  const fields = [
    buildRecordFields(entity, 'stored'),
    ...(entity === 'plans' ? [STEPS_FIELD] : []),
  ];
  return `(SELECT json_strip_nulls(to_json(record))::text FROM (SELECT ${fields.join()}) record)`;
}

/** Reads one page from the index of each tub and merges them, so the cost ignores older rows. */
function buildListQuery(resource: Resource): string {
  const { entity, sortField } = resource;
  const sortColumn = getColumnName(entity, sortField);
  const page = `ORDER BY candidate.${sortColumn} DESC, candidate.id DESC LIMIT $5`;
  return `
    SELECT ${buildRecordJson(resource)} AS json FROM (
      SELECT candidate.* FROM tubs, LATERAL (
        SELECT * FROM ${getEntityTableName(entity)} candidate
        WHERE user_id = $1 AND ${getTubIdColumnName(entity)} = tubs.id AND (${sortColumn}, id) < ($3, $4)
        ${page}
      ) candidate
      WHERE tubs.user_id = $1 AND ($2::uuid IS NULL OR tubs.id = $2)
      ${page}
    ) stored
    ORDER BY stored.${sortColumn} DESC, stored.id DESC`;
}

/** Reads one user's records as JSON text that PostgreSQL has built. */
export class RecordReader {
  private readonly recordQuery: string;
  private readonly listQuery: string;

  constructor(
    private readonly client: Queryable,
    private readonly resource: Resource,
  ) {
    const { entity } = resource;
    this.listQuery = buildListQuery(resource);
    this.recordQuery = `
      SELECT ${getTubIdColumnName(entity)} AS "tubId", ${buildRecordJson(resource)} AS json
      FROM ${getEntityTableName(entity)} stored WHERE user_id = $1 AND id = $2`;
  }

  /** Throws `not_found` for an id that is unknown, deleted or another user's. */
  async getRecord(userId: string, id: string): Promise<{ tubId: string; json: string }> {
    const [row] = await runPrepared<{ tubId: string; json: string }>(
      this.client,
      this.recordQuery,
      [userId, id],
    );
    if (!row)
      throw new HttpError('not_found', `id: No such record in ${this.resource.entity}`, {
        field: 'id',
      });
    return row;
  }

  async listRecords(
    userId: string,
    { tubId, cursor, limit }: ListQuery,
  ): Promise<{ itemsJson: string; nextCursor?: string }> {
    const rows = await runPrepared<{ json: string }>(this.client, this.listQuery, [
      userId,
      tubId,
      ...(cursor ?? FIRST_PAGE_CURSOR),
      limit + 1,
    ]);
    const items = rows.slice(0, limit).map(({ json }) => json);
    const lastItem = rows.length > limit ? items.at(-1) : undefined;
    return { itemsJson: `[${items.join()}]`, nextCursor: lastItem && this.formatCursor(lastItem) };
  }

  private formatCursor(recordJson: string): string {
    const record = JSON.parse(recordJson) as Record<string, unknown>;
    return `${new Date(String(record[this.resource.sortField])).toISOString()}_${String(record.id)}`;
  }
}
