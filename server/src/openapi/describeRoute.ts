import type { ResponseConfig, RouteConfig } from '@asteasolutions/zod-to-openapi';
import type { z } from 'zod';
import { errorResponseSchema } from '../http/errorSchemas';
import { getErrorStatus, type ErrorCode } from '../http/HttpError';

export const SECURITY_SCHEME_NAME = 'session';

export interface RouteDescription {
  method: RouteConfig['method'];
  path: string;
  summary: string;
  description?: string;
  isPublic?: boolean;
  body?: z.ZodType;
  parameters?: Pick<NonNullable<RouteConfig['request']>, 'params' | 'query' | 'headers'>;
  /** By status. Null is a response without a body. */
  responses: Record<number, z.ZodType | null>;
  /** In addition to the codes that follow from a session, a body and parameters. */
  errorCodes?: ErrorCode[];
}

function describeResponse(description: string, schema: z.ZodType | null): ResponseConfig {
  return schema ? { description, content: { 'application/json': { schema } } } : { description };
}

function listErrorCodes({
  isPublic,
  body,
  parameters,
  errorCodes = [],
}: RouteDescription): ErrorCode[] {
  const codes = [...errorCodes];
  if (!isPublic) codes.push('unauthorized');
  if (body || parameters?.params || parameters?.query)
    codes.push('validation_failed', 'malformed_request');
  if (body) codes.push('payload_too_large');
  return [...codes, 'internal_error'];
}

export function describeRoute(route: RouteDescription): RouteConfig {
  const { method, path, summary, description, isPublic, body, parameters } = route;
  const responses: RouteConfig['responses'] = {};
  for (const [status, schema] of Object.entries(route.responses)) {
    responses[status] = describeResponse(schema ? 'Success' : 'No body', schema);
  }
  const errorCodes = listErrorCodes(route);
  for (const status of errorCodes.map(getErrorStatus)) {
    const codes = errorCodes.filter((code) => getErrorStatus(code) === status);
    responses[status] = describeResponse(codes.join(', '), errorResponseSchema);
  }
  return {
    method,
    path,
    summary,
    description,
    security: isPublic ? [] : [{ [SECURITY_SCHEME_NAME]: [] }],
    request: {
      ...parameters,
      body: body && { required: true, content: { 'application/json': { schema: body } } },
    },
    responses,
  };
}
