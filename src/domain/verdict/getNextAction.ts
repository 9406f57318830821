import { formatTimeInSentence } from '@/domain/format/dates';
import { formatCount } from '@/domain/format/numbers';
import { isHeldByWait } from '@/domain/plan/runningWait';
import type { PlanStep } from '@/domain/types';
import type { Verdict } from './getVerdict';

export interface NextAction {
  headline: string;
  target: 'plan' | 'newTest' | 'drainGuide' | 'explanation';
}

/** `remainingSteps` are the unticked steps of an open plan that is not outdated. */
export function getNextAction(
  { answer, cause, wait }: Verdict,
  remainingSteps: readonly PlanStep[],
  now: Date,
): NextAction {
  const [nextStep] = remainingSteps;
  const hasRemainingSteps = nextStep !== undefined;
  if (cause === 'lineCleaner')
    return { headline: 'Drain and refill before anyone gets in', target: 'drainGuide' };

  if (wait) {
    if (nextStep && !isHeldByWait(nextStep, wait))
      return { headline: nextStep.title, target: 'plan' };
    const waitText = `Wait until ${formatTimeInSentence(wait.end, now)}`;
    return hasRemainingSteps
      ? { headline: `${waitText} for the next step`, target: 'plan' }
      : { headline: `${waitText}, then test`, target: 'explanation' };
  }

  if (cause === 'refill') return { headline: 'Test your fresh water', target: 'newTest' };
  if (answer === 'goodToGo')
    return { headline: 'Enjoy your soak', target: hasRemainingSteps ? 'plan' : 'explanation' };
  if (hasRemainingSteps && answer === 'stayOut')
    return { headline: 'Treat the water before anyone gets in', target: 'plan' };
  if (hasRemainingSteps)
    return {
      headline: `${formatCount(remainingSteps.length, 'step')} to balanced water`,
      target: 'plan',
    };
  return {
    headline: answer === 'testFirst' ? 'Time for a quick test' : 'Retest before anyone gets in',
    target: 'newTest',
  };
}
