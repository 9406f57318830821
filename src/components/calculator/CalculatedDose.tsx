import type { ReactElement } from 'react';
import { DoseWarnings } from '@/components/doses/DoseWarnings';
import { OfferCard } from '@/components/doses/OfferCard';
import { Button, Notice, TaskCard } from '@/components/ui';
import { formatWorking } from '@/domain/calculator/formatWorking';
import type { DoseResult } from '@/domain/calculator/types';
import type { SplitDose } from '@/domain/doses/splitDose';
import { formatDuration, formatTimeInSentence } from '@/domain/format/dates';
import { describeDosedWater } from '@/domain/products/describeProduct';
import { useTailoringContext } from '@/hooks/useActiveTub';
import { useNow } from '@/hooks/useRuntime';
import { LoggedDoseCard } from './LoggedDoseCard';
import { useSplitDose } from './useSplitDose';

function describeInstruction({ product, doseCount }: SplitDose): string {
  if (doseCount === 1) return product.usage;
  return `${product.usage} Leave ${formatDuration(product.waitMinutes)} between doses, and retest after the last.`;
}

export function CalculatedDose({ result }: { result: DoseResult }): ReactElement {
  const { dose, readingChanges, cautions } = result;
  const { product, doseCount } = dose;
  const { tub, units } = useTailoringContext();
  const now = useNow();
  const { loggedParts, warnings, logNextPart, withdrawPart, restartCount } = useSplitDose(dose);
  const [lastPart] = loggedParts;
  const isComplete = lastPart !== undefined && loggedParts.length >= doseCount;

  return (
    <>
      {isComplete ? (
        <LoggedDoseCard product={product} lastPart={lastPart} />
      ) : (
        <>
          {warnings.length > 0 && <DoseWarnings warnings={warnings} />}
          {cautions.map((caution) => (
            <Notice key={caution} tone="amber" message={caution} />
          ))}
          <OfferCard
            testID="calculator-result"
            caption={doseCount > 1 ? `Dose ${loggedParts.length + 1} of ${doseCount}` : 'One dose'}
            badgeLabel={
              readingChanges[loggedParts.length] ?? describeDosedWater(product, tub, units)
            }
            title={dose.product.name}
            dose={dose}
            units={units}
            instruction={describeInstruction(dose)}
            onConfirm={logNextPart}
          />
        </>
      )}
      {loggedParts.map((part) => (
        <TaskCard
          key={part.id}
          title={product.name}
          subtitle={`Added at ${formatTimeInSentence(new Date(part.addedAt), now)}`}
          dose={part}
          isDone
          onToggle={() => withdrawPart(part)}
        />
      ))}
      <Notice isPlain icon="calculator-outline" message={formatWorking(dose, tub, units)} />
      {isComplete ? (
        <Button variant="link" label="Add this dose again" onPress={restartCount} />
      ) : (
        <Notice isPlain icon="shield-checkmark-outline" message={product.safety} />
      )}
    </>
  );
}
