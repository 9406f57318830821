import type { ReactElement } from 'react';
import { Illustration } from '@/components/illustrations';
import { Button, ListGroup, ListRow, SectionCaption, StateView } from '@/components/ui';
import { formatAmount } from '@/domain/format/units';
import type { Units } from '@/domain/types';
import { formatCompletion } from '@/domain/weekly/completions';
import type { WeeklyCareStep, WeeklyPlan } from '@/domain/weekly/types';

const RETURN_LABEL = 'Back to this week';

interface EarlierWeekProps {
  plan: WeeklyPlan;
  units: Units;
  now: Date;
  onReturn: () => void;
}

type PastItem = Pick<WeeklyCareStep, 'id' | 'title' | 'completedAt' | 'dose'>;

/** The read-only record of a week that has ended. */
export function EarlierWeek({ plan, units, now, onReturn }: EarlierWeekProps): ReactElement {
  if (plan.doneCount === 0) {
    return (
      <StateView
        illustration={<Illustration name="cover" height={120} />}
        title="Nothing was ticked"
        message="There is no need to catch up on a missed week. Just carry on with this one."
        action={{ label: RETURN_LABEL, onPress: onReturn }}
      />
    );
  }

  function renderItem({ id, title, completedAt, dose }: PastItem): ReactElement {
    const status = completedAt ? formatCompletion(completedAt, now) : 'Not done';
    const doseText =
      dose && `${formatAmount(dose.amount, dose.product.doseUnit, units)} ${dose.product.name}`;
    return (
      <ListRow
        key={id}
        icon={completedAt ? 'checkmark' : 'remove'}
        tone={completedAt ? 'green' : 'neutral'}
        title={title}
        subtitle={[status, doseText].filter(Boolean).join(' · ')}
      />
    );
  }

  return (
    <>
      <SectionCaption>Care system</SectionCaption>
      <ListGroup>{plan.careSteps.map(renderItem)}</ListGroup>
      <SectionCaption>Checklist</SectionCaption>
      <ListGroup>{plan.tasks.map(renderItem)}</ListGroup>
      <Button label={RETURN_LABEL} variant="link" onPress={onReturn} />
    </>
  );
}
