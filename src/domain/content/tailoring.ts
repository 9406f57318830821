import { calculateAmount, SOAK_LITRES_PER_FILTER, type Dose } from '@/domain/doses/doseAmount';
import { formatIdealRange } from '@/domain/format/numbers';
import { formatVolume } from '@/domain/format/units';
import { getSanitizerParameter } from '@/domain/readings/parameters';
import type { CareTask, InstructionStep, Tub, TubCondition, Units } from '@/domain/types';
import { getProduct, getRange, type Catalogue } from './catalogue';

const LOW_LITRES_PER_SEAT = 200;
const FILTER_PHRASES = ['the filter', 'both filters', 'all three filters', 'all four filters'];

export interface TailoringContext {
  tub: Tub;
  units: Units;
  content: Catalogue;
}

export interface TailoredStep extends InstructionStep {
  dose?: Dose;
}

export function matchesCondition(tub: Tub, condition: TubCondition | undefined): boolean {
  switch (condition) {
    case undefined:
      return true;
    case 'chlorine':
    case 'bromine':
      return tub.sanitizer === condition;
    case 'singleFilter':
      return tub.filterCount === 1;
    case 'multipleFilters':
      return tub.filterCount > 1;
    case 'lowVolumePerSeat':
      return tub.seats !== undefined && tub.volumeLitres / tub.seats < LOW_LITRES_PER_SEAT;
  }
}

/** Replaces each `{placeholder}` in content text with its value for this tub. */
export function tailorText(text: string, { tub, units, content }: TailoringContext): string {
  if (!text.includes('{')) return text;
  const values: Record<string, string | undefined> = {
    sanitizer: tub.sanitizer,
    volume: formatVolume(tub.volumeLitres, units),
    filters: FILTER_PHRASES[tub.filterCount - 1],
    eachFilter: tub.filterCount === 1 ? 'the filter' : 'each filter',
    soakVolume: formatVolume(tub.filterCount * SOAK_LITRES_PER_FILTER, units),
    maxTemperature: units === 'metric' ? '40 °C' : '104 °F',
    phRange: formatIdealRange(getRange(content, 'ph')),
    alkalinityRange: formatIdealRange(getRange(content, 'totalAlkalinity')),
    calciumRange: formatIdealRange(getRange(content, 'calciumHardness')),
    sanitizerRange: formatIdealRange(getRange(content, getSanitizerParameter(tub.sanitizer))),
  };
  return text.replace(/\{(\w+)\}/g, (placeholder, name: string) => values[name] ?? placeholder);
}

function tailorStep(step: InstructionStep, context: TailoringContext): TailoredStep {
  const { tub, content } = context;
  const productId = (tub.sanitizer === 'bromine' && step.bromineProductId) || step.productId;
  const product = productId ? getProduct(content, productId) : undefined;
  return {
    ...step,
    title: tailorText(step.title, context),
    summary: tailorText(step.summary, context),
    body: tailorText(step.body, context),
    dose: product && { product, amount: calculateAmount(product, tub) },
  };
}

/** Returns the steps that apply to the tub, with their text and doses worked out. */
export function tailorSteps(
  steps: readonly InstructionStep[],
  context: TailoringContext,
): TailoredStep[] {
  return steps
    .filter((step) => matchesCondition(context.tub, step.condition))
    .map((step) => tailorStep(step, context));
}

/** Returns the time that a task or guide takes for this tub. */
export function estimateMinutes(
  { minutes, minutesPerFilter = 0 }: Pick<CareTask, 'minutes' | 'minutesPerFilter'>,
  tub: Tub,
): number {
  return minutes + minutesPerFilter * tub.filterCount;
}
