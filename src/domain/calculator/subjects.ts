import {
  findProduct,
  getProduct,
  PRODUCT_IDS,
  RAISING_PRODUCT_IDS,
} from '@/domain/content/catalogue';
import type { WaterState } from '@/domain/doses/waterState';
import { assessReading } from '@/domain/readings/assessReading';
import { getSanitizerParameter } from '@/domain/readings/parameters';
import type { Parameter, Product, Sanitizer } from '@/domain/types';
import type { AdjustableParameter, CalculatorSubject } from './types';

/** The selection of both modes, so that switching mode loses neither. */
export interface CalculatorSelection {
  mode: CalculatorSubject['mode'];
  parameter: AdjustableParameter;
  productId: string;
}

/** Returns the parameters in the order in which a plan corrects them. */
export function listAdjustableParameters(sanitizer: Sanitizer): AdjustableParameter[] {
  return ['totalAlkalinity', 'ph', 'calciumHardness', getSanitizerParameter(sanitizer)];
}

/** Returns undefined for a product that is dosed by volume alone. */
export function getEffectParameter(product: Product): AdjustableParameter | undefined {
  const { effectParameter, effectPerDose } = product;
  return effectPerDose && effectParameter !== 'combinedChlorine' ? effectParameter : undefined;
}

export function getSubjectParameter(subject: CalculatorSubject): AdjustableParameter | undefined {
  return subject.mode === 'reading' ? subject.parameter : getEffectParameter(subject.product);
}

export function isLoweringProduct(product: Product): boolean {
  return (product.effectPerDose ?? 0) < 0;
}

/** Without a request, it selects the first reading of the current test that is out of range. */
export function getInitialSelection(
  request: { productId?: string; parameter?: Parameter },
  { tub, content, currentTest }: WaterState,
): CalculatorSelection {
  const parameters = listAdjustableParameters(tub.sanitizer);
  const isOutOfRange = (candidate: Parameter): boolean =>
    (assessReading(currentTest ?? {}, candidate, content)?.level ?? 'ideal') !== 'ideal';
  const parameter =
    parameters.find((candidate) => candidate === request.parameter) ??
    parameters.find(isOutOfRange) ??
    'totalAlkalinity';
  const productId =
    request.parameter === 'combinedChlorine' ? PRODUCT_IDS.chlorineShock : request.productId;
  return productId
    ? { mode: 'product', parameter, productId }
    : { mode: 'reading', parameter, productId: RAISING_PRODUCT_IDS[parameter] };
}

export function getSubject(
  { mode, parameter, productId }: CalculatorSelection,
  { content }: WaterState,
): CalculatorSubject {
  if (mode === 'reading') return { mode, parameter };
  const product =
    findProduct(content, productId) ?? getProduct(content, RAISING_PRODUCT_IDS[parameter]);
  return { mode, product };
}
