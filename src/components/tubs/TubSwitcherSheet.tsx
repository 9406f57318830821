import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Column, IconButton, RadioRow, Row, Sheet } from '@/components/ui';
import { describeTub } from '@/domain/tubs/describeTub';
import { useAccount, useSnapshot, useUnits } from '@/hooks/useAccount';
import { useActiveTub } from '@/hooks/useActiveTub';
import { awaitSave } from '@/services/feedback/toast';
import { setActiveTub } from '@/stores/actions/tubActions';
import { AddTubRow } from './AddTubRow';

interface TubSwitcherSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

export function TubSwitcherSheet({ isVisible, onClose }: TubSwitcherSheetProps): ReactElement {
  const navigation = useNavigation();
  const account = useAccount();
  const tubs = useSnapshot((snapshot) => snapshot.tubs);
  const activeTubId = useActiveTub().id;
  const units = useUnits();

  function switchTub(tubId: string): void {
    onClose();
    void awaitSave(setActiveTub(account, tubId));
  }

  function openTubSetup(tubId?: string): void {
    onClose();
    navigation.navigate('TubSetup', { tubId });
  }

  return (
    <Sheet title="Your tubs" isVisible={isVisible} onClose={onClose}>
      <Column role="radiogroup" aria-label="Active tub">
        {tubs.map((tub) => (
          <Row key={tub.id}>
            <Column fill>
              <RadioRow
                title={tub.name}
                subtitle={describeTub(tub, units)}
                isSelected={tub.id === activeTubId}
                onSelect={() => switchTub(tub.id)}
              />
            </Column>
            <IconButton
              icon="create-outline"
              label={`Edit ${tub.name}`}
              surface="raised"
              onPress={() => openTubSetup(tub.id)}
            />
          </Row>
        ))}
      </Column>
      <AddTubRow tubCount={tubs.length} onPress={() => openTubSetup()} />
    </Sheet>
  );
}
