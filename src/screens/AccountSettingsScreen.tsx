import type { ReactElement } from 'react';
import { AccountSection } from '@/components/settings/AccountSection';
import { Screen, StackHeader } from '@/components/ui';

export function AccountSettingsScreen(): ReactElement {
  return (
    <Screen header={<StackHeader title="Settings" />}>
      <AccountSection />
    </Screen>
  );
}
