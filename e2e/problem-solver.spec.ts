import type { Page } from '@playwright/test';
import { addHours, startOfISOWeek, subDays } from 'date-fns';
import {
  expect,
  getButton,
  getDateDaysAgo,
  getField,
  getTimestampHoursAgo,
  openApp,
  seedDose,
  seedTest,
  seedTub,
  test,
} from './support';

const SHOCK_ANSWERS = ['No, it stays cloudy', 'No, only cloudy', 'Yes, low or heavily used'];

async function openProblem(page: Page, title: string, answers: string[] = []) {
  for (const name of ['Fix a problem', title, ...answers]) {
    await page.getByRole('button', { name }).click();
  }
}

function getShockCheckbox(page: Page) {
  return page.getByRole('checkbox', { name: 'Shock the water' });
}

test('acceptance 9: Foaming opens with the antifoam dose for 1,000 L', async ({
  page,
  account,
}) => {
  await seedTub(account, { volumeLitres: 1000 });
  await openApp(page, account);
  await openProblem(page, 'Foaming');

  const quickFix = page.getByTestId('quick-fix');
  await expect(quickFix.getByRole('heading')).toHaveText('Antifoam');
  await expect(quickFix.getByTestId('dose-figure')).toHaveText(/^10\s*ml/);
});

test('Back returns to the previous question', async ({ page, account }) => {
  await seedTub(account);
  await openApp(page, account);
  await openProblem(page, 'Cloudy water', ['No, it stays cloudy', 'No, only cloudy']);

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('heading', { name: 'Is the water also foamy?' })).toBeVisible();
});

test('a recent test suggests an answer and leaves the choice open', async ({ page, account }) => {
  await seedTest(account, await seedTub(account), {
    freeChlorine: 1,
    testedAt: getTimestampHoursAgo(1),
  });
  await openApp(page, account);
  await openProblem(page, 'Cloudy water', ['No, it stays cloudy', 'No, only cloudy']);

  await expect(page.getByRole('button', { name: 'Yes, low' })).toContainText(
    'Suggested: Free chlorine was low',
  );
  await expect(page.getByRole('button', { name: 'No, neither' })).toBeEnabled();
});

test('chlorine shock has no amount and cannot be ticked without a test', async ({
  page,
  account,
}) => {
  await seedTub(account);
  await openApp(page, account);
  await openProblem(page, 'Cloudy water', SHOCK_ANSWERS);

  await expect(getShockCheckbox(page)).toContainText('Log a test to get the amount');
  await expect(getShockCheckbox(page)).toBeDisabled();
});

test('a logged dose is still done after a restart', async ({ page, account }) => {
  await seedTub(account, { sanitizer: 'bromine' });
  await openApp(page, account);
  await openProblem(page, 'Cloudy water', SHOCK_ANSWERS);
  await getShockCheckbox(page).click();
  await expect(getShockCheckbox(page)).toBeChecked();

  await page.reload();
  await openProblem(page, 'Cloudy water', SHOCK_ANSWERS);

  await expect(getShockCheckbox(page)).toBeChecked();
});

test('unticking a dose withdraws it', async ({ page, account }) => {
  await seedDose(account, await seedTub(account), 'antifoam', {
    source: 'problem',
    addedAt: getTimestampHoursAgo(1),
  });
  await openApp(page, account);
  await openProblem(page, 'Foaming');

  await page.getByRole('checkbox', { name: 'Antifoam' }).click();

  await expect
    .poll(async () => (await account.pullRecords()).doses)
    .toMatchObject([{ withdrawnAt: expect.any(String) }]);
});

test('a second shock within 48 hours asks first', async ({ page, account }) => {
  const tub = await seedTub(account, { sanitizer: 'bromine' });
  await seedDose(account, tub, 'non-chlorine-shock', {
    source: 'weekly',
    addedAt: getTimestampHoursAgo(30),
  });
  await openApp(page, account);
  await openProblem(page, 'Cloudy water', SHOCK_ANSWERS);

  await getShockCheckbox(page).click();

  await expect(page.getByRole('dialog')).toContainText('A second shock within 48 hours');
});

test("Sunday's shock holds Monday's Refresh step, and an ideal test gives Good to go", async ({
  page,
  account,
}) => {
  const monday = subDays(startOfISOWeek(new Date()), 7);
  const sunday = subDays(monday, 1);
  const tub = await seedTub(account, { fillDate: getDateDaysAgo(30) });
  await seedTest(account, tub, {
    ph: 7.4,
    freeChlorine: 2,
    testedAt: addHours(sunday, 9).toISOString(),
  });
  await page.clock.install({ time: addHours(sunday, 10) });
  await openApp(page, account);

  await test.step('Sunday: shock from the Problem Solver', async () => {
    await openProblem(page, 'Cloudy water', SHOCK_ANSWERS);
    await getShockCheckbox(page).click();
    await expect
      .poll(async () => (await account.pullRecords()).doses)
      .toMatchObject([{ productId: 'chlorine-shock', amount: 20, source: 'problem' }]);
    await page.getByRole('button', { name: 'Done' }).click();
  });

  await test.step('Monday: the Refresh step is unticked and held', async () => {
    await page.clock.fastForward('32:00:00');
    await page.getByRole('tab', { name: 'Weekly' }).click();
    const refreshStep = page.getByTestId('task-refresh');
    await expect(refreshStep.getByRole('checkbox')).not.toBeChecked();
    await expect(refreshStep).toContainText('On hold');
    await expect(refreshStep).toContainText(/You added Chlorine Shock at 10:\d\d yesterday/);
  });

  await test.step('the Dashboard asks for a test', async () => {
    await page.getByRole('tab', { name: 'Home' }).click();
    await expect(page.getByRole('button', { name: 'Can I get in? Test first' })).toBeVisible();
  });

  await test.step('an ideal test gives Good to go', async () => {
    await page.getByRole('button', { name: 'Test now' }).click();
    await getField(page, 'pH').fill('7.4');
    await getField(page, 'Free chlorine').fill('4');
    await page.getByRole('button', { name: 'Save and see my plan' }).click();
    await expect(page.getByRole('heading', { name: 'Water balanced' })).toBeVisible();
    await getButton(page, 'Back').click();
    await expect(page.getByRole('button', { name: 'Can I get in? Good to go' })).toBeVisible();
  });
});
