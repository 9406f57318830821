import type { ReactElement } from 'react';
import { Badge, type IconName } from '@/components/ui';
import {
  LEVEL_LABELS,
  type AssessedReading,
  type ReadingLevel,
} from '@/domain/readings/assessReading';

export const LEVEL_ICONS: Record<ReadingLevel, IconName> = {
  low: 'arrow-down',
  ideal: 'checkmark',
  high: 'arrow-up',
};

interface StatusBadgeProps {
  reading: Pick<AssessedReading, 'level' | 'status'>;
  variant?: 'tinted' | 'plain';
}

/** Shows a status as a colour, an icon and a word. */
export function StatusBadge({ reading, variant }: StatusBadgeProps): ReactElement {
  return (
    <Badge
      label={LEVEL_LABELS[reading.level]}
      icon={LEVEL_ICONS[reading.level]}
      tone={reading.status}
      variant={variant}
    />
  );
}
