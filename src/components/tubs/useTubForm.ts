import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm, type Control, type UseFormHandleSubmit } from 'react-hook-form';
import type { ObjectSchema } from 'yup';
import { createTubFormSchema, type TubFormDraft, type TubFormValues } from '@/domain/tubs/tubForm';
import { useNow } from '@/hooks/useRuntime';

/** Keeps "1", "15" and "150" from flashing an error while "1500" is typed. */
const ERROR_DELAY_MS = 700;

export type TubFormControl = Control<TubFormValues>;

export interface TubForm {
  control: TubFormControl;
  handleSubmit: UseFormHandleSubmit<TubFormValues>;
  schema: ObjectSchema<TubFormValues>;
  /** The draft of the first render. A sync while the form is open does not change it. */
  initialDraft: TubFormDraft;
}

export function useTubForm(draft: TubFormDraft): TubForm {
  const [initialDraft] = useState(draft);
  const schema = createTubFormSchema(useNow(), initialDraft.fillDate);
  const { control, handleSubmit } = useForm<TubFormValues>({
    defaultValues: initialDraft,
    resolver: yupResolver(schema),
    mode: 'onChange',
    delayError: ERROR_DELAY_MS,
  });
  return { control, handleSubmit, schema, initialDraft };
}
