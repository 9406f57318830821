import { z } from 'zod';
import {
  loginRequestSchema,
  registerRequestSchema,
  resetConfirmRequestSchema,
  resetRequestSchema,
  sessionSchema,
} from '../features/auth/schemas';
import { contentSchema } from '../features/content/schemas';
import { healthSchema } from '../features/health/schemas';
import { RESOURCES, type Resource } from '../features/records/resources';
import { createPageSchema, listQuerySchema, recordParamsSchema } from '../features/records/schemas';
import { syncRequestSchema, syncResponseSchema } from '../features/sync/schemas';
import type { ErrorCode } from '../http/HttpError';
import type { RouteDescription } from './describeRoute';

const ACCOUNT_ROUTES: RouteDescription[] = [
  {
    method: 'post',
    path: '/auth/register',
    summary: 'Create an account, its settings record and a session',
    isPublic: true,
    body: registerRequestSchema,
    responses: { 201: sessionSchema },
    errorCodes: ['email_taken', 'rate_limited'],
  },
  {
    method: 'post',
    path: '/auth/login',
    summary: 'Start a session',
    isPublic: true,
    body: loginRequestSchema,
    responses: { 200: sessionSchema },
    errorCodes: ['invalid_credentials', 'rate_limited'],
  },
  {
    method: 'post',
    path: '/auth/reset-request',
    summary: 'Mail a reset code if the account exists',
    isPublic: true,
    body: resetRequestSchema,
    responses: { 204: null },
    errorCodes: ['rate_limited'],
  },
  {
    method: 'post',
    path: '/auth/reset-confirm',
    summary: 'Set the password, end every session and start a new one',
    isPublic: true,
    body: resetConfirmRequestSchema,
    responses: { 200: sessionSchema },
    errorCodes: ['invalid_code', 'rate_limited'],
  },
  { method: 'post', path: '/auth/logout', summary: 'End this session', responses: { 204: null } },
  {
    method: 'delete',
    path: '/account',
    summary: 'Delete the account and all its records',
    responses: { 204: null },
  },
];

const SERVICE_ROUTES: RouteDescription[] = [
  {
    method: 'get',
    path: '/health',
    summary: 'Check that the process can query its database',
    isPublic: true,
    responses: { 200: healthSchema },
    errorCodes: ['unavailable'],
  },
  {
    method: 'get',
    path: '/content',
    summary: 'Read the ranges, products, care system and guides',
    description: 'The response has an ETag. Send it as If-None-Match to get 304 while it holds.',
    parameters: { headers: z.object({ 'If-None-Match': z.string().optional() }) },
    responses: { 200: contentSchema, 304: null },
  },
  {
    method: 'post',
    path: '/sync',
    summary: 'Apply mutations in order, then read the changes after the cursor',
    description:
      'Each mutation is validated alone and has its own result. Repeat with the returned cursor while hasMore is true.',
    body: syncRequestSchema,
    responses: { 200: syncResponseSchema },
    errorCodes: ['user_mismatch'],
  },
];

function listResourceRoutes({ entity, schema, sortField }: Resource): RouteDescription[] {
  const path = `/${entity}`;
  const itemRoute = { path: `${path}/{id}`, parameters: { params: recordParamsSchema } };
  const conflictCode: ErrorCode = entity === 'tubs' ? 'limit_exceeded' : 'parent_mismatch';
  const write = {
    description:
      'The later updatedAt wins, and the response is the stored record.' +
      (entity === 'plans' ? ' Listed steps are written with the plan; other steps stay.' : ''),
    body: schema,
    errorCodes: ['not_found', 'deleted', conflictCode] satisfies ErrorCode[],
  };
  return [
    {
      method: 'get',
      path,
      summary: `List ${entity} by ${sortField}, newest first`,
      parameters: { query: listQuerySchema },
      responses: { 200: createPageSchema(schema) },
    },
    {
      ...write,
      method: 'post',
      path,
      summary: 'Create a record under a client-generated id',
      responses: { 201: schema },
    },
    {
      ...itemRoute,
      method: 'get',
      summary: 'Read a record',
      responses: { 200: schema },
      errorCodes: ['not_found'],
    },
    {
      ...itemRoute,
      ...write,
      method: 'put',
      summary: 'Replace a record',
      responses: { 200: schema },
    },
    {
      ...itemRoute,
      method: 'delete',
      summary: 'Delete a record and its descendants',
      responses: { 204: null },
      errorCodes: ['not_found'],
    },
  ];
}

export const ROUTES = [
  ...ACCOUNT_ROUTES,
  ...SERVICE_ROUTES,
  ...RESOURCES.flatMap(listResourceRoutes),
];
