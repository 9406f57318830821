import { addHours } from 'date-fns/addHours';
import { describeDose, type DoseWarning } from '@/domain/doses/doseGuards';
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
import type { CareStep, DoseRecord, Product } from '@/domain/types';
import type { WeeklyPlanInput } from './types';

/** An older reading says nothing about the sanitizer that is in the water now. */
const HIGH_READING_HOURS = 7 * 24;

type HoldRule = CareStep['holdRules'][number];

function describeRepeat(dose: DoseRecord, holdHours: number, input: WeeklyPlanInput): string {
  const holdEnd = formatTimeInSentence(addHours(new Date(dose.addedAt), holdHours), input.now);
  return `${describeDose(dose, input)} Leave ${holdHours} hours between doses: wait until ${holdEnd}.`;
}

function findHighSanitizerHold(input: WeeklyPlanInput): DoseWarning | undefined {
  const { tub, content, currentTest, now } = input;
  if (!currentTest || !isWithinHours(currentTest.testedAt, HIGH_READING_HOURS, now)) return;
  const reading = assessReading(currentTest, getSanitizerParameter(tub.sanitizer), content);
  if (reading?.level !== 'high') return;
  return {
    code: 'sanitizerHigh',
    message: `Your ${tub.sanitizer} was ${formatReading(reading.parameter, reading.value)} ppm, above the ideal ${formatIdealRange(reading.range)}. Let it fall, then test again.`,
  };
}

function applyHoldRule(
  rule: HoldRule,
  product: Product,
  input: WeeklyPlanInput,
): DoseWarning | undefined {
  const doseRecords = listDosesSinceRefill(input.doseRecords, input.tub);
  switch (rule) {
    case 'sanitizerHigh':
      return findHighSanitizerHold(input);
    case 'addedRecently': {
      const dose = findRecentDose(doseRecords, product.id, input.now);
      return (
        dose && { code: 'addedRecently', message: describeRepeat(dose, REPEAT_DOSE_HOURS, input) }
      );
    }
    case 'recentShock': {
      const shock = findRecentShock(doseRecords, input.content, input.now);
      return (
        shock && { code: 'secondShock', message: describeRepeat(shock, REPEAT_SHOCK_HOURS, input) }
      );
    }
  }
}

/** Returns the reason given by the first of `holdRules` that applies. */
export function findHold(
  holdRules: readonly HoldRule[],
  product: Product,
  input: WeeklyPlanInput,
): DoseWarning | undefined {
  return holdRules.flatMap((rule) => applyHoldRule(rule, product, input) ?? [])[0];
}
