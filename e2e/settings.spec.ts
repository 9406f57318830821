import type { Page } from '@playwright/test';
import { PERMISSION_KEY } from '../dev/preview/notificationNames';
import {
  blockApi,
  expect,
  getButton,
  getField,
  logInAgain,
  openApp,
  seedTub,
  test,
  type TestAccount,
} from './support';

async function openSettings(page: Page, account: TestAccount) {
  await seedTub(account, { volumeLitres: 1500 });
  await openApp(page, account);
  await page.getByRole('tab', { name: 'Settings' }).click();
}

test('imperial units apply to the Dashboard at once', async ({ page, account }) => {
  await openSettings(page, account);
  await blockApi(page);

  await page.getByRole('radio', { name: 'Imperial' }).click();
  await page.getByRole('tab', { name: 'Home' }).click();

  await expect(getButton(page, /switch tub$/)).toContainText('396 US gal');
});

test('the reminder day and time are saved', async ({ page, account }) => {
  await openSettings(page, account);

  await page.getByRole('switch', { name: 'Weekly reminder' }).click();
  await getButton(page, /^Day/).click();
  await page.getByRole('radio', { name: 'Wednesday' }).click();
  await getButton(page, /^Time/).click();
  await page.getByLabel('Choose Time').fill('19:30');

  await expect
    .poll(async () => (await account.pullRecords()).settings)
    .toMatchObject([{ remindersOn: true, reminderDay: 3, reminderTime: '19:30' }]);
});

test('a denied permission disables reminders and links to system settings', async ({
  page,
  account,
}) => {
  await page.addInitScript((key) => localStorage.setItem(key, 'denied'), PERMISSION_KEY);

  await openSettings(page, account);

  await expect(page.getByRole('switch', { name: 'Weekly reminder' })).toBeDisabled();
  await expect(getButton(page, 'Open system settings')).toBeVisible();
});

test('the display name and region are saved without outer spaces', async ({ page, account }) => {
  await openSettings(page, account);
  await getButton(page, /^Your details/).click();

  await getField(page, 'Name').fill(' Sam ');
  await getField(page, 'Postcode or region').fill('Leeds ');
  await getButton(page, 'Save details').click();

  await expect
    .poll(async () => (await account.pullRecords()).settings)
    .toMatchObject([{ displayName: 'Sam', region: 'Leeds' }]);
});

test('signing out with an unsynced change gives the count and asks', async ({ page, account }) => {
  await openSettings(page, account);
  await blockApi(page);
  await page.getByRole('radio', { name: 'Imperial' }).click();

  await getButton(page, 'Sign out').click();

  await expect(page.getByText('1 change not synced')).toBeVisible();
  await expect(getButton(page, 'Sign out anyway')).toBeEnabled();
});

test('a user without a tub can sign out', async ({ page, account }) => {
  await openApp(page, account);
  await getButton(page, 'Account').click();

  await getButton(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out', exact: true }).click();

  await expect(getButton(page, 'Create account')).toBeVisible();
});

test('deleting the account returns to Welcome and ends its login', async ({ page, account }) => {
  await openSettings(page, account);

  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete everything').click();

  await expect(getButton(page, 'Create account')).toBeVisible();
  await expect(logInAgain(account)).rejects.toMatchObject({ code: 'invalid_credentials' });
});
