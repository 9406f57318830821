import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { Illustration } from '@/components/illustrations';
import { Button, Footer, Screen, StackHeader, StateView } from '@/components/ui';
import { formatDay } from '@/domain/format/dates';
import { getResetDueDate } from '@/domain/tubs/dueDates';
import type { Guide, Tub } from '@/domain/types';
import type { StackParamList } from '@/navigation/routes';

interface GuideFinishedProps {
  guide: Guide;
  tub: Tub;
  /** True when finishing the guide ticked a task of the weekly plan. */
  hasTask: boolean;
  hasCurrentTest: boolean;
  now: Date;
}

function describeOutcome({ guide, tub, hasTask, now }: GuideFinishedProps): string {
  if (!guide.resetsDate) {
    return hasTask
      ? "It's ticked off in your weekly plan."
      : 'You can come back to this guide at any time from the Care tab.';
  }
  const job = guide.resetsDate === 'fillDate' ? 'water change' : 'deep clean';
  const dueDay = formatDay(getResetDueDate(tub, guide.resetsDate, now).date, now);
  return `Your next ${job} is due on ${dueDay}.`;
}

export function GuideFinished(props: GuideFinishedProps): ReactElement {
  const { guide, tub, hasCurrentTest } = props;
  const navigation = useNavigation<NativeStackNavigationProp<StackParamList>>();
  const isRefill = guide.resetsDate === 'fillDate';
  const needsTest = isRefill && !hasCurrentTest;
  const outcome = describeOutcome(props);

  return (
    <Screen
      header={<StackHeader title={guide.title} subtitle={tub.name} />}
      footer={
        <Footer>
          {needsTest && <Button label="Log a test" onPress={() => navigation.replace('NewTest')} />}
          <Button
            label={needsTest ? 'Later' : 'Done'}
            variant={needsTest ? 'secondary' : 'primary'}
            onPress={navigation.goBack}
          />
        </Footer>
      }
    >
      <StateView
        illustration={
          <Illustration name={isRefill ? 'tub-full' : guide.illustration} height={160} />
        }
        title={needsTest ? 'Test your fresh water' : 'All done'}
        message={
          needsTest
            ? `It has no ${tub.sanitizer} in it yet, so nobody should get in. ${outcome}`
            : outcome
        }
      />
    </Screen>
  );
}
