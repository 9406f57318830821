import { beforeEach, expect, it } from 'vitest';
import { setUpTestApi } from './support/testApi';
import { createEmail, PASSWORD } from './support/TestClient';

const PATHS = ['/auth/register', '/auth/login', '/auth/reset-request', '/auth/reset-confirm'];

const api = await setUpTestApi();
const perAccount = await api.startInstance({ RATE_LIMIT_PER_ACCOUNT: '1' });
const perAddress = await api.startInstance({ RATE_LIMIT_PER_ADDRESS: '1' });
const behindProxy = await api.startInstance({ RATE_LIMIT_PER_ADDRESS: '1', TRUST_PROXY: '1' });

beforeEach(() => api.database.query('DELETE FROM rate_limits'));

function createBody() {
  return { email: createEmail(), password: PASSWORD, code: '123456' };
}

it.each(PATHS)('limits %s per account', async (path) => {
  const body = createBody();
  await perAccount.request.post(path).send(body);

  const response = await perAccount.request.post(path).send(body);

  expect(response).toMatchObject({ status: 429, body: { error: { code: 'rate_limited' } } });
});

it.each(PATHS)('limits %s per address', async (path) => {
  await perAddress.request.post(path).send(createBody());

  await perAddress.request.post(path).send(createBody()).expect(429);
});

it('sends Retry-After with a refusal', async () => {
  await perAddress.logIn(createEmail());

  await perAddress.logIn(createEmail()).expect('Retry-After', /^[1-9]\d*$/);
});

it('counts the attempts made on another instance', async () => {
  const email = createEmail();
  await api.logIn(email);

  await perAccount.logIn(email).expect(429);
});

it('allows a reset after the logins are exhausted', async () => {
  const { email } = await api.registerUser();
  await perAccount.logIn(email, 'wrong password');
  await perAccount.logIn(email).expect(429);

  expect(await perAccount.requestResetCode(email)).toMatch(/^\d{6}$/);
});

it('ignores X-Forwarded-For by default', async () => {
  await perAddress.logIn(createEmail()).set('X-Forwarded-For', '192.0.2.1');

  await perAddress.logIn(createEmail()).set('X-Forwarded-For', '192.0.2.2').expect(429);
});

it('counts each forwarded address separately when TRUST_PROXY is set', async () => {
  await behindProxy.logIn(createEmail()).set('X-Forwarded-For', '192.0.2.1');

  await behindProxy.logIn(createEmail()).set('X-Forwarded-For', '192.0.2.2').expect(401);
});

it('counts the addresses of one IPv6 /64 together', async () => {
  await behindProxy.logIn(createEmail()).set('X-Forwarded-For', '2001:db8::1');

  await behindProxy.logIn(createEmail()).set('X-Forwarded-For', '2001:db8::2').expect(429);
});
