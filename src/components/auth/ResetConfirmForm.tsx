import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button, FieldError, Row } from '@/components/ui';
import { resetConfirmSchema } from '@/domain/account/authForms';
import { useRequest } from '@/hooks/useRequest';
import { useSession } from '@/hooks/useRuntime';
import { showToast } from '@/services/feedback/toast';
import { AuthPage } from './AuthPage';
import { PasswordField } from './PasswordField';
import { ResetCodeField } from './ResetCodeField';
import { useAuthSubmit } from './useAuthSubmit';

const FIELD_ERRORS_BY_CODE = {
  invalid_code: {
    field: 'code',
    message: 'That code is wrong or has expired. Check it, or send a new one.',
  },
} as const;

interface ResetConfirmFormProps {
  email: string;
  onChangeEmail: () => void;
}

export function ResetConfirmForm({ email, onChangeEmail }: ResetConfirmFormProps): ReactElement {
  const authApi = useSession((session) => session.authApi);
  const startSession = useSession((session) => session.startSession);
  const resend = useRequest();
  const form = useForm({
    defaultValues: { code: '', password: '' },
    resolver: yupResolver(resetConfirmSchema),
  });
  const submission = useAuthSubmit(form, FIELD_ERRORS_BY_CODE, async (values) => {
    await startSession(await authApi.confirmReset({ email, ...values }));
    showToast('Password changed');
  });

  async function resendCode(): Promise<void> {
    await authApi.requestReset({ email });
    form.resetField('code');
    showToast('New code sent. Use the one in the latest email.');
  }

  return (
    <AuthPage
      title="Reset password"
      headline="Check your email."
      introduction={`If ${email} has an account, a code is on its way. It works for 15 minutes, and may land in your spam folder.`}
      submitLabel="Save password and sign in"
      submission={submission}
    >
      <ResetCodeField control={form.control} onComplete={() => form.setFocus('password')} />
      <PasswordField
        control={form.control}
        name="password"
        label="New password"
        autoComplete="new-password"
        onSubmitEditing={submission.submitForm}
      />
      <Row wrap justify="space-between">
        <Button
          label="Send a new code"
          variant="link"
          isLoading={resend.isPending}
          onPress={() => resend.runRequest(resendCode)}
        />
        <Button label="Change email" variant="link" onPress={onChangeEmail} />
      </Row>
      <FieldError
        message={resend.failure && `${resend.failure.title}. ${resend.failure.message}`}
      />
    </AuthPage>
  );
}
