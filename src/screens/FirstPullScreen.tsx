import type { ReactElement } from 'react';
import { DashboardSkeleton } from '@/components/dashboard/DashboardSkeleton';
import { SignOutLink } from '@/components/sync/SignOutLink';
import { Screen, StateView, TabHeader } from '@/components/ui';
import { useAccount, useSyncStatus } from '@/hooks/useAccount';
import { describeRequestFailure } from '@/services/api/describeRequestFailure';

export function FirstPullScreen(): ReactElement {
  const account = useAccount();
  const error = useSyncStatus((status) => status.error);
  const isSyncing = useSyncStatus((status) => status.phase === 'syncing');

  if (error === undefined) {
    return (
      <Screen header={<TabHeader title="Evenwater" subtitle="Getting your records" />}>
        <DashboardSkeleton label="Getting your records" />
      </Screen>
    );
  }

  const { title, message } = describeRequestFailure(error);
  return (
    <Screen header={<TabHeader title="Evenwater" subtitle={account.user.email} />}>
      <StateView
        icon="cloud-offline-outline"
        title={title}
        message={`This phone needs to download your records once. ${message}`}
        action={{ label: 'Try again', onPress: account.refresh, isLoading: isSyncing }}
      />
      <SignOutLink />
    </Screen>
  );
}
