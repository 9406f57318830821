import { addHours, startOfISOWeek, subDays, subHours } from 'date-fns';
import { expect, getButton, openApp, seedTestWithPlan, seedTub, test } from './support';

test('acceptance 8: ticks from Sunday are cleared on Monday and stay in history', async ({
  page,
  account,
}) => {
  // Both days lie in the past, because the server clamps timestamps that are in the future.
  const monday = startOfISOWeek(subDays(new Date(), 7));
  const createdAt = subDays(monday, 3).toISOString();
  await seedTub(account, { createdAt });
  await page.clock.setSystemTime(subHours(monday, 4));
  await openApp(page, account);
  await page.getByRole('tab', { name: 'Weekly' }).click();
  await page.getByRole('checkbox', { name: /Protect/ }).click();
  await page.getByRole('checkbox', { name: /Wipe the waterline/ }).click();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(2);

  await page.clock.setSystemTime(addHours(monday, 8));
  await page.reload();
  await page.getByRole('tab', { name: 'Weekly' }).click();

  await expect(page.getByRole('checkbox', { checked: false })).toHaveCount(7);
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(0);
  await page.getByRole('button', { name: 'Previous week' }).click();
  await expect(page.getByText('Done on Sunday')).toHaveCount(2);
  await expect
    .poll(async () => (await account.pullRecords()).completions.filter((row) => row.completedAt))
    .toHaveLength(2);
});

test("Balance opens the plan of this week's test", async ({ page, account }) => {
  await seedTestWithPlan(account, await seedTub(account), { freeChlorine: 2.8 });
  await openApp(page, account);
  await page.getByRole('tab', { name: 'Weekly' }).click();

  await page.getByRole('button', { name: 'Open your plan' }).click();

  await expect(page.getByTestId('dose-figure').filter({ visible: true })).toContainText('3.2');
});

test('a task opens its guide, which ticks it when finished', async ({ page, account }) => {
  await seedTub(account);
  await openApp(page, account);
  await page.getByRole('tab', { name: 'Weekly' }).click();
  await page.getByRole('button', { name: 'Show details: Rinse the filter' }).click();
  await page.getByRole('button', { name: 'Open the guide' }).click();

  await page.getByRole('button', { name: 'Start the guide' }).click();
  await page.getByRole('button', { name: 'Finish early' }).click();
  await getButton(page, 'Done').click();

  await expect(page.getByRole('checkbox', { name: /Rinse the filter/ })).toBeChecked();
});
