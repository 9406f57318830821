import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button, Notice, SectionCaption } from '@/components/ui';
import type { WeeklyPlan, WeeklyTask } from '@/domain/weekly/types';
import { useActiveTub, useCurrentTest } from '@/hooks/useActiveTub';
import { useNow } from '@/hooks/useRuntime';
import { CareSystemSection } from './CareSystemSection';
import { ChecklistCard } from './ChecklistCard';
import { useWeeklyTicks } from './useWeeklyTicks';

interface CurrentWeekProps {
  plan: WeeklyPlan;
  weekStart: string;
}

function isFinishedRefill(task: WeeklyTask): boolean {
  return task.resetsDate === 'fillDate' && task.completedAt !== undefined;
}

export function CurrentWeek({ plan, weekStart }: CurrentWeekProps): ReactElement {
  const navigation = useNavigation();
  const { sanitizer } = useActiveTub();
  const currentTest = useCurrentTest();
  const now = useNow();
  const { toggleCareStep, toggleTask } = useWeeklyTicks(weekStart);

  return (
    <>
      <CareSystemSection steps={plan.careSteps} onToggle={toggleCareStep} />
      <SectionCaption>Checklist</SectionCaption>
      {plan.tasks.map((task) => (
        <ChecklistCard key={task.id} task={task} now={now} onToggle={() => toggleTask(task)} />
      ))}
      {!currentTest && plan.tasks.some(isFinishedRefill) && (
        <Notice
          tone="accent"
          icon="water"
          title="Test your fresh water"
          message={`It has no ${sanitizer} in it yet, so nobody should get in.`}
        >
          <Button
            label="Log a test"
            variant="link"
            onPress={() => navigation.navigate('NewTest')}
          />
        </Notice>
      )}
      {plan.doneCount === plan.totalCount && (
        <Notice
          tone="green"
          title={plan.heldCount > 0 ? 'All done for now' : 'All done for this week'}
          message="A new list starts on Monday. Keep testing before each soak."
        />
      )}
    </>
  );
}
