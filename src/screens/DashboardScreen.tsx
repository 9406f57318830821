import type { ReactElement } from 'react';
import { Page, TabHeader } from '@/components/ui';

export function DashboardScreen(): ReactElement {
  return (
    <Page>
      <TabHeader title="Dashboard" />
    </Page>
  );
}
