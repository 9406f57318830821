import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Logger } from 'pino';
import { BackgroundTasks } from './BackgroundTasks';
import type { Config } from './config';
import { createApp } from './createApp';
import { connectDatabase } from './database/connection';
import { createResetMailer } from './features/auth/resetMailer';

const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 50;

/** Longer than the usual 60 s idle timeout of a proxy, so that the proxy closes first. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

interface RunningServer {
  port: number;
  backgroundTasks: BackgroundTasks;
  /** Refuses new connections, finishes the active requests and tasks, and closes the pool. */
  stop(): Promise<void>;
}

async function drainConnections(server: Server): Promise<void> {
  const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const deadlineTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  server.prependListener('request', (_request, response) => {
    response.setHeader('Connection', 'close');
  });
  await once(server.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(deadlineTimer);
}

export async function startServer(config: Config, logger: Logger): Promise<RunningServer> {
  const database = connectDatabase(config.DATABASE_URL, logger);
  const backgroundTasks = new BackgroundTasks(logger);
  const sendResetMail = createResetMailer(config.SMTP_URL, config.MAIL_FROM);
  const app = createApp({ config, logger, database, backgroundTasks, sendResetMail });

  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app);
  await once(server.listen(config.PORT, config.HOST), 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    backgroundTasks,
    async stop() {
      await drainConnections(server);
      await backgroundTasks.waitUntilIdle();
      await database.$client.end();
    },
  };
}
