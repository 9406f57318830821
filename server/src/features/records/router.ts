import { randomUUID } from 'node:crypto';
import { Router } from 'express';
import type pg from 'pg';
import { HttpError } from '../../http/HttpError';
import { parseInput } from '../../http/parseInput';
import { sendJsonWithRawField, sendRawJson } from '../../http/sendRawJson';
import { mutationSchema } from '../sync/schemas';
import { writeMutations } from '../sync/writeMutations';
import { RecordReader } from './RecordReader';
import type { Resource, ResourceBody } from './resources';
import { listQuerySchema, recordParamsSchema } from './schemas';

export function createRecordRouter(pool: pg.Pool, resource: Resource): Router {
  const { entity, schema } = resource;
  const reader = new RecordReader(pool, resource);
  const router = Router();

  async function writeEdits(userId: string, edits: object[]): Promise<void> {
    const mutations = edits.map((edit) =>
      mutationSchema.parse({ ...edit, mutationId: randomUUID() }),
    );
    await writeMutations(pool, { userId, mutations, isAtomic: true });
  }

  /** Returns the JSON of the stored record, which differs from the body if that lost the merge. */
  async function saveRecord(
    userId: string,
    { steps = [], ...record }: ResourceBody,
  ): Promise<string> {
    await writeEdits(userId, [
      { operation: 'upsert', entity, record },
      ...steps.map((step) => ({ operation: 'upsert', entity: 'steps', record: step })),
    ]);
    return (await reader.getRecord(userId, record.id)).json;
  }

  router.get('/', async (request, response) => {
    const query = parseInput(listQuerySchema, request.query);
    const { itemsJson, nextCursor } = await reader.listRecords(
      response.locals.session.userId,
      query,
    );
    sendJsonWithRawField(response, { nextCursor }, 'items', itemsJson);
  });

  router.post('/', async (request, response) => {
    const json = await saveRecord(response.locals.session.userId, parseInput(schema, request.body));
    sendRawJson(response.status(201), json);
  });

  router.get('/:id', async (request, response) => {
    const { id } = parseInput(recordParamsSchema, request.params);
    const { json } = await reader.getRecord(response.locals.session.userId, id);
    sendRawJson(response, json);
  });

  router.put('/:id', async (request, response) => {
    const { userId } = response.locals.session;
    const { id } = parseInput(recordParamsSchema, request.params);
    const body = parseInput(schema, request.body);
    if (body.id !== id) {
      throw new HttpError('validation_failed', 'id: Differs from the id in the path', {
        field: 'id',
      });
    }
    await reader.getRecord(userId, id);
    sendRawJson(response, await saveRecord(userId, body));
  });

  router.delete('/:id', async (request, response) => {
    const { userId } = response.locals.session;
    const { id } = parseInput(recordParamsSchema, request.params);
    const { tubId } = await reader.getRecord(userId, id);
    await writeEdits(userId, [{ operation: 'delete', entity, id, tubId }]);
    response.status(204).end();
  });

  return router;
}
