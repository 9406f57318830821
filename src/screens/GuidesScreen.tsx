import type { ReactElement } from 'react';
import { Page, TabHeader } from '@/components/ui';

export function GuidesScreen(): ReactElement {
  return (
    <Page>
      <TabHeader title="Guides" />
    </Page>
  );
}
