import type { ReactElement, ReactNode } from 'react';
import { StackHeader } from '@/components/ui';
import { estimateMinutes } from '@/domain/content/tailoring';
import { formatEstimate } from '@/domain/guides/formatEstimate';
import type { Guide, Tub } from '@/domain/types';

interface GuideHeaderProps {
  guide: Guide;
  tub: Tub;
  trailing?: ReactNode;
}

export function GuideHeader({ guide, tub, trailing }: GuideHeaderProps): ReactElement {
  return (
    <StackHeader
      title={guide.title}
      subtitle={`${tub.name} · ${formatEstimate(estimateMinutes(guide, tub))}`}
      trailing={trailing}
    />
  );
}
