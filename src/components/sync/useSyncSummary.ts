import { useSnapshot, useSyncStatus } from '@/hooks/useAccount';
import { describeSyncStatus, type SyncSummary } from './describeSyncStatus';

export function useSyncSummary(): SyncSummary {
  return describeSyncStatus({
    isOnline: useSyncStatus((status) => status.isOnline),
    error: useSyncStatus((status) => status.error),
    pendingCount: useSnapshot((snapshot) => snapshot.pendingCount),
    rejectedCount: useSnapshot((snapshot) => snapshot.rejectedEntries.length),
  });
}
