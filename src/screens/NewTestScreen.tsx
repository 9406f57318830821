import type { ReactElement } from 'react';
import { Page, TabHeader } from '@/components/ui';

export function NewTestScreen(): ReactElement {
  return (
    <Page>
      <TabHeader title="NewTest" />
    </Page>
  );
}
