import { randomUUID } from 'node:crypto';
import { expect, test } from '@playwright/test';
import { createDeletion, createUpsert } from '@/services/sync/edits';
import { buildTest, buildTub } from '../dev/testing/fixtures';
import { CONTRACT_TARGETS } from './contract/targets';

const [EARLIER, LATER] = ['2026-01-05T10:00:00.000Z', '2026-01-05T11:00:00.000Z'];
const tub = buildTub({ createdAt: EARLIER, updatedAt: EARLIER });
const waterTest = buildTest({ tubId: tub.id, ph: 7, updatedAt: EARLIER });

const upsertTub = (fields = {}) => createUpsert('tubs', { ...tub, ...fields });
const upsertTest = (fields = {}) => createUpsert('tests', { ...waterTest, ...fields });
const listStatuses = ({ results }) => results.map(({ status }) => status);
const findRecord = ({ changes }, id) => changes.find(({ record }) => record?.id === id)?.record;

for (const { name, createTarget } of CONTRACT_TARGETS) {
  test.describe(`POST /sync on ${name}`, () => {
    const { registerUser } = createTarget();

    test('a new account holds its settings', async () => {
      const { user, syncEdits } = await registerUser();
      expect(findRecord(await syncEdits([]), user.id)).toEqual({
        id: user.id,
        units: 'metric',
        remindersOn: false,
        reminderDay: 6,
        reminderTime: '10:00',
        updatedAt: user.createdAt,
      });
    });

    test("a pull holds the caller's own writes after the cursor, once", async () => {
      const { syncEdits } = await registerUser();
      const { cursor } = await syncEdits([]);
      const response = await syncEdits([upsertTub()], cursor);
      expect(response).toMatchObject({ changes: [upsertTub()], hasMore: false });
      expect((await syncEdits([], response.cursor)).changes).toEqual([]);
    });

    test('a replayed mutation is a no-op', async () => {
      const { syncEdits } = await registerUser();
      const replayed = { ...upsertTest({ ph: 7.1 }), mutationId: randomUUID() };
      await syncEdits([upsertTub(), replayed, upsertTest({ ph: 7.2 })]);
      const response = await syncEdits([replayed]);
      expect(listStatuses(response)).toEqual([200]);
      expect(findRecord(response, waterTest.id).ph).toBe(7.2);
    });

    test('an older write is acknowledged and loses', async () => {
      const { syncEdits } = await registerUser();
      await syncEdits([upsertTub(), upsertTest({ ph: 7.2, updatedAt: LATER })]);
      const response = await syncEdits([upsertTest({ ph: 7.1 })]);
      expect(listStatuses(response)).toEqual([200]);
      expect(findRecord(response, waterTest.id).ph).toBe(7.2);
    });

    test('a future stamp is clamped', async () => {
      const { syncEdits } = await registerUser();
      const response = await syncEdits([upsertTub({ updatedAt: '2900-01-01T00:00:00.000Z' })]);
      expect(Date.parse(findRecord(response, tub.id).updatedAt)).toBeLessThanOrEqual(
        Date.parse(response.serverTime),
      );
    });

    test('tubs merge per field', async () => {
      const { syncEdits } = await registerUser();
      const response = await syncEdits([
        upsertTub(),
        { ...upsertTub({ name: 'Deck tub', updatedAt: LATER }), changedFields: ['name'] },
        { ...upsertTub({ seats: 6 }), changedFields: ['seats'] },
      ]);
      expect(findRecord(response, tub.id)).toMatchObject({ name: 'Deck tub', seats: 6 });
    });

    test('a deletion cascades with tombstones', async () => {
      const { syncEdits } = await registerUser();
      const { cursor } = await syncEdits([upsertTub(), upsertTest()]);
      const deletion = createDeletion('tubs', tub.id, tub.id);
      expect((await syncEdits([deletion], cursor)).changes).toEqual([
        deletion,
        createDeletion('tests', waterTest.id, tub.id),
      ]);
    });

    test('a write to a deleted record or under one gets 410', async () => {
      const { syncEdits } = await registerUser();
      await syncEdits([upsertTub(), createDeletion('tubs', tub.id, tub.id)]);
      expect(listStatuses(await syncEdits([upsertTub(), upsertTest()]))).toEqual([410, 410]);
    });

    test('deleting an unknown record is acknowledged', async () => {
      const { syncEdits } = await registerUser();
      const response = await syncEdits([createDeletion('tests', waterTest.id, tub.id)]);
      expect(listStatuses(response)).toEqual([200]);
    });

    test('an invalid mutation fails alone and names its field', async () => {
      const { syncEdits } = await registerUser();
      const { results } = await syncEdits([upsertTest({ notes: 'NUL \0' }), upsertTub()]);
      expect(results).toMatchObject([
        { status: 400, error: { code: 'validation_failed', field: 'record.notes' } },
        { status: 200 },
      ]);
    });

    test('an orphan gets 404, and is accepted under the same id after its parent', async () => {
      const { syncEdits } = await registerUser();
      const orphan = { ...upsertTest(), mutationId: randomUUID() };
      expect(listStatuses(await syncEdits([orphan]))).toEqual([404]);
      expect(findRecord(await syncEdits([upsertTub(), orphan]), waterTest.id)).toEqual(waterTest);
    });

    test('the userId of another user is refused', async () => {
      const { session } = await registerUser();
      const response = await session.post('/sync', {
        userId: randomUUID(),
        cursor: 0,
        mutations: [],
      });
      expect(response).toMatchObject({ status: 409, data: { error: { code: 'user_mismatch' } } });
    });
  });
}
