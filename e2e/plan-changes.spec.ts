import type { Page } from '@playwright/test';
import {
  expect,
  getButton,
  getField,
  getTimestampHoursAgo,
  openApp,
  seedDose,
  seedTestWithPlan,
  seedTub,
  test,
} from './support';

async function openPlanFromWeekly(page: Page) {
  await page.getByRole('tab', { name: 'Weekly' }).click();
  await page.getByRole('button', { name: 'Open your plan' }).click();
}

test("the plan waits for another screen's dose", async ({ page, account }) => {
  const tub = await seedTub(account);
  await seedTestWithPlan(account, tub, { totalAlkalinity: 60 });
  await seedDose(account, tub, 'antifoam', { source: 'problem' });
  await openApp(page, account);

  await page.getByRole('button', { name: 'Open plan' }).click();

  await expect(page.getByTestId('wait-card')).toContainText('Next step at');
});

test('the Dashboard waits for a step without a product', async ({ page, account }) => {
  const readings = { calciumHardness: 400, ph: 7.5, freeChlorine: 4 };
  await seedTestWithPlan(account, await seedTub(account), readings);
  await openApp(page, account);
  await page.getByRole('button', { name: 'Open plan' }).click();

  await page.getByRole('button', { name: "I've done this" }).click();
  await getButton(page, 'Back').click();

  await expect(page.getByTestId('verdict-card')).toContainText(/Wait until .*, then test/);
});

test("a shock since the test replaces the plan's dose with a retest", async ({ page, account }) => {
  const tub = await seedTub(account);
  await seedTestWithPlan(account, tub, { freeChlorine: 2 });
  await seedDose(account, tub, 'chlorine-shock', { source: 'problem' });
  await openApp(page, account);

  await openPlanFromWeekly(page);

  await expect(page.getByText("This plan doesn't allow for that dose")).toBeVisible();
  await expect(page.getByTestId('wait-card')).toContainText('Retest at');
});

test('a chlorine step cannot be ticked after a switch to bromine', async ({ page, account }) => {
  const tub = await seedTub(account, { sanitizer: 'bromine' });
  await seedTestWithPlan(account, { ...tub, sanitizer: 'chlorine' }, { freeChlorine: 2 });
  await openApp(page, account);

  await openPlanFromWeekly(page);

  await expect(page.getByRole('checkbox', { name: /Chlorine Granules/ })).toBeDisabled();
});

test('a plan that only explains a reading has nothing to add', async ({ page, account }) => {
  const tub = await seedTub(account);
  await seedDose(account, tub, 'non-chlorine-shock', { addedAt: getTimestampHoursAgo(1) });
  await openApp(page, account);

  await page.getByRole('button', { name: 'New test' }).click();
  await getField(page, 'Free chlorine').fill('4');
  await getField(page, 'Total chlorine').fill('6');
  await page.getByRole('button', { name: 'Save and see my plan' }).click();

  await expect(page.getByRole('heading', { name: 'Nothing to add for now' })).toBeVisible();
});
