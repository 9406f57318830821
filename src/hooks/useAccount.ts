import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { Content, Settings, Units } from '@/domain/types';
import type { Snapshot } from '@/services/sync/types';
import type { Account, SyncStatus } from '@/stores/account';

export const AccountContext = createContext<Account | undefined>(undefined);

export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount was called outside AccountContext');
  return account;
}

/** `select` must return a value that the snapshot holds, not a new array or object. */
export function useSnapshot<Selected>(select: (snapshot: Snapshot) => Selected): Selected {
  return useStore(useAccount().recordStore, select);
}

export function useSyncStatus<Selected>(select: (status: SyncStatus) => Selected): Selected {
  return useStore(useAccount().syncStore, select);
}

export function useSettings(): Settings {
  const settings = useSnapshot((snapshot) => snapshot.settings);
  if (!settings) throw new Error('useSettings was called before the first pull completed');
  return settings;
}

export function useUnits(): Units {
  return useSettings().units;
}

export function useOptionalContent(): Content | undefined {
  return useStore(useAccount().contentStore, (state) => state.content);
}

export function useContent(): Content {
  const content = useOptionalContent();
  if (!content) throw new Error('useContent was called outside ContentGate');
  return content;
}
