import type { Page } from '@playwright/test';
import {
  expect,
  getButton,
  getField,
  openApp,
  seedSettings,
  seedTest,
  seedTub,
  signIn,
  test,
} from './support';

async function openTubSwitcher(page: Page) {
  await getButton(page, /switch tub$/).click();
}

async function openTubSetup(page: Page, tubName: string) {
  await openTubSwitcher(page);
  await getButton(page, `Edit ${tubName}`).click();
}

async function deleteTub(page: Page, tubName: string) {
  await openTubSetup(page, tubName);
  await getButton(page, 'Delete tub').click();
  await getButton(page, 'Delete tub and its history').click();
}

async function fillTubForm(page: Page, volumeText: string) {
  await getField(page, 'Water volume').fill(volumeText);
  await page.getByRole('radio', { name: 'Chlorine', exact: true }).click();
}

test('acceptance 1: the first tub leads to an empty Dashboard', async ({ page, account }) => {
  await openApp(page);
  await signIn(page, account);

  await fillTubForm(page, '1,500');
  await getButton(page, 'Save tub').click();

  await expect(page.getByText('Log your first water test')).toBeVisible();
  await expect
    .poll(async () => (await account.pullRecords()).tubs)
    .toMatchObject([{ volumeLitres: 1500, sanitizer: 'chlorine' }]);
});

test('acceptance 2: a volume of 100 L is refused', async ({ page, account }) => {
  await openApp(page, account);

  await fillTubForm(page, '100');

  await expect(page.getByText('Volume must be 200–5000 L')).toBeVisible();
  await expect(getButton(page, 'Save tub')).toBeDisabled();
});

test('acceptance 12: deleting a tub removes its tests from history', async ({ page, account }) => {
  const deletedTub = await seedTub(account, { name: 'Old tub' });
  await seedTest(account, deletedTub, { ph: 6.9 });
  const keptTub = await seedTub(account, { name: 'New tub' });
  await openApp(page, account);

  await deleteTub(page, 'Old tub');
  await page.getByRole('tab', { name: 'History' }).click();

  await expect(getButton(page, 'Log a water test')).toBeVisible();
  await expect
    .poll(() => account.pullRecords())
    .toMatchObject({ tubs: [{ id: keptTub.id }], tests: [] });
});

test('deleting the only tub returns to Tub Setup', async ({ page, account }) => {
  const tub = await seedTub(account);
  await openApp(page, account);

  await deleteTub(page, tub.name);

  await expect(page.getByRole('heading', { name: 'Set up your tub' })).toBeVisible();
});

test('the estimator fills in the volume of a round tub', async ({ page, account }) => {
  await openApp(page, account);
  await getButton(page, 'Help me estimate').click();

  await page.getByRole('radio', { name: 'Round' }).click();
  await getField(page, 'Across').fill('160');
  await getField(page, 'Depth').fill('40');
  await getButton(page, 'Use this volume').click();

  await expect(getField(page, 'Water volume')).toHaveValue('800');
});

test('an added tub becomes the active one', async ({ page, account }) => {
  await seedTub(account);
  await openApp(page, account);
  await openTubSwitcher(page);
  await getButton(page, 'Add a tub').click();

  await getField(page, 'Name').fill('Cabin spa');
  await fillTubForm(page, '800');
  await getButton(page, 'Save tub').click();

  await expect(getButton(page, 'Cabin spa, switch tub')).toBeVisible();
});

test('the switcher changes the active tub', async ({ page, account }) => {
  await seedTub(account);
  await seedTub(account, { name: 'Cabin spa' });
  await openApp(page, account);
  await openTubSwitcher(page);

  await page.getByRole('radio', { name: 'Cabin spa' }).click();

  await expect(getButton(page, 'Cabin spa, switch tub')).toBeVisible();
});

test('a rename in US gallons keeps the stored litres', async ({ page, account }) => {
  const tub = await seedTub(account, { volumeLitres: 1500 });
  await seedSettings(account, { units: 'imperial' });
  await openApp(page, account);
  await openTubSetup(page, tub.name);

  await getField(page, 'Name').fill('Deck spa');
  await getButton(page, 'Save tub').click();

  await expect
    .poll(async () => (await account.pullRecords()).tubs)
    .toMatchObject([{ name: 'Deck spa', volumeLitres: 1500 }]);
});

test('a sanitizer switch opens the drain guide for that tub', async ({ page, account }) => {
  await seedTub(account);
  await seedTub(account, { name: 'Cabin spa', sanitizer: 'chlorine' });
  await openApp(page, account);
  await openTubSetup(page, 'Cabin spa');

  await page.getByRole('radio', { name: 'Bromine', exact: true }).click();
  await getButton(page, 'Save and open the drain guide').click();

  await expect(page.getByRole('heading', { name: 'Drain and refill' })).toBeVisible();
  await expect(page.getByText(/^Cabin spa · /)).toBeVisible();
});

test('saving a sanitizer switch warns first', async ({ page, account }) => {
  const tub = await seedTub(account, { sanitizer: 'chlorine' });
  await openApp(page, account);
  await openTubSetup(page, tub.name);
  await page.getByRole('radio', { name: 'Bromine', exact: true }).click();

  await getButton(page, 'Save tub').click();
  await expect(page.getByRole('dialog')).toContainText('Never reuse a feeder');
  await getButton(page, 'Switch to bromine').click();

  await expect(getButton(page, /switch tub$/)).toContainText('Bromine');
});

test('leaving a changed form asks first and keeps the text', async ({ page, account }) => {
  const tub = await seedTub(account);
  await openApp(page, account);
  await openTubSetup(page, tub.name);
  await getField(page, 'Name').fill('Deck spa');

  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();

  await expect(getField(page, 'Name')).toHaveValue('Deck spa');
});
