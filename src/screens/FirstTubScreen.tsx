import type { ReactElement } from 'react';
import { Page, TabHeader } from '@/components/ui';

export function FirstTubScreen(): ReactElement {
  return (
    <Page>
      <TabHeader title="FirstTub" />
    </Page>
  );
}
