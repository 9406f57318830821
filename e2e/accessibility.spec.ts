import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { openScenario, SCENARIOS, waitForStableScreen } from './scenarios';
import { expect, test } from './support';

const FAILING_IMPACTS = ['serious', 'critical'];

async function listFindings(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
}

for (const scenario of SCENARIOS) {
  test(`${scenario.name} has no serious accessibility finding`, async ({ page }) => {
    await openScenario(page, scenario);
    expect.soft(await listFindings(page), 'light theme').toEqual([]);

    await page.emulateMedia({ colorScheme: 'dark' });
    await waitForStableScreen(page);
    expect.soft(await listFindings(page), 'dark theme').toEqual([]);
  });
}
