import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { RESET_CODE_LENGTH, resetRequestSchema } from '@/domain/account/authForms';
import { useSession } from '@/hooks/useRuntime';
import { AuthPage } from './AuthPage';
import { EMAIL_ERRORS_BY_CODE, EmailField } from './EmailField';
import { useAuthSubmit } from './useAuthSubmit';

interface ResetRequestFormProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function ResetRequestForm({
  initialEmail,
  onCodeSent,
}: ResetRequestFormProps): ReactElement {
  const authApi = useSession((session) => session.authApi);
  const form = useForm({
    defaultValues: { email: initialEmail },
    resolver: yupResolver(resetRequestSchema),
  });
  const submission = useAuthSubmit(form, EMAIL_ERRORS_BY_CODE, async ({ email }) => {
    await authApi.requestReset({ email });
    onCodeSent(email);
  });

  return (
    <AuthPage
      title="Reset password"
      headline="Locked out?"
      introduction={`We'll email you a ${RESET_CODE_LENGTH}-digit code, so you can choose a new password.`}
      submitLabel="Send code"
      submission={submission}
    >
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="send"
        onSubmitEditing={submission.submitForm}
      />
    </AuthPage>
  );
}
