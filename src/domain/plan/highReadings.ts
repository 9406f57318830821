import { PRODUCT_IDS, getProduct } from '@/domain/content/catalogue';
import { splitDose } from '@/domain/doses/splitDose';
import { isPhUnreliable } from '@/domain/doses/readingGuards';
import type { AssessedReading } from '@/domain/readings/assessReading';
import { convertToTenths } from '@/domain/readings/parameters';
import { createActionStep, createDoseSteps, createNoteStep } from './stepDrafts';
import type { PlanContext, StepDraft } from './types';

/** Below this pH, a dose of acid would leave the water corrosive. */
export const MIN_PH_FOR_ACID = 7.5;

const MAX_ALKALINITY_DROP_PPM = 20;
const AERATION_MINUTES = 120;
export const TAP_WATER_HARDNESS_PPM = 100;
const MAX_REPLACED_TENTHS = 5;
const SEVERAL_ROUNDS_TEXT =
  'Lowering alkalinity takes several rounds of this, with a test after each.';

/** Returns the most that one round of acid may lower an alkalinity of `alkalinityPpm`. */
export function getMaxAlkalinityDrop(alkalinityPpm: number): number {
  return Math.min(alkalinityPpm / 10, MAX_ALKALINITY_DROP_PPM);
}

/** Returns the fraction of the water to replace, rounded up to a tenth and at most a half. */
function calculateReplacedFraction(hardnessPpm: number, targetPpm: number): number {
  const excessTenths = convertToTenths(hardnessPpm - targetPpm);
  const dilutionTenths = Math.max(convertToTenths(hardnessPpm - TAP_WATER_HARDNESS_PPM), 1);
  return Math.min(Math.ceil((10 * excessTenths) / dilutionTenths), MAX_REPLACED_TENTHS) / 10;
}

export function buildHighAlkalinitySteps(
  reading: AssessedReading,
  context: PlanContext,
): StepDraft[] {
  const { test, tub, content, sanitizer } = context;
  if (isPhUnreliable(context)) {
    return [
      createNoteStep(
        'totalAlkalinity',
        'Leave alkalinity for now',
        `Lowering it takes acid, which is not safe to add while ${sanitizer} may be this high.`,
      ),
    ];
  }
  if (test.ph === undefined || convertToTenths(test.ph) < convertToTenths(MIN_PH_FOR_ACID)) {
    const reason =
      test.ph === undefined
        ? 'Acid lowers alkalinity, but it needs a pH reading of 7.5 or more first.'
        : 'That lifts pH to 7.5 or more, so that it is safe to add acid next time.';
    return [
      createActionStep(
        'totalAlkalinity',
        'Run the jets and air',
        `Open the cover and turn on the jets and the air. Tick this step as you start, and leave them on for 2 hours. ${reason} ${SEVERAL_ROUNDS_TEXT}`,
        AERATION_MINUTES,
      ),
    ];
  }
  const acidDose = splitDose(
    getProduct(content, PRODUCT_IDS.alkalinityDown),
    tub,
    getMaxAlkalinityDrop(reading.value),
  );
  return createDoseSteps(acidDose, reading, context).map((step) => ({
    ...step,
    instruction: `${step.instruction} Once it is in, turn the air on too and run both with the cover open. ${SEVERAL_ROUNDS_TEXT}`,
    waitMinutes: Math.max(step.waitMinutes, AERATION_MINUTES),
  }));
}

export function buildHighCalciumStep({ value, range }: AssessedReading): StepDraft {
  return buildReplaceWaterStep(value, range.idealHigh);
}

export function buildReplaceWaterStep(value: number, targetValue: number): StepDraft {
  const fraction = calculateReplacedFraction(value, targetValue);
  const fractionText = fraction === 0.5 ? 'half' : `${Math.round(fraction * 100)}% of`;
  return {
    ...createActionStep(
      'calciumHardness',
      `Replace ${fractionText} the water`,
      `No product lowers calcium. Unplug the tub or turn off its breaker, drain ${fractionText} the water and refill before you turn the power back on. This assumes tap water at ${TAP_WATER_HARDNESS_PPM} ppm. If your tap water is hard, use Scale & Stain Control every week instead.`,
    ),
    fromValue: value,
    toValue: Math.round(value - fraction * (value - TAP_WATER_HARDNESS_PPM)),
  };
}

export function buildHighSanitizerStep(
  { parameter }: Pick<AssessedReading, 'parameter'>,
  { sanitizer }: Pick<PlanContext, 'sanitizer'>,
): StepDraft {
  return createActionStep(
    parameter,
    `Let ${sanitizer} fall`,
    `Add no more ${sanitizer}. Take out the floating tablet feeder if you use one, and leave the cover open with the jets on. It can take a day to come down.`,
  );
}
