import type { ReactElement } from 'react';
import { Page, TabHeader } from '@/components/ui';

export function ProblemsScreen(): ReactElement {
  return (
    <Page>
      <TabHeader title="Problems" />
    </Page>
  );
}
