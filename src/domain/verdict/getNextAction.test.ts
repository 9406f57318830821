import { buildPlanRecords } from '../../../dev/demo/planRecords';
import { buildDose, buildTest, buildTub, getHoursAgo, NOW } from '../../../dev/testing/fixtures';
import { seedContent } from '../../../dev/testing/seedContent';
import { getNextAction } from './getNextAction';
import { getVerdict } from './getVerdict';

test.each([
  [{ totalAlkalinity: 60 }, 'Wait until 17:00 tomorrow for the next step'],
  [{ freeChlorine: 12 }, 'Let chlorine fall'],
])("during a shock's wait, the plan for %o leads with '%s'", (readings, expectedHeadline) => {
  const tub = buildTub();
  const test = buildTest(readings);
  const doseRecords = [buildDose('chlorine-shock', { addedAt: getHoursAgo(1) })];
  const verdict = getVerdict({ tub, tests: [test], doseRecords, content: seedContent, now: NOW });
  const [step] = buildPlanRecords(tub, test, seedContent).steps;
  expect(getNextAction(verdict, [step], NOW).headline).toBe(expectedHeadline);
});

test.each([
  [{ freeChlorine: 2.8 }, '1 step to balanced water'],
  [{ freeChlorine: 0.5 }, 'Treat the water before anyone gets in'],
])("the open plan for %o leads with '%s'", (readings, expectedHeadline) => {
  const tub = buildTub();
  const test = buildTest(readings);
  const verdict = getVerdict({
    tub,
    tests: [test],
    doseRecords: [],
    content: seedContent,
    now: NOW,
  });
  const { steps } = buildPlanRecords(tub, test, seedContent);
  expect(getNextAction(verdict, steps, NOW)).toEqual({
    headline: expectedHeadline,
    target: 'plan',
  });
});
