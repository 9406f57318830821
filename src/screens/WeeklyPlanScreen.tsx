import type { ReactElement } from 'react';
import { SyncNotice } from '@/components/sync/SyncNotice';
import { ProgressRing, Screen, TabHeader } from '@/components/ui';
import { CurrentWeek } from '@/components/weekly/CurrentWeek';
import { EarlierWeek } from '@/components/weekly/EarlierWeek';
import { useWeekSelection } from '@/components/weekly/useWeekSelection';
import { WeekSwitcher } from '@/components/weekly/WeekSwitcher';
import { formatWeekRange } from '@/domain/weekly/weeks';
import { useUnits } from '@/hooks/useAccount';
import { useActiveTub } from '@/hooks/useActiveTub';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useNow } from '@/hooks/useRuntime';
import { useWeeklyPlan } from '@/hooks/useWeeklyPlan';

export function WeeklyPlanScreen(): ReactElement {
  const tub = useActiveTub();
  const units = useUnits();
  const now = useNow();
  const pullToRefresh = usePullToRefresh();
  const selection = useWeekSelection();
  const { weekStart, isCurrentWeek } = selection;
  const plan = useWeeklyPlan(weekStart);
  const weekRange = formatWeekRange(weekStart, now);

  return (
    <Screen
      pullToRefresh={pullToRefresh}
      header={
        <TabHeader
          title="Weekly plan"
          subtitle={isCurrentWeek ? `${weekRange} · resets Monday` : weekRange}
          trailing={<ProgressRing doneCount={plan.doneCount} totalCount={plan.totalCount} />}
        />
      }
    >
      <SyncNotice />
      <WeekSwitcher selection={selection} tubName={tub.name} now={now} />
      {isCurrentWeek ? (
        <CurrentWeek plan={plan} weekStart={weekStart} />
      ) : (
        <EarlierWeek plan={plan} units={units} now={now} onReturn={selection.selectCurrentWeek} />
      )}
    </Screen>
  );
}
