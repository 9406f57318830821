import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { Button, Footer } from '@/components/ui';
import { findSaveHint, type TubFormValues } from '@/domain/tubs/tubForm';
import type { TubForm } from './useTubForm';

interface SaveTubFooterProps {
  form: TubForm;
  onSave: (values: TubFormValues) => Promise<void>;
}

export function SaveTubFooter({ form, onSave }: SaveTubFooterProps): ReactElement {
  const { control, schema, handleSubmit } = form;
  const { isSubmitting } = useFormState({ control });
  const hint = useWatch({ control, compute: (draft) => findSaveHint(schema, draft) });
  return (
    <Footer hint={hint}>
      <Button
        label="Save tub"
        isDisabled={hint !== undefined}
        isLoading={isSubmitting}
        onPress={handleSubmit(onSave)}
      />
    </Footer>
  );
}
