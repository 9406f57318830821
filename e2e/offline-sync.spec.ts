import type { Page } from '@playwright/test';
import { createAccountApi } from '@/services/api/accountApi';
import { createHttpClient } from '@/services/api/httpClient';
import {
  API_URL,
  blockApi,
  expect,
  getButton,
  logInAgain,
  openApp,
  seedTest,
  seedTub,
  test,
  unblockApi,
} from './support';

const getPhTile = (page: Page, value: string) =>
  page.getByRole('button', { name: new RegExp(`^pH.*${value}`) });

async function logTest(page: Page, ph: string) {
  await getButton(page, 'New test').click();
  await page.getByRole('textbox', { name: /^pH/ }).fill(ph);
  await page.getByRole('button', { name: 'Save and see my plan' }).click();
}

async function logTestAndReturnHome(page: Page, ph: string) {
  await logTest(page, ph);
  await expect(page.getByRole('heading', { name: 'Action plan' })).toBeVisible();
  await getButton(page, 'Back').click();
}

test('acceptance 11: a test logged offline reaches a second device after reconnecting', async ({
  page,
  context,
  account,
  openSecondDevice,
}) => {
  await seedTub(account);
  await openApp(page, account);
  await expect(page.getByText('Log your first water test')).toBeVisible();
  await context.setOffline(true);

  await logTestAndReturnHome(page, '6.9');

  await expect(getPhTile(page, '6.9')).toBeVisible();
  await expect(page.getByText('1 change saved on this phone.')).toBeVisible();
  expect((await account.pullRecords()).tests).toEqual([]);

  await context.setOffline(false);
  await expect.poll(async () => (await account.pullRecords()).tests).toHaveLength(1);

  await expect(page.getByText('1 change saved on this phone.')).toBeHidden();
  await expect(getPhTile(await openSecondDevice(account), '6.9')).toBeVisible();
});

test('a 401 returns to Welcome, and signing in again sends the queued test', async ({
  page,
  account,
}) => {
  await seedTub(account);
  await openApp(page, account);
  await expect(page.getByText('Log your first water test')).toBeVisible();
  const credentials = { token: account.token, onUnauthorized: () => undefined };
  await createAccountApi(createHttpClient({ baseURL: API_URL }, credentials)).logOut();

  await logTest(page, '6.9');

  await expect(page.getByText('Your records are safe')).toBeVisible();
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByLabel('Password', { exact: true }).fill(account.password);
  await page.getByRole('button', { name: 'Sign in' }).click();

  await expect(getPhTile(page, '6.9')).toBeVisible();
  const newSession = await logInAgain(account);
  await expect
    .poll(async () => (await newSession.pullRecords()).tests)
    .toMatchObject([{ ph: 6.9 }]);
});

test('a cold start without the server shows the records and builds a plan', async ({
  page,
  account,
}) => {
  await seedTest(account, await seedTub(account), { ph: 7.4 });
  await openApp(page, account);
  await expect(getPhTile(page, '7.4')).toBeVisible();
  await blockApi(page);

  await page.reload();

  await expect(getPhTile(page, '7.4')).toBeVisible();
  await logTest(page, '7.0');
  await expect(page.getByText('pH Up', { exact: true }).first()).toBeVisible();
});

test('without cached content the app asks to connect once, and retries', async ({
  page,
  account,
}) => {
  await seedTub(account);
  await page.route(`${API_URL}/content`, (route) => route.abort('internetdisconnected'));
  await openApp(page, account);
  await expect(page.getByText('Connect once to download care guides')).toBeVisible();

  await page.unroute(`${API_URL}/content`);
  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByText('Log your first water test')).toBeVisible();
});

test('a second phone waits for its first pull before it chooses a screen', async ({
  page,
  account,
}) => {
  await seedTub(account);
  await blockApi(page);
  await openApp(page, account);
  await expect(page.getByRole('heading', { name: "Can't connect" })).toBeVisible();

  await unblockApi(page);

  await expect(page.getByText('Log your first water test')).toBeVisible();
});
