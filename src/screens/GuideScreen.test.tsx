import { screen } from '@testing-library/react-native';
import { buildPlanRecords } from '../../dev/demo/planRecords';
import { buildDose, buildTest, buildTub, getHoursAgo } from '../../dev/testing/fixtures';
import { pressControl } from '../../dev/testing/pressControl';
import { renderApp } from '../../dev/testing/renderApp';
import { seedContent } from '../../dev/testing/seedContent';

const tub = buildTub({ fillDate: '2026-10-20' });

async function startGuide(guideId: string, options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({ tubs: [tub], ...options });
  async function openGuide() {
    await pressControl('tab', 'Care');
    await app.user.press(screen.getByTestId(`guide-${guideId}`));
  }
  await openGuide();
  await pressControl('button', 'Start the guide');
  return { ...app, openGuide, records: app.serverAccount.records };
}

describe('progress', () => {
  it('survives a restart', async () => {
    const { restartApp, openGuide } = await startGuide('filter-rinse');
    await pressControl('button', 'Next step');
    await restartApp();
    await openGuide();
    expect(screen.getByRole('checkbox', { name: /Switch the tub off/ })).toBeChecked();
  });

  it('is cleared by starting over', async () => {
    await startGuide('filter-rinse');
    await pressControl('button', 'Next step');
    await pressControl('button', 'Start over');
    await pressControl('button', 'Clear my ticks');
    await pressControl('button', 'Start the guide');
    expect(screen.getByRole('checkbox', { name: /Switch the tub off/ })).not.toBeChecked();
  });
});

describe('a safety step', () => {
  it('says so to a screen reader', async () => {
    await startGuide('drain-and-refill');
    expect(
      screen.getByRole('checkbox', { name: /^Turn the power off.*Safety$/ }),
    ).toBeOnTheScreen();
  });
});

describe('a step with a dose', () => {
  it('logs the dose for this tub', async () => {
    const { records } = await startGuide('drain-and-refill');
    await pressControl('checkbox', /Flush the pipes/);
    expect(records.listRecords('doses')).toMatchObject([
      { productId: 'line-cleaner', amount: 450, source: 'guide' },
    ]);
  });

  it('withdraws the dose when it is unticked', async () => {
    const { records } = await startGuide('drain-and-refill');
    await pressControl('checkbox', /Flush the pipes/);
    await pressControl('checkbox', /Flush the pipes/);
    expect(records.listRecords('doses')).toMatchObject([{ withdrawnAt: expect.any(String) }]);
  });

  it('logs nothing when it is skipped', async () => {
    const { records } = await startGuide('drain-and-refill');
    await pressControl('button', 'Next step');
    await pressControl('button', 'Next step');
    await pressControl('button', 'Skip this step');
    expect(screen.getByText('Line Cleaner · skipped')).toBeOnTheScreen();
    expect(records.listRecords('doses')).toEqual([]);
  });

  it('is not guarded by a dose that has been drained', async () => {
    const doses = [buildDose('chlorine-shock', { tubId: tub.id, addedAt: getHoursAgo(5) })];
    await startGuide('drain-and-refill', { doses });
    await pressControl('checkbox', /Drain the water/);
    await pressControl('checkbox', /Protect the new water/);
    expect(screen.getByRole('checkbox', { name: /Protect the new water/ })).toBeChecked();
  });
});

describe('after the drain step', () => {
  it('line cleaner that was left out cannot be ticked', async () => {
    await startGuide('drain-and-refill');
    await pressControl('checkbox', /Drain the water/);
    expect(screen.getByRole('checkbox', { name: /Flush the pipes/ })).toBeDisabled();
  });

  it("the Dashboard no longer relies on the old water's test", async () => {
    const test = buildTest({ tubId: tub.id, ph: 7.5, freeChlorine: 4, testedAt: getHoursAgo(1) });
    const { restartApp } = await startGuide('drain-and-refill', { tests: [test] });
    await pressControl('checkbox', /Drain the water/);
    await restartApp();
    expect(screen.getByText('You drained after your last test')).toBeOnTheScreen();
  });
});

describe('finishing a filter guide', () => {
  it('ticks its weekly task', async () => {
    const { records } = await startGuide('filter-rinse');
    await pressControl('button', 'Finish early');
    expect(records.listRecords('completions')).toMatchObject([
      { taskId: 'rinse-filters', weekStart: '2027-01-11' },
    ]);
  });

  it('sets the filter clean date after a deep clean', async () => {
    const { records } = await startGuide('filter-deep-clean');
    await pressControl('button', 'Finish early');
    expect(records.listRecords('tubs')).toMatchObject([{ lastFilterCleanDate: '2027-01-13' }]);
  });

  it('also ticks the rinse that a deep clean included', async () => {
    const { records } = await startGuide('filter-deep-clean');
    await pressControl('checkbox', /Hose the filter/);
    await pressControl('button', 'Finish early');
    const taskIds = records.listRecords('completions').map((completion) => completion.taskId);
    expect(taskIds.sort()).toEqual(['deep-clean-filters', 'rinse-filters']);
  });
});

it('the Dashboard stops pointing to the first fill once it is finished', async () => {
  const { restartApp } = await startGuide('first-fill');
  await pressControl('button', 'Finish early');
  await pressControl('button', "Yes, it's filled");
  await restartApp();
  expect(screen.getByText('Learn the water basics')).toBeOnTheScreen();
  expect(screen.queryByText(/Start with the first fill/)).toBeNull();
});

describe.each(['drain-and-refill', 'first-fill'])('finishing %s', (guideId) => {
  it('changes nothing until the refill is confirmed', async () => {
    const { records } = await startGuide(guideId);
    await pressControl('button', 'Finish early');
    await pressControl('button', 'Not yet');
    expect(records.listRecords('tubs')).toMatchObject([{ fillDate: '2026-10-20' }]);
  });

  it('supersedes the open plan', async () => {
    const test = buildTest({ tubId: tub.id, ph: 7, testedAt: getHoursAgo(1) });
    const { plan, steps } = buildPlanRecords(tub, test, seedContent);
    const { records } = await startGuide(guideId, { tests: [test], plans: [plan], steps });
    await pressControl('button', 'Finish early');
    await pressControl('button', "Yes, it's filled");
    expect(records.listRecords('plans')).toMatchObject([{ status: 'superseded' }]);
  });

  it("keeps the new water's dose after the refill when it ends the next day", async () => {
    const { records } = await startGuide(guideId);
    await pressControl('checkbox', /Protect the new water/);
    jest.setSystemTime(new Date(2027, 0, 14, 9));
    await pressControl('button', 'Finish early');
    await pressControl('button', "Yes, it's filled");
    const [{ fillDate = '', refilledAt = '' } = {}] = records.listRecords('tubs');
    const [{ addedAt = '' } = {}] = records.listRecords('doses');
    expect(fillDate).toBe('2027-01-14');
    expect(Date.parse(refilledAt)).toBeLessThanOrEqual(Date.parse(addedAt));
  });
});
