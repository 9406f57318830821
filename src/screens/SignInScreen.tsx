import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { AuthPage } from '@/components/auth/AuthPage';
import { CredentialFields } from '@/components/auth/CredentialFields';
import { EMAIL_ERRORS_BY_CODE } from '@/components/auth/EmailField';
import { useAuthSubmit } from '@/components/auth/useAuthSubmit';
import { Button, Row } from '@/components/ui';
import { signInSchema } from '@/domain/account/authForms';
import { useSession } from '@/hooks/useRuntime';
import type { ScreenProps } from '@/navigation/routes';

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>): ReactElement {
  const authApi = useSession((session) => session.authApi);
  const startSession = useSession((session) => session.startSession);
  const form = useForm({
    defaultValues: { email: route.params?.email ?? '', password: '' },
    resolver: yupResolver(signInSchema),
  });
  const submission = useAuthSubmit(form, EMAIL_ERRORS_BY_CODE, async (values) =>
    startSession(await authApi.logIn(values)),
  );

  return (
    <AuthPage
      title="Sign in"
      headline="Welcome back."
      introduction="Your tubs, tests and plans are just as you left them."
      submitLabel="Sign in"
      submission={submission}
    >
      <CredentialFields
        form={form}
        passwordAutoComplete="current-password"
        onSubmit={submission.submitForm}
      />
      <Row>
        <Button
          label="Forgot your password?"
          variant="link"
          onPress={() => navigation.navigate('ResetPassword', { email: form.getValues('email') })}
        />
      </Row>
    </AuthPage>
  );
}
