import type { ReactElement } from 'react';
import { AccentCard, AccentCardHeader, AppText, Badge, Button, LiveRegion } from '@/components/ui';
import type { Dose } from '@/domain/doses/doseAmount';
import { formatAmount } from '@/domain/format/units';
import type { Units } from '@/domain/types';
import { DoseFigure } from './DoseFigure';

interface DoseOfferCardProps {
  caption: string;
  badgeLabel: string;
  dose: Dose;
  units: Units;
  instruction: string;
  onConfirm: () => void;
  testID?: string;
}

/** A dose to add now, with the button that logs it. */
export function DoseOfferCard({
  caption,
  badgeLabel,
  dose,
  units,
  instruction,
  onConfirm,
  testID,
}: DoseOfferCardProps): ReactElement {
  return (
    <AccentCard testID={testID}>
      <AccentCardHeader caption={caption} badge={<Badge variant="onAccent" label={badgeLabel} />} />
      <LiveRegion
        announcement={`${dose.product.name}, ${formatAmount(dose.amount, dose.product.doseUnit, units)}`}
      >
        <AppText variant="display22" color="onAccent" role="heading">
          {dose.product.name}
        </AppText>
        <DoseFigure dose={dose} units={units} />
      </LiveRegion>
      <AppText variant="bodyMedium" color="onAccent">
        {instruction}
      </AppText>
      <Button variant="onAccent" icon="checkmark" label="I've added it" onPress={onConfirm} />
    </AccentCard>
  );
}
