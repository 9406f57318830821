import { expect, openApp, seedTub, test } from './support';

test.beforeEach(async ({ page, account }) => {
  await seedTub(account, { volumeLitres: 1500, sanitizer: 'chlorine' });
  await openApp(page, account);
  await page.getByRole('tab', { name: 'Care' }).click();
  await page.getByRole('button', { name: /^Products/ }).click();
});

test('search ignores case and spaces', async ({ page }) => {
  await page.getByRole('searchbox').fill('  ANTI foam ');

  await expect(page.getByRole('button', { name: 'Clarifier' })).toBeHidden();
  await expect(page.getByRole('button', { name: 'Antifoam' })).toBeVisible();
});

test('a search without results offers the whole list', async ({ page }) => {
  await page.getByRole('searchbox').fill('shampoo');
  await page.getByRole('button', { name: 'Show all products' }).click();

  await expect(page.getByRole('button', { name: 'Clarifier' })).toBeVisible();
});

test('a product shows its dose and effect for the tub', async ({ page }) => {
  await page.getByRole('button', { name: 'Alkalinity Up' }).click();

  await expect(page.getByTestId('dose-figure')).toHaveText(/^25\s*g/);
  await expect(page.getByTestId('product-dose')).toContainText('Raises alkalinity by about 10 ppm');
});

test('a product opens in the calculator', async ({ page }) => {
  await page.getByRole('button', { name: 'Clarifier' }).click();
  await page.getByRole('button', { name: 'Open the calculator' }).click();

  await expect(page.getByTestId('calculator-result').getByRole('heading')).toHaveText('Clarifier');
});

test('a product of the other sanitizer is marked and has no dose', async ({ page }) => {
  await page.getByRole('button', { name: 'Bromine Granules Not for this tub' }).click();

  await expect(page.getByText('only for bromine tubs')).toBeVisible();
  await expect(page.getByTestId('product-dose')).toBeHidden();
});
