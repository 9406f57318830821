import { randomUUID } from 'node:crypto';
import { expect, test } from '@playwright/test';
import { parseContent } from '@/services/api/parseContent';
import { buildDose, buildTest, buildTub } from '../dev/testing/fixtures';
import { CONTRACT_TARGETS } from './contract/targets';
import { createUniqueEmail, DEFAULT_PASSWORD } from './support';

const getOutcome = ({ status, data }) => [status, data.error?.code];

for (const { name, createTarget } of CONTRACT_TARGETS) {
  test.describe(`accounts, content and records on ${name}`, () => {
    const { client, registerUser, getResetCode } = createTarget();

    test('the health route needs no session', async () => {
      expect((await client.get('/health')).data).toEqual({ status: 'ok' });
    });

    test('an email that differs only in case is taken', async () => {
      const { email } = await registerUser();
      const response = await client.post('/auth/register', {
        email: ` ${email.toUpperCase()} `,
        password: DEFAULT_PASSWORD,
      });
      expect(getOutcome(response)).toEqual([409, 'email_taken']);
    });

    test('a short password names the field', async () => {
      const response = await client.post('/auth/register', {
        email: createUniqueEmail(),
        password: 'short',
      });
      expect(response).toMatchObject({
        status: 400,
        data: { error: { code: 'validation_failed', field: 'password' } },
      });
    });

    test('login returns a session of the same user', async () => {
      const { email, user } = await registerUser();
      const response = await client.post('/auth/login', { email, password: DEFAULT_PASSWORD });
      expect(response).toMatchObject({ status: 200, data: { user, token: expect.any(String) } });
    });

    test('a wrong password is refused', async () => {
      const { email } = await registerUser();
      const response = await client.post('/auth/login', { email, password: 'wrong password' });
      expect(getOutcome(response)).toEqual([401, 'invalid_credentials']);
    });

    test('a reset code works once and ends the earlier sessions', async () => {
      const { email, session } = await registerUser();
      expect((await client.post('/auth/reset-request', { email })).status).toBe(204);
      const body = { email, code: await getResetCode(email), password: 'a new password' };

      expect((await client.post('/auth/reset-confirm', body)).data.user.email).toBe(email);

      const repeated = await client.post('/auth/reset-confirm', body);
      expect(getOutcome(repeated)).toEqual([400, 'invalid_code']);
      expect(getOutcome(await session.get('/tubs'))).toEqual([401, 'unauthorized']);
    });

    test('logout ends the session', async () => {
      const { session } = await registerUser();
      expect((await session.post('/auth/logout')).status).toBe(204);
      expect(getOutcome(await session.get('/tubs'))).toEqual([401, 'unauthorized']);
    });

    test('a deleted account cannot log in', async () => {
      const { email, session } = await registerUser();
      expect((await session.delete('/account')).status).toBe(204);
      const response = await client.post('/auth/login', { email, password: DEFAULT_PASSWORD });
      expect(getOutcome(response)).toEqual([401, 'invalid_credentials']);
    });

    test('content needs a session', async () => {
      expect(getOutcome(await client.get('/content'))).toEqual([401, 'unauthorized']);
    });

    test('content passes the validation of the app, and its ETag gives 304', async () => {
      const { session } = await registerUser();
      const { data, headers } = await session.get('/content');
      expect(() => parseContent(data)).not.toThrow();
      const repeated = await session.get('/content', {
        headers: { 'If-None-Match': headers.etag },
      });
      expect(repeated.status).toBe(304);
    });

    const timestamp = '2026-01-05T10:00:00.000Z';
    const stamps = { createdAt: timestamp, updatedAt: timestamp };
    const tub = buildTub(stamps);
    const parentTest = buildTest({ tubId: tub.id, ph: 7, updatedAt: timestamp });
    const child = { id: randomUUID(), tubId: tub.id, updatedAt: timestamp };
    const plan = { testId: parentTest.id, status: 'open', outcome: 'needsBalancing', steps: [] };
    const resourceCases = [
      { path: '/tubs', record: buildTub(stamps), edit: { name: "Sam's 🛁; DROP TABLE" } },
      { path: '/tests', record: buildTest({ ...child, ph: 7.2 }), edit: { ph: 7.4 } },
      { path: '/plans', record: { ...child, ...stamps, ...plan }, edit: { status: 'completed' } },
      {
        path: '/completions',
        record: { ...child, taskId: 'wipe-waterline', weekStart: '2026-01-05' },
        edit: { completedAt: timestamp },
      },
      { path: '/doses', record: buildDose('ph-up', child), edit: { amount: 25 } },
    ];

    for (const { path, record, edit } of resourceCases) {
      test(`${path} creates, updates, lists and deletes a record`, async () => {
        const { session } = await registerUser();
        await session.post('/tubs', tub);
        await session.post('/tests', parentTest);
        const [recordPath, edited] = [`${path}/${record.id}`, { ...record, ...edit }];

        expect(await session.post(path, record)).toMatchObject({ status: 201, data: record });
        expect(await session.put(recordPath, edited)).toMatchObject({ status: 200, data: edited });
        expect((await session.get(path)).data.items).toContainEqual(edited);
        expect((await session.delete(recordPath)).status).toBe(204);
        expect(getOutcome(await session.get(recordPath))).toEqual([404, 'not_found']);
      });
    }

    test('a list is paged, newest first', async () => {
      const { session } = await registerUser();
      const [older, newer] = [tub, buildTub({ ...stamps, createdAt: '2026-02-01T00:00:00.000Z' })];
      await session.post('/tubs', older);
      await session.post('/tubs', newer);

      const firstPage = (await session.get('/tubs', { params: { limit: 1 } })).data;
      const params = { limit: 1, cursor: firstPage.nextCursor };
      const secondPage = (await session.get('/tubs', { params })).data;

      expect([firstPage.items, secondPage]).toEqual([[newer], { items: [older] }]);
    });

    test("another user's id answers 404", async () => {
      const [firstUser, otherUser] = [await registerUser(), await registerUser()];
      await firstUser.session.post('/tubs', tub);
      expect(getOutcome(await otherUser.session.get(`/tubs/${tub.id}`))).toEqual([
        404,
        'not_found',
      ]);
    });
  });
}
