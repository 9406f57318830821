import type { ReactElement } from 'react';
import { Page, TabHeader } from '@/components/ui';

export function SyncStatusScreen(): ReactElement {
  return (
    <Page>
      <TabHeader title="SyncStatus" />
    </Page>
  );
}
