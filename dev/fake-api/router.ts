import type { ApiSchemas } from '@/domain/types';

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

export class HttpError extends Error {
  readonly detail: ApiSchemas['ErrorDetail'];

  constructor(
    readonly status: number,
    code: string,
    field?: string,
  ) {
    super(`The fake API answered ${status} ${code}.`);
    this.detail = { code, message: this.message, field };
  }

  toResponse(): FakeResponse<ApiSchemas['ErrorResponse']> {
    return { status: this.status, body: { error: this.detail } };
  }
}

interface Schema<Output> {
  safeParse(
    input: unknown,
  ): { success: true; data: Output } | { success: false; error: { issues: { path: unknown[] }[] } };
}

export function parseInput<Output>(schema: Schema<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  throw new HttpError(400, 'validation_failed', result.error.issues[0]?.path.join('.'));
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
      if (!handler) throw new HttpError(404, 'not_found');
      return handler({ ...request, params: { id } });
    } catch (error) {
      if (error instanceof HttpError) return error.toResponse();
      throw error;
    }
  }
}
