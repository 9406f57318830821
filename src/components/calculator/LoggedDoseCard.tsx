import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AccentCard, AppText, Badge, Button, Row } from '@/components/ui';
import { getWaitEnd } from '@/domain/doses/doseLog';
import { formatTimeInSentence } from '@/domain/format/dates';
import type { DoseRecord, Product } from '@/domain/types';
import { useNow } from '@/hooks/useRuntime';

interface LoggedDoseCardProps {
  product: Product;
  lastPart: DoseRecord;
}

/** Replaces the dose once all of its parts are logged, and says what comes next. */
export function LoggedDoseCard({ product, lastPart }: LoggedDoseCardProps): ReactElement {
  const navigation = useNavigation();
  const waitEnd = formatTimeInSentence(getWaitEnd(lastPart), useNow());
  const isCleaner = product.kind === 'filter_cleaner' || product.kind === 'line_cleaner';
  return (
    <AccentCard testID="calculator-result">
      <Row>
        <Badge variant="onAccent" tone="green" icon="checkmark" label="In your dose log" />
      </Row>
      <AppText variant="display26" color="onAccent" role="heading">
        {`${product.name} added`}
      </AppText>
      <AppText variant="bodyMedium" color="onAccent">
        {isCleaner
          ? product.safety
          : `Let it work until ${waitEnd}, then test before you add more or get in.`}
      </AppText>
      {!isCleaner && (
        <Button
          variant="onAccent"
          label="Log a test"
          trailingIcon="arrow-forward"
          onPress={() => navigation.navigate('NewTest')}
        />
      )}
    </AccentCard>
  );
}
