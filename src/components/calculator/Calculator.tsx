import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { createCalculatorSchema, createDefaultForm } from '@/domain/calculator/calculatorForm';
import { getSubjectParameter } from '@/domain/calculator/subjects';
import type { CalculatorSubject } from '@/domain/calculator/types';
import { useWaterState } from '@/hooks/useWaterState';
import { CalculatorFields } from './CalculatorFields';
import { LiveResult } from './LiveResult';

/** The form is prefilled at mount: change `key` to prefill it again. */
export function Calculator({ subject }: { subject: CalculatorSubject }): ReactElement {
  const water = useWaterState();
  const parameter = getSubjectParameter(subject);
  const { control } = useForm({
    mode: 'onChange',
    resolver: yupResolver(createCalculatorSchema(water.content, parameter)),
    defaultValues: createDefaultForm(subject, water),
  });
  return (
    <>
      {parameter && <CalculatorFields control={control} subject={subject} parameter={parameter} />}
      <LiveResult control={control} subject={subject} />
    </>
  );
}
