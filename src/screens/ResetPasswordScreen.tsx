import { useState, type ReactElement } from 'react';
import { ResetConfirmForm } from '@/components/auth/ResetConfirmForm';
import { ResetRequestForm } from '@/components/auth/ResetRequestForm';
import type { ScreenProps } from '@/navigation/routes';

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>): ReactElement {
  const [email, setEmail] = useState(route.params?.email ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);

  function showCodeStep(recipientEmail: string): void {
    setEmail(recipientEmail);
    setIsCodeSent(true);
  }

  return isCodeSent ? (
    <ResetConfirmForm email={email} onChangeEmail={() => setIsCodeSent(false)} />
  ) : (
    <ResetRequestForm initialEmail={email} onCodeSent={showCodeStep} />
  );
}
