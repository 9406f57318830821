import type { ReactElement } from 'react';
import { Page, TabHeader } from '@/components/ui';

export function ProductScreen(): ReactElement {
  return (
    <Page>
      <TabHeader title="Product" />
    </Page>
  );
}
