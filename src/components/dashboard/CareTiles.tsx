import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Card,
  Column,
  IconBadge,
  ListGroup,
  ListRow,
  ProgressRing,
  Row,
  type TextColor,
} from '@/components/ui';
import { GUIDE_IDS } from '@/domain/content/guideIds';
import { formatDay } from '@/domain/format/dates';
import { formatCount } from '@/domain/format/numbers';
import {
  formatDueDate,
  getDrainDueDate,
  getFilterCleanDueDate,
  type DueDate,
} from '@/domain/tubs/dueDates';
import { useActiveTub } from '@/hooks/useActiveTub';
import { useNow } from '@/hooks/useRuntime';
import type { Tone } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';
import { useWeeklyProgress } from './useWeeklyProgress';

const URGENCY_TONES: Record<DueDate['urgency'], Tone> = {
  later: 'accent',
  soon: 'amber',
  overdue: 'red',
};

interface TileProps {
  leading: ReactNode;
  title: string;
  status: string;
  statusColor?: TextColor;
  accessibilityLabel: string;
  testID: string;
  onPress: () => void;
}

function Tile({
  leading,
  title,
  status,
  statusColor = 'secondary',
  ...cardProps
}: TileProps): ReactElement {
  return (
    <Card {...cardProps} style={styles.tile}>
      {leading}
      <Column fill>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="small" color={statusColor}>
          {status}
        </AppText>
      </Column>
    </Card>
  );
}

/** This week's progress, the drain date, and the filter clean when it is due. */
export function CareTiles(): ReactElement {
  const navigation = useNavigation();
  const tub = useActiveTub();
  const now = useNow();
  const { doneCount, totalCount } = useWeeklyProgress();
  const drain = getDrainDueDate(tub, now);
  const filterClean = getFilterCleanDueDate(tub, now);
  const isDrainNear = drain.urgency !== 'later';
  const weekStatus =
    doneCount === totalCount ? 'All done' : `${formatCount(totalCount - doneCount, 'task')} left`;

  return (
    <>
      <Row align="stretch" wrap>
        <Tile
          testID="week-tile"
          leading={<ProgressRing doneCount={doneCount} totalCount={totalCount} />}
          title="This week"
          status={weekStatus}
          accessibilityLabel={`This week, ${weekStatus}`}
          onPress={() => navigation.navigate('Tabs', { screen: 'Weekly' })}
        />
        <Tile
          testID="drain-tile"
          leading={
            <IconBadge
              icon={isDrainNear ? 'warning-outline' : 'repeat'}
              tone={URGENCY_TONES[drain.urgency]}
            />
          }
          title={drain.daysLeft > 1 ? `Drain ${format(drain.date, 'd MMM')}` : 'Drain'}
          status={formatDueDate(drain)}
          statusColor={isDrainNear ? URGENCY_TONES[drain.urgency] : 'secondary'}
          accessibilityLabel={`${isDrainNear ? 'Warning: drain' : 'Drain'}, ${formatDueDate(drain)}, ${formatDay(drain.date, now)}`}
          onPress={() => navigation.navigate('Guide', { guideId: GUIDE_IDS.drainAndRefill })}
        />
      </Row>
      {filterClean.urgency !== 'later' && (
        <ListGroup>
          <ListRow
            icon="funnel-outline"
            tone="amber"
            title="Filter deep clean"
            subtitle={formatDueDate(filterClean)}
            onPress={() => navigation.navigate('Guide', { guideId: GUIDE_IDS.filterDeepClean })}
          />
        </ListGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: 165,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: SPACING.md,
    paddingRight: SPACING.sm,
  },
});
