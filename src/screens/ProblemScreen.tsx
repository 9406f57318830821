import type { ReactElement } from 'react';
import { Page, TabHeader } from '@/components/ui';

export function ProblemScreen(): ReactElement {
  return (
    <Page>
      <TabHeader title="Problem" />
    </Page>
  );
}
