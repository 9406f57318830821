import type { Page } from '@playwright/test';
import { addMinutes, setHours, startOfYesterday } from 'date-fns';
import { expect, getDateDaysAgo, openApp, seedTest, seedTub, test } from './support';

async function openDrainGuide(page: Page) {
  await page.getByRole('tab', { name: 'Care' }).click();
  await page.getByTestId('guide-drain-and-refill').click();
}

async function completeSteps(page: Page, stepCount: number) {
  for (let doneCount = 1; doneCount <= stepCount; doneCount++) {
    await page.getByRole('button', { name: /^(Next step|I've added it)$/ }).click();
    await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(doneCount);
  }
}

test('acceptance 10: finishing the drain guide resets the fill date and asks for a test', async ({
  page,
  account,
}) => {
  // The phone's clock is at noon yesterday, so the wait below cannot cross midnight.
  const startTime = setHours(startOfYesterday(), 12);
  const tub = await seedTub(account, { fillDate: getDateDaysAgo(1 + 85) });
  await seedTest(account, tub, { ph: 7.5, freeChlorine: 4, testedAt: startTime.toISOString() });
  await page.clock.setSystemTime(startTime);
  await openApp(page, account);
  const drainTile = page.getByTestId('drain-tile');
  await expect(drainTile).toContainText('In 5 days');
  await expect(drainTile).toHaveAccessibleName(/Warning/);

  await openDrainGuide(page);
  await page.getByRole('button', { name: 'Start the guide' }).click();
  await completeSteps(page, 14);
  // The Dashboard asks for a test once the last dose has had its 30 minutes.
  await page.clock.setSystemTime(addMinutes(startTime, 45));
  await page.getByRole('button', { name: 'Finish the guide' }).click();
  await page.getByRole('button', { name: "Yes, it's filled" }).click();

  await expect(page.getByRole('heading', { name: 'Test your fresh water' })).toBeVisible();
  await page.getByRole('button', { name: 'Later' }).click();
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(drainTile).toContainText('In 90 days');
  await expect(drainTile).not.toHaveAccessibleName(/Warning/);
  await expect(page.getByText('Test your fresh water')).toBeVisible();
  await expect
    .poll(async () => (await account.pullRecords()).tubs)
    .toMatchObject([{ fillDate: getDateDaysAgo(1) }]);
});

test('a guide reopens with its current step in view', async ({ page, account }) => {
  await seedTub(account);
  await openApp(page, account);
  await openDrainGuide(page);
  await page.getByRole('button', { name: 'Start the guide' }).click();
  await completeSteps(page, 10);

  await page.reload();
  await openDrainGuide(page);

  await expect(page.getByTestId('step-power-on')).toBeInViewport({ ratio: 1 });
});
