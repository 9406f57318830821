import type { ReactElement } from 'react';
import { AccentCard, AccentCardHeader, AppText, Badge, Button, LiveRegion } from '@/components/ui';
import type { Dose } from '@/domain/doses/doseAmount';
import { formatAmount } from '@/domain/format/units';
import type { Units } from '@/domain/types';
import { DoseFigure } from './DoseFigure';

interface OfferCardProps {
  caption: string;
  badgeLabel: string | undefined;
  title: string;
  /** Undefined for a step without a product. */
  dose: Dose | undefined;
  units: Units;
  instruction: string;
  onConfirm: () => void;
  testID?: string;
}

/** The dose to add or the step to do now, with the button that confirms it. */
export function OfferCard({
  caption,
  badgeLabel,
  title,
  dose,
  units,
  instruction,
  onConfirm,
  testID,
}: OfferCardProps): ReactElement {
  return (
    <AccentCard testID={testID}>
      <AccentCardHeader
        caption={caption}
        badge={badgeLabel && <Badge variant="onAccent" label={badgeLabel} />}
      />
      <LiveRegion
        announcement={
          dose ? `${title}, ${formatAmount(dose.amount, dose.product.doseUnit, units)}` : title
        }
      >
        <AppText variant="display22" color="onAccent" role="heading">
          {title}
        </AppText>
        {dose && <DoseFigure dose={dose} units={units} />}
      </LiveRegion>
      <AppText variant="bodyMedium" color="onAccent">
        {instruction}
      </AppText>
      <Button
        variant="onAccent"
        icon="checkmark"
        label={dose ? "I've added it" : "I've done this"}
        onPress={onConfirm}
      />
    </AccentCard>
  );
}
