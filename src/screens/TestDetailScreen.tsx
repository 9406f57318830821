import type { ReactElement } from 'react';
import { Page, TabHeader } from '@/components/ui';

export function TestDetailScreen(): ReactElement {
  return (
    <Page>
      <TabHeader title="TestDetail" />
    </Page>
  );
}
