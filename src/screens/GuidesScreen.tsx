import type { ReactElement } from 'react';
import { GuideList } from '@/components/guides/GuideList';
import { Screen, StackHeader } from '@/components/ui';
import { useActiveTub } from '@/hooks/useActiveTub';

export function GuidesScreen(): ReactElement {
  const tub = useActiveTub();
  return (
    <Screen header={<StackHeader title="Guides" subtitle={tub.name} />}>
      <GuideList />
    </Screen>
  );
}
