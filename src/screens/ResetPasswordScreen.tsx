import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ResetConfirmForm } from '@/components/auth/ResetConfirmForm';
import { ResetRequestForm } from '@/components/auth/ResetRequestForm';
import type { ScreenProps } from '@/navigation/routes';

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>): ReactElement {
  const [email, setEmail] = useState(route.params?.email ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);

  function showEmailStep(): void {
    setIsCodeSent(false);
  }

  function showCodeStep(recipientEmail: string): void {
    setEmail(recipientEmail);
    setIsCodeSent(true);
  }

  // Every way of going back leads from the code step to the email step.
  usePreventRemove(isCodeSent, showEmailStep);

  return isCodeSent ? (
    <ResetConfirmForm email={email} onChangeEmail={showEmailStep} />
  ) : (
    <ResetRequestForm initialEmail={email} onCodeSent={showCodeStep} />
  );
}
