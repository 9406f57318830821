import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormTextField, type FormTextFieldProps } from '@/components/ui';

export function RegionField<Values extends FieldValues>(
  fieldProps: Omit<FormTextFieldProps<Values>, 'label'>,
): ReactElement {
  return (
    <FormTextField
      label="Postcode or region"
      placeholder="Optional"
      autoComplete="postal-code"
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType="done"
      {...fieldProps}
    />
  );
}
