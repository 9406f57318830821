import type { Catalogue } from '@/domain/content/catalogue';
import { formatReading } from '@/domain/format/numbers';
import { assessReading, LEVEL_LABELS, type AssessedReading } from '@/domain/readings/assessReading';
import { PARAMETER_LABELS } from '@/domain/readings/parameters';
import type { Parameter, Sanitizer, WaterTest } from '@/domain/types';
import { listTrendParameters } from './trendSeries';

export interface SummaryCell {
  parameter: Parameter;
  /** Undefined when not tested. */
  reading: AssessedReading | undefined;
}

function findTestedSanitizer(test: WaterTest): Sanitizer | undefined {
  if (test.bromine !== undefined) return 'bromine';
  return test.freeChlorine === undefined ? undefined : 'chlorine';
}

/** A test from before a sanitizer switch keeps the sanitizer that it measured. */
export function listSummaryCells(
  test: WaterTest,
  tubSanitizer: Sanitizer,
  catalogue: Catalogue,
): SummaryCell[] {
  return listTrendParameters([test], findTestedSanitizer(test) ?? tubSanitizer).map(
    (parameter) => ({ parameter, reading: assessReading(test, parameter, catalogue) }),
  );
}

/** Formats "pH 7.0, low" for a screen reader. */
export function describeReading({ parameter, value, level }: AssessedReading): string {
  return `${PARAMETER_LABELS[parameter]} ${formatReading(parameter, value)}, ${LEVEL_LABELS[level].toLowerCase()}`;
}
