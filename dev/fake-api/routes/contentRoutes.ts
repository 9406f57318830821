import { createHash } from 'node:crypto';
import type { FakeDatabase } from '../FakeDatabase';
import type { Router } from '../router';

export function addContentRoutes(
  router: Router,
  database: FakeDatabase,
  options: { content: unknown },
): void {
  router.get('/content', (request) => {
    database.authenticateRequest(request);
    const etag = `"${createHash('sha256').update(JSON.stringify(options.content)).digest('hex')}"`;
    return request.headers['if-none-match'] === etag
      ? { status: 304, headers: { etag } }
      : { status: 200, headers: { etag }, body: options.content };
  });
}
