import { writeFileSync } from 'node:fs';
import { OpenApiGeneratorV31 } from '@asteasolutions/zod-to-openapi';
import * as auth from '../src/features/auth/schemas';
import { contentSchema } from '../src/features/content/schemas';
import { syncRequestSchema, syncResponseSchema } from '../src/features/sync/schemas';
import { errorResponseSchema } from '../src/http/errorSchemas';

const schemas = [
  ...Object.values(auth),
  contentSchema,
  syncRequestSchema,
  syncResponseSchema,
  errorResponseSchema,
];
const document = new OpenApiGeneratorV31(schemas).generateDocument({
  openapi: '3.1.0',
  info: { title: 'Evenwater API', version: '1.0.0' },
});
writeFileSync('openapi.json', `${JSON.stringify(document, null, 2)}\n`);
