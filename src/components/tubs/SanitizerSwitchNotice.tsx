import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { Button, Notice } from '@/components/ui';
import { describeSanitizerSwitch } from '@/domain/tubs/sanitizerSwitch';
import type { TubForm } from './useTubForm';

interface SanitizerSwitchNoticeProps {
  form: TubForm;
  onOpenDrainGuide: () => void;
}

/** Renders nothing while the sanitizer equals the one that the form opened with. */
export function SanitizerSwitchNotice({
  form: { control, initialDraft },
  onOpenDrainGuide,
}: SanitizerSwitchNoticeProps): ReactElement | null {
  const sanitizer = useWatch({ control, name: 'sanitizer' });
  const { isSubmitting } = useFormState({ control });
  if (sanitizer === initialDraft.sanitizer) return null;
  return (
    <Notice
      tone="amber"
      title="Change the water first"
      message={describeSanitizerSwitch(sanitizer)}
    >
      <Button
        label="Save and open the drain guide"
        variant="link"
        isLoading={isSubmitting}
        onPress={onOpenDrainGuide}
      />
    </Notice>
  );
}
