import type { Page } from '@playwright/test';
import { expect, openApp } from '../support';
import { ACCOUNT_FACTORIES, SCENARIO_TIME } from './accounts';
import type { Step } from './steps';

export interface Scenario {
  name: string;
  /** Absent for a signed-out user. */
  accountKind?: keyof typeof ACCOUNT_FACTORIES;
  /** Runs before the app opens. */
  network?: Step;
  steps?: Step[];
  /** Text that shows that the screen and its state were reached. */
  expectedText: string | RegExp;
  /** True for the screenshots in docs/screenshots. */
  isInDocs?: boolean;
}

const STABILITY_INTERVAL_MS = 300;

/** Waits until transitions have ended: the markup, inline styles included, stops changing. */
export async function waitForStableScreen(page: Page): Promise<void> {
  let previousMarkup = '';
  async function isMarkupUnchanged(): Promise<boolean> {
    const markup = await page.content();
    const isUnchanged = markup === previousMarkup;
    previousMarkup = markup;
    return isUnchanged;
  }
  await expect.poll(isMarkupUnchanged, { intervals: [STABILITY_INTERVAL_MS] }).toBe(true);
}

export async function openScenario(page: Page, scenario: Scenario): Promise<void> {
  const { accountKind, network, steps = [], expectedText } = scenario;
  const account = accountKind && (await ACCOUNT_FACTORIES[accountKind]());
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.clock.install({ time: SCENARIO_TIME });
  await network?.(page);
  await openApp(page, account);
  for (const step of steps) await step(page);
  await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
  await waitForStableScreen(page);
}
