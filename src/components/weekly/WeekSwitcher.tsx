import type { ReactElement } from 'react';
import { AppText, IconButton, LiveRegion, Row } from '@/components/ui';
import { formatWeekAge } from '@/domain/weekly/weeks';
import type { WeekSelection } from './useWeekSelection';

interface WeekSwitcherProps {
  selection: WeekSelection;
  tubName: string;
  now: Date;
}

export function WeekSwitcher({ selection, tubName, now }: WeekSwitcherProps): ReactElement {
  const weekAge = formatWeekAge(selection.weekStart, now);
  return (
    <Row>
      <IconButton
        icon="chevron-back"
        label="Previous week"
        isDisabled={!selection.hasEarlierWeek}
        onPress={() => selection.moveSelection(-1)}
      />
      <LiveRegion fill announcement={weekAge}>
        <AppText variant="bodyStrong" align="center">
          {weekAge}
        </AppText>
        <AppText variant="small" color="secondary" align="center" numberOfLines={1}>
          {tubName}
        </AppText>
      </LiveRegion>
      <IconButton
        icon="chevron-forward"
        label="Next week"
        isDisabled={selection.isCurrentWeek}
        onPress={() => selection.moveSelection(1)}
      />
    </Row>
  );
}
