/* eslint-disable no-empty-pattern -- Playwright requires a destructuring pattern in a fixture. */
import {
  test as baseTest,
  expect,
  type BrowserContext,
  type ConsoleMessage,
  type Page,
} from '@playwright/test';
import { createAccount, logInAgain, type TestAccount } from './account';
import { openApp } from './app';
import { usesRunningServers } from './environment';

interface Fixtures {
  /** A new metric account without a tub. */
  account: TestAccount;
  /** The uncaught errors and console errors of every page. The test fails unless it is empty. */
  browserErrors: string[];
  /** Opens the app with its own storage and its own session of `account`. */
  openSecondDevice: (account: TestAccount) => Promise<Page>;
}

const METRO_SOCKET_PATTERN = /\/(hot|message)\b/;

function isAppError(message: ConsoleMessage): boolean {
  const text = message.text();
  const isFailedRequest = text.startsWith('Failed to load resource');
  // A development build of React warns about this prop of react-native-progress.
  const isLibraryWarning = usesRunningServers && text.includes('collapsable');
  return message.type() === 'error' && !isFailedRequest && !isLibraryWarning;
}

async function prepareContext(context: BrowserContext, browserErrors: string[]): Promise<void> {
  context.on('weberror', (webError) => {
    browserErrors.push(webError.error().stack ?? webError.error().message);
  });
  context.on('console', (message) => {
    if (isAppError(message)) browserErrors.push(message.text());
  });
  // The sockets never reach Metro, so a source edit cannot reload the page during a test.
  if (usesRunningServers) await context.routeWebSocket(METRO_SOCKET_PATTERN, () => undefined);
}

export const test = baseTest.extend<Fixtures>({
  account: async ({}, provide) => provide(await createAccount()),

  browserErrors: async ({}, provide) => {
    const browserErrors: string[] = [];
    await provide(browserErrors);
    expect(browserErrors, 'errors in the browser').toEqual([]);
  },

  context: async ({ context, browserErrors }, provide) => {
    await prepareContext(context, browserErrors);
    await provide(context);
  },

  openSecondDevice: async ({ browser, browserErrors }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (account) => {
      const context = await browser.newContext();
      contexts.push(context);
      await prepareContext(context, browserErrors);
      const page = await context.newPage();
      await openApp(page, await logInAgain(account));
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
