import type { Page } from '@playwright/test';
import {
  expect,
  getField,
  getTimestampHoursAgo,
  openApp,
  seedTest,
  seedTub,
  test,
} from './support';

function getResult(page: Page) {
  return page.getByTestId('calculator-result');
}

async function openCalculator(page: Page) {
  await page.getByRole('button', { name: 'Calculator' }).click();
}

async function logDose(page: Page) {
  await page.getByRole('button', { name: "I've added it" }).click();
}

test.beforeEach(async ({ page, account }) => {
  const tub = await seedTub(account, { volumeLitres: 1500, filterCount: 2 });
  await seedTest(account, tub, {
    totalAlkalinity: 60,
    calciumHardness: 400,
    testedAt: getTimestampHoursAgo(1),
  });
  await openApp(page, account);
  await openCalculator(page);
});

test('opens with the split dose for the latest test and its working', async ({ page }) => {
  await expect(getField(page, 'Alkalinity now')).toHaveValue('60');
  await expect(getResult(page)).toContainText('Dose 1 of 2');
  await expect(getResult(page).getByTestId('dose-figure')).toHaveText(/^50\s*g/);
  await expect(page.getByText('= 51 g, rounded to 50 g')).toBeVisible();
});

test('the dose follows the typed target', async ({ page }) => {
  await getField(page, 'Target').fill('70');

  await expect(getResult(page).getByTestId('dose-figure')).toHaveText(/^25\s*g/);
});

test('invalid input shows an error and no dose', async ({ page }) => {
  await getField(page, 'Target').fill('1e3');

  await expect(page.getByRole('alert')).toContainText('Alkalinity must be a number');
  await expect(getResult(page)).toBeHidden();
});

test('high calcium explains how much water to replace', async ({ page }) => {
  await page.getByRole('radio', { name: 'Calcium' }).click();

  await expect(getResult(page).getByRole('heading')).toHaveText('Replace half the water');
});

test('filter cleaner is dosed for the soak water', async ({ page }) => {
  await page.getByRole('radio', { name: 'By product' }).click();
  await page.getByRole('button', { name: 'Change' }).click();
  await page.getByRole('button', { name: 'Filter Cleaner' }).click();

  await expect(getResult(page)).toContainText('For 20 L of soak water');
  await expect(getResult(page).getByTestId('dose-figure')).toHaveText(/^1,000\s*ml/);
});

test('confirming logs one part of a split dose', async ({ page, account }) => {
  await logDose(page);

  await expect
    .poll(async () => (await account.pullRecords()).doses)
    .toMatchObject([{ productId: 'alkalinity-up', amount: 50, source: 'calculator' }]);
});

test('a split dose continues after a restart', async ({ page }) => {
  await logDose(page);
  await expect(getResult(page)).toContainText('Dose 2 of 2');

  await page.reload();
  await openCalculator(page);

  await expect(getResult(page)).toContainText('Dose 2 of 2');
});

test('the next part asks first while the wait is running', async ({ page }) => {
  await logDose(page);
  await expect(getResult(page)).toContainText('Dose 2 of 2');

  await logDose(page);
  await page.getByRole('button', { name: 'Add it anyway' }).click();

  await expect(getResult(page).getByRole('heading')).toHaveText('Alkalinity Up added');
});

test('unticking a logged part withdraws it', async ({ page, account }) => {
  await logDose(page);

  await page.getByRole('checkbox', { name: 'Alkalinity Up' }).click();

  await expect
    .poll(async () => (await account.pullRecords()).doses)
    .toMatchObject([{ withdrawnAt: expect.any(String) }]);
});
