import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { NotSyncedBadge } from '@/components/sync/NotSyncedBadge';
import { AddTubRow } from '@/components/tubs/AddTubRow';
import { Icon, ListGroup, ListRow, Row, SectionCaption } from '@/components/ui';
import { describeTub } from '@/domain/tubs/describeTub';
import { useSnapshot, useUnits } from '@/hooks/useAccount';

export function TubsSection(): ReactElement {
  const navigation = useNavigation();
  const tubs = useSnapshot((snapshot) => snapshot.tubs);
  const units = useUnits();
  return (
    <>
      <SectionCaption>Tubs</SectionCaption>
      <ListGroup>
        {tubs.map((tub) => (
          <ListRow
            key={tub.id}
            icon="water-outline"
            title={tub.name}
            subtitle={describeTub(tub, units)}
            trailing={
              <Row>
                <NotSyncedBadge recordId={tub.id} />
                <Icon name="chevron-forward" size={18} color="secondary" />
              </Row>
            }
            onPress={() => navigation.navigate('TubSetup', { tubId: tub.id })}
          />
        ))}
        <AddTubRow tubCount={tubs.length} onPress={() => navigation.navigate('TubSetup')} />
      </ListGroup>
    </>
  );
}
