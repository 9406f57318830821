import { findValidTest, type WaterState } from '@/domain/doses/waterState';
import { assessReading, type AssessedReading } from '@/domain/readings/assessReading';
import { listParameters } from '@/domain/readings/parameters';
import type { ProblemAnswer, QuestionNode } from '@/domain/types';

export interface AnswerSuggestion {
  answerIndex: number;
  /** The reading that supports the answer. */
  reading: AssessedReading;
  testedAt: string;
}

/** Returns the first answer that a reading of the valid test supports. */
export function suggestAnswer(
  question: QuestionNode,
  water: WaterState,
): AnswerSuggestion | undefined {
  const test = findValidTest(water);
  if (!test) return undefined;
  const readings = listParameters(water.tub.sanitizer).flatMap(
    (parameter) => assessReading(test, parameter, water.content) ?? [],
  );

  for (const [answerIndex, answer] of question.answers.entries()) {
    const reading = readings.find((candidate) => isSuggestedBy(answer, candidate));
    if (reading) return { answerIndex, reading, testedAt: test.testedAt };
  }
  return undefined;
}

function isSuggestedBy({ suggestedBy = [] }: ProblemAnswer, reading: AssessedReading): boolean {
  return suggestedBy.some(
    ({ parameter, level }) => parameter === reading.parameter && level === reading.level,
  );
}
