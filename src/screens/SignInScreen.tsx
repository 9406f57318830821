import type { ReactElement } from 'react';
import { Page, TabHeader } from '@/components/ui';

export function SignInScreen(): ReactElement {
  return (
    <Page>
      <TabHeader title="SignIn" />
    </Page>
  );
}
