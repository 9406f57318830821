import type { ReactElement } from 'react';
import { Column } from '@/components/ui';
import { useContent } from '@/hooks/useAccount';
import { GuideRow } from './GuideRow';

export function GuideList(): ReactElement {
  return (
    <Column gap="sm">
      {useContent().guides.map((guide) => (
        <GuideRow key={guide.id} guide={guide} />
      ))}
    </Column>
  );
}
