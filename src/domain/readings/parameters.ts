import type { Parameter, Readings, Sanitizer } from '@/domain/types';

export const PARAMETERS: readonly Parameter[] = [
  'ph',
  'totalAlkalinity',
  'freeChlorine',
  'combinedChlorine',
  'bromine',
  'calciumHardness',
];

export const PARAMETER_LABELS: Record<Parameter, string> = {
  ph: 'pH',
  totalAlkalinity: 'Alkalinity',
  calciumHardness: 'Calcium',
  freeChlorine: 'Free chlorine',
  combinedChlorine: 'Combined chlorine',
  bromine: 'Bromine',
};

export const SHORT_PARAMETER_LABELS: Record<Parameter, string> = {
  ...PARAMETER_LABELS,
  freeChlorine: 'Chlorine',
  combinedChlorine: 'Combined',
};

export const SANITIZER_LABELS: Record<Sanitizer, string> = {
  chlorine: 'Chlorine',
  bromine: 'Bromine',
};

export function getSanitizerParameter(sanitizer: Sanitizer): 'freeChlorine' | 'bromine' {
  return sanitizer === 'chlorine' ? 'freeChlorine' : 'bromine';
}

export function isSanitizerParameter(parameter: Parameter | undefined): boolean {
  return parameter === 'freeChlorine' || parameter === 'bromine';
}

/** Returns the parameters that apply to a tub with this sanitizer, in display order. */
export function listParameters(sanitizer: Sanitizer): Parameter[] {
  const excluded: Parameter[] =
    sanitizer === 'chlorine' ? ['bromine'] : ['freeChlorine', 'combinedChlorine'];
  return PARAMETERS.filter((parameter) => !excluded.includes(parameter));
}

/** Readings are compared in integer tenths, because `4.4 - 3.9 > 0.5` in floating point. */
export function convertToTenths(value: number): number {
  return Math.round(value * 10);
}

export function roundToTenth(value: number): number {
  return convertToTenths(value) / 10;
}

/** Returns undefined when not tested. Combined chlorine is total minus free chlorine. */
export function getReading(readings: Readings, parameter: Parameter): number | undefined {
  if (parameter !== 'combinedChlorine') return readings[parameter];
  const { freeChlorine, totalChlorine } = readings;
  if (freeChlorine === undefined || totalChlorine === undefined) return undefined;
  return roundToTenth(totalChlorine - freeChlorine);
}
