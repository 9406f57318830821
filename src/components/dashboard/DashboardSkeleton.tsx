import type { ReactElement } from 'react';
import { Skeleton } from '@/components/ui';

/** The verdict card, the latest test and the care tiles. */
const CARD_HEIGHTS = [180, 240, 76];

export function DashboardSkeleton({ label }: { label: string }): ReactElement {
  return <Skeleton label={label} heights={CARD_HEIGHTS} />;
}
