import { createDeletion } from '@/services/sync/edits';
import type { SyncedRecord } from '@/services/sync/types';
import {
  RESOURCES,
  type Resource,
  type ResourceBody,
} from '../../../server/src/features/records/resources';
import { listQuerySchema } from '../../../server/src/features/records/schemas';
import { HttpError } from '../../../server/src/http/HttpError';
import { parseInput } from '../../../server/src/http/parseInput';
import type { FakeDatabase } from '../FakeDatabase';
import type { RecordStore, Write } from '../RecordStore';
import type { Router } from '../router';

function getTubId(record: SyncedRecord): string {
  return 'tubId' in record ? record.tubId : record.id;
}

function addResourceRoutes(router: Router, database: FakeDatabase, resource: Resource): void {
  const { entity, schema, sortField } = resource;

  /** A plan carries its steps. */
  function listBodies(records: RecordStore): SyncedRecord[] {
    if (entity !== 'plans') return records.listRecords(entity);
    const steps = records.listRecords('steps').sort((first, second) => first.order - second.order);
    return records
      .listRecords('plans')
      .map((plan) => ({ ...plan, steps: steps.filter(({ planId }) => planId === plan.id) }));
  }

  function getBody(records: RecordStore, id: string): SyncedRecord {
    const body = listBodies(records).find((candidate) => candidate.id === id);
    if (!body) throw new HttpError('not_found', 'No such record or route', { field: 'id' });
    return body;
  }

  function saveBody(records: RecordStore, { steps = [], ...record }: ResourceBody): SyncedRecord {
    records.applyWrite({ operation: 'upsert', entity, record } as Write);
    for (const step of steps) {
      records.applyWrite({ operation: 'upsert', entity: 'steps', record: step } as Write);
    }
    return getBody(records, record.id);
  }

  function formatCursor(record: SyncedRecord): string {
    return `${new Date(record[sortField as keyof SyncedRecord]).toISOString()}_${record.id}`;
  }

  router.get(`/${entity}`, (request) => {
    const { records } = database.authenticateRequest(request);
    const { tubId, limit, cursor } = parseInput(listQuerySchema, request.query);
    const matches = listBodies(records)
      .filter((record) => !tubId || getTubId(record) === tubId)
      .filter((record) => !cursor || formatCursor(record) < cursor.join('_'))
      .sort((first, second) => (formatCursor(first) < formatCursor(second) ? 1 : -1));
    const nextCursor = matches.length > limit ? matches.map(formatCursor)[limit - 1] : undefined;
    return { status: 200, body: { items: matches.slice(0, limit), nextCursor } };
  });

  router.post(`/${entity}`, (request) => {
    const { records } = database.authenticateRequest(request);
    return { status: 201, body: saveBody(records, parseInput(schema, request.body)) };
  });

  router.get(`/${entity}/:id`, (request) => {
    const { records } = database.authenticateRequest(request);
    return { status: 200, body: getBody(records, request.params.id) };
  });

  router.put(`/${entity}/:id`, (request) => {
    const { records } = database.authenticateRequest(request);
    const body = parseInput(schema, request.body);
    if (body.id !== request.params.id)
      throw new HttpError('validation_failed', 'Differs from the id in the path', { field: 'id' });
    getBody(records, body.id);
    return { status: 200, body: saveBody(records, body) };
  });

  router.delete(`/${entity}/:id`, (request) => {
    const { records } = database.authenticateRequest(request);
    const record = getBody(records, request.params.id);
    records.applyWrite(createDeletion(entity, record.id, getTubId(record)));
    return { status: 204 };
  });
}

export function addRecordRoutes(router: Router, database: FakeDatabase): void {
  RESOURCES.forEach((resource) => addResourceRoutes(router, database, resource));
}
