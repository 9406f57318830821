import type { ReactElement } from 'react';
import { Page, TabHeader } from '@/components/ui';

export function FirstPullScreen(): ReactElement {
  return (
    <Page>
      <TabHeader title="FirstPull" />
    </Page>
  );
}
