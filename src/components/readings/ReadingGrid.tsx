import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Row } from '@/components/ui';
import type { AssessedReading } from '@/domain/readings/assessReading';
import type { Parameter } from '@/domain/types';
import { ReadingSheet } from './ReadingSheet';
import { ReadingTile } from './ReadingTile';

/** The tiles of one test. A tap explains the reading and offers its trend. */
export function ReadingGrid({ readings }: { readings: readonly AssessedReading[] }): ReactElement {
  const navigation = useNavigation();
  const [selection, setSelection] = useState<{ parameter?: Parameter; isVisible: boolean }>({
    isVisible: false,
  });
  const selectedReading = readings.find(({ parameter }) => parameter === selection.parameter);

  function closeSheet(): void {
    setSelection({ ...selection, isVisible: false });
  }

  function openTrend(): void {
    closeSheet();
    navigation.dispatch(
      StackActions.popTo('Tabs', { screen: 'History', params: { parameter: selection.parameter } }),
    );
  }

  return (
    <Row wrap align="stretch">
      {readings.map((reading) => (
        <ReadingTile
          key={reading.parameter}
          reading={reading}
          onPress={() => setSelection({ parameter: reading.parameter, isVisible: true })}
        />
      ))}
      {selectedReading && (
        <ReadingSheet
          reading={selectedReading}
          isVisible={selection.isVisible}
          onOpenTrend={openTrend}
          onClose={closeSheet}
        />
      )}
    </Row>
  );
}
