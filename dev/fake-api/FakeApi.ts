import { FakeDatabase } from './FakeDatabase';
import { createErrorResponse, Router, type FakeRequest, type FakeResponse } from './router';
import { addAccountRoutes } from './routes/accountRoutes';
import { addContentRoutes } from './routes/contentRoutes';
import { addRecordRoutes } from './routes/recordRoutes';
import { addSyncRoutes, type SyncOptions } from './routes/syncRoutes';

interface Fault {
  /** Limits the fault to one path. */
  path?: string;
  /** Delays the response. The request itself is handled at once. */
  delayMs?: number;
  /** Answers with this error status instead of handling the request. */
  status?: number;
  /** `request`: the server is unreachable. `response`: it handles the request, unobserved. */
  drop?: 'request' | 'response';
}

interface FakeApiOptions extends SyncOptions {
  /** The body of GET /content. */
  content: unknown;
}

const ERROR_CODES: Record<number, string> = { 401: 'unauthorized', 429: 'rate_limited' };

/** An in-memory stand-in for the API. The contract suite runs against it and the real server. */
export class FakeApi {
  readonly database = new FakeDatabase();
  /** Read on each request, so a test can change them at any time. */
  readonly options: FakeApiOptions;
  /** Every request that was sent, including dropped ones. */
  readonly requests: FakeRequest[] = [];
  private readonly router = new Router();
  private fault: Fault = {};

  constructor(content: unknown) {
    this.options = { content, pageSize: 500, maxMutationCount: 200 };
    this.router.get('/health', () => ({ status: 200, body: { status: 'ok' } }));
    addAccountRoutes(this.router, this.database);
    addContentRoutes(this.router, this.database, this.options);
    addRecordRoutes(this.router, this.database);
    addSyncRoutes(this.router, this.database, this.options);
  }

  /** Applies `fault` to every later request, until `clearFault`. */
  setFault(fault: Fault): void {
    this.fault = fault;
  }

  clearFault(): void {
    this.fault = {};
  }

  /** Resolves to undefined when the request or its response is dropped. */
  async sendRequest(request: FakeRequest): Promise<FakeResponse | undefined> {
    this.requests.push(request);
    const isAffected = (this.fault.path ?? request.path) === request.path;
    const { delayMs, status, drop }: Fault = isAffected ? this.fault : {};
    if (drop === 'request') return undefined;

    const response = status
      ? createErrorResponse(status, {
          code: ERROR_CODES[status] ?? 'internal_error',
          message: `Fault with status ${status}`,
        })
      : this.router.handleRequest(request);
    if (delayMs) await new Promise((resolve) => setTimeout(resolve, delayMs));
    return drop === 'response' ? undefined : response;
  }
}
