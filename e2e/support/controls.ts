import type { Locator, Page } from '@playwright/test';
import type { TestAccount } from './account';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page: Page, label: string): Locator {
  return page.getByRole('textbox', { name: label, exact: true });
}

/** Signs in through the form, starting from Welcome. */
export async function signIn(page: Page, { email, password }: TestAccount): Promise<void> {
  await getButton(page, 'Sign in').click();
  await getField(page, 'Email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await getButton(page, 'Sign in').click();
}
