import type { ReactElement } from 'react';
import { Page, TabHeader } from '@/components/ui';

export function ActionPlanScreen(): ReactElement {
  return (
    <Page>
      <TabHeader title="ActionPlan" />
    </Page>
  );
}
