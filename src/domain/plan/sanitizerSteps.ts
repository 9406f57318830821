import { getProduct, PRODUCT_IDS, RAISING_PRODUCT_IDS } from '@/domain/content/catalogue';
import {
  BLEACHED_ZERO_ADVICE,
  FALSE_COMBINED_CHLORINE_ADVICE,
  isBleachedZero,
  isFalseCombinedChlorine,
  isSanitizerVeryHigh,
} from '@/domain/doses/readingGuards';
import { calculateSanitizerDose } from '@/domain/doses/sanitizerDose';
import { splitDose } from '@/domain/doses/splitDose';
import { assessReading, type AssessedReading } from '@/domain/readings/assessReading';
import { getSanitizerParameter } from '@/domain/readings/parameters';
import { getIdealMiddle } from '../readings/assessReading';
import { SHOCK_TARGET_PPM } from '../readings/limits';
import { buildHighSanitizerStep } from './highReadings';
import { createActionStep, createDoseSteps, createNoteStep } from './stepDrafts';
import type { PlanContext, StepDraft } from './types';

function buildLevelSteps(reading: AssessedReading, context: PlanContext): StepDraft[] {
  if (reading.level === 'ideal') return [];
  if (reading.level === 'high') return [buildHighSanitizerStep(reading, context)];

  const productId = RAISING_PRODUCT_IDS[getSanitizerParameter(context.sanitizer)];
  const dose = calculateSanitizerDose(
    getProduct(context.content, productId),
    context.tub,
    reading.range,
    reading.value,
    getIdealMiddle(reading.range),
  );
  return createDoseSteps(dose, reading, context);
}

function buildShockSteps(reading: AssessedReading, context: PlanContext): StepDraft[] {
  const shock = getProduct(context.content, PRODUCT_IDS.chlorineShock);
  return createDoseSteps(
    splitDose(shock, context.tub, SHOCK_TARGET_PPM - reading.value),
    reading,
    context,
  );
}

export function buildSanitizerSteps(context: PlanContext): StepDraft[] {
  const { test, content, sanitizer } = context;
  const reading = assessReading(test, getSanitizerParameter(sanitizer), content);
  if (!reading) return [];

  if (isBleachedZero(context)) {
    const instruction = `Stay out for now. ${BLEACHED_ZERO_ADVICE} Log that as a new test or, if it is still zero, add ${sanitizer} with the Dose Calculator.`;
    return [
      createActionStep(reading.parameter, 'Check that zero with a diluted test', instruction),
    ];
  }

  const isCombinedChlorineHigh =
    sanitizer === 'chlorine' && assessReading(test, 'combinedChlorine', content)?.level === 'high';
  if (!isCombinedChlorineHigh) return buildLevelSteps(reading, context);

  if (isFalseCombinedChlorine(context)) {
    return [
      ...buildLevelSteps(reading, context),
      createNoteStep('combinedChlorine', 'No shock needed', FALSE_COMBINED_CHLORINE_ADVICE),
    ];
  }
  return isSanitizerVeryHigh(context)
    ? [buildHighSanitizerStep(reading, context)]
    : buildShockSteps(reading, context);
}
