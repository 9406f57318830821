import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useRequest } from '@/hooks/useRequest';
import { ApiError } from '@/services/api/ApiError';
import type { RequestFailure } from '@/services/api/describeRequestFailure';

/** Maps an ApiError code to the field that shows it. */
type FieldErrorsByCode<Values extends FieldValues> = Record<
  string,
  { field: FieldPath<Values>; message: string } | undefined
>;

export interface AuthSubmission {
  submitForm: () => void;
  isPending: boolean;
  /** A failure that belongs to no field. */
  failure: RequestFailure | undefined;
}

export function useAuthSubmit<Values extends FieldValues>(
  { handleSubmit, setError }: UseFormReturn<Values>,
  fieldErrorsByCode: FieldErrorsByCode<Values>,
  sendRequest: (values: Values) => Promise<void>,
): AuthSubmission {
  const { isPending, failure, runRequest } = useRequest();

  async function sendValues(values: Values): Promise<void> {
    Keyboard.dismiss();
    await sendRequest(values).catch((error: unknown) => {
      const fieldError = error instanceof ApiError && fieldErrorsByCode[error.code];
      if (!fieldError) throw error;
      setError(fieldError.field, { type: error.code, message: fieldError.message });
    });
  }

  return {
    submitForm: handleSubmit((values) => runRequest(() => sendValues(values))),
    isPending,
    failure,
  };
}
