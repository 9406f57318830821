import type { ReactElement } from 'react';
import { Page, TabHeader } from '@/components/ui';

export function CareScreen(): ReactElement {
  return (
    <Page>
      <TabHeader title="Care" />
    </Page>
  );
}
