import { yupResolver } from '@hookform/resolvers/yup';
import { useState, type ReactElement } from 'react';
import { useForm, useFormState, type Resolver } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { AppText, Screen, StackHeader } from '@/components/ui';
import { ReadingCards } from '@/components/water-test/ReadingCards';
import { SaveTestFooter } from '@/components/water-test/SaveTestFooter';
import { NotesField, TestedAtField } from '@/components/water-test/TestDetailsFields';
import {
  createFormValues,
  createWaterTestSchema,
  listReadingFields,
  parseFormValues,
  type WaterTestForm,
} from '@/domain/readings/waterTestForm';
import { useAccount, useContent } from '@/hooks/useAccount';
import { useActiveTub, useCurrentTest, useTubRecords } from '@/hooks/useActiveTub';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useServices } from '@/hooks/useRuntime';
import type { ScreenProps } from '@/navigation/routes';
import { awaitSave } from '@/services/feedback/toast';
import { saveWaterTest } from '@/stores/actions/saveWaterTest';
import { SPACING } from '@/theme/metrics';

export function NewTestScreen({ navigation, route }: ScreenProps<'NewTest'>): ReactElement {
  const account = useAccount();
  const content = useContent();
  const tub = useActiveTub();
  const { haptics } = useServices();
  const editedTest = useTubRecords('tests').find(({ id }) => id === route.params?.testId);
  const currentTest = useCurrentTest();
  // Both are fixed at mount: the saved test must not become its own "last" hint.
  const [previousTest] = useState(editedTest ? undefined : currentTest);
  const [newTestId] = useState(account.createId);

  const { control, handleSubmit } = useForm<WaterTestForm>({
    mode: 'onChange',
    defaultValues: createFormValues(editedTest),
    resolver: yupResolver(
      createWaterTestSchema(content, account.getNow),
    ) as Resolver<WaterTestForm>,
  });
  const allowLeaving = useDiscardGuard(useFormState({ control }).isDirty);

  async function saveTest(form: WaterTestForm): Promise<void> {
    const test = {
      id: editedTest?.id ?? newTestId,
      tubId: tub.id,
      ...parseFormValues(form, account.getNow()),
    };
    const write = saveWaterTest(account, test, content);
    if (!(await awaitSave(write))) return;

    haptics.playSuccess();
    allowLeaving();
    const planId = await write;
    if (planId) navigation.replace('ActionPlan', { planId });
    else navigation.goBack();
  }

  return (
    <Screen
      header={<StackHeader title={editedTest ? 'Edit test' : 'New test'} subtitle={tub.name} />}
      footer={
        <SaveTestFooter
          control={control}
          label={editedTest ? 'Save changes' : 'Save and see my plan'}
          onSave={handleSubmit(saveTest)}
        />
      }
    >
      <AppText variant="small" color="secondary" style={styles.intro}>
        Tap the number on your strip&apos;s chart, or type it.
      </AppText>
      <ReadingCards
        control={control}
        content={content}
        fields={listReadingFields(tub.sanitizer, editedTest)}
        previousReadings={previousTest}
      />
      <TestedAtField control={control} />
      <NotesField control={control} />
    </Screen>
  );
}

const styles = StyleSheet.create({ intro: { paddingHorizontal: SPACING.xs } });
