import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { CredentialValues } from '@/domain/account/authForms';
import { EmailField } from './EmailField';
import { PasswordField, type PasswordAutoComplete } from './PasswordField';

interface CredentialFieldsProps {
  form: UseFormReturn<CredentialValues>;
  passwordAutoComplete: PasswordAutoComplete;
  onSubmit: () => void;
}

export function CredentialFields({
  form: { control, setFocus },
  passwordAutoComplete,
  onSubmit,
}: CredentialFieldsProps): ReactElement {
  return (
    <>
      <EmailField
        control={control}
        name="email"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label="Password"
        autoComplete={passwordAutoComplete}
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
