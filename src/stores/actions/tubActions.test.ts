import { buildPlanRecords } from '../../../dev/demo/planRecords';
import { buildTest, buildTub, getHoursAgo } from '../../../dev/testing/fixtures';
import { seedContent } from '../../../dev/testing/seedContent';
import { setUpDevices } from '../../../dev/testing/TestDevice';
import { updateTub } from './tubActions';

test.each([
  ['2027-01-13', 'superseded'],
  ['2027-01-12', 'open'],
])(
  "a fill date of %s leaves the plan of today's earlier test %s",
  async (fillDate, expectedStatus) => {
    const tub = buildTub();
    const waterTest = buildTest({ tubId: tub.id, ph: 7, testedAt: getHoursAgo(1) });
    const { plan, steps } = buildPlanRecords(tub, waterTest, seedContent);
    const { device } = await setUpDevices({
      tubs: [tub],
      tests: [waterTest],
      plans: [plan],
      steps,
    });

    await updateTub(device.account, tub.id, { fillDate });

    expect(device.getRecords(tub.id).plans).toMatchObject([{ status: expectedStatus }]);
  },
);
