import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { AuthPage } from '@/components/auth/AuthPage';
import { CredentialFields } from '@/components/auth/CredentialFields';
import { EMAIL_ERRORS_BY_CODE } from '@/components/auth/EmailField';
import { useAuthSubmit } from '@/components/auth/useAuthSubmit';
import { Button, Row } from '@/components/ui';
import { signUpSchema } from '@/domain/account/authForms';
import { useServices, useSession } from '@/hooks/useRuntime';
import type { ScreenProps } from '@/navigation/routes';

const FIELD_ERRORS_BY_CODE = {
  ...EMAIL_ERRORS_BY_CODE,
  email_taken: { field: 'email', message: 'This email already has an account. Sign in instead.' },
} as const;

export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>): ReactElement {
  const { defaultUnits } = useServices();
  const authApi = useSession((session) => session.authApi);
  const startSession = useSession((session) => session.startSession);
  const form = useForm({
    defaultValues: { email: '', password: '' },
    resolver: yupResolver(signUpSchema),
  });
  const submission = useAuthSubmit(form, FIELD_ERRORS_BY_CODE, async (values) =>
    startSession(await authApi.register({ ...values, units: defaultUnits })),
  );

  return (
    <AuthPage
      title="Create account"
      headline="Let's get started."
      introduction="Your account keeps your tests and plans safe, and the same on every phone."
      submitLabel="Create account"
      submission={submission}
    >
      <CredentialFields
        form={form}
        passwordAutoComplete="new-password"
        onSubmit={submission.submitForm}
      />
      <Row>
        <Button
          label="I already have an account"
          variant="link"
          onPress={() => navigation.replace('SignIn', { email: form.getValues('email') })}
        />
      </Row>
    </AuthPage>
  );
}
