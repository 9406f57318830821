import type { ReactElement } from 'react';
import { Page, TabHeader } from '@/components/ui';

export function WelcomeScreen(): ReactElement {
  return (
    <Page>
      <TabHeader title="Welcome" />
    </Page>
  );
}
