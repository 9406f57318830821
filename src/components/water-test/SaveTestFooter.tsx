import type { ReactElement } from 'react';
import { useFormState, useWatch, type Control } from 'react-hook-form';
import { Button, Footer } from '@/components/ui';
import { hasAnyReading, type WaterTestForm } from '@/domain/readings/waterTestForm';

interface SaveTestFooterProps {
  control: Control<WaterTestForm>;
  label: string;
  onSave: () => void;
}

export function SaveTestFooter({ control, label, onSave }: SaveTestFooterProps): ReactElement {
  const { errors, isSubmitting } = useFormState({ control });
  const hasReading = useWatch({ control, compute: hasAnyReading });
  const hasError = Object.keys(errors).length > 0;
  const errorHint = hasError ? 'Correct the marked entry to save' : undefined;
  const hint = hasReading ? errorHint : 'Enter at least one reading';
  return (
    <Footer hint={hint}>
      <Button
        label={label}
        onPress={onSave}
        isDisabled={hint !== undefined}
        isLoading={isSubmitting}
      />
    </Footer>
  );
}
