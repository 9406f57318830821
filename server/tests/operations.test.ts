import { describe, expect, it, onTestFinished } from 'vitest';
import { runMaintenanceQuery, terminateConnections } from './support/database';
import { REJECTED_RECIPIENT, startInbox } from './support/inbox';
import { lockUsers, waitUntilBlocked } from './support/locks';
import { createTest, createTub, createUpsert } from './support/records';
import { setUpTestApi } from './support/testApi';
import { PASSWORD } from './support/TestClient';

const api = await setUpTestApi();
const { database } = api;

async function setDatabaseAvailable(isAvailable: boolean) {
  await runMaintenanceQuery(`ALTER DATABASE ${database.name} ALLOW_CONNECTIONS ${isAvailable}`);
  if (isAvailable) return;
  onTestFinished(() => setDatabaseAvailable(true));
  await terminateConnections(database.name);
}

it('answers /health with 200 while the database is reachable', async () => {
  await api.request.get('/health').expect(200, { status: 'ok' });
});

it('sets the security and cache headers', async () => {
  const { headers } = await api.request.get('/health');

  expect(headers).toMatchObject({
    'cache-control': 'no-store',
    'strict-transport-security': expect.stringContaining('max-age='),
    'x-content-type-options': 'nosniff',
  });
});

describe('a database outage', () => {
  it('makes /health answer 503', async () => {
    await setDatabaseAvailable(false);

    await api.request.get('/health').expect(503);
  });

  it('answers 500, not 401, so that the app keeps its session', async () => {
    const client = await api.registerUser();
    await setDatabaseAvailable(false);

    await client
      .sendRequest('get', '/tubs')
      .expect(500, { error: { code: 'internal_error', message: 'Internal server error' } });
  });

  it('during a transaction is survived without a restart', async () => {
    const client = await api.registerUser();
    await lockUsers(database);
    const login = api.logIn(client.email).then(({ status }) => status);
    await waitUntilBlocked(database);

    await runMaintenanceQuery(
      `SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity WHERE datname = $1 AND wait_event_type = 'Lock'`,
      [database.name],
    );
    await setDatabaseAvailable(false);
    await setDatabaseAvailable(true);

    expect(await login).toBe(500);
    expect(await client.pushMutations(createUpsert('tubs', createTub()))).toEqual([200]);
  });
});

it('finishes an active request during shutdown', async () => {
  const instance = await api.startInstance();
  const client = await instance.registerUser();
  const lockHolder = await lockUsers(database);
  const write = client.pushMutations(createUpsert('tubs', createTub()));
  await waitUntilBlocked(database);

  const stopped = instance.stop();
  await lockHolder.query('COMMIT');

  expect(await write).toEqual([200]);
  await stopped;
});

describe('the log', () => {
  it('reports a reset mail that could not be sent', async () => {
    const stoppedInbox = await startInbox();
    const instance = await api.startInstance({ SMTP_URL: stoppedInbox.url });
    await stoppedInbox.stop();

    await instance.requestResetCode((await instance.registerUser()).email);

    expect(instance.getLog()).toMatch(/ECONNREFUSED.*Background task failed/);
  });

  it('holds no email that the SMTP server quotes in a rejection', async () => {
    const client = await api.registerUser({ email: REJECTED_RECIPIENT });

    await api.requestResetCode(client.email);

    expect(api.getLog()).toMatch(/RCPT TO with 550.*Background task failed/);
    expect(api.getLog()).not.toContain(client.email);
  });

  it('has the method, path and status of a request, without its query', async () => {
    const instance = await api.startInstance();

    await instance.request.get('/tests?limit=1');

    expect(JSON.parse(instance.getLog())).toMatchObject({
      method: 'GET',
      path: '/tests',
      status: 401,
    });
  });

  it('holds no email, password, token, reset code or note', async () => {
    const instance = await api.startInstance();
    const client = await instance.registerUser();
    const code = await instance.requestResetCode(client.email);
    const { tubs } = await client.saveTubTree();
    await client.pushMutations(createUpsert('tests', createTest(tubs, { notes: 'saved note' })));
    await instance.request
      .post('/auth/reset-confirm')
      .send({ email: client.email, code, password: PASSWORD })
      .expect(200);
    await instance.request.post('/auth/login').type('json').send(`{"password":"${PASSWORD}`);

    expect(instance.getLog()).toContain('/auth/login');
    expect(instance.getLog()).not.toMatch(
      new RegExp(
        [client.email, PASSWORD, client.session.token, 'saved note', `\\b${code}\\b`].join('|'),
      ),
    );
  });

  it('holds no values of a failed query', async () => {
    const client = await api.registerUser();
    const { tubs } = await client.saveTubTree();
    await database.query(`ALTER TABLE water_tests ADD CONSTRAINT failing_note CHECK (notes <> 'private note');
      ALTER TABLE users ADD CONSTRAINT failing_email CHECK (email <> 'private@example.com')`);

    await client
      .sendRequest('post', '/tests', createTest(tubs, { notes: 'private note' }))
      .expect(500);
    await api.request
      .post('/auth/register')
      .send({ email: 'private@example.com', password: PASSWORD })
      .expect(500);

    expect(api.getLog()).toMatch(/failing_note.*failing_email/s);
    expect(api.getLog()).not.toMatch(/private|argon2/);
  });
});

describe('CORS', () => {
  const origin = 'https://preview.example.com';

  it('allows no origin by default', async () => {
    const { headers } = await api.request.get('/health').set('Origin', origin);

    expect(headers).not.toHaveProperty('access-control-allow-origin');
  });

  it('lets a listed origin make conditional requests', async () => {
    const instance = await api.startInstance({ CORS_ORIGINS: `https://example.com, ${origin}` });

    const { headers } = await instance.request.options('/content').set('Origin', origin);

    expect(headers).toMatchObject({
      'access-control-allow-origin': origin,
      'access-control-allow-headers': expect.stringContaining('If-None-Match'),
      'access-control-expose-headers': expect.stringContaining('ETag'),
    });
  });
});

it('answers an unknown route in the common error shape', async () => {
  const response = await api.request.get('/unknown');

  expect(response).toMatchObject({ status: 404, body: { error: { code: 'not_found' } } });
});
