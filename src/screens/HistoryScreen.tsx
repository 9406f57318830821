import type { ReactElement } from 'react';
import { Page, TabHeader } from '@/components/ui';

export function HistoryScreen(): ReactElement {
  return (
    <Page>
      <TabHeader title="History" />
    </Page>
  );
}
