import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormTextField, IconButton, type FormTextFieldProps } from '@/components/ui';
import { MIN_PASSWORD_LENGTH } from '@/domain/account/authForms';

export type PasswordAutoComplete = 'current-password' | 'new-password';

interface PasswordFieldProps<Values extends FieldValues> extends FormTextFieldProps<Values> {
  autoComplete: PasswordAutoComplete;
}

export function PasswordField<Values extends FieldValues>(
  fieldProps: PasswordFieldProps<Values>,
): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  const isNew = fieldProps.autoComplete === 'new-password';
  return (
    <FormTextField
      placeholder={isNew ? `At least ${MIN_PASSWORD_LENGTH} characters` : undefined}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={isVisible ? 'Hide password' : 'Show password'}
          surface="none"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
}
