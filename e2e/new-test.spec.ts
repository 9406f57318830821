import type { Page } from '@playwright/test';
import { expect, getField, openApp, seedTub, test } from './support';

const GREEN_BORDER = 'rgb(18, 153, 90)';
const RED_BORDER = 'rgb(224, 68, 47)';

function getSaveButton(page: Page) {
  return page.getByRole('button', { name: 'Save and see my plan' });
}

test.beforeEach(async ({ page, account }) => {
  await seedTub(account, { volumeLitres: 1500, sanitizer: 'chlorine' });
  await openApp(page, account);
  await page.getByRole('button', { name: 'New test' }).click();
});

test('acceptance 3: pH 7.5 shows green and alkalinity 60 shows red', async ({ page }) => {
  await getField(page, 'pH').fill('7.5');
  await getField(page, 'Alkalinity').fill('60');

  await expect(getField(page, 'pH').locator('..')).toHaveCSS('border-color', GREEN_BORDER);
  await expect(getField(page, 'Alkalinity').locator('..')).toHaveCSS('border-color', RED_BORDER);

  await getSaveButton(page).click();
  await expect(page.getByRole('heading', { name: 'Action plan' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: 'pH 7.5, Ideal' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Alkalinity 60 ppm, Low' })).toBeVisible();
});

test('acceptance 4: total chlorine below free chlorine blocks saving', async ({ page }) => {
  await getField(page, 'Free chlorine').fill('4');
  await getField(page, 'Total chlorine').fill('3');

  await expect(page.getByText("Total chlorine can't be lower than free chlorine")).toBeVisible();
  await expect(getSaveButton(page)).toBeDisabled();
});

test('acceptance 5: alkalinity comes before pH, with the doses of the formula', async ({
  page,
}) => {
  await getField(page, 'Alkalinity').fill('60');
  await getField(page, 'pH').fill('7.0');
  await getSaveButton(page).click();

  await expect(page.getByTestId('plan-step-1')).toContainText(/Alkalinity Up50g/);
  await expect(page.getByTestId('plan-step-2')).toContainText(/pH Up.*10g/s);
});

test('acceptance 6: ideal readings give "Water balanced" with no steps', async ({
  page,
  account,
}) => {
  const readings = {
    Alkalinity: '100',
    pH: '7.5',
    'Free chlorine': '4',
    'Total chlorine': '4.2',
    Calcium: '200',
  };
  for (const [label, value] of Object.entries(readings)) await getField(page, label).fill(value);
  await getSaveButton(page).click();

  await expect(page.getByRole('heading', { name: 'Water balanced' })).toBeVisible();
  await expect
    .poll(() => account.pullRecords())
    .toMatchObject({ plans: [{ outcome: 'balanced' }], steps: [] });
});

test('four strip readings reach the plan by taps alone', async ({ page, account }) => {
  for (const name of ['Alkalinity 80', 'pH 7.2', 'Free chlorine 1', 'Calcium 250']) {
    await page.getByRole('radio', { name, exact: true }).click();
  }
  await getSaveButton(page).click();

  await expect(page.getByRole('heading', { name: 'Chlorine Granules' })).toBeVisible();
  await expect
    .poll(async () => (await account.pullRecords()).tests)
    .toMatchObject([{ totalAlkalinity: 80, ph: 7.2, freeChlorine: 1, calciumHardness: 250 }]);
});

test('tapping the selected swatch clears the reading', async ({ page }) => {
  await page.getByRole('radio', { name: 'pH 7.2' }).click();
  await expect(getField(page, 'pH')).toHaveValue('7.2');
  await page.getByRole('radio', { name: 'pH 7.2' }).click();

  await expect(getField(page, 'pH')).toHaveValue('');
});

test('lowering free chlorine clears the error of total chlorine', async ({ page }) => {
  await getField(page, 'Total chlorine').fill('3');
  await getField(page, 'Free chlorine').fill('4');
  await expect(getSaveButton(page)).toBeDisabled();
  await getField(page, 'Free chlorine').fill('3');

  await expect(getSaveButton(page)).toBeEnabled();
});

test('a value is rounded to one decimal place on blur', async ({ page }) => {
  await getField(page, 'Free chlorine').fill('1,25');
  await getField(page, 'Free chlorine').blur();

  await expect(getField(page, 'Free chlorine')).toHaveValue('1.3');
});

test('leaving a changed form asks first and keeps what was typed', async ({ page }) => {
  await getField(page, 'pH').fill('7.4');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();

  await expect(getField(page, 'pH')).toHaveValue('7.4');
});
