import type { ReactElement } from 'react';
import { Page, TabHeader } from '@/components/ui';

export function WeeklyPlanScreen(): ReactElement {
  return (
    <Page>
      <TabHeader title="WeeklyPlan" />
    </Page>
  );
}
