import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { GuideList } from '@/components/guides/GuideList';
import { ProblemGrid } from '@/components/problems/ProblemGrid';
import { ListGroup, ListRow, Screen, SectionCaption, TabHeader } from '@/components/ui';
import { useActiveTub } from '@/hooks/useActiveTub';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';

export function CareScreen(): ReactElement {
  const navigation = useNavigation();
  const tub = useActiveTub();
  const pullToRefresh = usePullToRefresh();
  return (
    <Screen header={<TabHeader title="Care" subtitle={tub.name} />} pullToRefresh={pullToRefresh}>
      <SectionCaption>Solve a problem</SectionCaption>
      <ProblemGrid />
      <SectionCaption>Guides</SectionCaption>
      <GuideList />
      <SectionCaption>Doses and products</SectionCaption>
      <ListGroup>
        <ListRow
          icon="calculator-outline"
          title="Dose calculator"
          subtitle="How much to add for any change"
          onPress={() => navigation.navigate('DoseCalculator')}
        />
        <ListRow
          icon="flask-outline"
          title="Products"
          subtitle="What each one does, and how to use it"
          onPress={() => navigation.navigate('Products')}
        />
      </ListGroup>
    </Screen>
  );
}
