import type { Page } from '@playwright/test';
import { SCHEDULED_KEY, TAP_EVENT } from '../dev/preview/notificationNames';
import {
  expect,
  getButton,
  getField,
  openApp,
  seedSettings,
  seedTestWithPlan,
  seedTub,
  test,
} from './support';

function readScheduled(page: Page) {
  return page.evaluate((key) => JSON.parse(localStorage.getItem(key) ?? '[]'), SCHEDULED_KEY);
}

function pollScheduled(page: Page) {
  return expect.poll(() => readScheduled(page));
}

async function tapNotification(page: Page, { target }: { target: unknown }) {
  await page.evaluate(
    ({ eventName, detail }) => window.dispatchEvent(new CustomEvent(eventName, { detail })),
    { eventName: TAP_EVENT, detail: target },
  );
}

test.describe('with the weekly reminder on', () => {
  test.beforeEach(async ({ page, account }) => {
    await seedTub(account);
    await seedSettings(account, { reminderDay: 0, reminderTime: '09:00' });
    await openApp(page, account);
    await page.getByRole('tab', { name: 'Settings' }).click();
    await page.getByRole('switch', { name: 'Weekly reminder' }).click();
    await pollScheduled(page).toHaveLength(1);
  });

  test('changing the day replaces the reminder', async ({ page }) => {
    await getButton(page, /^Day/).click();
    await page.getByRole('radio', { name: 'Wednesday' }).click();

    await pollScheduled(page).toMatchObject([{ trigger: { day: 3, time: '09:00' } }]);
  });

  test('switching the reminder off cancels it', async ({ page }) => {
    await page.getByRole('switch', { name: 'Weekly reminder' }).click();

    await pollScheduled(page).toEqual([]);
  });

  test('signing out cancels the reminder', async ({ page }) => {
    await getButton(page, 'Sign out').click();
    await page
      .getByRole('dialog')
      .getByRole('button', { name: /^Sign out/ })
      .click();

    await pollScheduled(page).toEqual([]);
  });

  test('tapping the reminder opens the Weekly Plan', async ({ page }) => {
    const [reminder] = await readScheduled(page);

    await tapNotification(page, reminder);

    await expect(page.getByRole('tab', { name: 'Weekly', selected: true })).toBeVisible();
  });
});

test.describe("with the timer of a plan's first dose", () => {
  test.beforeEach(async ({ page, account }) => {
    const tub = await seedTub(account, { volumeLitres: 1500 });
    await seedTub(account, { name: 'Cabin tub' });
    await seedTestWithPlan(account, tub, { totalAlkalinity: 60, ph: 7, freeChlorine: 4 });
    await openApp(page, account);
    await getButton(page, 'Open plan').click();
    await getButton(page, "I've added it").click();
    await getButton(page, "Tell me when it's time").click();
    await pollScheduled(page).toHaveLength(1);
  });

  test('the timer names the tub and the next step', async ({ page }) => {
    expect(await readScheduled(page)).toMatchObject([
      { title: 'Garden tub: the wait is over', body: 'Next step: pH Up' },
    ]);
  });

  test('unticking the step cancels the timer', async ({ page }) => {
    await page.getByRole('checkbox', { name: /Alkalinity Up/ }).click();

    await pollScheduled(page).toEqual([]);
  });

  test('a test that supersedes the plan cancels the timer', async ({ page }) => {
    await getButton(page, 'Back').click();
    await getButton(page, 'New test').click();
    await getField(page, 'pH').fill('7.4');
    await getButton(page, 'Save and see my plan').click();

    await pollScheduled(page).toEqual([]);
  });

  test('deleting the tub cancels the timer', async ({ page }) => {
    await getButton(page, 'Back').click();
    await page.getByRole('tab', { name: 'Settings' }).click();
    await getButton(page, /^Garden tub/).click();
    await getButton(page, 'Delete tub').click();
    await getButton(page, 'Delete tub and its history').click();

    await pollScheduled(page).toEqual([]);
  });

  test('tapping the timer opens Home on its tub', async ({ page }) => {
    const [timer] = await readScheduled(page);
    await getButton(page, 'Back').click();
    await getButton(page, 'Garden tub, switch tub').click();
    await page.getByRole('radio', { name: /^Cabin tub/ }).click();
    await expect(getButton(page, 'Cabin tub, switch tub')).toBeVisible();
    await page.getByRole('tab', { name: 'Care' }).click();

    await tapNotification(page, timer);

    await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
    await expect(getButton(page, 'Garden tub, switch tub')).toBeVisible();
  });
});
