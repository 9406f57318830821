import type { ReactElement } from 'react';
import { Badge } from '@/components/ui';
import { PLAN_STATUS_LABELS, type PlanDisplayStatus } from '@/domain/history/labels';
import type { Tone } from '@/theme/colors';

const STATUS_TONES: Record<PlanDisplayStatus, Tone> = {
  open: 'accent',
  completed: 'green',
  superseded: 'neutral',
  balanced: 'green',
  balancedSoFar: 'green',
};

export function PlanStatusBadge({ status }: { status: PlanDisplayStatus }): ReactElement {
  return <Badge label={PLAN_STATUS_LABELS[status]} tone={STATUS_TONES[status]} />;
}
