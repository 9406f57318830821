import type { Page } from '@playwright/test';
import { API_URL } from '../support';

export type Step = (page: Page) => Promise<unknown>;

type Role = Parameters<Page['getByRole']>[0];

/** A string matches any part of the accessible name. The first match is tapped. */
export function tapControl(name: string | RegExp, role: Role = 'button'): Step {
  return (page) => page.getByRole(role, { name }).first().click();
}

export function tapTestId(testId: string): Step {
  return (page) => page.getByTestId(testId).first().click();
}

export function openTab(name: string): Step {
  return tapControl(name, 'tab');
}

export function fillField(label: string, text: string, role: Role = 'textbox'): Step {
  return (page) => page.getByRole(role, { name: label, exact: true }).fill(text);
}

/** Waits for the Dashboard first, so that the records and the content are downloaded. */
export async function disconnectNetwork(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'New test' }).waitFor();
  await page.context().setOffline(true);
}

/** Leaves requests to `path` unanswered. */
export function suspendRequests(path: string): Step {
  return (page) => page.route(`${API_URL}${path}`, () => undefined);
}

export function failRequests(path: string): Step {
  return (page) => page.route(`${API_URL}${path}`, (route) => route.abort());
}

/** Answers each mutation with status 422, and passes pulls to the server. */
export function rejectMutations(page: Page): Promise<unknown> {
  return page.route(`${API_URL}/sync`, (route) => {
    const { cursor, mutations } = route.request().postDataJSON();
    if (mutations.length === 0) return route.fallback();
    const error = { code: 'validation_failed', message: 'The record is invalid' };
    const results = mutations.map(({ mutationId }) => ({ mutationId, status: 422, error }));
    const serverTime = new Date().toISOString();
    return route.fulfill({ json: { results, changes: [], cursor, hasMore: false, serverTime } });
  });
}
