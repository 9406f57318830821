import type { Readings, Sanitizer } from '@/domain/types';
import { getReading, listParameters, PARAMETER_LABELS } from './parameters';

/** Formats "Free chlorine, Calcium". Combined chlorine is left out: most strips cannot measure it. */
export function formatUntestedParameters(
  readings: Readings,
  sanitizer: Sanitizer,
): string | undefined {
  const labels = listParameters(sanitizer)
    .filter(
      (parameter) =>
        parameter !== 'combinedChlorine' && getReading(readings, parameter) === undefined,
    )
    .map((parameter) => PARAMETER_LABELS[parameter]);
  return labels.length > 0 ? labels.join(', ') : undefined;
}
