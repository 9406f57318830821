import type { ReactElement } from 'react';
import { Page, TabHeader } from '@/components/ui';

export function ResetPasswordScreen(): ReactElement {
  return (
    <Page>
      <TabHeader title="ResetPassword" />
    </Page>
  );
}
