import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { Button, Notice } from '@/components/ui';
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
      message={`Drain and refill before you add any ${sanitizer}. Never reuse a feeder or floating dispenser that held ${initialDraft.sanitizer}: the two can react violently. Your old tests keep their readings.`}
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
