import { writeFileSync } from 'node:fs';
import { OpenApiGeneratorV31, OpenAPIRegistry } from '@asteasolutions/zod-to-openapi';
import { describeRoute, SECURITY_SCHEME_NAME } from '../src/openapi/describeRoute';
import { ROUTES } from '../src/openapi/routes';

const registry = new OpenAPIRegistry();
registry.registerComponent('securitySchemes', SECURITY_SCHEME_NAME, {
  type: 'http',
  scheme: 'bearer',
});
ROUTES.forEach((route) => registry.registerPath(describeRoute(route)));

const document = new OpenApiGeneratorV31(registry.definitions).generateDocument({
  openapi: '3.1.0',
  info: { title: 'Evenwater API', version: '1.0.0' },
});
writeFileSync(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);
