import { Router } from 'express';
import type { Database } from '../../database/connection';
import { HttpError } from '../../http/HttpError';

export function createHealthRouter(database: Database): Router {
  return Router().get('/', async (_request, response) => {
    await database.$client.query('SELECT 1').catch(() => {
      throw new HttpError('unavailable', 'The database is unreachable');
    });
    response.json({ status: 'ok' });
  });
}
