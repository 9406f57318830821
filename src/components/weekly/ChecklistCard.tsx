import { useState, type ReactElement } from 'react';
import { StepLinks } from '@/components/doses/StepLinks';
import { TextList } from '@/components/guides/TextList';
import { TaskCard } from '@/components/ui';
import { formatEstimate } from '@/domain/guides/formatEstimate';
import { formatDueDate } from '@/domain/tubs/dueDates';
import { formatCompletion } from '@/domain/weekly/completions';
import type { WeeklyTask } from '@/domain/weekly/types';

const FREQUENCY_LABELS: Record<WeeklyTask['frequency'], string | undefined> = {
  weekly: undefined,
  monthly: 'Monthly',
  quarterly: 'Every 3 months',
};

interface ChecklistCardProps {
  task: WeeklyTask;
  now: Date;
  onToggle: () => void;
}

function describeTask({ completedAt, dueDate, frequency, minutes }: WeeklyTask, now: Date): string {
  if (completedAt) return formatCompletion(completedAt, now);
  const schedule = dueDate ? formatDueDate(dueDate) : FREQUENCY_LABELS[frequency];
  return [schedule, formatEstimate(minutes)].filter(Boolean).join(' · ');
}

export function ChecklistCard({ task, now, onToggle }: ChecklistCardProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <TaskCard
      testID={`task-${task.id}`}
      title={task.title}
      subtitle={describeTask(task, now)}
      isDone={task.completedAt !== undefined}
      onToggle={onToggle}
      isExpanded={isExpanded}
      onToggleExpanded={() => setIsExpanded(!isExpanded)}
    >
      <TextList isNumbered items={task.steps} />
      <StepLinks step={task} />
    </TaskCard>
  );
}
