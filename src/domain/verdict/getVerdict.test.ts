import fc from 'fast-check';
import type { DoseRecord, Tub, WaterTest } from '@/domain/types';
import { buildPlanRecords } from '../../../dev/demo/planRecords';
import {
  dosesArbitrary,
  PROPERTY_OPTIONS,
  readingsArbitrary,
  timestampArbitrary,
  tubArbitrary,
} from '../../../dev/testing/arbitraries';
import { buildDose, buildTest, buildTub, getHoursAgo, NOW } from '../../../dev/testing/fixtures';
import { seedContent } from '../../../dev/testing/seedContent';
import { getVerdict, type VerdictInput } from './getVerdict';

const IDEAL_TEST = { ph: 7.5, freeChlorine: 4, bromine: 4, testedAt: getHoursAgo(2) };

function judgeTub({
  test = {},
  doses = [],
  tub = {},
  ...input
}: Pick<VerdictInput, 'steps' | 'drainTime'> & {
  test?: Partial<WaterTest>;
  doses?: DoseRecord[];
  tub?: Partial<Tub>;
}) {
  return getVerdict({
    tub: buildTub(tub),
    tests: [buildTest({ ...IDEAL_TEST, ...test })],
    doseRecords: doses,
    content: seedContent,
    now: NOW,
    ...input,
  });
}

function buildDoseHoursAgo(productId: string, hours: number) {
  return buildDose(productId, { addedAt: getHoursAgo(hours) });
}

test('a recent ideal test is good to go', () => {
  expect(judgeTub({})).toMatchObject({ answer: 'goodToGo', reason: 'Chlorine and pH are ideal' });
});

test('line cleaner since the last refill means stay out, even after an ideal test', () => {
  expect(judgeTub({ doses: [buildDoseHoursAgo('line-cleaner', 72)] })).toMatchObject({
    answer: 'stayOut',
    cause: 'lineCleaner',
  });
});

test('line cleaner before the last refill does not count', () => {
  const tub = { fillDate: '2027-01-13', refilledAt: getHoursAgo(4) };
  expect(judgeTub({ tub, doses: [buildDoseHoursAgo('line-cleaner', 5)] }).answer).toBe('goodToGo');
});

test('a dose inside its wait means wait until the wait ends', () => {
  const verdict = judgeTub({ doses: [buildDoseHoursAgo('ph-up', 0.25)] });
  expect(verdict).toMatchObject({ answer: 'wait', wait: { end: new Date(getHoursAgo(-0.25)) } });
});

test('filter cleaner starts no wait, because it is not in the tub', () => {
  expect(judgeTub({ doses: [buildDoseHoursAgo('filter-cleaner', 0)] }).answer).toBe('goodToGo');
});

test('a withdrawn dose does not count', () => {
  expect(judgeTub({ doses: [buildDose('ph-up', { withdrawnAt: getHoursAgo(0) })] }).answer).toBe(
    'goodToGo',
  );
});

test('a test that is 24 hours old means test first', () => {
  expect(judgeTub({ test: { testedAt: getHoursAgo(24) } })).toMatchObject({
    answer: 'testFirst',
    cause: 'noRecentTest',
  });
});

test.each(['chlorine-granules', 'non-chlorine-shock', 'ph-down', 'alkalinity-up'])(
  '%s since the last test means test first',
  (productId) => {
    expect(judgeTub({ doses: [buildDoseHoursAgo(productId, 1)] })).toMatchObject({
      answer: 'testFirst',
      cause: 'doseSinceTest',
    });
  },
);

test('clarifier since the last test needs no new test', () => {
  expect(judgeTub({ doses: [buildDoseHoursAgo('clarifier', 1)] }).answer).toBe('goodToGo');
});

test('a refill since the last test means test first', () => {
  expect(judgeTub({ tub: { fillDate: '2027-01-13', refilledAt: getHoursAgo(1) } })).toMatchObject({
    answer: 'testFirst',
    cause: 'refill',
  });
});

test('a drain since the last test means test first before its guide is finished', () => {
  expect(judgeTub({ drainTime: new Date(getHoursAgo(1)) }).answer).toBe('testFirst');
});

test.each([
  [0.25, 'wait'],
  [1, 'testFirst'],
  [3, 'goodToGo'],
])('replacing water %d hours ago, with a test 2 hours ago, is %s', (hours, expectedAnswer) => {
  const [step] = buildPlanRecords(
    buildTub(),
    buildTest({ calciumHardness: 400 }),
    seedContent,
  ).steps;
  const steps = [{ ...step, done: true, doneAt: getHoursAgo(hours) }];
  expect(judgeTub({ steps }).answer).toBe(expectedAnswer);
});

test('very high chlorine still means stay out after the step that lets it fall', () => {
  const test = { freeChlorine: 12 };
  const [step] = buildPlanRecords(buildTub(), buildTest(test), seedContent).steps;
  const steps = [{ ...step, done: true, doneAt: getHoursAgo(1) }];
  expect(judgeTub({ test, steps }).answer).toBe('stayOut');
});

test('a zero after a shock is not reported as low', () => {
  const doses = [buildDoseHoursAgo('non-chlorine-shock', 3)];
  expect(judgeTub({ test: { freeChlorine: 0 }, doses })).toMatchObject({
    answer: 'stayOut',
    reason: expect.stringContaining('can be false'),
  });
});

test.each([
  [{ freeChlorine: 0.9 }, 'stayOut'],
  [{ freeChlorine: 1 }, 'notYet'],
  [{ freeChlorine: 9.9 }, 'notYet'],
  [{ freeChlorine: 10 }, 'stayOut'],
  [{ ph: 6.9 }, 'stayOut'],
  [{ ph: 7 }, 'notYet'],
  [{ ph: 8 }, 'notYet'],
  [{ ph: 8.1 }, 'stayOut'],
  [{ totalChlorine: 4.5 }, 'goodToGo'],
  [{ totalChlorine: 4.6 }, 'notYet'],
  [{ freeChlorine: undefined }, 'testFirst'],
  [{ ph: undefined }, 'testFirst'],
  [{ ph: undefined, freeChlorine: 0 }, 'stayOut'],
  [{ totalAlkalinity: 40 }, 'goodToGo'],
])('a chlorine tub with %o is %s', (test, expectedAnswer) => {
  expect(judgeTub({ test }).answer).toBe(expectedAnswer);
});

test.each([
  [0.9, 'stayOut'],
  [8, 'notYet'],
  [8.1, 'stayOut'],
  [undefined, 'testFirst'],
])('a bromine tub with bromine %s is %s', (bromine, expectedAnswer) => {
  expect(judgeTub({ tub: { sanitizer: 'bromine' }, test: { bromine } }).answer).toBe(
    expectedAnswer,
  );
});

test('good to go always rests on a recent ideal test taken after every dose that affects it', () => {
  let goodToGoCount = 0;
  const property = fc.property(
    tubArbitrary,
    readingsArbitrary,
    timestampArbitrary,
    dosesArbitrary,
    (tub, readings, testedAt, doseRecords) => {
      const verdict = getVerdict({
        tub,
        tests: [buildTest({ ...readings, testedAt })],
        doseRecords,
        content: seedContent,
        now: NOW,
      });
      if (verdict.answer !== 'goodToGo') return;
      goodToGoCount += 1;
      const sanitizerValue =
        tub.sanitizer === 'chlorine' ? readings.freeChlorine : readings.bromine;
      expect({
        isRecent: testedAt > getHoursAgo(24),
        isSanitizerIdeal: sanitizerValue >= 3 && sanitizerValue <= 5,
        isPhIdeal: readings.ph >= 7.2 && readings.ph <= 7.8,
        laterDoses: doseRecords.filter(
          (dose) =>
            dose.addedAt >= testedAt && /granules|shock|^ph-|alkalinity/.test(dose.productId),
        ),
      }).toEqual({ isRecent: true, isSanitizerIdeal: true, isPhIdeal: true, laterDoses: [] });
    },
  );
  fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 5000 });
  expect(goodToGoCount).toBeGreaterThan(50);
});
