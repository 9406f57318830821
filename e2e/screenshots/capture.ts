import type { Page } from '@playwright/test';
import path from 'node:path';
import { openScenario, SCENARIOS, waitForStableScreen } from '../scenarios';
import { test } from '../support';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const DOCS_DIRECTORY = path.resolve(__dirname, '../../docs/screenshots');

/** Scrolls the view under the middle of the screen. Returns false when it does not move. */
function scrollDown(page: Page): Promise<boolean> {
  return page.evaluate(() => {
    let element = document.elementFromPoint(innerWidth / 2, innerHeight * 0.6);
    while (element && getComputedStyle(element).overflowY !== 'auto') {
      element = element.parentElement;
    }
    if (!element) return false;
    const previousScrollTop = element.scrollTop;
    element.scrollTop = element.scrollHeight;
    return element.scrollTop > previousScrollTop;
  });
}

/** Repeats, because a virtualized list grows as it measures its rows. */
async function scrollToEnd(page: Page): Promise<boolean> {
  let hasScrolled = false;
  while (await scrollDown(page)) {
    hasScrolled = true;
    await waitForStableScreen(page);
  }
  return hasScrolled;
}

for (const scenario of SCENARIOS) {
  test(scenario.name, { tag: scenario.isInDocs ? '@docs' : [] }, async ({ page }, { project }) => {
    await openScenario(page, scenario);
    if (project.name === 'docs') {
      await page.screenshot({ path: path.join(DOCS_DIRECTORY, `${scenario.name}.png`) });
      return;
    }

    const basePath = path.join(OUTPUT_DIRECTORY, project.name, scenario.name);
    await page.screenshot({ path: `${basePath}.png` });
    if (await scrollToEnd(page)) await page.screenshot({ path: `${basePath}.end.png` });
  });
}
