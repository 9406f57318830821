import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { NotSyncedBadge } from '@/components/sync/NotSyncedBadge';
import { Button, Screen, StackHeader } from '@/components/ui';
import { describeSanitizerSwitch } from '@/domain/tubs/sanitizerSwitch';
import { createTubDraft, findTubChanges, type TubFormValues } from '@/domain/tubs/tubForm';
import type { Tub } from '@/domain/types';
import { useAccount, useUnits } from '@/hooks/useAccount';
import { useConfirm } from '@/hooks/useConfirm';
import { useServices } from '@/hooks/useRuntime';
import { awaitSave, showToast } from '@/services/feedback/toast';
import { deleteTub, updateAndActivateTub } from '@/stores/actions/tubActions';
import { SPACING } from '@/theme/metrics';
import { SanitizerSwitchNotice } from './SanitizerSwitchNotice';
import { SaveTubFooter } from './SaveTubFooter';
import { TUB_FORM_SUBTITLE, TubFormFields } from './TubFormFields';
import { useTubDiscardGuard } from './useTubDiscardGuard';
import { useTubForm } from './useTubForm';

interface EditTubFormProps {
  tub: Tub;
  onSaved: () => void;
  /** Called instead of `onSaved` when the user accepts the offer of the drain guide. */
  onOpenDrainGuide: () => void;
}

export function EditTubForm({ tub, onSaved, onOpenDrainGuide }: EditTubFormProps): ReactElement {
  const navigation = useNavigation();
  const account = useAccount();
  const { haptics } = useServices();
  const requestConfirmation = useConfirm();
  const form = useTubForm(createTubDraft(tub, useUnits()));
  const allowLeaving = useTubDiscardGuard(form);

  async function saveTub(values: TubFormValues, leaveForm: () => void): Promise<void> {
    const changes = findTubChanges(form.initialDraft, values);
    if (!(await awaitSave(updateAndActivateTub(account, tub.id, changes)))) return;
    haptics.playSuccess();
    allowLeaving();
    leaveForm();
  }

  /** Repeats the sanitizer warning, whose notice can be out of view on a small screen. */
  async function confirmAndSaveTub(values: TubFormValues): Promise<void> {
    const isConfirmed =
      values.sanitizer === form.initialDraft.sanitizer ||
      (await requestConfirmation({
        title: 'Change the water first',
        message: describeSanitizerSwitch(values.sanitizer),
        confirmLabel: `Switch to ${values.sanitizer}`,
      }));
    if (isConfirmed) await saveTub(values, onSaved);
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this tub?',
      message: `${tub.name} goes from all your phones, with its water tests, action plans, logged doses and task history. This can't be undone.`,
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
          subtitle={TUB_FORM_SUBTITLE}
          trailing={<NotSyncedBadge recordId={tub.id} />}
        />
      }
      footer={<SaveTubFooter form={form} onSave={confirmAndSaveTub} />}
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
