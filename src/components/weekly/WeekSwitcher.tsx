import type { ReactElement } from 'react';
import { AppText, Column, IconButton, Row } from '@/components/ui';
import { formatWeekAge } from '@/domain/weekly/weeks';
import type { WeekSelection } from '@/hooks/useWeekSelection';

interface WeekSwitcherProps {
  selection: WeekSelection;
  tubName: string;
  now: Date;
}

export function WeekSwitcher({ selection, tubName, now }: WeekSwitcherProps): ReactElement {
  return (
    <Row>
      <IconButton
        icon="chevron-back"
        label="Previous week"
        isDisabled={!selection.hasEarlierWeek}
        onPress={() => selection.moveSelection(-1)}
      />
      <Column fill>
        <AppText variant="bodyStrong" align="center" aria-live="polite">
          {formatWeekAge(selection.weekStart, now)}
        </AppText>
        <AppText variant="small" color="secondary" align="center" numberOfLines={1}>
          {tubName}
        </AppText>
      </Column>
      <IconButton
        icon="chevron-forward"
        label="Next week"
        isDisabled={selection.isCurrentWeek}
        onPress={() => selection.moveSelection(1)}
      />
    </Row>
  );
}
