import type { ReactElement } from 'react';
import { Page, TabHeader } from '@/components/ui';

export function GuideScreen(): ReactElement {
  return (
    <Page>
      <TabHeader title="Guide" />
    </Page>
  );
}
