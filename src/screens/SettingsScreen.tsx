import type { ReactElement } from 'react';
import { Page, TabHeader } from '@/components/ui';

export function SettingsScreen(): ReactElement {
  return (
    <Page>
      <TabHeader title="Settings" />
    </Page>
  );
}
