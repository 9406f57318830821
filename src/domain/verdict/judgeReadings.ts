import {
  isBleachedZero,
  isFalseCombinedChlorine,
  type ReadingContext,
} from '@/domain/doses/readingGuards';
import { assessReading, type AssessedReading } from '@/domain/readings/assessReading';
import { MIN_SAFE_SANITIZER_PPM, VERY_HIGH_SANITIZER_PPM } from '@/domain/readings/limits';
import {
  getSanitizerParameter,
  SANITIZER_LABELS,
  SHORT_PARAMETER_LABELS,
} from '@/domain/readings/parameters';

const MAX_SAFE_BROMINE_PPM = 8;
const MIN_SAFE_PH = 7;
const MAX_SAFE_PH = 8;

interface ReadingVerdict {
  answer: 'stayOut' | 'testFirst' | 'notYet' | 'goodToGo';
  reason: string;
}

/** Returns the side on which a reading is outside the limits for bathing. */
function findUnsafeLevel({ parameter, value }: AssessedReading): 'low' | 'high' | undefined {
  if (value < (parameter === 'ph' ? MIN_SAFE_PH : MIN_SAFE_SANITIZER_PPM)) return 'low';
  if (parameter === 'freeChlorine') return value >= VERY_HIGH_SANITIZER_PPM ? 'high' : undefined;
  return value > (parameter === 'ph' ? MAX_SAFE_PH : MAX_SAFE_BROMINE_PPM) ? 'high' : undefined;
}

/** Judges a test that still describes the water. */
export function judgeReadings(context: ReadingContext): ReadingVerdict {
  const { test, sanitizer, content } = context;
  const sanitizerReading = assessReading(test, getSanitizerParameter(sanitizer), content);
  const phReading = assessReading(test, 'ph', content);
  const readings = [sanitizerReading, phReading].filter((reading) => reading !== undefined);

  if (isBleachedZero(context)) {
    const reason = `${SANITIZER_LABELS[sanitizer]} reads zero, which can be false after a shock`;
    return { answer: 'stayOut', reason };
  }

  const unsafeReading = readings.find(findUnsafeLevel);
  if (unsafeReading) {
    return {
      answer: 'stayOut',
      reason: `${SHORT_PARAMETER_LABELS[unsafeReading.parameter]} is much too ${findUnsafeLevel(unsafeReading)}`,
    };
  }

  const outOfRangeReading = readings.find((reading) => reading.level !== 'ideal');
  if (outOfRangeReading) {
    const degree = outOfRangeReading.status === 'amber' ? 'a little ' : '';
    return {
      answer: 'notYet',
      reason: `${SHORT_PARAMETER_LABELS[outOfRangeReading.parameter]} is ${degree}${outOfRangeReading.level}`,
    };
  }

  if (
    sanitizer === 'chlorine' &&
    assessReading(test, 'combinedChlorine', content)?.level === 'high'
  ) {
    const reason = isFalseCombinedChlorine(context)
      ? 'Combined chlorine reads high, probably from your shock'
      : 'Combined chlorine is high';
    return { answer: 'notYet', reason };
  }

  if (!sanitizerReading)
    return { answer: 'testFirst', reason: `${SANITIZER_LABELS[sanitizer]} wasn't tested` };
  if (!phReading) return { answer: 'testFirst', reason: "pH wasn't tested" };
  return { answer: 'goodToGo', reason: `${SANITIZER_LABELS[sanitizer]} and pH are ideal` };
}
