import type { Settings } from '@/domain/types';
import type { Entity, RecordByEntity, Upsert } from '@/services/sync/types';
import { FakeApi } from '../fake-api/FakeApi';
import { seedContent } from './seedContent';

export const TEST_CREDENTIALS = { email: 'owner@example.com', password: 'correct horse battery' };

export type SeedRecords = { settings?: Partial<Settings> } & {
  [Name in Exclude<Entity, 'settings'>]?: readonly RecordByEntity[Name][];
};

/** Returns a fake API with the seed content and one account that holds the given records. */
export function createSeededApi({ settings, ...recordsByEntity }: SeedRecords = {}) {
  const api = new FakeApi(seedContent);
  const serverAccount = api.database.createAccount(
    TEST_CREDENTIALS.email,
    TEST_CREDENTIALS.password,
  );
  const { records } = serverAccount;
  const seededSettings = records.listRecords('settings').map((row) => ({ ...row, ...settings }));
  for (const [entity, rows] of Object.entries({ settings: seededSettings, ...recordsByEntity })) {
    rows.forEach((record) => records.saveChange({ operation: 'upsert', entity, record } as Upsert));
  }
  return { api, serverAccount };
}
