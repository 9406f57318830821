import { describe, expect, it } from 'vitest';
import { ROUTES } from '../src/openapi/routes';
import { lockUsers, waitUntilBlocked } from './support/locks';
import { setUpTestApi } from './support/testApi';
import { createEmail, PASSWORD, TestClient, type Method } from './support/TestClient';

const api = await setUpTestApi();

function setSessionAge(client: TestClient, age: string) {
  return api.database.query(
    'UPDATE sessions SET last_used_at = now() - $2::interval WHERE user_id = $1',
    [client.userId, age],
  );
}

describe('registration', () => {
  it('delivers default settings in the first pull', async () => {
    const client = await api.registerUser({ units: 'imperial' });

    expect(await client.pullRecords()).toEqual([
      {
        id: client.userId,
        units: 'imperial',
        remindersOn: false,
        reminderDay: 6,
        reminderTime: '10:00',
        updatedAt: client.session.user.createdAt,
      },
    ]);
  });

  it('rejects an email that differs only in case and whitespace', async () => {
    const { email } = await api.registerUser();

    const response = await api.request
      .post('/auth/register')
      .send({ email: ` ${email.toUpperCase()} `, password: PASSWORD });

    expect(response).toMatchObject({ status: 409, body: { error: { code: 'email_taken' } } });
  });

  it('creates one account from concurrent requests', async () => {
    const body = { email: createEmail(), password: PASSWORD };

    const responses = await Promise.all(
      [1, 2].map(() => api.request.post('/auth/register').send(body)),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
  });

  it.each([
    ['email', 'no-at-sign'],
    ['email', 'owner@example'],
    ['email', 'owner@example.com\r\nBcc: other@example.com'],
    ['email', 'own\0er@example.com'],
    ['password', 'x'.repeat(7)],
    ['password', 'x'.repeat(129)],
  ])('rejects %s %j', async (field, value) => {
    const response = await api.request
      .post('/auth/register')
      .send({ email: createEmail(), password: PASSWORD, [field]: value });

    expect(response).toMatchObject({
      status: 400,
      body: { error: { code: 'validation_failed', field } },
    });
  });

  it('accepts a password of eight UTF-16 code units, as the app does', async () => {
    const { email } = await api.registerUser({ password: '🛁🛁🛁🛁' });

    await api.logIn(email, '🛁🛁🛁🛁').expect(200);
  });

  it('stores the password as an argon2id hash', async () => {
    const { userId } = await api.registerUser();

    const [user] = await api.database.query('SELECT * FROM users WHERE id = $1', [userId]);

    expect(user.password_hash).toMatch(/^\$argon2id\$/);
  });
});

describe('login', () => {
  it('ignores the case and surrounding whitespace of the email', async () => {
    const client = await api.registerUser();

    const { body } = await api.logIn(`${client.email.toUpperCase()} `).expect(200);

    expect(body.user).toEqual(client.session.user);
  });

  it('accepts a password whose accents are composed differently', async () => {
    const { email } = await api.registerUser({ password: 'café au lait'.normalize('NFC') });

    await api.logIn(email, 'café au lait'.normalize('NFD')).expect(200);
  });

  it('rejects a password that is replaced while it is being verified', async () => {
    const { email } = await api.registerUser();
    const lockHolder = await lockUsers(api.database);
    const login = api.logIn(email).then(({ status }) => status);
    await waitUntilBlocked(api.database);

    await lockHolder.query(`UPDATE users SET password_hash = 'replaced' WHERE email = $1`, [email]);
    await lockHolder.query('COMMIT');

    expect(await login).toBe(401);
  });

  it('answers a wrong password and an unknown email alike', async () => {
    const { email } = await api.registerUser();

    const wrongPassword = await api.logIn(email, 'wrong password').expect(401);
    const unknownEmail = await api.logIn(createEmail()).expect(401);

    expect(wrongPassword.body.error.code).toBe('invalid_credentials');
    expect(unknownEmail.body).toEqual(wrongPassword.body);
  });
});

describe('sessions', () => {
  it('does not store the token', async () => {
    const { session } = await api.registerUser();

    expect(JSON.stringify(await api.database.query('SELECT * FROM sessions'))).not.toContain(
      session.token,
    );
  });

  it('ends on every instance on logout', async () => {
    const client = await api.registerUser();
    const secondClient = new TestClient((await api.startInstance()).url, client.session);
    await secondClient.sendRequest('get', '/tubs').expect(200);

    await client.sendRequest('post', '/auth/logout').expect(204);

    await secondClient.sendRequest('get', '/tubs').expect(401);
  });

  it("keeps the user's other sessions on logout", async () => {
    const first = await api.registerUser();
    const second = new TestClient(api.url, (await api.logIn(first.email)).body);

    await first.sendRequest('post', '/auth/logout').expect(204);

    await second.sendRequest('get', '/tubs').expect(200);
  });

  it('expires after 180 days without use', async () => {
    const client = await api.registerUser();
    await setSessionAge(client, '180 days');

    await client.sendRequest('get', '/tubs').expect(401);
  });

  it('restarts the 180 days on use', async () => {
    const client = await api.registerUser();
    await setSessionAge(client, '179 days');

    await client.sendRequest('get', '/tubs').expect(200);

    const rows = await api.database.query(
      `SELECT FROM sessions WHERE user_id = $1 AND last_used_at > now() - interval '1 day'`,
      [client.userId],
    );
    expect(rows).toHaveLength(1);
  });

  it.each(ROUTES.filter(({ isPublic }) => !isPublic))(
    'guards $method $path',
    async ({ method, path }) => {
      const response = await api.request[method as Method](
        path.replace('{id}', crypto.randomUUID()),
      ).auth('unknown-token', { type: 'bearer' });

      expect(response).toMatchObject({ status: 401, body: { error: { code: 'unauthorized' } } });
    },
  );
});
