import { buildPlanRecords } from '../../../dev/demo/planRecords';
import { buildDose, buildTest, buildTub, getHoursAgo, NOW } from '../../../dev/testing/fixtures';
import { seedContent } from '../../../dev/testing/seedContent';
import { estimateRetestTime } from './runningWait';

const shockWait = {
  start: NOW,
  end: new Date(getHoursAgo(-24)),
  dose: buildDose('chlorine-shock'),
};

test.each([
  ['a dose follows the wait', { totalAlkalinity: 60 }, 24.5],
  ['a step without a product overlaps the wait', { freeChlorine: 8 }, 24],
])('in the retest time, %s', (_, readings, expectedHours) => {
  const [step] = buildPlanRecords(buildTub(), buildTest(readings), seedContent).steps;
  expect(estimateRetestTime([step], shockWait, NOW).toISOString()).toBe(
    getHoursAgo(-expectedHours),
  );
});
