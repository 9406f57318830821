import type { Settings } from '@/domain/types';
import { createUpsert } from '@/services/sync/edits';
import type { Account } from '@/stores/account';

export type SettingsChanges = Partial<Omit<Settings, 'id' | 'updatedAt'>>;

export function updateSettings(account: Account, changes: SettingsChanges): Promise<void> {
  return account.commit(({ settings }) =>
    settings ? [createUpsert('settings', { ...settings, ...changes })] : [],
  );
}
