import { buildLoopbackUrl } from '../../dev/start/addresses';
import { DEFAULT_PORTS } from '../../dev/start/ports';

/** These differ from the ports of `npm run dev`, so that both can run at once. */
export const TEST_PORTS = { api: 4100, app: 8181, smtp: 1125, inbox: 1180 };

/** True when the tests use running servers, such as those of `npm run dev`. */
export const usesRunningServers = process.env.E2E_APP_URL !== undefined;

export const APP_URL = process.env.E2E_APP_URL ?? buildLoopbackUrl(TEST_PORTS.app);
export const API_URL = process.env.E2E_API_URL ?? buildLoopbackUrl(TEST_PORTS.api);
export const INBOX_URL =
  process.env.E2E_INBOX_URL ??
  buildLoopbackUrl(usesRunningServers ? DEFAULT_PORTS.inbox : TEST_PORTS.inbox);
