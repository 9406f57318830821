import supertest from 'supertest';
import { afterAll } from 'vitest';
import { configSchema, parseEnvironment } from '../../src/config';
import { createLogger } from '../../src/logger';
import { startServer } from '../../src/startServer';
import { createTemporaryDatabase } from './database';
import { startInbox } from './inbox';
import { PASSWORD, TestClient } from './TestClient';

/** Gives a test file its own database, inbox and server, and removes them after its tests. */
export async function setUpTestApi() {
  const database = await createTemporaryDatabase('test');
  const inbox = await startInbox();
  const stopCallbacks: (() => Promise<void>)[] = [];
  afterAll(async () => {
    await Promise.all(stopCallbacks.map((stop) => stop()));
    await inbox.stop();
    await database.drop();
  });

  /** Starts a server with its own pool on the same database. */
  async function startInstance(environment = {}) {
    const config = parseEnvironment(configSchema, {
      DATABASE_URL: database.url,
      PORT: '0',
      SMTP_URL: inbox.url,
      MAIL_FROM: 'Evenwater <no-reply@evenwater.test>',
      RATE_LIMIT_PER_ADDRESS: '10000',
      RATE_LIMIT_PER_ACCOUNT: '10000',
      ...environment,
    });
    const logLines: string[] = [];
    const server = await startServer(
      config,
      createLogger('trace', { write: (line) => logLines.push(line) }),
    );
    const url = `http://127.0.0.1:${server.port}`;
    const request = supertest(url);
    let stopped: Promise<void> | undefined;
    const stop = () => (stopped ??= server.stop());
    stopCallbacks.push(stop);

    return {
      url,
      request,
      stop,
      getLog: () => logLines.join(''),
      registerUser: (fields = {}) => TestClient.register(url, fields),
      logIn: (email: string, password = PASSWORD) =>
        request.post('/auth/login').send({ email, password }),
      /** Returns the code of the newest mail to `email`. */
      async requestResetCode(email: string) {
        await request.post('/auth/reset-request').send({ email }).expect(204);
        await server.backgroundTasks.waitUntilIdle();
        return inbox
          .listMessages(email)
          .at(-1)
          ?.source.match(/code is (\d{6})/)?.[1];
      },
    };
  }

  return { ...(await startInstance()), database, inbox, startInstance };
}
