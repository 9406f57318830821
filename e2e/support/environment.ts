import { buildLoopbackUrl } from '../../dev/start/addresses';

/** These differ from the ports of `npm run dev`, so that both can run at once. */
export const TEST_PORTS = { api: 4100, app: 8181, smtp: 1125, inbox: 1180 };

const DEV_INBOX_PORT = 1080;

/** True when the tests use running servers, such as those of `npm run dev`. */
export const usesRunningServers = process.env.E2E_APP_URL !== undefined;

export const APP_URL = process.env.E2E_APP_URL ?? buildLoopbackUrl(TEST_PORTS.app);
export const API_URL = process.env.E2E_API_URL ?? buildLoopbackUrl(TEST_PORTS.api);
export const INBOX_URL =
  process.env.E2E_INBOX_URL ??
  buildLoopbackUrl(usesRunningServers ? DEV_INBOX_PORT : TEST_PORTS.inbox);
