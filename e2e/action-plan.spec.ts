import type { Page } from '@playwright/test';
import { expect, openApp, seedTestWithPlan, seedTub, test } from './support';

async function openPlan(page: Page) {
  await page.getByRole('button', { name: 'Open plan' }).click();
}

async function confirmCurrentDose(page: Page) {
  await page.getByRole('button', { name: "I've added it" }).click();
  await expect(page.getByTestId('wait-card')).toBeVisible();
}

test.describe('with a plan of two doses', () => {
  test.beforeEach(async ({ page, account }) => {
    const tub = await seedTub(account, { volumeLitres: 1500 });
    await seedTestWithPlan(account, tub, { totalAlkalinity: 60, ph: 7, freeChlorine: 4 });
    await page.clock.install();
    await openApp(page, account);
    await openPlan(page);
  });

  test('confirming a step logs its dose', async ({ page, account }) => {
    await confirmCurrentDose(page);

    await expect
      .poll(async () => (await account.pullRecords()).doses)
      .toMatchObject([{ productId: 'alkalinity-up', amount: 50, source: 'plan' }]);
  });

  test('unticking a step withdraws its dose', async ({ page, account }) => {
    await confirmCurrentDose(page);
    await page.getByRole('checkbox', { name: /Alkalinity Up/ }).click();

    await expect
      .poll(async () => (await account.pullRecords()).doses)
      .toMatchObject([{ withdrawnAt: expect.any(String) }]);
  });

  test('the countdown survives a restart and shows on the Dashboard', async ({ page }) => {
    await confirmCurrentDose(page);
    await page.clock.fastForward('10:00');
    await page.reload();

    await expect(page.getByRole('progressbar', { name: '20 min left' })).toBeVisible();
  });

  test('the next dose becomes current when the wait ends', async ({ page }) => {
    await confirmCurrentDose(page);
    await page.clock.fastForward('30:05');

    await expect(page.getByText('Step 2 of 2')).toBeVisible();
  });

  test('starting the next dose early asks first', async ({ page }) => {
    await confirmCurrentDose(page);
    await page.getByRole('checkbox', { name: /pH Up/ }).click();

    await expect(page.getByRole('dialog')).toContainText('Your last dose needs until');
  });

  test('a plan older than 24 hours asks for a retest before its next dose', async ({ page }) => {
    await page.clock.fastForward('24:01:00');

    await expect(page.getByRole('heading', { name: 'Retest before the next dose' })).toBeVisible();
  });

  test('a completed plan is read-only', async ({ page }) => {
    await page.getByRole('button', { name: 'Mark plan complete' }).click();
    await page.getByRole('button', { name: 'Finish anyway' }).click();

    await expect(page.getByText('Plan completed')).toBeVisible();
    await expect(page.getByRole('checkbox', { name: /pH Up/ })).toBeDisabled();
  });
});

test('unsafe sanitizer can be dosed before the other steps', async ({ page, account }) => {
  const tub = await seedTub(account, { volumeLitres: 1500 });
  await seedTestWithPlan(account, tub, { totalAlkalinity: 60, freeChlorine: 0 });
  await openApp(page, account);
  await openPlan(page);
  await expect(page.getByText('Stay out of the water')).toBeVisible();

  await page.getByRole('button', { name: 'Add sanitizer first' }).click();
  await confirmCurrentDose(page);

  await expect(page.getByRole('checkbox', { name: /Chlorine Granules/ })).toBeChecked();
});

test('the verdict changes as the test ages, without a refresh', async ({ page, account }) => {
  await seedTestWithPlan(account, await seedTub(account), { ph: 7.5, freeChlorine: 4 });
  await page.clock.install();
  await openApp(page, account);
  await expect(page.getByTestId('verdict-card')).toContainText('Good to go');

  await page.clock.fastForward('24:01:00');

  await expect(page.getByTestId('verdict-card')).toContainText('Test first');
});
