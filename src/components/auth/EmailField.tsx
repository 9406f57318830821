import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormTextField, type FormTextFieldProps } from '@/components/ui';
import { INVALID_EMAIL_MESSAGE } from '@/domain/account/authForms';

/** The email is the only field that the server can reject after the form has accepted it. */
export const EMAIL_ERRORS_BY_CODE = {
  validation_failed: { field: 'email', message: INVALID_EMAIL_MESSAGE },
} as const;

export function EmailField<Values extends FieldValues>(
  fieldProps: Omit<FormTextFieldProps<Values>, 'label'>,
): ReactElement {
  return (
    <FormTextField
      label="Email"
      placeholder="name@example.com"
      inputMode="email"
      autoComplete="email"
      // iOS offers a saved password only beside a field of the `username` type.
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
