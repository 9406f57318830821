import type { ReactElement, ReactNode } from 'react';
import { FormTextField } from '@/components/ui';
import { RegionField } from './RegionField';
import { SanitizerField } from './SanitizerField';
import { TubDetailsFields } from './TubDetailsFields';
import type { TubFormControl } from './useTubForm';
import { VolumeField } from './VolumeField';

export const TUB_FORM_SUBTITLE = 'Every dose is worked out from this';

interface TubFormFieldsProps {
  control: TubFormControl;
  /** Shown below the sanitizer choice. */
  sanitizerNotice?: ReactNode;
}

export function TubFormFields({ control, sanitizerNotice }: TubFormFieldsProps): ReactElement {
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="For example, Garden tub"
        autoComplete="off"
        returnKeyType="next"
      />
      <VolumeField control={control} />
      <SanitizerField control={control} />
      {sanitizerNotice}
      <TubDetailsFields control={control} />
      <RegionField control={control} name="region" />
    </>
  );
}
