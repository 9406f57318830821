import type { Page } from '@playwright/test';
import {
  createUniqueEmail,
  expect,
  getButton,
  getField,
  listMails,
  logInAgain,
  openApp,
  readResetCode,
  seedTub,
  signIn,
  test,
  waitForMail,
} from './support';

const NEW_PASSWORD = 'a brand new password';

async function submitSignUp(page: Page, email: string) {
  await openApp(page);
  await getButton(page, 'Create account').click();
  await getField(page, 'Email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(NEW_PASSWORD);
  await getButton(page, 'Create account').click();
}

async function requestResetCode(page: Page, email: string) {
  await openApp(page);
  await getButton(page, 'Sign in').click();
  await getField(page, 'Email').fill(email);
  await getButton(page, 'Forgot your password?').click();
  await getButton(page, 'Send code').click();
}

async function submitReset(page: Page, codeText: string) {
  await getField(page, 'Code').fill(codeText);
  await page.getByLabel('New password').fill(NEW_PASSWORD);
  await getButton(page, 'Save password and sign in').click();
}

test('signing up opens Tub Setup', async ({ page }) => {
  await submitSignUp(page, ` ${createUniqueEmail().toUpperCase()} `);

  await expect(page.getByRole('heading', { name: 'Set up your tub' })).toBeVisible();
});

test('signing up with a registered email shows an inline error', async ({ page, account }) => {
  await submitSignUp(page, account.email);

  await expect(page.getByRole('alert')).toContainText('This email already has an account');
});

test.describe('with a US locale', () => {
  test.use({ locale: 'en-US' });

  test('a new account starts in US gallons', async ({ page }) => {
    await submitSignUp(page, createUniqueEmail());

    await expect(page.getByRole('radio', { name: 'US gallons' })).toBeChecked();
  });
});

test('signing in to an account with a tub opens the Dashboard', async ({ page, account }) => {
  await seedTub(account);
  await openApp(page);

  await signIn(page, account);

  await expect(page.getByText('Log your first water test')).toBeVisible();
});

test('a code pasted with a space resets the password and signs in', async ({ page, account }) => {
  await requestResetCode(page, account.email);
  const code = await readResetCode(account.email);

  await submitReset(page, `${code.slice(0, 3)} ${code.slice(3)}`);

  await expect(page.getByRole('heading', { name: 'Set up your tub' })).toBeVisible();
  await expect(logInAgain({ ...account, password: NEW_PASSWORD })).resolves.toHaveProperty('token');
});

test('a wrong reset code shows an inline error', async ({ page, account }) => {
  await requestResetCode(page, account.email);
  const code = await readResetCode(account.email);

  await submitReset(page, code === '000000' ? '111111' : '000000');

  await expect(page.getByRole('alert')).toContainText('That code is wrong or has expired');
});

test('a resent code resets the password', async ({ page, account }) => {
  await requestResetCode(page, account.email);
  await waitForMail(account.email);
  await getButton(page, 'Send a new code').click();
  await expect(page.getByText('New code sent')).toBeVisible();
  await expect.poll(() => listMails(account.email)).toHaveLength(2);

  await submitReset(page, await readResetCode(account.email));

  await expect(page.getByRole('heading', { name: 'Set up your tub' })).toBeVisible();
});
