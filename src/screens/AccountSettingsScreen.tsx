import type { ReactElement } from 'react';
import { Page, TabHeader } from '@/components/ui';

export function AccountSettingsScreen(): ReactElement {
  return (
    <Page>
      <TabHeader title="AccountSettings" />
    </Page>
  );
}
