import { useState, type ReactElement } from 'react';
import { FieldError, Sheet } from '@/components/ui';
import { formatDayAndTime } from '@/domain/format/dates';
import { getDoseProductName } from '@/domain/history/labels';
import type { DoseRecord } from '@/domain/types';
import { useAccount, useContent, useUnits } from '@/hooks/useAccount';
import { useNow } from '@/hooks/useRuntime';
import { SAVE_FAILURE_MESSAGE, showToast } from '@/services/feedback/toast';
import { correctDoseAmount } from '@/stores/actions/doseActions';
import { removeDose } from '@/stores/actions/planActions';
import { DoseCorrectionForm } from './DoseCorrectionForm';

interface DoseSheetProps {
  dose: DoseRecord;
  isVisible: boolean;
  onClose: () => void;
}

/** Corrects the amount of a logged dose, or withdraws it. */
export function DoseSheet({ dose, isVisible, onClose }: DoseSheetProps): ReactElement {
  const account = useAccount();
  const content = useContent();
  const units = useUnits();
  const now = useNow();
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  function closeSheet(): void {
    setHasSaveFailed(false);
    onClose();
  }

  /** Shows a failure in the sheet, which would cover a toast. */
  async function closeAfterSave(write: Promise<void>, message: string): Promise<void> {
    try {
      await write;
      closeSheet();
      showToast(message);
    } catch {
      setHasSaveFailed(true);
    }
  }

  return (
    <Sheet title={getDoseProductName(dose, content)} isVisible={isVisible} onClose={closeSheet}>
      {hasSaveFailed && <FieldError message={SAVE_FAILURE_MESSAGE} />}
      <DoseCorrectionForm
        key={dose.id}
        dose={dose}
        timeLabel={formatDayAndTime(new Date(dose.addedAt), now)}
        units={units}
        onSave={(amount) =>
          closeAfterSave(correctDoseAmount(account, dose, amount), 'Amount saved')
        }
        onRemove={() => closeAfterSave(removeDose(account, dose), 'Dose removed')}
      />
    </Sheet>
  );
}
