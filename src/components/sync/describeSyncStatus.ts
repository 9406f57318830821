import type { IconName } from '@/components/ui';
import { formatCount } from '@/domain/format/numbers';
import { ApiError } from '@/services/api/ApiError';
import type { Tone } from '@/theme/colors';

interface SyncStatusInput {
  isOnline: boolean;
  /** The cause of the last failed sync, until one succeeds. */
  error: unknown;
  pendingCount: number;
  rejectedCount: number;
}

export interface SyncSummary {
  /** False during a normal save, so that nothing appears and disappears around one. */
  needsNotice: boolean;
  title: string;
  message: string;
  icon: IconName;
  tone: Tone;
}

function describePendingChanges(pendingCount: number): string {
  return pendingCount === 0
    ? 'Everything works, and syncs later.'
    : `${formatCount(pendingCount, 'change')} saved on this phone.`;
}

export function describeSyncStatus({
  isOnline,
  error,
  pendingCount,
  rejectedCount,
}: SyncStatusInput): SyncSummary {
  if (rejectedCount > 0) {
    return {
      needsNotice: true,
      title: `${formatCount(rejectedCount, 'item')} not synced`,
      message: 'Kept on this phone for you to check.',
      icon: 'warning-outline',
      tone: 'amber',
    };
  }
  if (!isOnline || error instanceof ApiError) {
    return {
      needsNotice: true,
      title: isOnline ? "Can't sync right now" : "You're offline",
      message: describePendingChanges(pendingCount),
      icon: 'cloud-offline-outline',
      tone: 'neutral',
    };
  }
  if (error !== undefined) {
    return {
      needsNotice: true,
      title: "Can't store updates",
      message: 'Free up some space on your phone to keep syncing.',
      icon: 'warning-outline',
      tone: 'amber',
    };
  }
  return {
    needsNotice: false,
    title: 'Sync is on',
    message: 'Your records follow your account.',
    icon: 'cloud-done-outline',
    tone: 'green',
  };
}
