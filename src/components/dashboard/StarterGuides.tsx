import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListGroup, ListRow } from '@/components/ui';
import { GUIDE_IDS } from '@/domain/content/guideIds';

export function StarterGuides({ isFilled }: { isFilled: boolean }): ReactElement {
  const navigation = useNavigation();
  return (
    <ListGroup>
      {!isFilled && (
        <ListRow
          icon="water-outline"
          title="New tub? Start with the first fill"
          subtitle="From empty to ready, step by step"
          onPress={() => navigation.navigate('Guide', { guideId: GUIDE_IDS.firstFill })}
        />
      )}
      <ListRow
        icon="school-outline"
        title="Learn the water basics"
        subtitle="How to read a strip, and what it means"
        onPress={() => navigation.navigate('Guide', { guideId: GUIDE_IDS.waterBasics })}
      />
    </ListGroup>
  );
}
