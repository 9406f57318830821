import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { DashboardSkeleton } from '@/components/dashboard/DashboardSkeleton';
import { Screen, StackHeader, StateView, TabHeader } from '@/components/ui';
import { useAccount, useOptionalContent } from '@/hooks/useAccount';

function ContentUnavailable(): ReactElement {
  const account = useAccount();
  const hasFailed = useStore(account.contentStore, (state) => state.downloadStatus === 'failed');
  const isTab = useNavigation().getState()?.type === 'tab';
  return (
    <Screen header={isTab ? <TabHeader title="Evenwater" /> : <StackHeader title="Evenwater" />}>
      {hasFailed ? (
        <StateView
          icon="cloud-offline-outline"
          title="Connect once to download care guides"
          message="After that, everything works without a connection."
          action={{ label: 'Try again', onPress: account.refresh }}
        />
      ) : (
        <DashboardSkeleton label="Downloading care guides" />
      )}
    </Screen>
  );
}

function ContentGate({ children }: { children: ReactElement }): ReactElement {
  return useOptionalContent() ? children : <ContentUnavailable />;
}

/** A screen layout that renders the screen only when content is cached, so it can `useContent`. */
export function renderWithContent({ children }: { children: ReactElement }): ReactElement {
  return <ContentGate>{children}</ContentGate>;
}
