import type { ApiSchemas } from '@/domain/types';
import { HttpError } from '../../server/src/http/HttpError';

export interface FakeRequest {
  method: string;
  path: string;
  query: Record<string, string>;
  /** Keyed by lower-case name. */
  headers: Record<string, string | undefined>;
  body: unknown;
}

export interface FakeResponse<Body = unknown> {
  status: number;
  headers?: Record<string, string>;
  body?: Body;
}

type Handler = (request: FakeRequest & { params: { id: string } }) => FakeResponse;

export function createErrorResponse(
  status: number,
  error: ApiSchemas['ErrorDetail'],
): FakeResponse<ApiSchemas['ErrorResponse']> {
  return { status, body: { error } };
}

/** Express-style routing for `/resource`, `/resource/action` and `/resource/:id`. */
export class Router {
  private readonly handlers = new Map<string, Handler>();

  get(path: string, handler: Handler): void {
    this.handlers.set(`GET ${path}`, handler);
  }

  post(path: string, handler: Handler): void {
    this.handlers.set(`POST ${path}`, handler);
  }

  put(path: string, handler: Handler): void {
    this.handlers.set(`PUT ${path}`, handler);
  }

  delete(path: string, handler: Handler): void {
    this.handlers.set(`DELETE ${path}`, handler);
  }

  handleRequest(request: FakeRequest): FakeResponse {
    const [, resource, id = ''] = request.path.split('/');
    const handler =
      this.handlers.get(`${request.method} ${request.path}`) ??
      this.handlers.get(`${request.method} /${resource}/:id`);
    try {
      if (!handler) throw new HttpError('not_found', 'No such record or route');
      return handler({ ...request, params: { id } });
    } catch (error) {
      if (error instanceof HttpError) return createErrorResponse(error.status, error.toJSON());
      throw error;
    }
  }
}
