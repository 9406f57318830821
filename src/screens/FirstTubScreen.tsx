import type { ReactElement } from 'react';
import { SaveTubFooter } from '@/components/tubs/SaveTubFooter';
import { TUB_FORM_SUBTITLE, TubFormFields } from '@/components/tubs/TubFormFields';
import { useTubForm } from '@/components/tubs/useTubForm';
import { IconButton, Screen, TabHeader } from '@/components/ui';
import { buildTubFields, createEmptyTubDraft, type TubFormValues } from '@/domain/tubs/tubForm';
import { useAccount, useUnits } from '@/hooks/useAccount';
import { useNow, useServices } from '@/hooks/useRuntime';
import type { ScreenProps } from '@/navigation/routes';
import { awaitSave } from '@/services/feedback/toast';
import { createFirstTub } from '@/stores/actions/tubActions';

const SUGGESTED_NAME = 'My hot tub';

/** The navigator replaces this screen with the tabs as soon as the account has a tub. */
export function FirstTubScreen({ navigation }: ScreenProps<'FirstTub'>): ReactElement {
  const account = useAccount();
  const { haptics } = useServices();
  const form = useTubForm({ ...createEmptyTubDraft(useUnits(), useNow()), name: SUGGESTED_NAME });

  async function saveTub(values: TubFormValues): Promise<void> {
    const fields = buildTubFields(values);
    const isSaved = await awaitSave(createFirstTub(account, fields, values.volume.units));
    if (isSaved) haptics.playSuccess();
  }

  return (
    <Screen
      header={
        <TabHeader
          title="Set up your tub"
          subtitle={TUB_FORM_SUBTITLE}
          trailing={
            <IconButton
              icon="person-outline"
              label="Account"
              onPress={() => navigation.navigate('AccountSettings')}
            />
          }
        />
      }
      footer={<SaveTubFooter form={form} onSave={saveTub} />}
    >
      <TubFormFields control={form.control} />
    </Screen>
  );
}
