import type { Settings } from '@/domain/types';
import { createUpsert } from '@/services/sync/edits';
import type { Account } from '@/stores/account';

export function updateSettings(
  account: Account,
  changes: Partial<Omit<Settings, 'id' | 'updatedAt'>>,
): Promise<void> {
  return account.commit(({ settings }) =>
    settings ? [createUpsert('settings', { ...settings, ...changes })] : [],
  );
}
