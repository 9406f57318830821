import { beforeEach, expect, it } from 'vitest';
import { setUpTestApi } from './support/testApi';
import { createEmail, TestClient } from './support/TestClient';

const NEW_PASSWORD = 'a different password';

const api = await setUpTestApi();
let client: TestClient;
let code: string | undefined;

beforeEach(async () => {
  client = await api.registerUser();
  code = await api.requestResetCode(client.email);
});

function confirmReset(sentCode = code, email = client.email) {
  return api.request
    .post('/auth/reset-confirm')
    .send({ email, code: sentCode, password: NEW_PASSWORD });
}

function guessWrongCodes(guessCount: number) {
  const wrongCode = code === '000000' ? '000001' : '000000';
  return Promise.all(Array.from({ length: guessCount }, () => confirmReset(wrongCode).expect(400)));
}

function advanceTime(interval: string) {
  return api.database.query('UPDATE reset_codes SET expires_at = expires_at - $1::interval', [
    interval,
  ]);
}

it('invalidates the old password', async () => {
  await confirmReset().expect(200);

  await api.logIn(client.email).expect(401);
});

it('sets the new password', async () => {
  await confirmReset().expect(200);

  await api.logIn(client.email, NEW_PASSWORD).expect(200);
});

it('ends every earlier session', async () => {
  await confirmReset().expect(200);

  await client.sendRequest('get', '/tubs').expect(401);
});

it('returns a working session', async () => {
  const { body } = await confirmReset();

  await new TestClient(api.url, body).sendRequest('get', '/tubs').expect(200);
});

it('stores the code as a hash', async () => {
  const [row] = await api.database.query('SELECT * FROM reset_codes WHERE user_id = $1', [
    client.userId,
  ]);

  expect(row.code_hash).toMatch(/^\$argon2id\$/);
});

it('answers 204 and sends no mail for an unknown email', async () => {
  const email = createEmail();

  await api.requestResetCode(email);

  expect(api.inbox.listMessages(email)).toEqual([]);
});

it('answers a wrong code and an unknown email alike', async () => {
  const [wrongCode] = await guessWrongCodes(1);
  const unknownEmail = await confirmReset(code, createEmail()).expect(400);

  expect(wrongCode?.body.error.code).toBe('invalid_code');
  expect(unknownEmail.body).toEqual(wrongCode?.body);
});

it('accepts a code after 14 minutes', async () => {
  await advanceTime('14 minutes');

  await confirmReset().expect(200);
});

it('rejects a code after 15 minutes', async () => {
  await advanceTime('15 minutes 1 second');

  await confirmReset().expect(400);
});

it('rejects a used code', async () => {
  await confirmReset().expect(200);

  await confirmReset().expect(400);
});

it('accepts one of two concurrent confirmations', async () => {
  const responses = await Promise.all([confirmReset(), confirmReset()]);

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
});

it('rejects a code that a newer one has replaced', async () => {
  await api.requestResetCode(client.email);

  await confirmReset().expect(400);
});

it("rejects another account's code", async () => {
  const other = await api.registerUser();

  await confirmReset(code, other.email).expect(400);
});

it('accepts the code after four wrong guesses', async () => {
  await guessWrongCodes(4);

  await confirmReset().expect(200);
});

it('rejects the code after five wrong guesses', async () => {
  await guessWrongCodes(5);

  await confirmReset().expect(400);
});

it('refuses a new code after ten wrong guesses in a day', async () => {
  await guessWrongCodes(10);

  await confirmReset(await api.requestResetCode(client.email)).expect(429);
});
