import type { Parameter, ParameterRange } from '@/domain/types';

// Intl formatters are slow to construct on Hermes.
const numberFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 1 });

const WHOLE_NUMBER_PARAMETERS: readonly Parameter[] = ['totalAlkalinity', 'calciumHardness'];

/** Formats 1500 as "1,500" and 3.25 as "3.3". */
export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** Formats pH 7 as "7.0" and alkalinity 80 as "80". */
export function formatReading(parameter: Parameter, value: number): string {
  return WHOLE_NUMBER_PARAMETERS.includes(parameter) ? formatNumber(value) : value.toFixed(1);
}

/** Formats "80–120". */
export function formatIdealRange(range: ParameterRange): string {
  return `${formatNumber(range.idealLow)}–${formatNumber(range.idealHigh)}`;
}

/** Formats "60 → 80 ppm" or "pH 7.0 → 7.2". */
export function formatReadingChange(
  parameter: Parameter,
  fromValue: number,
  toValue: number,
): string {
  const change = `${formatReading(parameter, fromValue)} → ${formatReading(parameter, toValue)}`;
  return parameter === 'ph' ? `pH ${change}` : `${change} ppm`;
}

/** Formats "1 step" or "3 steps". */
export function formatCount(count: number, singularNoun: string): string {
  return `${formatNumber(count)} ${singularNoun}${count === 1 ? '' : 's'}`;
}
