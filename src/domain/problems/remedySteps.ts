import { PRODUCT_IDS } from '@/domain/content/catalogue';
import { tailorSteps, type TailoredStep } from '@/domain/content/tailoring';
import { deriveId } from '@/domain/deriveId';
import { calculateAmount } from '@/domain/doses/doseAmount';
import { findWithheldReason } from '@/domain/doses/doseGuards';
import { findRecentDose } from '@/domain/doses/doseLog';
import { estimateFreeChlorine, type WaterState } from '@/domain/doses/waterState';
import { formatCalendarDate } from '@/domain/format/dates';
import { formatReading } from '@/domain/format/numbers';
import { getRefillTime, listDosesSinceRefill } from '@/domain/tubs/refill';
import type { DoseRecord, InstructionStep, Product, Units } from '@/domain/types';
import { SHOCK_TARGET_PPM } from '../readings/limits';

/** A smaller increase than this is within the error of a test strip. */
const MIN_SHOCK_CHANGE_PPM = 1;

export interface RemedyStep extends TailoredStep {
  /** The record that makes a step with a dose done. */
  loggedDose?: DoseRecord;
  /** True while the dose cannot be calculated for lack of a usable reading. */
  requiresTest?: boolean;
}

/** The id is stable for a day, so that ticking twice or on two devices logs one dose. */
export function getRemedyDoseId(product: Product, { tub, now }: WaterState): string {
  const refillTime = getRefillTime(tub).toISOString();
  return deriveId(tub.id, 'problem', product.id, refillTime, formatCalendarDate(now));
}

/** Outcomes share their doses, so that two problems never prescribe the same shock. */
function findLoggedDose(product: Product, water: WaterState): DoseRecord | undefined {
  const problemDoses = listDosesSinceRefill(water.doseRecords, water.tub).filter(
    (dose) => dose.source === 'problem',
  );
  return findRecentDose(problemDoses, product.id, water.now);
}

function withholdDose(step: TailoredStep, summary: string, body: string): RemedyStep {
  return { ...step, dose: undefined, requiresTest: true, opensNewTest: true, summary, body };
}

function buildChlorineShockStep(
  step: TailoredStep,
  product: Product,
  water: WaterState,
): RemedyStep {
  const freeChlorine = estimateFreeChlorine(water);
  if (freeChlorine === undefined) {
    return withholdDose(
      step,
      'Log a test to get the amount',
      'The amount depends on how much chlorine is in the water now. Log a test with free chlorine, and it will appear here.',
    );
  }

  const change = SHOCK_TARGET_PPM - freeChlorine;
  if (change < MIN_SHOCK_CHANGE_PPM) {
    return {
      ...step,
      dose: undefined,
      summary: 'Already done: add no more',
      body: 'Going by your last test and the doses since, chlorine is already at shock strength. Add no more, and leave the cover open.',
    };
  }
  return {
    ...step,
    dose: { product, amount: calculateAmount(product, water.tub, change) },
    body: `${step.body} It takes free chlorine from ${formatReading('freeChlorine', freeChlorine)} to about ${SHOCK_TARGET_PPM} ppm.`,
  };
}

function buildRemedyStep(step: TailoredStep, water: WaterState): RemedyStep {
  if (!step.dose) return step;
  const { product } = step.dose;
  const loggedDose = findLoggedDose(product, water);
  if (loggedDose) return { ...step, loggedDose, dose: { product, amount: loggedDose.amount } };
  const withheldReason = findWithheldReason(product, water);
  if (withheldReason) return withholdDose(step, 'Add nothing until you retest', withheldReason);
  if (product.id === PRODUCT_IDS.chlorineShock) return buildChlorineShockStep(step, product, water);
  return step;
}

/** Tailors `steps` to the tub and joins them with the current test and the dose log. */
export function buildRemedySteps(
  steps: readonly InstructionStep[],
  water: WaterState,
  units: Units,
): RemedyStep[] {
  return tailorSteps(steps, { ...water, units }).map((step) => buildRemedyStep(step, water));
}
