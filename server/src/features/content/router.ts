import { Router } from 'express';
import type { Logger } from 'pino';
import type { Database } from '../../database/connection';
import { sendRawJson } from '../../http/sendRawJson';
import { computeSha256 } from '../auth/hashing';
import { publishContent } from './publishContent';
import { contentVersion } from './tables';

interface ContentDocument {
  version: string | undefined;
  json: string;
  hash: string;
}

export function createContentRouter(database: Database, logger: Logger): Router {
  const findVersion = database.select().from(contentVersion).prepare('find_content_version');
  let cachedDocument: ContentDocument | undefined;

  // The version is read first, so the cached content is never older than its version.
  async function getDocument(): Promise<ContentDocument> {
    const [row] = await findVersion.execute();
    if (cachedDocument && cachedDocument.version === row?.version) return cachedDocument;
    const json = await publishContent(database, logger);
    cachedDocument = { version: row?.version, json, hash: computeSha256(json) };
    return cachedDocument;
  }

  return Router().get('/', async (request, response) => {
    const { json, hash } = await getDocument();
    // Weak, because the compressed and the plain body share it.
    response.setHeader('ETag', `W/"${hash}"`);
    // `request.fresh` is false under `Cache-Control: no-cache`, which fetch adds to this request.
    if (request.headers['if-none-match']?.includes(hash)) response.status(304).end();
    else sendRawJson(response, json);
  });
}
