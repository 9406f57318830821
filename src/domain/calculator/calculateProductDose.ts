import { getRange, isProductForSanitizer } from '@/domain/content/catalogue';
import { calculateAmount, getMaxChangePerDose } from '@/domain/doses/doseAmount';
import { findWithheldReason } from '@/domain/doses/doseGuards';
import { calculateSanitizerDose } from '@/domain/doses/sanitizerDose';
import { MAX_PH_DOSE_COUNT, splitDose, type SplitDose } from '@/domain/doses/splitDose';
import type { WaterState } from '@/domain/doses/waterState';
import { formatNumber, formatReadingChange } from '@/domain/format/numbers';
import { getMaxAlkalinityDrop, MIN_PH_FOR_ACID } from '@/domain/plan/highReadings';
import { createDoseSteps } from '@/domain/plan/stepDrafts';
import { VERY_HIGH_SANITIZER_PPM } from '@/domain/readings/limits';
import { convertToTenths, getSanitizerParameter } from '@/domain/readings/parameters';
import type { Product } from '@/domain/types';
import { describeWrongSanitizer } from '../products/describeProduct';
import {
  createAdvice,
  createIncompleteResult,
  LOW_PH_ADVICE,
  SANITIZER_LIMIT_ADVICE,
} from './advice';
import { LINE_CLEANER_CAUTION, listOrderCautions, listOvershootCautions } from './cautions';
import { getEffectParameter, isLoweringProduct } from './subjects';
import type { AdjustableParameter, CalculatorInput, CalculatorResult, DoseResult } from './types';

interface ChangeRequest {
  product: Product;
  parameter: AdjustableParameter;
  change: number;
  currentValue: number | undefined;
}

/** The most that may be changed before a retest, and the caution to show when it applies. */
interface ChangeLimit {
  maxChange: number;
  caution: string;
}

function splitChange(request: ChangeRequest, { tub, content }: WaterState): SplitDose {
  const { product, parameter, change, currentValue } = request;
  if (parameter !== getSanitizerParameter(tub.sanitizer) || currentValue === undefined) {
    return splitDose(product, tub, change);
  }
  const range = getRange(content, parameter);
  return calculateSanitizerDose(product, tub, range, currentValue, currentValue + change);
}

function buildDoseResult(
  request: ChangeRequest,
  water: WaterState,
  limit?: ChangeLimit,
): DoseResult {
  const { product, parameter, currentValue } = request;
  const change = Math.min(request.change, limit?.maxChange ?? Infinity);
  const isLimited = limit && convertToTenths(change) < convertToTenths(request.change);
  const dose = splitChange({ ...request, change }, water);
  const steps =
    currentValue === undefined
      ? []
      : createDoseSteps(dose, { parameter, value: currentValue }, water);

  return {
    type: 'dose',
    dose,
    readingChanges: steps.map(({ fromValue = 0, toValue = 0 }) =>
      formatReadingChange(parameter, fromValue, toValue),
    ),
    cautions: [
      ...listOrderCautions(parameter, water),
      ...(isLimited ? [limit.caution] : []),
      ...listOvershootCautions(product, parameter, steps.at(-1)?.toValue, water),
    ],
  };
}

function calculatePhDose(request: ChangeRequest, water: WaterState): CalculatorResult {
  const maxChange = MAX_PH_DOSE_COUNT * getMaxChangePerDose(request.product);
  return buildDoseResult(request, water, {
    maxChange,
    caution: `This covers the first ${formatNumber(maxChange)}. pH does not move evenly, so retest before you go further.`,
  });
}

function calculateAcidDose(
  request: ChangeRequest,
  ph: number | undefined,
  water: WaterState,
): CalculatorResult {
  if (!request.currentValue || ph === undefined) {
    return createIncompleteResult('Enter your alkalinity and pH. They set how much acid is safe.');
  }
  if (convertToTenths(ph) < convertToTenths(MIN_PH_FOR_ACID)) return LOW_PH_ADVICE;
  const maxChange = getMaxAlkalinityDrop(request.currentValue);
  return buildDoseResult(request, water, {
    maxChange,
    caution: `One round can safely lower it by ${formatNumber(maxChange)} ppm. Run the jets and air for 2 hours afterwards, then retest and repeat.`,
  });
}

function calculateDisinfectingDose(request: ChangeRequest, water: WaterState): CalculatorResult {
  if (request.product.kind === 'shock' && request.currentValue === undefined) {
    return createIncompleteResult('Enter your free chlorine. A shock tops it up to 10 ppm.');
  }
  const maxChange = VERY_HIGH_SANITIZER_PPM - (request.currentValue ?? 0);
  if (maxChange <= 0) return SANITIZER_LIMIT_ADVICE;
  return buildDoseResult(request, water, {
    maxChange,
    caution: `This stops at ${VERY_HIGH_SANITIZER_PPM} ppm, which is as high as a tub should ever go.`,
  });
}

/** Applies the plan's formula, caps and limits to a change that the user chose. */
export function calculateProductDose(
  product: Product,
  { change, currentValue, ph }: CalculatorInput,
  water: WaterState,
): CalculatorResult {
  const { tub } = water;
  if (!isProductForSanitizer(product, tub.sanitizer)) {
    return createAdvice('Not for this tub', describeWrongSanitizer(product, tub.sanitizer));
  }

  const withheldReason = findWithheldReason(product, water);
  if (withheldReason) return createAdvice(`No ${product.name} for now`, withheldReason);

  const parameter = getEffectParameter(product);
  if (!parameter) {
    const dose = { product, amount: calculateAmount(product, tub), doseCount: 1, changePerDose: 0 };
    const cautions = product.kind === 'line_cleaner' ? [LINE_CLEANER_CAUTION] : [];
    return { type: 'dose', dose, readingChanges: [], cautions };
  }

  if (change === undefined) return createIncompleteResult('Enter the change that you want.');
  const request = { product, parameter, change, currentValue };
  if (parameter === 'ph') return calculatePhDose(request, water);
  if (parameter === getSanitizerParameter(tub.sanitizer))
    return calculateDisinfectingDose(request, water);
  if (parameter === 'totalAlkalinity' && isLoweringProduct(product))
    return calculateAcidDose(request, ph, water);
  return buildDoseResult(request, water);
}
