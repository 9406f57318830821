import type { QuestionNode, WaterTest } from '@/domain/types';
import { buildWaterState } from '../../../dev/testing/buildWaterState';
import { buildTest, getHoursAgo } from '../../../dev/testing/fixtures';
import { suggestAnswer } from './suggestAnswer';

const QUESTION: QuestionNode = {
  type: 'question',
  id: 'sanitizer',
  text: 'Is it low?',
  answers: [
    {
      label: 'Yes',
      nodeId: 'low',
      suggestedBy: [
        { parameter: 'freeChlorine', level: 'low' },
        { parameter: 'bromine', level: 'low' },
      ],
    },
    { label: 'No', nodeId: 'ideal', suggestedBy: [{ parameter: 'freeChlorine', level: 'ideal' }] },
  ],
};

function getSuggestedIndex(fields: Partial<WaterTest>) {
  return suggestAnswer(QUESTION, buildWaterState({ currentTest: buildTest(fields) }))?.answerIndex;
}

test('suggests the answer that matches the level of a reading', () => {
  expect(getSuggestedIndex({ freeChlorine: 4 })).toBe(1);
});

test('suggests nothing when the parameter was not tested', () => {
  expect(getSuggestedIndex({ ph: 7.5 })).toBeUndefined();
});

test('suggests nothing from a test that is 24 hours old', () => {
  expect(getSuggestedIndex({ freeChlorine: 1, testedAt: getHoursAgo(24) })).toBeUndefined();
});

test('ignores a reading of the other sanitizer', () => {
  expect(getSuggestedIndex({ bromine: 1 })).toBeUndefined();
});
