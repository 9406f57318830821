import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { formatIdealRange, formatNumber } from '@/domain/format/numbers';
import { assessReading } from '@/domain/readings/assessReading';
import { getRange } from '@/domain/content/catalogue';
import {
  getFieldRange,
  parseAcceptedReading,
  type ReadingField,
  type WaterTestForm,
} from '@/domain/readings/waterTestForm';
import type { Content, Readings } from '@/domain/types';
import { ReadingCard } from './ReadingCard';

interface SharedProps {
  control: Control<WaterTestForm>;
  content: Content;
  previousReadings: Readings | undefined;
}

/** Total chlorine shows the status of combined chlorine, so it follows the free chlorine field. */
function TotalChlorineCard({ control, content, previousReadings }: SharedProps): ReactElement {
  const range = getFieldRange(content, 'totalChlorine');
  const freeChlorine = parseAcceptedReading(useWatch({ control, name: 'freeChlorine' }), range);
  return (
    <ReadingCard
      control={control}
      field="totalChlorine"
      range={range}
      hint={`Ideal: free + 0–${formatNumber(getRange(content, 'combinedChlorine').idealHigh)}`}
      previousValue={previousReadings?.totalChlorine}
      assessValue={(totalChlorine) =>
        assessReading({ freeChlorine, totalChlorine }, 'combinedChlorine', content)
      }
    />
  );
}

export function ReadingCards({
  fields,
  ...sharedProps
}: SharedProps & { fields: readonly ReadingField[] }): ReactElement[] {
  const { control, content, previousReadings } = sharedProps;
  return fields.map((field) => {
    if (field === 'totalChlorine') return <TotalChlorineCard key={field} {...sharedProps} />;
    const range = getFieldRange(content, field);
    return (
      <ReadingCard
        key={field}
        control={control}
        field={field}
        range={range}
        hint={`Ideal ${formatIdealRange(range)}`}
        previousValue={previousReadings?.[field]}
        assessValue={(value) => assessReading({ [field]: value }, field, content)}
      />
    );
  });
}
