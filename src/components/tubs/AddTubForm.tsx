import type { ReactElement } from 'react';
import { Screen, StackHeader } from '@/components/ui';
import { buildTubFields, createEmptyTubDraft, type TubFormValues } from '@/domain/tubs/tubForm';
import { useAccount, useUnits } from '@/hooks/useAccount';
import { useNow, useServices } from '@/hooks/useRuntime';
import { awaitSave } from '@/services/feedback/toast';
import { createTub } from '@/stores/actions/tubActions';
import { SaveTubFooter } from './SaveTubFooter';
import { TUB_FORM_SUBTITLE, TubFormFields } from './TubFormFields';
import { useTubDiscardGuard } from './useTubDiscardGuard';
import { useTubForm } from './useTubForm';

export function AddTubForm({ onSaved }: { onSaved: () => void }): ReactElement {
  const account = useAccount();
  const { haptics } = useServices();
  const form = useTubForm(createEmptyTubDraft(useUnits(), useNow()));
  const allowLeaving = useTubDiscardGuard(form);

  async function saveTub(values: TubFormValues): Promise<void> {
    if (!(await awaitSave(createTub(account, buildTubFields(values))))) return;
    haptics.playSuccess();
    allowLeaving();
    onSaved();
  }

  return (
    <Screen
      header={<StackHeader title="Add a tub" subtitle={TUB_FORM_SUBTITLE} />}
      footer={<SaveTubFooter form={form} onSave={saveTub} />}
    >
      <TubFormFields control={form.control} />
    </Screen>
  );
}
