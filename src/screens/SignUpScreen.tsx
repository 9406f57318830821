import type { ReactElement } from 'react';
import { Page, TabHeader } from '@/components/ui';

export function SignUpScreen(): ReactElement {
  return (
    <Page>
      <TabHeader title="SignUp" />
    </Page>
  );
}
