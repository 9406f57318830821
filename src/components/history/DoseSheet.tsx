import type { ReactElement } from 'react';
import { Sheet } from '@/components/ui';
import { formatDayAndTime } from '@/domain/format/dates';
import { getDoseProductName } from '@/domain/history/labels';
import type { DoseRecord } from '@/domain/types';
import { useAccount, useContent, useUnits } from '@/hooks/useAccount';
import { useNow } from '@/hooks/useRuntime';
import { awaitSave, showToast } from '@/services/feedback/toast';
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

  async function closeAfterSave(write: Promise<void>, message: string): Promise<void> {
    if (!(await awaitSave(write))) return;
    onClose();
    showToast(message);
  }

  return (
    <Sheet title={getDoseProductName(dose, content)} isVisible={isVisible} onClose={onClose}>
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
