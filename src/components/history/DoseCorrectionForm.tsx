import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { AppText, Button, Column, FieldError, NumericField } from '@/components/ui';
import { parseNumberInput } from '@/domain/format/parseNumberInput';
import { formatImperialAmount } from '@/domain/format/units';
import { doseCorrectionSchema } from '@/domain/history/doseCorrectionSchema';
import { DOSE_SOURCE_LABELS } from '@/domain/history/labels';
import type { DoseRecord, Units } from '@/domain/types';

interface DoseCorrectionFormProps {
  dose: DoseRecord;
  timeLabel: string;
  units: Units;
  onSave: (amount: number) => void;
  onRemove: () => void;
}

export function DoseCorrectionForm({
  dose,
  timeLabel,
  units,
  onSave,
  onRemove,
}: DoseCorrectionFormProps): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(doseCorrectionSchema),
    defaultValues: { amount: String(dose.amount) },
  });
  const { field, fieldState } = useController({ control, name: 'amount' });
  const amount = parseNumberInput(field.value) ?? 0;
  const submitForm = handleSubmit(() => onSave(amount));

  return (
    <>
      <AppText color="secondary">{`${timeLabel} · ${DOSE_SOURCE_LABELS[dose.source]}`}</AppText>
      <Column gap="xs">
        <AppText variant="smallStrong">Amount added</AppText>
        <NumericField
          label="Amount added"
          size="large"
          returnKeyType="done"
          unit={
            units === 'imperial' && amount > 0
              ? `${dose.unit} (${formatImperialAmount(amount, dose.unit)})`
              : dose.unit
          }
          value={field.value}
          tone={fieldState.error && 'red'}
          onChangeText={field.onChange}
          onSubmitEditing={() => void submitForm()}
        />
        <FieldError message={fieldState.error?.message} />
      </Column>
      <Column gap="sm">
        <Button label="Save amount" onPress={() => void submitForm()} />
        <Button label="I didn't add this" variant="destructive" onPress={onRemove} />
      </Column>
    </>
  );
}
