import type { ReactElement } from 'react';
import { Page, TabHeader } from '@/components/ui';

export function TubSetupScreen(): ReactElement {
  return (
    <Page>
      <TabHeader title="TubSetup" />
    </Page>
  );
}
