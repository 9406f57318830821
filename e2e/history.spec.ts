import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { parse } from 'papaparse';
import { getPlanDoseId } from '@/domain/plan/planProgress';
import {
  expect,
  getButton,
  getField,
  getTimestampHoursAgo,
  openApp,
  seedDose,
  seedPlan,
  seedStep,
  seedTest,
  seedTub,
  test,
  type TestAccount,
} from './support';

const HOURS_IN_YEAR = 365 * 24;

async function openHistory(page: Page, account: TestAccount) {
  await openApp(page, account);
  await page.getByRole('tab', { name: 'History' }).click();
}

function getTestCard(page: Page, reading: string) {
  return page.getByTestId('history-test').and(page.getByRole('button', { name: reading }));
}

test('acceptance 7: a new test shows the earlier plan as superseded', async ({ page, account }) => {
  const tub = await seedTub(account);
  await seedPlan(
    account,
    await seedTest(account, tub, { ph: 7, testedAt: getTimestampHoursAgo(3) }),
  );
  await openHistory(page, account);
  await expect(getTestCard(page, 'pH 7.0')).toContainText('Plan open');

  await page.getByRole('tab', { name: 'Home' }).click();
  await getButton(page, 'New test').click();
  await getField(page, 'pH').fill('8.1');
  await page.getByRole('button', { name: 'Save and see my plan' }).click();
  await expect(page.getByText('pH Down').first()).toBeVisible();
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'History' }).click();

  await expect(getTestCard(page, 'pH 7.0')).toContainText('Superseded');
  await expect(getTestCard(page, 'pH 8.1')).toContainText('Plan open');
});

test('an empty history leads to a new test', async ({ page, account }) => {
  await seedTub(account);
  await openHistory(page, account);

  await page.getByRole('button', { name: 'Log a water test' }).click();

  await expect(getField(page, 'pH')).toBeVisible();
});

test('editing a test changes its reading in the list', async ({ page, account }) => {
  await seedTest(account, await seedTub(account), { ph: 7, testedAt: getTimestampHoursAgo(1) });
  await openHistory(page, account);

  await getTestCard(page, 'pH 7.0').click();
  await page.getByRole('button', { name: 'Edit test' }).click();
  await getField(page, 'pH').fill('7.9');
  await page.getByRole('button', { name: /^Save/ }).click();

  await expect.poll(async () => (await account.pullRecords()).tests).toMatchObject([{ ph: 7.9 }]);
  await openHistory(page, account);
  await expect(page.getByTestId('history-test')).toHaveText([/7\.9/]);
});

test('deleting a test removes its plan and keeps the doses', async ({ page, account }) => {
  const tub = await seedTub(account);
  await seedPlan(account, await seedTest(account, tub, { ph: 7 }));
  const dose = await seedDose(account, tub, 'ph-up');
  await openHistory(page, account);

  await getTestCard(page, 'pH 7.0').click();
  await page.getByRole('button', { name: 'Delete this test' }).click();
  await page.getByRole('button', { name: 'Delete test' }).click();

  await expect(page.getByTestId('history-dose')).toBeVisible();
  await expect(page.getByTestId('history-test')).toHaveCount(0);
  await expect
    .poll(() => account.pullRecords())
    .toMatchObject({ tests: [], plans: [], doses: [{ id: dose.id }] });
});

test('an open test says so when another phone deletes it', async ({
  page,
  context,
  account,
  openSecondDevice,
}) => {
  await seedTest(account, await seedTub(account), { ph: 7 });
  await openHistory(page, account);
  await getTestCard(page, 'pH 7.0').click();
  await context.setOffline(true);

  const secondDevice = await openSecondDevice(account);
  await secondDevice.getByRole('tab', { name: 'History' }).click();
  await getTestCard(secondDevice, 'pH 7.0').click();
  await secondDevice.getByRole('button', { name: 'Delete this test' }).click();
  await secondDevice.getByRole('button', { name: 'Delete test' }).click();
  await expect.poll(async () => (await account.pullRecords()).tests).toEqual([]);
  await context.setOffline(false);

  await expect(page.getByText('This test was deleted')).toBeVisible();
});

test('correcting a dose stores the new amount', async ({ page, account }) => {
  await seedDose(account, await seedTub(account), 'ph-up', { amount: 10 });
  await openHistory(page, account);

  await page.getByTestId('history-dose').click();
  await getField(page, 'Amount added').fill('12,5');
  await page.getByRole('button', { name: 'Save amount' }).click();

  await expect(page.getByTestId('history-dose')).toContainText('12.5');
  await expect
    .poll(async () => (await account.pullRecords()).doses)
    .toMatchObject([{ amount: 12.5 }]);
});

test('withdrawing a plan dose unticks its step', async ({ page, account }) => {
  const tub = await seedTub(account);
  const plan = await seedPlan(account, await seedTest(account, tub, { ph: 7 }));
  const step = await seedStep(account, plan, {
    productId: 'ph-up',
    amount: 10,
    unit: 'g',
    done: true,
    doneAt: plan.createdAt,
  });
  await seedDose(account, tub, 'ph-up', { id: getPlanDoseId(step.id) });
  await openHistory(page, account);

  await page.getByTestId('history-dose').click();
  await page.getByRole('button', { name: "I didn't add this" }).click();

  await expect(page.getByTestId('history-dose')).toHaveCount(0);
  await expect
    .poll(() => account.pullRecords())
    .toMatchObject({ steps: [{ done: false }], doses: [{ withdrawnAt: expect.any(String) }] });
});

test('the export includes months that are not loaded', async ({ page, account }) => {
  const tub = await seedTub(account);
  for (const yearCount of [0, 1, 2, 3, 4]) {
    const testedAt = getTimestampHoursAgo(yearCount * HOURS_IN_YEAR + 1);
    await seedTest(account, tub, { totalAlkalinity: 80 + yearCount, testedAt });
  }
  await seedDose(account, tub, 'ph-up', { addedAt: getTimestampHoursAgo(5 * HOURS_IN_YEAR) });
  await openHistory(page, account);

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export history' }).click();
  const csv = await readFile(await (await download).path(), 'utf8');

  const rows = parse<Record<string, string>>(csv, { header: true }).data;
  expect(rows.map((row) => row['Alkalinity (ppm)'] || row.Product)).toEqual([
    '80',
    '81',
    '82',
    '83',
    '84',
    'pH Up',
  ]);
});

test('scrolling loads older months', async ({ page, account }) => {
  const tub = await seedTub(account);
  for (let monthCount = 0; monthCount <= 18; monthCount += 1) {
    const testedAt = getTimestampHoursAgo(monthCount * 31 * 24);
    await seedTest(account, tub, { totalAlkalinity: 80 + monthCount, testedAt });
  }
  await openHistory(page, account);
  await getTestCard(page, 'Alkalinity 80').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(getTestCard(page, 'Alkalinity 98')).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('the readout follows a sideways drag on the chart', async ({ page, account }) => {
  const tub = await seedTub(account);
  await seedTest(account, tub, { ph: 8.2, testedAt: getTimestampHoursAgo(20 * 24) });
  await seedTest(account, tub, { ph: 7.4 });
  await openHistory(page, account);
  await expect(page.getByTestId('trend-readout')).toContainText('7.4');
  const chart = page.getByRole('img', { name: 'pH chart' });

  await chart.hover({ position: { x: 300, y: 90 } });
  await page.mouse.down();
  await chart.hover({ position: { x: 200, y: 90 } });
  await chart.hover({ position: { x: 60, y: 90 } });

  await expect(page.getByTestId('trend-readout')).toContainText('8.2');
});

test('a bromine tub can chart its earlier chlorine readings', async ({ page, account }) => {
  const tub = await seedTub(account, { sanitizer: 'bromine' });
  await seedTest(account, tub, {
    freeChlorine: 2,
    testedAt: getTimestampHoursAgo(2 * HOURS_IN_YEAR),
  });
  await seedTest(account, tub, { bromine: 4 });
  await openHistory(page, account);

  await page.getByRole('radio', { name: 'All', exact: true }).click();
  await page.getByRole('radio', { name: 'Chlorine' }).click();

  await expect(page.getByRole('img', { name: /^Free chlorine chart.*Latest 2\.0/ })).toBeVisible();
});
