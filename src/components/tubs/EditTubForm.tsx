import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { NotSyncedBadge } from '@/components/sync/NotSyncedBadge';
import { Button, Screen, StackHeader } from '@/components/ui';
import { createTubDraft, findTubChanges, type TubFormValues } from '@/domain/tubs/tubForm';
import type { Tub } from '@/domain/types';
import { useAccount, useUnits } from '@/hooks/useAccount';
import { useConfirm } from '@/hooks/useConfirm';
import { awaitSave, showToast } from '@/services/feedback/toast';
import { deleteTub, updateAndActivateTub } from '@/stores/actions/tubActions';
import { SPACING } from '@/theme/metrics';
import { SanitizerSwitchNotice } from './SanitizerSwitchNotice';
import { SaveTubFooter } from './SaveTubFooter';
import { TubFormFields } from './TubFormFields';
import { useTubDiscardGuard } from './useTubDiscardGuard';
import { useTubForm } from './useTubForm';

interface EditTubFormProps {
  tub: Tub;
  onSaved: () => void;
  /** Called instead of `onSaved` when the owner accepts the offer of the drain guide. */
  onOpenDrainGuide: () => void;
}

export function EditTubForm({ tub, onSaved, onOpenDrainGuide }: EditTubFormProps): ReactElement {
  const navigation = useNavigation();
  const account = useAccount();
  const requestConfirmation = useConfirm();
  const form = useTubForm(createTubDraft(tub, useUnits()));
  const allowLeaving = useTubDiscardGuard(form);

  async function saveTub(values: TubFormValues, leaveForm: () => void): Promise<void> {
    const changes = findTubChanges(form.initialDraft, values);
    if (!(await awaitSave(updateAndActivateTub(account, tub.id, changes)))) return;
    allowLeaving();
    leaveForm();
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${tub.name}?`,
      message:
        "Its water tests, action plans, logged doses and task history go with it, on all your phones. This can't be undone.",
      confirmLabel: 'Delete tub and its history',
      cancelLabel: 'Keep this tub',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    allowLeaving();
    navigation.goBack();
    if (await awaitSave(deleteTub(account, tub.id))) showToast(`${tub.name} deleted`);
  }

  return (
    <Screen
      header={
        <StackHeader
          title="Your tub"
          subtitle="Every dose is worked out from this"
          trailing={<NotSyncedBadge recordId={tub.id} />}
        />
      }
      footer={<SaveTubFooter form={form} onSave={(values) => saveTub(values, onSaved)} />}
    >
      <TubFormFields
        control={form.control}
        sanitizerNotice={
          <SanitizerSwitchNotice
            form={form}
            onOpenDrainGuide={form.handleSubmit((values) => saveTub(values, onOpenDrainGuide))}
          />
        }
      />
      <Button
        label="Delete tub"
        variant="destructive"
        icon="trash-outline"
        onPress={confirmDeletion}
        style={styles.deleteButton}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ deleteButton: { marginTop: SPACING.lg } });
