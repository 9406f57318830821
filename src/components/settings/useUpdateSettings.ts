import { useAccount } from '@/hooks/useAccount';
import { awaitSave } from '@/services/feedback/toast';
import { updateSettings, type SettingsChanges } from '@/stores/actions/settingsActions';

/** The returned function resolves to true once `changes` is stored. */
export function useUpdateSettings(): (changes: SettingsChanges) => Promise<boolean> {
  const account = useAccount();
  return (changes) => awaitSave(updateSettings(account, changes));
}
