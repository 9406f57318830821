import { screen, within } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';
import { AppState } from 'react-native';
import { buildPlanRecords } from '../../dev/demo/planRecords';
import { buildDose, buildTest, buildTub, getHoursAgo, NOW } from '../../dev/testing/fixtures';
import { pressControl } from '../../dev/testing/pressControl';
import { advanceTime, renderApp } from '../../dev/testing/renderApp';
import { returnToForeground } from '../../dev/testing/returnToForeground';
import { seedContent } from '../../dev/testing/seedContent';
import { buildCompletion } from '../../dev/testing/weeklyFixtures';

const tub = buildTub();

async function openWeeklyPlan(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({ tubs: [tub], ...options });
  await pressControl('tab', 'Weekly');
  return { ...app, records: app.serverAccount.records };
}

function getCheckbox(name: RegExp) {
  return screen.getByRole('checkbox', { name });
}

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

describe('a care step with a dose', () => {
  it('stores the dose together with the tick', async () => {
    const { records } = await openWeeklyPlan();
    await pressControl('checkbox', /Protect/);
    expect(records.listRecords('doses')).toMatchObject([
      { productId: 'scale-stain-control', amount: 30, source: 'weekly' },
    ]);
    expect(records.listRecords('completions')).toMatchObject([
      { taskId: 'protect', weekStart: '2027-01-11', completedAt: expect.any(String) },
    ]);
  });

  it('withdraws the dose when it is unticked', async () => {
    const { records } = await openWeeklyPlan();
    await pressControl('checkbox', /Protect/);
    await pressControl('checkbox', /Protect/);
    expect(records.listRecords('doses')).toMatchObject([{ withdrawnAt: expect.any(String) }]);
    expect(records.listRecords('completions')[0]?.completedAt).toBeUndefined();
  });

  it('logs one dose after tick, untick and tick', async () => {
    const { records } = await openWeeklyPlan();
    for (let count = 0; count < 3; count++) await pressControl('checkbox', /Protect/);
    expect(records.listRecords('doses').map((dose) => dose.withdrawnAt)).toEqual([undefined]);
  });
});

describe('a held step', () => {
  const tests = [buildTest({ tubId: tub.id, freeChlorine: 7, testedAt: getHoursAgo(1) })];

  it('shows its reason', async () => {
    const doses = [buildDose('chlorine-shock', { tubId: tub.id, addedAt: getHoursAgo(30) })];
    await openWeeklyPlan({ doses });
    const card = within(screen.getByTestId('task-refresh'));
    expect(card.getByText(/You added Chlorine Shock at 12:00 yesterday/)).toBeOnTheScreen();
  });

  it('stays unticked when the user declines', async () => {
    const { records } = await openWeeklyPlan({ tests });
    await pressControl('checkbox', /Protect/);
    await pressControl('button', 'Not now');
    expect(getCheckbox(/Protect/)).not.toBeChecked();
    expect(records.listRecords('doses')).toEqual([]);
  });

  it('can be added after a confirmation', async () => {
    await openWeeklyPlan({ tests });
    await pressControl('checkbox', /Protect/);
    await pressControl('button', 'Add it anyway');
    expect(getCheckbox(/Protect/)).toBeChecked();
  });

  it('does not keep the week from being finished', async () => {
    const taskIds = ['balance', 'clarify', 'rinse-filters', 'wipe-waterline', 'check-water-level'];
    await openWeeklyPlan({ tests, completions: taskIds.map((id) => buildCompletion(tub, id)) });
    expect(screen.getByText('All done for now')).toBeOnTheScreen();
  });
});

describe('Balance', () => {
  it('asks for a test when the week has none', async () => {
    await openWeeklyPlan();
    expect(screen.getByRole('button', { name: "Log this week's test" })).toBeOnTheScreen();
  });

  it("shows the sanitizer dose of this week's plan", async () => {
    const test = buildTest({ tubId: tub.id, freeChlorine: 2.8, testedAt: getHoursAgo(1) });
    const { plan, steps } = buildPlanRecords(tub, test, seedContent);
    await openWeeklyPlan({ tests: [test], plans: [plan], steps });
    expect(getCheckbox(/Balance, 3.2 g, Chlorine Granules/)).toBeOnTheScreen();
  });
});

describe('a task that resets a date', () => {
  const oldTub = buildTub({ fillDate: '2026-10-01', lastFilterCleanDate: '2026-12-01' });

  it('sets the filter clean date', async () => {
    const { records } = await openWeeklyPlan({ tubs: [oldTub] });
    await pressControl('checkbox', /Deep clean/);
    expect(records.listRecords('tubs')).toMatchObject([{ lastFilterCleanDate: '2027-01-13' }]);
  });

  it('restores the filter clean date when it is unticked after a restart', async () => {
    const { records, restartApp } = await openWeeklyPlan({ tubs: [oldTub] });
    await pressControl('checkbox', /Deep clean/);
    await restartApp();
    await pressControl('tab', 'Weekly');
    await pressControl('checkbox', /Deep clean/);
    expect(records.listRecords('tubs')).toMatchObject([{ lastFilterCleanDate: '2026-12-01' }]);
  });

  it('restores the fill date when a water change is undone', async () => {
    const { records } = await openWeeklyPlan({ tubs: [oldTub] });
    await pressControl('checkbox', /Change the water/);
    await pressControl('button', "Yes, it's filled");
    await pressControl('checkbox', /Change the water/);
    await pressControl('button', 'Undo it');
    const [storedTub] = records.listRecords('tubs');
    expect([storedTub?.fillDate, storedTub?.refilledAt]).toEqual(['2026-10-01', undefined]);
  });
});

describe('weeks', () => {
  it('clears the ticks at midnight on Monday while the screen stays open', async () => {
    await openWeeklyPlan({ now: new Date(2027, 0, 17, 23, 59) });
    await pressControl('checkbox', /Wipe the waterline/);
    expect(getCheckbox(/Wipe the waterline/)).toBeChecked();
    await advanceTime(60_000);
    expect(getCheckbox(/Wipe the waterline/)).not.toBeChecked();
  });

  it('clears the ticks when the app returns from the background on Monday', async () => {
    await openWeeklyPlan({ completions: [buildCompletion(tub, 'wipe-waterline')] });
    jest.setSystemTime(new Date(2027, 0, 18, 8));
    expect(getCheckbox(/Wipe the waterline/)).toBeChecked();
    await returnToForeground();
    expect(getCheckbox(/Wipe the waterline/)).not.toBeChecked();
  });

  it('shows what was done in an earlier week', async () => {
    const completions = [buildCompletion(tub, 'wipe-waterline', subDays(NOW, 8))];
    await openWeeklyPlan({ completions });
    await pressControl('button', 'Previous week');
    expect(screen.getByText('Done on Tuesday')).toBeOnTheScreen();
  });

  it('loads a week that is older than the records in memory', async () => {
    const oldTub = buildTub({ createdAt: getHoursAgo(200 * 24) });
    await openWeeklyPlan({
      tubs: [oldTub],
      tests: [buildTest({ tubId: oldTub.id, ph: 7.5 })],
      completions: [buildCompletion(oldTub, 'wipe-waterline', subDays(NOW, 20 * 7))],
    });
    for (let count = 0; count < 20; count++) await pressControl('button', 'Previous week');
    expect(screen.getByText('Done on Wednesday')).toBeOnTheScreen();
  });

  it('stops at the week in which the tub was created', async () => {
    await openWeeklyPlan({ tubs: [buildTub({ createdAt: getHoursAgo(1) })] });
    expect(screen.getByRole('button', { name: 'Previous week' })).toBeDisabled();
  });
});
