import type { ReactElement } from 'react';
import { AccountSection } from '@/components/settings/AccountSection';
import { RemindersSection } from '@/components/settings/RemindersSection';
import { TubsSection } from '@/components/settings/TubsSection';
import { UnitsSection } from '@/components/settings/UnitsSection';
import { Screen, TabHeader } from '@/components/ui';
import { useAccount, useSettings } from '@/hooks/useAccount';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';

export function SettingsScreen(): ReactElement {
  const { email } = useAccount().user;
  const { displayName } = useSettings();
  return (
    <Screen
      header={<TabHeader title="Settings" subtitle={displayName ?? email} />}
      pullToRefresh={usePullToRefresh()}
    >
      <TubsSection />
      <UnitsSection />
      <RemindersSection />
      <AccountSection />
    </Screen>
  );
}
