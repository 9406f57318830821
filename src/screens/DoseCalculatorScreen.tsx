import type { ReactElement } from 'react';
import { Page, TabHeader } from '@/components/ui';

export function DoseCalculatorScreen(): ReactElement {
  return (
    <Page>
      <TabHeader title="DoseCalculator" />
    </Page>
  );
}
