import type { ReactElement } from 'react';
import { Page, TabHeader } from '@/components/ui';

export function ProductsScreen(): ReactElement {
  return (
    <Page>
      <TabHeader title="Products" />
    </Page>
  );
}
