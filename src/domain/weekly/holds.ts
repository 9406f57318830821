import { addHours } from 'date-fns/addHours';
import { describeLoggedDose } from '@/domain/doses/doseGuards';
import {
  findRecentDose,
  findRecentShock,
  REPEAT_DOSE_HOURS,
  REPEAT_SHOCK_HOURS,
} from '@/domain/doses/doseLog';
import { formatTimeInSentence } from '@/domain/format/dates';
import { formatIdealRange, formatReading } from '@/domain/format/numbers';
import { assessReading } from '@/domain/readings/assessReading';
import { getSanitizerParameter } from '@/domain/readings/parameters';
import { isWithinHours } from '@/domain/time';
import { listDosesSinceRefill } from '@/domain/tubs/refill';
import type { DoseRecord, Product } from '@/domain/types';
import type { Hold, WeeklyPlanInput } from './types';

/** An older reading says nothing about the sanitizer that is in the water now. */
const HIGH_READING_HOURS = 7 * 24;

function describeRepeat(dose: DoseRecord, holdHours: number, input: WeeklyPlanInput): string {
  const holdEnd = formatTimeInSentence(addHours(new Date(dose.addedAt), holdHours), input.now);
  return `${describeLoggedDose(dose, input)} Wait ${holdHours} hours, until ${holdEnd}.`;
}

function describeHighSanitizer(input: WeeklyPlanInput): string | undefined {
  const { tub, content, currentTest, now } = input;
  if (!currentTest || !isWithinHours(currentTest.testedAt, HIGH_READING_HOURS, now)) return;
  const reading = assessReading(currentTest, getSanitizerParameter(tub.sanitizer), content);
  if (reading?.level !== 'high') return;
  return `Your ${tub.sanitizer} was ${formatReading(reading.parameter, reading.value)} ppm, above the ideal ${formatIdealRange(reading.range)}. Let it fall, then test again.`;
}

/** Returns undefined when `rule` does not apply. */
function describeHold(
  rule: Hold['rule'],
  product: Product,
  input: WeeklyPlanInput,
): string | undefined {
  const doseRecords = listDosesSinceRefill(input.doseRecords, input.tub);
  switch (rule) {
    case 'sanitizerHigh':
      return describeHighSanitizer(input);
    case 'addedRecently': {
      const dose = findRecentDose(doseRecords, product.id, input.now);
      return dose && describeRepeat(dose, REPEAT_DOSE_HOURS, input);
    }
    case 'recentShock': {
      const shock = findRecentShock(doseRecords, input.content, input.now);
      return shock && describeRepeat(shock, REPEAT_SHOCK_HOURS, input);
    }
  }
}

/** Returns a hold for each of `holdRules` that applies. */
export function listHolds(
  holdRules: readonly Hold['rule'][],
  product: Product,
  input: WeeklyPlanInput,
): Hold[] {
  return holdRules.flatMap((rule) => {
    const message = describeHold(rule, product, input);
    return message ? { rule, message } : [];
  });
}
